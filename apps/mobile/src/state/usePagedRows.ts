import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '@/storage/paging';
import { type ResourceKey, useDatabaseQueryOptions } from './databaseQueries';

export type PagedRows<Row> = {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  loadNextPage: () => void;
};

/** After a change of `resourceKey`, returns the previous rows until the new ones have loaded. */
export function usePagedRows<Row, Cursor>(
  resourceKey: ResourceKey,
  firstCursor: Cursor,
  loadPage: (cursor: Cursor) => Promise<Page<Row, Cursor>>,
): PagedRows<Row> {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useDatabaseQueryOptions(...resourceKey),
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor),
    initialPageParam: firstCursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // During the refresh that follows a write, the first call only waits for that refresh.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.data?.pages.length === data?.pages.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return { rows, loadNextPage: () => void loadNextPage() };
}
