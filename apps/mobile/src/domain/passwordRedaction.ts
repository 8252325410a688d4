import { getDraftText } from './fields/drafts';
import type { CardSource } from './fields/storedDrafts';

const REDACTED_TEXT = '[hidden]';
/** A shorter value is an unfinished edit, which would match inside ordinary words. */
const MIN_SUBSTRING_MATCH_LENGTH = 5;
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/;

/** Allows whitespace between the characters, because text recognition adds and drops spaces. */
function buildPasswordPattern(password: string): string {
  const characters = [...password.replace(/\s/g, '')];
  const pattern = characters
    .map((character) => character.replace(REGEXP_SYNTAX_PATTERN, '\\$&'))
    .join('\\s*');
  return characters.length < MIN_SUBSTRING_MATCH_LENGTH ? `(?<!\\w)${pattern}(?!\\w)` : pattern;
}

/** Returns a function that removes the card's extracted and edited Wi-Fi passwords from a text. */
export function createPasswordRedactor(source: CardSource): (text: string) => string {
  const passwords = [source, { ...source, edits: {} }]
    .map((version) => getDraftText(version, { fieldId: 'password' }).trim())
    .filter((password) => password !== '')
    // One password may start with the other, and the first alternative that matches is used.
    .sort((first, second) => second.length - first.length);
  if (passwords.length === 0) return (text) => text;

  const pattern = new RegExp(passwords.map(buildPasswordPattern).join('|'), 'gi');
  return (text) => text.replace(pattern, REDACTED_TEXT);
}
