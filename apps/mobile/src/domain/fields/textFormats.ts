/** Normalization and validation of typed text, for each text format. */
import { zEmailAddress, zPhoneDetails, zPhoneNumber } from '@/api/generated/zod.gen';
import { parseAmount } from '../money';
import type { ParseResult } from '../parseResult';
import { toWebUrl } from '../webAddress';
import type { TextFormat } from './descriptors';

const MAX_SSID_BYTES = 32;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function parsePhoneNumber(text: string): ParseResult {
  const withoutPunctuation = text
    .normalize('NFKC')
    // Numbers copied from a contacts app are wrapped in invisible direction marks.
    .replace(/^\s*tel:|[\u200e\u200f\u202a-\u202e]/gi, '')
    .replace(/(\+\d+\s*)\(0\)/, '$1 ')
    .replace(/[.\u2010-\u2015\u2212]/g, '-')
    .replace(/[()/]/g, ' ');
  const value = collapseWhitespace(withoutPunctuation).replace(/^\+ /, '+');
  return zPhoneNumber.safeParse(value).success ? { value } : { error: 'invalidPhone' };
}

function parseExtension(text: string): ParseResult {
  const value = text.normalize('NFKC').replace(/^\s*(?:ext\.?|x|#)|\s/gi, '');
  const isValid = zPhoneDetails.shape.extension.safeParse(value).success;
  return isValid ? { value } : { error: 'invalidExtension' };
}

function parseEmailAddress(text: string): ParseResult {
  const value = text
    .normalize('NFKC')
    .trim()
    .replace(/^mailto:/i, '')
    .replace(/\s*([@.])\s*/g, '$1');
  return zEmailAddress.safeParse(value).success ? { value } : { error: 'invalidEmail' };
}

function parseWebAddress(text: string): ParseResult {
  const value = text.trim().replace(/\s*\.\s*/g, '.');
  return toWebUrl(value) ? { value } : { error: 'invalidUrl' };
}

function parseSsid(text: string): ParseResult {
  const byteCount = new TextEncoder().encode(text).length;
  return byteCount <= MAX_SSID_BYTES ? { value: text } : { error: 'ssidTooLong' };
}

function parseTimeZone(text: string): ParseResult {
  const timeZone = collapseWhitespace(text).replaceAll(' ', '_');
  try {
    return { value: new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone };
  } catch {
    return { error: 'invalidTimeZone' };
  }
}

const PARSERS: Record<TextFormat, (text: string) => ParseResult> = {
  name: (text) => ({ value: collapseWhitespace(text) }),
  sentence: (text) => ({ value: collapseWhitespace(text) }),
  code: (text) => ({ value: collapseWhitespace(text).toUpperCase() }),
  paragraph: (text) => ({ value: text.trim() }),
  markdown: (text) => ({ value: text.trim() }),
  amount: parseAmount,
  phone: parsePhoneNumber,
  extension: parseExtension,
  email: parseEmailAddress,
  url: parseWebAddress,
  timeZone: parseTimeZone,
  // Spaces are significant in a network's name and password.
  ssid: parseSsid,
  password: (text) => ({ value: text }),
};

/** Blank text is valid in every format and gives the empty string. */
export function parseText(format: TextFormat, text: string): ParseResult {
  return text.trim() === '' ? { value: '' } : PARSERS[format](text);
}
