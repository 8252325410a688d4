/** Normalization and validation of typed text, for each text format. */
import { API_LIMITS } from '@/api/generated/constants.gen';
import { zEmailAddress, zPhoneDetails } from '@/api/generated/zod.gen';
import { parseAmount } from '../money';
import type { ParseResult } from '../parseResult';
import { parsePhoneNumber } from '../phoneNumber';
import { toWebUrl } from '../webAddress';
import type { TextFormat } from './descriptors';

/** The brackets, quotes and sentence punctuation that are copied along with an address. */
const ENCLOSING_PUNCTUATION_PATTERN = /^[\s<(["'“‘]+|[\s>)\]"'”’.,;:!?。]+$/g;
/** Stricter than the API's pattern, which admits symbols that no mailbox or domain has. */
const EMAIL_CHARACTERS_PATTERN = /^[\p{L}\p{M}\p{N}._%+'&=-]+@[\p{L}\p{M}\p{N}.-]+[\p{L}\p{M}]$/u;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function parseExtension(text: string): ParseResult {
  const value = text.normalize('NFKC').replace(/^\s*(?:ext\.?|x|#)|\s/gi, '');
  const isValid = zPhoneDetails.shape.extension.safeParse(value).success;
  return isValid ? { value } : { error: 'invalidExtension' };
}

function parseEmailAddress(text: string): ParseResult {
  const value = text
    .normalize('NFKC')
    .replace(ENCLOSING_PUNCTUATION_PATTERN, '')
    .replace(/^mailto:/i, '')
    .replace(/\s*([@.])\s*/g, '$1');
  const isValid = EMAIL_CHARACTERS_PATTERN.test(value) && zEmailAddress.safeParse(value).success;
  return isValid ? { value } : { error: 'invalidEmail' };
}

function parseWebAddress(text: string): ParseResult {
  const value = text.trim().replace(/\s*\.\s*/g, '.');
  return toWebUrl(value) ? { value } : { error: 'invalidUrl' };
}

function parseSsid(text: string): ParseResult {
  const byteCount = new TextEncoder().encode(text).length;
  return byteCount <= API_LIMITS.maxSsidBytes ? { value: text } : { error: 'ssidTooLong' };
}

const PARSERS: Record<TextFormat, (text: string, currency?: string) => ParseResult> = {
  name: (text) => ({ value: collapseWhitespace(text) }),
  sentence: (text) => ({ value: collapseWhitespace(text) }),
  code: (text) => ({ value: collapseWhitespace(text).toUpperCase() }),
  reference: (text) => ({ value: collapseWhitespace(text) }),
  paragraph: (text) => ({ value: text.trim() }),
  markdown: (text) => ({ value: text.trim() }),
  amount: parseAmount,
  phone: parsePhoneNumber,
  extension: parseExtension,
  email: parseEmailAddress,
  url: parseWebAddress,
  // Spaces are significant in a network's name and password.
  ssid: parseSsid,
  password: (text) => ({ value: text }),
};

/** Blank text is valid in every format and gives the empty string. `currency` is the card's. */
export function parseText(format: TextFormat, text: string, currency?: string): ParseResult {
  return text.trim() === '' ? { value: '' } : PARSERS[format](text, currency);
}
