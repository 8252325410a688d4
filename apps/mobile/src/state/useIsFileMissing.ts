import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

/** A backup restores captures without their images. Returns false until the answer is known. */
export function useIsFileMissing(path: string): boolean {
  const { fileStore } = useServices();
  const { data: hasFile } = useQuery({
    queryKey: ['hasFile', path],
    queryFn: () => fileStore.hasFile(path),
    gcTime: 0,
  });
  return hasFile === false;
}
