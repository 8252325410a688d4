import { useState } from 'react';

import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { useCard, useCardEditor } from '../card/CardContext';

/** Returns the text at `path`, and a setter that shows a change at once and saves it. */
export function useDraft(path: FieldPath): [string, (text: string) => void] {
  const { saveChanges } = useCardEditor();
  const [typedText, setTypedText] = useState<string | null>(null);
  const storedText = useCard((capture) => getDraftText(capture, path));

  function changeText(text: string): void {
    setTypedText(text);
    saveChanges((capture) => setDraftText(capture, path, text));
  }

  return [typedText ?? storedText ?? '', changeText];
}
