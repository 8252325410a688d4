import { useQuery } from '@tanstack/react-query';

import type { Capture, PagePhoto } from '@/domain/capture';
import { canDisplayPhoto } from '@/domain/captureState';
import { listLaterPages } from '@/storage/pages';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { useCapture } from './useCapture';

/** Returns the pages after the first, in any state, or undefined while they load. */
export function useLaterPages(captureId: string): Capture[] | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('laterPages', captureId),
    queryFn: () => listLaterPages(database, captureId),
  }).data;
}

function toPagePhoto(page: Capture, pageNumber: number): PagePhoto | null {
  const { id, state, imagePath, imageWidth, imageHeight, textLines } = page;
  if (!canDisplayPhoto(state)) return null;
  return { id, imagePath, imageWidth, imageHeight, textLines, pageNumber };
}

/** Returns the capture's pages that may be displayed, the first one included. */
export function usePagePhotos(captureId: string): PagePhoto[] {
  const firstPhoto = useCapture(captureId, (capture) => toPagePhoto(capture, 1));
  const laterPages = useLaterPages(captureId) ?? [];
  const laterPhotos = laterPages.map((page, index) => toPagePhoto(page, index + 2));
  return [firstPhoto, ...laterPhotos].flatMap((photo) => photo ?? []);
}
