import { useQuery } from '@tanstack/react-query';

import type { Capture } from '@/domain/capture';
import { findCapture } from '@/storage/captures';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';

/**
 * Returns `select(capture)`: undefined while loading, and null if the capture has been deleted.
 * The component re-renders only when that value changes structurally.
 */
export function useCapture<Selection>(
  captureId: string,
  select: (capture: Capture) => Selection,
): Selection | null | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('capture', captureId),
    queryFn: () => findCapture(database, captureId),
    select: (capture) => capture && select(capture),
    notifyOnChangeProps: ['data'],
  }).data;
}
