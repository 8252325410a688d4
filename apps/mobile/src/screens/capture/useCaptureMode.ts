import { useStore } from 'zustand';

import type { CaptureMode } from '@/domain/batch';
import { useRuntime } from '@/state/RuntimeContext';
import { useBatchItems, useHasQuotaForNewPhoto } from '@/state/useBatch';
import { type BatchItem, isOpenItem } from '@/workflows/batch/batchItems';

export type CaptureModeState = {
  mode: CaptureMode;
  selectMode: (mode: CaptureMode) => void;
  /** The batch's items whose action is not done. */
  openItems: BatchItem[];
  hasQuota: boolean;
};

export function useCaptureMode(): CaptureModeState {
  const { batch, reportError } = useRuntime();
  const selectedMode = useStore(batch, (state) => state.selectedMode);
  const openItems = useBatchItems()?.filter(isOpenItem) ?? [];
  return {
    mode: selectedMode ?? (openItems.length > 0 ? 'batch' : 'single'),
    selectMode: (mode) => void batch.saveState({ selectedMode: mode }).catch(reportError),
    openItems,
    hasQuota: useHasQuotaForNewPhoto(),
  };
}
