import { createStore, type StoreApi } from 'zustand';

import { hideToast } from '@/components/toast/toastStore';
import type { Capture } from '@/domain/capture';
import { type FieldPath, isSameRow } from '@/domain/fields/fieldPath';
import { fillEmptyDate, isDateField } from '@/domain/fields/pickerValue';
import { rebaseInput } from '@/domain/pages/rebaseEdits';
import type { Clock } from '@/services/system';
import type { EditWriter } from '@/state/cardEdits';

export type CardEditor = Pick<EditWriter, 'saveChanges' | 'saveKeystroke'> & {
  activePathStore: StoreApi<FieldPath | null>;
  /** Opens the editor of the value at `path`; null closes it. An empty date gets a first value. */
  setActivePath: (path: FieldPath | null) => void;
  /** Like `setActivePath`, but an empty date stays empty, because the user may only be passing. */
  stepToPath: (path: FieldPath | null) => void;
  /** Undoes the changes made since the current row's editor opened, and closes it. */
  cancelEditing: () => void;
};

export function createCardEditor(
  { getEditedCapture, saveChanges, saveKeystroke, publishChanges }: EditWriter,
  clock: Clock,
): CardEditor {
  const activePathStore = createStore<FieldPath | null>(() => null);
  let captureBeforeEditing: Capture | null = null;

  function stepToPath(path: FieldPath | null): void {
    const capture = getEditedCapture();
    if (capture && path && !isSameRow(activePathStore.getState(), path)) {
      captureBeforeEditing = capture;
      hideToast();
    }
    publishChanges();
    activePathStore.setState(path, true);
  }

  return {
    activePathStore,
    saveChanges,
    saveKeystroke,
    stepToPath,
    setActivePath(path) {
      stepToPath(path);
      if (path && isDateField(path)) {
        saveChanges((capture) => fillEmptyDate(capture, path, clock.getNow()));
      }
    },
    cancelEditing() {
      saveChanges((capture) => rebaseInput(captureBeforeEditing ?? capture, capture));
      stepToPath(null);
    },
  };
}
