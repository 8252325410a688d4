/** Where an answer came from: lines of the photo, or fields of the card. */
import type { BoundingBox, TextLine } from '@/api/generated';
import type { Capture } from './capture';
import type { ChatMessage } from './chatMessage';
import { type FieldId, getFieldDescriptor } from './fields/descriptors';
import { getKindDefinition } from './kinds/kindDefinitions';
import { normalizeSearchText } from './searchText';

type AnswerPart = { type: 'markdown' | 'quote'; text: string };

/** Drops spaces and punctuation, which change when wrapped lines are joined. */
function toComparableText(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the boxes of the lines that print `quote`, or none unless all of it is found. */
export function findQuoteBoxes(textLines: TextLine[], quote: string): BoundingBox[] {
  const lineTexts = textLines.map(({ text }) => toComparableText(text));
  const quoteText = toComparableText(quote);
  const quoteStart = lineTexts.join('').indexOf(quoteText);
  if (quoteStart === -1) return [];

  let lineEnd = 0;
  return textLines.flatMap(({ boundingBox }, index) => {
    const lineStart = lineEnd;
    lineEnd += lineTexts[index]?.length ?? 0;
    return lineEnd > quoteStart && lineStart < quoteStart + quoteText.length ? [boundingBox] : [];
  });
}

/** Splits the answer at its quotes. One that the photo does not print stays ordinary text. */
export function listAnswerParts(capture: Capture, { text, details }: ChatMessage): AnswerPart[] {
  if (details.quotes.length === 0) return [{ type: 'markdown', text }];
  const printedText = toComparableText(capture.recognizedText);
  const quotes = details.quotes.filter((quote) => printedText.includes(toComparableText(quote)));

  const parts: AnswerPart[] = [];
  for (const line of text.split(/\n+/)) {
    const quote = quotes.find((candidate) => line === `“${candidate}”`);
    const lastPart = parts.at(-1);
    if (quote) parts.push({ type: 'quote', text: quote });
    else if (lastPart?.type === 'markdown') lastPart.text += `\n${line}`;
    else parts.push({ type: 'markdown', text: line });
  }
  return parts;
}

export function listSourceFieldIds({ kind }: Capture, { details }: ChatMessage): FieldId[] {
  return getKindDefinition(kind).fieldIds.filter((fieldId) =>
    details.sourceFields.includes(getFieldDescriptor(fieldId).apiName),
  );
}
