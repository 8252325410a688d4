import { useCallback, useState } from 'react';

import type { Capture } from '@/domain/capture';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import { type FieldPath, isSamePath } from '@/domain/fields/fieldPath';
import { getExtractedText } from '@/domain/fields/storedDrafts';
import { isExtensibleText } from '@/domain/pages/mergeReadings';
import { rebaseText } from '@/domain/pages/rebaseEdits';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';

type Draft = {
  text: string;
  /** True between a keystroke and the pause after which the rest of the card shows it. */
  isTyping: boolean;
  typeText: (text: string) => void;
  /** For a value that is chosen instead of typed. */
  replaceText: (text: string) => void;
};

/** Returns the extracted text at `path` if a later page can extend it, and otherwise null. */
function getExtensibleText(capture: Capture, { fieldId }: FieldPath): string | null {
  const isExtensible = capture.fields !== null && isExtensibleText(getFieldDescriptor(fieldId));
  return isExtensible ? getExtractedText(capture, fieldId) : null;
}

/** Keeps the text in state too: an input needs it at once, and must not lose it if a save fails. */
export function useDraft(path: FieldPath): Draft {
  const { saveChanges, saveKeystroke } = useCardEditor();
  const [typedText, setTypedText] = useState<string | null>(null);
  const storedText = useCard((capture) => getDraftText(capture, path)) ?? '';
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  // An inactive input whose text is stored follows the changes that its siblings make to it.
  if (!isActive && typedText === storedText) setTypedText(null);

  const extractedText = useCard((capture) => getExtensibleText(capture, path));
  const [baseText, setBaseText] = useState(extractedText);
  if (extractedText !== baseText) {
    setBaseText(extractedText);
    // Otherwise the next keystroke would remove the paragraphs of a page that has just been read.
    if (typedText !== null && baseText !== null && extractedText !== null) {
      setTypedText(rebaseText(typedText, baseText, extractedText));
    }
  }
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
