/** Finds a payment card's number, on one line or split over several, with misread digits. */
import { number as validateCardNumber } from 'card-validator';

/**
 * From the strongest evidence to the weakest:
 * - `validGrouped`: passes the issuer and Luhn checks, and is printed in a card's groups.
 * - `validUngrouped`: passes both checks, as one in some dozens of arbitrary numbers does.
 * - `unverified`: has a card's groups, but fails a check or was joined from distant lines.
 * - `partial`: resembles a card number that lost its spaces or some of its digits.
 */
const MATCH_RANKING = ['validGrouped', 'validUngrouped', 'unverified', 'partial'] as const;

export type CardNumberMatch = (typeof MATCH_RANKING)[number] | 'none';

/** What recognizers return for digits, above all for embossed ones, whose 6 resembles b or L. */
const DIGITS_BY_HOMOGLYPH: Record<string, string> = {
  o: '0',
  d: '0',
  u: '0',
  i: '1',
  z: '2',
  e: '2',
  a: '4',
  h: '4',
  s: '5',
  b: '6',
  l: '6',
  t: '7',
  '?': '7',
  g: '9',
  q: '9',
};
const DIGIT = `[\\d${Object.keys(DIGITS_BY_HOMOGLYPH).join('')}]`;
const GROUPS_4_4_4_4 = `${DIGIT}{4}(?:[ -]?${DIGIT}{4}){3}(?: ?\\d{3})?`;
const GROUPS_4_6_5 = `3${DIGIT}{3} ?${DIGIT}{6} ?${DIGIT}{4,5}`;
/** The lookarounds reject a part of a longer code. */
const CARD_NUMBER = new RegExp(
  `\\b(?<!\\d{4}[ -]|\\+)(?:${GROUPS_4_4_4_4}|${GROUPS_4_6_5})(?!\\w|[ -]\\d{4})`,
  'g',
);
const NUMBER_FRAGMENT = new RegExp(`^${DIGIT}{4,}(?: ${DIGIT}{2,})*$`);
/** The first digit that ISO 7812 assigns to payment networks. */
const ISSUER_PREFIX = /^[2-6]/;
const EAN_13 = /^\d{13}$/;
const YEAR_OR_ROUND_PRICE = /^(?:(?:19|20)\d\d|[1-9]\d{2,4}0)$/;

const STANDARD_DIGIT_COUNT = 16;
const AMEX_DIGIT_COUNT = 15;
const MIN_PARTIAL_DIGIT_COUNT = 11;
const MAX_PARTIAL_DIGIT_COUNT = 20;
/** Four groups, the issuer digits that some cards repeat in small print, and a security code. */
const MAX_FRAGMENT_COUNT = 6;
/** Bounds the time spent on a page of numbers. */
const MAX_CANDIDATE_COUNT = 100;

type Fragment = { text: string; lineIndex: number };

export function matchCardNumber(normalizedLines: string[]): CardNumberMatch {
  const matches = [...matchWithinLines(normalizedLines), ...matchAcrossLines(normalizedLines)];
  return MATCH_RANKING.find((match) => matches.includes(match)) ?? 'none';
}

function matchWithinLines(lines: string[]): CardNumberMatch[] {
  return lines
    .flatMap((line) => line.match(CARD_NUMBER) ?? [])
    .filter((candidate) => isMostlyDigits(candidate) && !areYearsOrPrices(candidate.split(' ')))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => {
      const digits = restoreDigits(candidate);
      // Three digits after the fourth group are a fifth group or the security code.
      const isValid = [digits, digits.slice(0, STANDARD_DIGIT_COUNT)].some(isValidCardNumber);
      const isGrouped = digits.length < candidate.length;
      if (isValid) return isGrouped ? 'validGrouped' : 'validUngrouped';
      return isGrouped ? 'unverified' : 'partial';
    });
}

/** A vertical card stacks its groups, and a recognizer splits a row at its wide gaps. */
function matchAcrossLines(lines: string[]): CardNumberMatch[] {
  const fragments = lines
    .map((text, lineIndex) => ({ text, lineIndex }))
    .filter(({ text }) => NUMBER_FRAGMENT.test(text) && isMostlyDigits(text))
    .filter(({ text }) => !EAN_13.test(text));
  if (fragments.length > MAX_FRAGMENT_COUNT) return [];

  return listSlices(fragments).map(matchFragments);
}

function matchFragments(fragments: Fragment[]): CardNumberMatch {
  const parts = fragments.map(({ text }) => restoreDigits(text));
  const digitCount = parts.join('').length;
  if (digitCount < MIN_PARTIAL_DIGIT_COUNT || digitCount > MAX_PARTIAL_DIGIT_COUNT) return 'none';
  if (areYearsOrPrices(parts) || !parts.some((part) => ISSUER_PREFIX.test(part))) return 'none';
  if (parts.length === 1) return 'partial';

  const isInGroupsOfFour =
    digitCount === STANDARD_DIGIT_COUNT && parts.every((part) => part.length % 4 === 0);
  if (!isInGroupsOfFour && digitCount !== AMEX_DIGIT_COUNT) return 'partial';

  // The groups of a tilted or upside-down card arrive in any order.
  const isValid = listPermutations(parts).some((order) => isValidCardNumber(order.join('')));
  if (isValid && areAdjacent(fragments)) return 'validGrouped';
  return isValid || isInGroupsOfFour ? 'unverified' : 'partial';
}

function areAdjacent(fragments: Fragment[]): boolean {
  const lineIndexes = fragments.map(({ lineIndex }) => lineIndex);
  return Math.max(...lineIndexes) - Math.min(...lineIndexes) < fragments.length;
}

function areYearsOrPrices(numbers: string[]): boolean {
  return numbers.every((number) => YEAR_OR_ROUND_PRICE.test(number));
}

/** Counts the letter o as a digit, since a whole group of zeros may be read as letters. */
function isMostlyDigits(text: string): boolean {
  return text.replace(/[\do -]/g, '').length <= text.length / 2;
}

function restoreDigits(text: string): string {
  return text.replace(/\D/g, (character) => DIGITS_BY_HOMOGLYPH[character] ?? '');
}

function isValidCardNumber(digits: string): boolean {
  return validateCardNumber(digits, { luhnValidateUnionPay: true }).isValid;
}

function listSlices<Item>(items: Item[]): Item[][] {
  const slices: Item[][] = [];
  for (let start = 0; start < items.length; start += 1) {
    for (let end = start + 1; end <= items.length; end += 1) slices.push(items.slice(start, end));
  }
  return slices;
}

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) => {
    const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
    return listPermutations(otherItems).map((permutation) => [item, ...permutation]);
  });
}
