/** Where an answer came from: lines of the photo, or fields of the card. */
import type { BoundingBox, TextLine } from '@/api/generated';
import type { Capture } from './capture';
import type { ChatMessage } from './chatMessage';
import { type FieldId, getFieldDescriptor } from './fields/descriptors';
import { listFieldPaths } from './fields/drafts';
import { isValueUncertain } from './fields/editing';
import { getKindDefinition } from './kinds/kindDefinitions';
import { normalizeSearchText } from './searchText';

type AnswerPart = { type: 'markdown' | 'quote'; text: string };

/** Drops spaces and punctuation, which change when wrapped lines are joined. */
function toComparableText(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the indices of the consecutive lines, from `firstIndex` on, that contain `text`. */
function findLineRun(lineTexts: string[], text: string, firstIndex = 0): number[] {
  const textStart = lineTexts
    .join('')
    .indexOf(text, lineTexts.slice(0, firstIndex).join('').length);
  if (textStart === -1) return [];

  let lineEnd = 0;
  return lineTexts.flatMap(({ length }, index) => {
    lineEnd += length;
    return lineEnd > textStart && lineEnd - length < textStart + text.length ? [index] : [];
  });
}

/** The quote of a list item starts with the list's heading, which can be several lines above. */
function findQuoteLineIndices(lines: string[], quote: string): number[] {
  const lineTexts = lines.map(toComparableText);
  const quoteText = toComparableText(quote);
  const indices = findLineRun(lineTexts, quoteText);
  if (indices.length > 0) return indices;

  for (const [index, heading] of lineTexts.entries()) {
    if (heading === '' || !quoteText.startsWith(heading)) continue;
    const itemIndices = findLineRun(lineTexts, quoteText.slice(heading.length), index + 1);
    if (itemIndices.length > 0) return [index, ...itemIndices];
  }
  return [];
}

/** Returns the boxes of the lines that print `quote`, or none unless all of it is found. */
export function findQuoteBoxes(textLines: TextLine[], quote: string): BoundingBox[] {
  const lines = textLines.map(({ text }) => text);
  return findQuoteLineIndices(lines, quote).flatMap((index) => textLines[index]?.boundingBox ?? []);
}

/** Splits the answer at its quotes. One that the photo does not print stays ordinary text. */
export function listAnswerParts(capture: Capture, { text, details }: ChatMessage): AnswerPart[] {
  if (details.quotes.length === 0) return [{ type: 'markdown', text }];
  const printedLines = capture.recognizedText.split('\n');
  const quotes = details.quotes.filter(
    (quote) => findQuoteLineIndices(printedLines, quote).length > 0,
  );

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

export function listSourceFieldIds({ kind }: Capture, sourceFields: string[]): FieldId[] {
  return getKindDefinition(kind).fieldIds.filter((fieldId) =>
    sourceFields.includes(getFieldDescriptor(fieldId).apiName),
  );
}

/** Returns the source fields that hold a value which the card flags. */
export function listUncertainSourceFieldIds(capture: Capture, sourceFields: string[]): FieldId[] {
  const uncertainPaths = listFieldPaths(capture).filter((path) => isValueUncertain(capture, path));
  return listSourceFieldIds(capture, sourceFields).filter((fieldId) =>
    uncertainPaths.some((path) => path.fieldId === fieldId),
  );
}
