/** A tag names the occasion of a contact or an expense: a fair, a trip or a client. */
import { normalizeSearchText } from './searchText';

export const MAX_TAG_LENGTH = 60;

/** A contact's tag is shown as "Met at". */
export type TagPurpose = 'contact' | 'expense';

/** Returns `text` as one line, or null if it is blank. */
export function normalizeTag(text: string): string | null {
  return text.replace(/\s+/g, ' ').trim() || null;
}

/** Returns the entry of `knownTags` that differs from `text` only in case or accents, if any. */
export function resolveTag(text: string, knownTags: string[]): string | null {
  const tag = normalizeTag(text);
  if (tag === null) return null;
  const searchText = normalizeSearchText(tag);
  return knownTags.find((knownTag) => normalizeSearchText(knownTag) === searchText) ?? tag;
}
