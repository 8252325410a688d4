import { confirmValue } from '@/domain/fields/editing';
import { type FieldPath, isSamePath } from '@/domain/fields/fieldPath';
import { listFocusablePaths } from '@/domain/fields/focusOrder';
import { useCard, useCardEditor } from '../card/CardContext';

type FieldNavigation = {
  /** False for a value that is edited in a sheet, or that the card's kind does not have. */
  isFocusable: boolean;
  previousPath: FieldPath | null;
  nextPath: FieldPath | null;
  /** Confirms the current value, then edits `targetPath`, or closes the editor if that is null. */
  confirmAndMoveTo: (targetPath: FieldPath | null) => void;
};

export function useFieldNavigation(path: FieldPath): FieldNavigation {
  const { setActivePath, saveChanges } = useCardEditor();
  const paths = useCard((capture) => listFocusablePaths(capture, path)) ?? [];
  const index = paths.findIndex((candidate) => isSamePath(candidate, path));
  return {
    isFocusable: index >= 0,
    previousPath: paths[index - 1] ?? null,
    nextPath: paths[index + 1] ?? null,
    confirmAndMoveTo(targetPath) {
      saveChanges((capture) => confirmValue(capture, path));
      setActivePath(targetPath);
    },
  };
}
