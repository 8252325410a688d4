import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';

import { zPhoneNumber } from '@/api/generated/zod.gen';
import type { ParseResult } from './parseResult';

/** "x12", "ext. 12", "(ext 12)", "#12", or a dialler's pause and wait characters. */
const EXTENSION_PATTERN = /[\s,;(]*(?:ext(?:ension|n)?[.:=]?|[x#,;])\s*(\d{1,6})[\s)#]*$/i;
/** Fewer digits than this are an area code, an extension or a short code. */
const MIN_NATIONAL_NUMBER_LENGTH = 7;
const MAX_COUNTRY_CODE_LENGTH = 3;
/** The limit of E.164. */
const MAX_NUMBER_LENGTH = 15;

export function splitPhoneExtension(text: string): { number: string; extension: string | null } {
  const [number = '', extension = null] = text.normalize('NFKC').split(EXTENSION_PATTERN);
  return { number, extension };
}

/** Drops the punctuation, and the zeros of a trunk or international call prefix. */
function getSignificantDigits(number: string): string {
  return number.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

/** A slash also follows an area code, as in "030/123456". */
function hasSecondNumber(text: string): boolean {
  const [firstPart = '', ...otherParts] = text.split(/[/,;|](?=.*\d)/);
  if (otherParts.length === 0) return false;
  const nationalNumber =
    parsePhoneNumberFromString(firstPart)?.nationalNumber ?? getSignificantDigits(firstPart);
  return nationalNumber.length >= MIN_NATIONAL_NUMBER_LENGTH;
}

function normalizePunctuation(text: string): string {
  return (
    text
      // Numbers copied from a contacts app are wrapped in invisible direction marks.
      .replace(/^\s*tel:|[\u200e\u200f\u202a-\u202e]/gi, '')
      .replace(/^(\W*(?:\+|00)\s*\d{1,3}\W*)\(0\)/, '$1 ')
      .replace(/[.\u2010-\u2015\u2212]/g, '-')
      .replace(/[\s()/]+/g, ' ')
      .trim()
      .replace(/^\+ /, '+')
  );
}

/** Parses one number without an extension. The digits keep their typed grouping. */
export function parsePhoneNumber(text: string): ParseResult {
  const normalizedText = text.normalize('NFKC');
  if (hasSecondNumber(normalizedText)) return { error: 'multiplePhones' };

  const value = normalizePunctuation(normalizedText);
  if (!zPhoneNumber.safeParse(value).success) return { error: 'invalidPhone' };
  const digits = getSignificantDigits(value);
  if (digits.length > MAX_NUMBER_LENGTH || validatePhoneNumberLength(value) === 'TOO_LONG') {
    return { error: 'phoneTooLong' };
  }

  // The library knows where a 0 after the country code is a trunk prefix. In Italy it is not.
  const internationalNumber = parsePhoneNumberFromString(value);
  const hasTrunkPrefix = internationalNumber && internationalNumber.number !== `+${digits}`;
  return { value: hasTrunkPrefix ? internationalNumber.formatInternational() : value };
}

function addsCountryCode(internationalDigits: string, nationalDigits: string): boolean {
  return (
    nationalDigits.length >= MIN_NATIONAL_NUMBER_LENGTH &&
    internationalDigits.length - nationalDigits.length <= MAX_COUNTRY_CODE_LENGTH &&
    internationalDigits.endsWith(nationalDigits)
  );
}

/**
 * Ignores extensions. This compares digits instead of parsing, because a number in a national
 * format does not name its country, and a card is often from another country than the phone.
 */
export function isSamePhoneNumber(firstText: string, secondText: string): boolean {
  const first = getSignificantDigits(splitPhoneExtension(firstText).number);
  const second = getSignificantDigits(splitPhoneExtension(secondText).number);
  return first === second || addsCountryCode(first, second) || addsCountryCode(second, first);
}
