/** Finding a duplicate among the phone's contacts, and merging a card into a contact. */

const CONTACT_TEXT_KEYS = ['givenName', 'familyName', 'company', 'jobTitle'] as const;
export const CONTACT_LIST_KEYS = ['phones', 'emails', 'websites', 'addresses'] as const;

export type ContactTexts = Record<(typeof CONTACT_TEXT_KEYS)[number], string>;
export type ContactLists = Record<(typeof CONTACT_LIST_KEYS)[number], string[]>;
/** A missing text is the empty string. An address is a single line. */
export type ContactDetails = ContactTexts & ContactLists;

export type ContactSummary = { id: string; fullName: string; phones: string[]; emails: string[] };

export type ContactChanges = {
  /** The texts to set. The empty string clears one. */
  texts: Partial<ContactTexts>;
  added: ContactLists;
  /** Spelled exactly as the contact holds them. */
  removed: ContactLists;
};

/** Fewer digits than this are an extension or a short code, and must match in full. */
const MIN_NATIONAL_NUMBER_LENGTH = 7;
const MAX_COUNTRY_CODE_LENGTH = 3;

function createEmptyLists(): ContactLists {
  return { phones: [], emails: [], websites: [], addresses: [] };
}

export function createEmptyContact(): ContactDetails {
  return { givenName: '', familyName: '', company: '', jobTitle: '', ...createEmptyLists() };
}

/** Drops the punctuation, and the zeros of a trunk or international call prefix. */
function getSignificantDigits(phoneNumber: string): string {
  return phoneNumber.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

function addsCountryCode(internationalDigits: string, nationalDigits: string): boolean {
  return (
    nationalDigits.length >= MIN_NATIONAL_NUMBER_LENGTH &&
    internationalDigits.length - nationalDigits.length <= MAX_COUNTRY_CODE_LENGTH &&
    internationalDigits.endsWith(nationalDigits)
  );
}

function isSamePhoneNumber(firstNumber: string, secondNumber: string): boolean {
  const first = getSignificantDigits(firstNumber);
  const second = getSignificantDigits(secondNumber);
  return first === second || addsCountryCode(first, second) || addsCountryCode(second, first);
}

function includesValue(key: keyof ContactLists, values: string[], value: string): boolean {
  return values.some((candidate) =>
    key === 'phones'
      ? isSamePhoneNumber(candidate, value)
      : candidate.trim().toLowerCase() === value.trim().toLowerCase(),
  );
}

export function findDuplicateContact(
  contacts: ContactSummary[],
  card: ContactDetails,
): ContactSummary | undefined {
  return contacts.find(
    ({ phones, emails }) =>
      card.phones.some((phone) => includesValue('phones', phones, phone)) ||
      card.emails.some((email) => includesValue('emails', emails, email)),
  );
}

/**
 * Plans the merge of `card` into `contact`. `previouslyAdded` is what an earlier write of this
 * card put there, and only those values may be replaced or removed. Returns the changes and the
 * `previouslyAdded` of the next merge.
 */
export function planContactMerge(
  contact: ContactDetails,
  card: ContactDetails,
  previouslyAdded: ContactDetails,
): { changes: ContactChanges; addedDetails: ContactDetails } {
  const changes: ContactChanges = {
    texts: {},
    added: createEmptyLists(),
    removed: createEmptyLists(),
  };
  const addedDetails = createEmptyContact();

  for (const key of CONTACT_TEXT_KEYS) {
    if (contact[key] !== '' && contact[key] !== previouslyAdded[key]) continue;
    addedDetails[key] = card[key];
    if (contact[key] !== card[key]) changes.texts[key] = card[key];
  }

  for (const key of CONTACT_LIST_KEYS) {
    const ownValues = contact[key].filter((value) => previouslyAdded[key].includes(value));
    const otherValues = contact[key].filter((value) => !ownValues.includes(value));
    addedDetails[key] = card[key].filter((value) => !includesValue(key, otherValues, value));
    changes.added[key] = addedDetails[key].filter((value) => !ownValues.includes(value));
    changes.removed[key] = ownValues.filter((value) => !addedDetails[key].includes(value));
  }
  return { changes, addedDetails };
}
