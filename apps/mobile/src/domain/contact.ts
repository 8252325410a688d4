import type { PhoneDetails } from '@/api/generated';
import { isSamePhoneNumber, splitPhoneExtension } from './phoneNumber';

export const CONTACT_NAME_KEYS = ['prefix', 'givenName', 'familyName', 'suffix'] as const;
export const CONTACT_TEXT_KEYS = [...CONTACT_NAME_KEYS, 'company', 'jobTitle'] as const;
export const CONTACT_LIST_KEYS = [
  'phones',
  'emails',
  'websites',
  'addresses',
  'nicknames',
  'meetings',
] as const;

export type ContactTextKey = (typeof CONTACT_TEXT_KEYS)[number];
export type ContactListKey = (typeof CONTACT_LIST_KEYS)[number];

/**
 * The `value` of an address is a single line. That of a phone includes its extension.
 * The `value` of a meeting is its occasion, and its `label` is its date (YYYY-MM-DD).
 * The `label` of a nickname is empty.
 */
export type ContactEntry = { value: string; label: string };
export type ContactLists = Record<ContactListKey, ContactEntry[]>;
/** A missing text is the empty string. */
export type ContactDetails = Record<ContactTextKey, string> & ContactLists;

/** Both platforms dial the digits after this character once the call has connected. */
const DIAL_PAUSE = ',';

export function createContactLists(
  listEntries: (key: ContactListKey) => ContactEntry[],
): ContactLists {
  return {
    phones: listEntries('phones'),
    emails: listEntries('emails'),
    websites: listEntries('websites'),
    addresses: listEntries('addresses'),
    nicknames: listEntries('nicknames'),
    meetings: listEntries('meetings'),
  };
}

export const EMPTY_CONTACT: ContactDetails = {
  prefix: '',
  givenName: '',
  familyName: '',
  suffix: '',
  company: '',
  jobTitle: '',
  ...createContactLists(() => []),
};

/** What a business card prints without a label is for work. */
export function toContactEntry(value: string, label?: string | null): ContactEntry {
  return { value, label: label ?? 'work' };
}

export function toPhoneEntry({ number, label, extension }: PhoneDetails): ContactEntry {
  return toContactEntry(extension ? number + DIAL_PAUSE + extension : number, label);
}

/** The parts of a value that two spellings of it may differ in, besides letter case. */
const INSIGNIFICANT_PATTERNS = {
  emails: /\s/g,
  websites: /^\s*(https?:\/\/)?(www\.)?|[\s/]+$/g,
  addresses: /[\s,.]/g,
  nicknames: /\s/g,
  meetings: /\s/g,
};

/** Whether `value` adds nothing to `entries`. A new extension adds to a known number. */
export function includesValue(
  key: ContactListKey,
  entries: ContactEntry[],
  value: string,
): boolean {
  if (key === 'phones') {
    const { extension } = splitPhoneExtension(value);
    return entries.some(
      (entry) =>
        isSamePhoneNumber(entry.value, value) &&
        (extension === null || extension === splitPhoneExtension(entry.value).extension),
    );
  }
  const normalizeValue = (text: string): string =>
    text.toLowerCase().replace(INSIGNIFICANT_PATTERNS[key], '');
  return entries.some((entry) => normalizeValue(entry.value) === normalizeValue(value));
}

export function removeRepeatedEntries(lists: ContactLists): ContactLists {
  return createContactLists((key) =>
    lists[key].filter(({ value }, index) => !includesValue(key, lists[key].slice(0, index), value)),
  );
}

export function includesEntry(entries: ContactEntry[], { value, label }: ContactEntry): boolean {
  return entries.some((entry) => entry.value === value && entry.label === label);
}

/** Returns the entries of `lists` that `otherLists` lacks, or holds under another label. */
export function subtractLists(lists: ContactLists, otherLists: ContactLists): ContactLists {
  return createContactLists((key) =>
    lists[key].filter((entry) => !includesEntry(otherLists[key], entry)),
  );
}
