/** Finds keywords in recognized text, in time that is linear in the length of the text. */
import { normalizeSearchText } from '../searchText';

/** `offset` is the index in `letters` of the n-gram under which the entry is stored. */
type IndexEntry<Group> = { group: Group; letters: string; offset: number };

/** A shorter keyword also occurs inside unrelated words, so it must be a whole word. */
const MIN_SUBSTRING_LENGTH = 8;
/** From this length, a keyword matches with one wrong, missing or extra letter. */
const MIN_FUZZY_LENGTH = 11;
const NGRAM_LENGTH = 4;
const CJK_NGRAM_LENGTH = 2;
const FIRST_CJK_CODE_POINT = 0x3040;
const NON_LETTERS = /[^a-z\u0370-\u1fff\u3040-\ud7ff]+/;
/** Thai, decomposed Hangul, kana and Han, in which spaces do not delimit words. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;

/**
 * Returns a function that lists the groups of `keywordsByGroup` with a keyword in a text, which
 * must have passed through `normalizeSearchText`. Spaces, punctuation and line breaks within a
 * keyword are ignored.
 */
export function createKeywordMatcher<Group extends string>(
  keywordsByGroup: Record<Group, string[]>,
): (normalizedText: string) => Set<Group> {
  const groupsByToken = new Map<string, Group[]>();
  const entriesByNgram = new Map<string, IndexEntry<Group>[]>();

  for (const group of Object.keys(keywordsByGroup) as Group[]) {
    for (const keyword of keywordsByGroup[group]) {
      const letters = tokenizeText(normalizeSearchText(keyword)).join('');
      if (letters.length < MIN_SUBSTRING_LENGTH && !UNSPACED_SCRIPT.test(letters)) {
        appendValue(groupsByToken, letters, group);
        continue;
      }
      // One edit leaves at least one of two disjoint n-grams intact.
      for (const offset of letters.length >= MIN_FUZZY_LENGTH ? [0, NGRAM_LENGTH] : [0]) {
        appendValue(entriesByNgram, getNgram(letters, offset), { group, letters, offset });
      }
    }
  }

  return (normalizedText) => {
    const tokens = tokenizeText(normalizedText);
    return new Set([
      ...matchWholeTokens(tokens, groupsByToken),
      ...matchSubstrings(tokens.join(''), entriesByNgram),
    ]);
  };
}

/** Also merges the characters that recognizers confuse within a word: o and 0; i, l and 1. */
function tokenizeText(normalizedText: string): string[] {
  return normalizedText
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/([a-z])1(?=[a-z])/g, '$1i')
    .replaceAll('l', 'i')
    .split(NON_LETTERS)
    .filter((token) => token !== '');
}

/** Also joins adjacent words, for "ID no" and "D.O.B." */
function matchWholeTokens<Group>(
  tokens: string[],
  groupsByToken: Map<string, Group[]>,
): Set<Group> {
  const groups = new Set<Group>();
  for (let start = 0; start < tokens.length; start += 1) {
    let letters = '';
    for (let end = start; end < tokens.length && letters.length < MIN_SUBSTRING_LENGTH; end += 1) {
      letters += tokens[end];
      groupsByToken.get(letters)?.forEach((group) => groups.add(group));
    }
  }
  return groups;
}

function matchSubstrings<Group>(
  text: string,
  entriesByNgram: Map<string, IndexEntry<Group>[]>,
): Set<Group> {
  const groups = new Set<Group>();
  for (let index = 0; index < text.length; index += 1) {
    const entries = entriesByNgram.get(getNgram(text, index));
    if (!entries) continue;
    for (const { group, letters, offset } of entries) {
      if (!groups.has(group) && hasKeywordAt(text, letters, index - offset)) groups.add(group);
    }
  }
  return groups;
}

function hasKeywordAt(text: string, keyword: string, startIndex: number): boolean {
  if (keyword.length < MIN_FUZZY_LENGTH) return text.startsWith(keyword, startIndex);
  // A missing or extra letter ahead of the matched n-gram shifts the start by one.
  return [0, -1, 1].some((shift) => startsWithinOneEdit(text, keyword, startIndex + shift));
}

function startsWithinOneEdit(text: string, keyword: string, startIndex: number): boolean {
  let matchLength = 0;
  while (matchLength < keyword.length && text[startIndex + matchLength] === keyword[matchLength]) {
    matchLength += 1;
  }
  const mismatchIndex = startIndex + matchLength;
  const suffix = keyword.slice(matchLength + 1);
  const isSubstitution = text.startsWith(suffix, mismatchIndex + 1);
  const isDeletion = text.startsWith(suffix, mismatchIndex);
  const isInsertion = text.startsWith(keyword.slice(matchLength), mismatchIndex + 1);
  return isSubstitution || isDeletion || isInsertion;
}

function getNgram(text: string, index: number): string {
  const length = text.charCodeAt(index) >= FIRST_CJK_CODE_POINT ? CJK_NGRAM_LENGTH : NGRAM_LENGTH;
  return text.slice(index, index + length);
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), value]);
}
