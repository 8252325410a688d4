/** A three-way merge of a card into a contact, whose base is the card as it was last written. */
import {
  CONTACT_LIST_KEYS,
  CONTACT_NAME_KEYS,
  CONTACT_TEXT_KEYS,
  type ContactDetails,
  type ContactEntry,
  type ContactListKey,
  createContactLists,
  includesEntry,
  includesValue,
  subtractLists,
} from './contact';
import { formatPersonName } from './personName';

const TEXT_FIELDS = ['name', 'company', 'jobTitle'] as const;

type TextField = (typeof TEXT_FIELDS)[number];
/** The unit in which a change is shown, and accepted or skipped. */
export type ContactField = TextField | ContactListKey;

/** The `label` of a text field's value is empty. */
export type ContactChange = { field: ContactField; removed: ContactEntry[]; added: ContactEntry[] };

export type MergeBase = {
  /** The card at the time of its last write. */
  card: ContactDetails;
  /** The values that writes of this card put into the contact. Only these are ever removed. */
  ownDetails: ContactDetails;
};

function getText(contact: ContactDetails, field: TextField): string {
  return field === 'name' ? formatPersonName(contact) : contact[field];
}

function mergeEntries(
  key: ContactListKey,
  contact: ContactDetails,
  card: ContactDetails,
  base: MergeBase,
): ContactEntry[] {
  const removedValues = subtractLists(base.ownDetails, card)[key].map(({ value }) => value);
  const keptEntries = contact[key].filter(({ value }) => !removedValues.includes(value));
  const newEntries = subtractLists(card, base.card)[key];
  return [
    ...keptEntries,
    ...newEntries.filter(({ value }) => !includesValue(key, keptEntries, value)),
  ];
}

/** Returns `contact` with each value that has changed on `card` since `base`. */
export function mergeContact(
  contact: ContactDetails,
  card: ContactDetails,
  base: MergeBase,
  skippedFields: ContactField[] = [],
): ContactDetails {
  const mergedContact = { ...contact };
  const isAccepted = (field: ContactField): boolean => !skippedFields.includes(field);

  for (const field of TEXT_FIELDS.filter(isAccepted)) {
    const text = getText(card, field);
    const storedText = getText(contact, field);
    if (text === getText(base.card, field) || text === storedText) continue;
    if (text === '' && storedText !== getText(base.ownDetails, field)) continue;
    for (const key of field === 'name' ? CONTACT_NAME_KEYS : [field])
      mergedContact[key] = card[key];
  }
  // A card that has never had a title does not remove the contact's.
  for (const key of ['prefix', 'suffix'] as const) {
    if (card[key] === '' && base.card[key] === '') mergedContact[key] = contact[key];
  }
  for (const key of CONTACT_LIST_KEYS.filter(isAccepted)) {
    mergedContact[key] = mergeEntries(key, contact, card, base);
  }
  return mergedContact;
}

export function listContactChanges(before: ContactDetails, after: ContactDetails): ContactChange[] {
  const toEntries = (value: string): ContactEntry[] => (value ? [{ value, label: '' }] : []);
  const textChanges = TEXT_FIELDS.filter(
    (field) => getText(before, field) !== getText(after, field),
  ).map((field) => ({
    field,
    removed: toEntries(getText(before, field)),
    added: toEntries(getText(after, field)),
  }));

  const removedLists = subtractLists(before, after);
  const addedLists = subtractLists(after, before);
  const listChanges = CONTACT_LIST_KEYS.map((field) => ({
    field,
    removed: removedLists[field],
    added: addedLists[field],
  })).filter(({ removed, added }) => removed.length + added.length > 0);
  return [...textChanges, ...listChanges];
}

/** Whether `after` replaces a text that the card never showed, such as one edited in Contacts. */
export function hasMergeConflict(
  before: ContactDetails,
  after: ContactDetails,
  base: MergeBase,
): boolean {
  return TEXT_FIELDS.some(
    (field) =>
      !['', getText(base.card, field), getText(after, field)].includes(getText(before, field)),
  );
}

/** Returns the `ownDetails` of the next merge, once `before` has been changed into `after`. */
export function getOwnDetails(
  before: ContactDetails,
  after: ContactDetails,
  base: MergeBase,
): ContactDetails {
  const ownLists = createContactLists((key) =>
    after[key].filter(
      (entry) => includesEntry(base.ownDetails[key], entry) || !includesEntry(before[key], entry),
    ),
  );
  const ownDetails = { ...base.ownDetails, ...ownLists };
  for (const key of CONTACT_TEXT_KEYS) {
    if (after[key] !== before[key]) ownDetails[key] = after[key];
  }
  return ownDetails;
}
