import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { findCaptures } from '@/storage/captures';
import { type BatchItem, toBatchItem } from '@/workflows/batch/batchItems';
import { hasQuotaForNewPhoto } from '@/workflows/quota';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { usePlanStatus } from './usePlanStatus';
import { useSettings } from './useSettings';

/** Returns the open batch's items in the order of their photos, or undefined while they load. */
export function useBatchItems(): BatchItem[] | undefined {
  const runtime = useRuntime();
  const batch = useStore(runtime.batch);
  const settings = useSettings();
  const { data: captures } = useQuery({
    ...useDatabaseQueryOptions('batchCaptures', batch.captureIds),
    queryFn: () => findCaptures(runtime.database, batch.captureIds),
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () => captures?.map((capture) => toBatchItem(capture, batch, settings)),
    [captures, batch, settings],
  );
}

/** Whether the quota covers one more photo after those that are being read. */
export function useHasQuotaForNewPhoto(): boolean {
  const runtime = useRuntime();
  const { isUnlimited, remainingCount } = usePlanStatus();
  const { data = true } = useQuery({
    ...useDatabaseQueryOptions('hasQuotaForNewPhoto', remainingCount),
    queryFn: () => hasQuotaForNewPhoto(runtime),
    placeholderData: keepPreviousData,
    enabled: !isUnlimited,
  });
  return isUnlimited || data;
}
