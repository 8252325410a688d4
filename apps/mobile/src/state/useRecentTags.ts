import { useQuery } from '@tanstack/react-query';

import { listRecentTags } from '@/storage/tags';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';

/** Returns undefined until the tags have loaded. */
export function useRecentTags(): string[] | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('recentTags'),
    queryFn: () => listRecentTags(database),
  }).data;
}
