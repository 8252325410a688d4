import { useCallback, useState } from 'react';

import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import { type FieldPath, isSamePath } from '@/domain/fields/fieldPath';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';

type Draft = {
  text: string;
  /** True between a keystroke and the pause after which the rest of the card shows it. */
  isTyping: boolean;
  typeText: (text: string) => void;
  /** For a value that is chosen instead of typed. */
  replaceText: (text: string) => void;
};

/** Keeps the text in state too: an input needs it at once, and must not lose it if a save fails. */
export function useDraft(path: FieldPath): Draft {
  const { saveChanges, saveKeystroke } = useCardEditor();
  const [typedText, setTypedText] = useState<string | null>(null);
  const storedText = useCard((capture) => getDraftText(capture, path)) ?? '';
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  // An inactive input whose text is stored follows the changes that its siblings make to it.
  if (!isActive && typedText === storedText) setTypedText(null);
  const text = typedText ?? storedText;

  function typeText(newText: string): void {
    setTypedText(newText);
    saveKeystroke((capture) => setDraftText(capture, path, newText));
  }

  const replaceText = useCallback(
    (newText: string) => {
      setTypedText(newText);
      saveChanges((capture) => setDraftText(capture, path, newText));
    },
    [path, saveChanges],
  );

  return { text, isTyping: text !== storedText, typeText, replaceText };
}
