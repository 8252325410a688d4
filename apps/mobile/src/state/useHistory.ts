import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { HistoryEntry, HistoryFilter } from '@/domain/history';
import { toLocalDate } from '@/domain/localTime';
import {
  FIRST_HISTORY_CURSOR,
  type HistoryOverview,
  listHistoryPage,
  readHistoryOverview,
} from '@/storage/history';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { useClock } from './useClock';
import { type PagedRows, usePagedRows } from './usePagedRows';

export function useHistoryEntries(filter: HistoryFilter): PagedRows<HistoryEntry> {
  const { database } = useRuntime();
  const today = useClock(toLocalDate);
  return usePagedRows(['history', filter, today], FIRST_HISTORY_CURSOR, (cursor) =>
    listHistoryPage(database, filter, today, cursor),
  );
}

/** Returns undefined while loading. */
export function useHistoryOverview(): HistoryOverview | undefined {
  const { database } = useRuntime();
  const today = useClock(toLocalDate);
  return useQuery({
    ...useDatabaseQueryOptions('historyOverview', today),
    queryFn: () => readHistoryOverview(database, today),
    placeholderData: keepPreviousData,
  }).data;
}
