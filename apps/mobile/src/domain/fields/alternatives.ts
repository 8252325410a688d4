/** The other readings that the editor offers for a value. */
import type { Capture } from '../capture';
import { getDraftText } from './drafts';
import { type FieldPath, getValueKey, isMainColumn } from './fieldPath';

export type ReadingParts = { before: string; difference: string; after: string };

const MAX_READING_LENGTH = 18;
/** Readings that share less than this part of their text are different texts, not misreadings. */
const MIN_SHARED_FRACTION = 0.6;

/** Once the value differs from the extracted one, that one is offered too. */
export function listAlternatives(capture: Capture, path: FieldPath): string[] {
  const alternatives = isMainColumn(path) ? capture.alternatives[getValueKey(path)] : undefined;
  if (!alternatives?.length) return [];
  const readings = new Set([getDraftText({ ...capture, edits: {} }, path), ...alternatives]);
  const currentText = getDraftText(capture, path);
  return [...readings].filter((reading) => reading !== '' && reading !== currentText);
}

function getCommonPrefixLength(first: string[], second: string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index < 0 ? first.length : index;
}

/** Splits `reading` around the part in which it differs from `currentText`. */
export function splitAtDifference(reading: string, currentText: string): ReadingParts {
  const characters = [...reading];
  const currentCharacters = [...currentText];
  const prefixLength = getCommonPrefixLength(characters, currentCharacters);
  const suffixLength = getCommonPrefixLength(
    characters.slice(prefixLength).reverse(),
    currentCharacters.slice(prefixLength).reverse(),
  );
  if (prefixLength + suffixLength < characters.length * MIN_SHARED_FRACTION) {
    return { before: reading, difference: '', after: '' };
  }

  const suffixStart = characters.length - suffixLength;
  return {
    before: characters.slice(0, prefixLength).join(''),
    difference: characters.slice(prefixLength, suffixStart).join(''),
    after: characters.slice(suffixStart).join(''),
  };
}

/** Cuts a long reading on both sides of its difference, so that two chips fit in a row. */
export function shortenReading(parts: ReadingParts): ReadingParts {
  const { before, difference, after } = parts;
  if (difference === '' || (before + difference + after).length <= MAX_READING_LENGTH) return parts;
  return {
    before: before.replace(/^.{2,}(.{7})$/u, '…$1'),
    difference,
    after: after.replace(/^(.{2}).{2,}$/u, '$1…'),
  };
}
