import { createStore, type StoreApi } from 'zustand';

import { hideToast } from '@/components/toast/toastStore';
import type { EditChanges } from '@/domain/fields/editing';
import { type FieldPath, isSameRow } from '@/domain/fields/fieldPath';
import { fillEmptyDate, isDateField } from '@/domain/fields/pickerValue';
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
  let undoChanges: EditChanges = {};

  function stepToPath(path: FieldPath | null): void {
    const capture = getEditedCapture();
    if (capture && path && !isSameRow(activePathStore.getState(), path)) {
      undoChanges = { edits: capture.edits, confirmedFields: capture.confirmedFields };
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
      saveChanges(() => undoChanges);
      stepToPath(null);
    },
  };
}
