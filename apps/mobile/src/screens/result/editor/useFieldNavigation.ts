import { useCallback } from 'react';

import type { Capture } from '@/domain/capture';
import { confirmValue } from '@/domain/fields/editing';
import { type FieldPath, isSamePath, withColumn } from '@/domain/fields/fieldPath';
import { listFocusablePaths } from '@/domain/fields/focusOrder';
import { useCard, useCardEditor } from '../card/CardContext';

type FieldNavigation = {
  previousPath: FieldPath | null;
  nextPath: FieldPath | null;
  /** Confirms the current value, then edits `targetPath`, or closes the editor if that is null. */
  confirmAndMoveTo: (targetPath: FieldPath | null) => void;
};

export function useFieldNavigation(path: FieldPath): FieldNavigation {
  const { stepToPath, saveChanges } = useCardEditor();
  const select = useCallback((capture: Capture) => listFocusablePaths(capture, path), [path]);
  const paths = useCard(select) ?? [];
  // An extension has the position of its number.
  const listedPath = path.cell?.column === 'extension' ? withColumn(path, 'value') : path;
  const index = paths.findIndex((candidate) => isSamePath(candidate, listedPath));
  return {
    previousPath: paths[index - 1] ?? null,
    nextPath: paths[index + 1] ?? null,
    confirmAndMoveTo(targetPath) {
      saveChanges((capture) => confirmValue(capture, path));
      stepToPath(targetPath);
    },
  };
}
