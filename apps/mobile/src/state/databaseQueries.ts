/** Queries of the local database. Every write refreshes those that a visible screen uses. */
import { useIsFocused } from '@react-navigation/native';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

const DATABASE_QUERY_KEY = ['database'];

type DatabaseQueryOptions = {
  queryKey: QueryKey;
  staleTime: number;
  subscribed: boolean;
  throwOnError: true;
};

export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a query's first fetch, which may predate the write.
  await queryClient.cancelQueries({ queryKey: DATABASE_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY });
}

/** Drops every cached row, so that no screen shows deleted data while it reloads. */
export function resetDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.resetQueries({ queryKey: DATABASE_QUERY_KEY });
}

/** Returns the options to spread into `useQuery` or `useInfiniteQuery`. */
export function useDatabaseQueryOptions(...keyParts: unknown[]): DatabaseQueryOptions {
  return {
    queryKey: [...DATABASE_QUERY_KEY, ...keyParts],
    staleTime: Infinity,
    subscribed: useIsFocused(),
    throwOnError: true,
  };
}
