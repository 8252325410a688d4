/** Queries of the local database. A write refreshes those that it affects, once they are visible. */
import { useIsFocused } from '@react-navigation/native';
import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { WriteScope } from '@/storage/database';

const DATABASE_QUERY_KEY = ['database'];

const WRITE_SCOPES_BY_RESOURCE = {
  batchCaptures: ['captures', 'cardEdits'],
  // The card puts its own edits into this query's cache.
  capture: ['captures'],
  chatMessages: ['chatMessages'],
  expense: ['expenses'],
  expenseMonthKeys: ['expenses'],
  expenseMonthRange: ['expenses'],
  expenseReport: ['expenses', 'captures'],
  expenses: ['expenses', 'captures'],
  hasQuotaForNewPhoto: ['captures'],
  history: ['captures', 'cardEdits', 'notes'],
  historyOverview: ['captures', 'notes'],
  laterPages: ['captures'],
  monthSummary: ['expenses'],
  note: ['notes'],
  recentTags: ['captures', 'expenses'],
  waitingForQuotaCount: ['captures'],
} satisfies Record<string, WriteScope[]>;

/** A resource's name, followed by its query's parameters. */
export type ResourceKey = [keyof typeof WRITE_SCOPES_BY_RESOURCE, ...unknown[]];

type DatabaseQueryOptions = {
  queryKey: QueryKey;
  staleTime: number;
  subscribed: boolean;
  throwOnError: true;
};

export function getDatabaseQueryKey(...resourceKey: ResourceKey): QueryKey {
  return [...DATABASE_QUERY_KEY, ...resourceKey];
}

export async function invalidateDatabaseQueries(
  queryClient: QueryClient,
  scope: WriteScope,
): Promise<void> {
  const resourceNames: unknown[] = Object.entries<WriteScope[]>(WRITE_SCOPES_BY_RESOURCE)
    .filter(([, scopes]) => scope === 'all' || scopes.includes(scope))
    .map(([name]) => name);
  const filters: QueryFilters = {
    queryKey: DATABASE_QUERY_KEY,
    predicate: ({ queryKey: [, resourceName] }) => resourceNames.includes(resourceName),
  };
  // Invalidation alone does not restart a query's first fetch, which may predate the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Drops every cached row, so that no screen shows deleted data while it reloads. */
export function resetDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.resetQueries({ queryKey: DATABASE_QUERY_KEY });
}

/** Returns the options to spread into `useQuery` or `useInfiniteQuery`. */
export function useDatabaseQueryOptions(...resourceKey: ResourceKey): DatabaseQueryOptions {
  return {
    queryKey: getDatabaseQueryKey(...resourceKey),
    staleTime: Infinity,
    subscribed: useIsFocused(),
    throwOnError: true,
  };
}
