import { useCallback, useState } from 'react';

import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { useCard, useCardEditor } from '../card/CardContext';

/**
 * Returns the text at `path` and a setter that saves it. The typed text is also kept in state,
 * because an input needs it in the same render, and must not lose it if the save fails.
 */
export function useDraft(path: FieldPath): [string, (text: string) => void] {
  const { saveChanges } = useCardEditor();
  const [typedText, setTypedText] = useState<string | null>(null);
  const storedText = useCard((capture) => getDraftText(capture, path));

  const changeText = useCallback(
    (text: string) => {
      setTypedText(text);
      saveChanges((capture) => setDraftText(capture, path, text));
    },
    [path, saveChanges],
  );

  return [typedText ?? storedText ?? '', changeText];
}
