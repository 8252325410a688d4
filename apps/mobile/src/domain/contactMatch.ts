/** Finds the contact on the phone that a card may duplicate. */
import { type ContactDetails, includesValue } from './contact';
import { formatPersonName, splitPersonName } from './personName';
import { splitPhoneExtension } from './phoneNumber';
import { normalizeSearchText } from './searchText';

export type ContactSummary = { id: string; fullName: string } & Pick<
  ContactDetails,
  'company' | 'phones' | 'emails'
>;

export type ContactMatch = {
  contactId: string;
  /** The strongest evidence that the contact and the card have in common. */
  sharedValue: 'email' | 'phone' | 'name';
  /** Colleagues share an office number and a mailbox, so this suggests another person. */
  hasDifferentName: boolean;
};

/** Each weight exceeds the sum of those after it. */
const EVIDENCE_WEIGHTS = { name: 4, email: 2, phone: 1 };
/** The national and international forms of a number share at least this many final digits. */
const PHONE_SUFFIX_LENGTH = 6;

/** Drops titles, initials, case and accents. */
function listNameTokens(fullName: string): string[] {
  const { givenName, familyName } = splitPersonName(fullName);
  const tokens = normalizeSearchText(`${familyName} ${givenName}`).split(/[\s.-]+/);
  return tokens.filter((token) => !/^[a-z]?$/.test(token));
}

/** A full name also matches itself in another order, and with a middle name. */
function isSameName(first: string[], second: string[]): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < 2) return shorter.length === 1 && shorter[0] === longer.join('');
  return shorter.every((token) => longer.includes(token));
}

function isSameCompany(first: string, second: string): boolean {
  return first !== '' && normalizeSearchText(first) === normalizeSearchText(second);
}

function toFilterText(text: string): string {
  return normalizeSearchText(text).replace(/[\s()./\u2010-\u2015-]/g, '');
}

/** Every match passes this substring test, which spares most contacts the full comparison. */
function listCandidates(contacts: ContactSummary[], card: ContactDetails): ContactSummary[] {
  const phoneSuffixes = card.phones.map(({ value }) =>
    toFilterText(splitPhoneExtension(value).number).slice(-PHONE_SUFFIX_LENGTH),
  );
  const emails = card.emails.map(({ value }) => value);
  const terms = [
    ...listNameTokens(formatPersonName(card)),
    card.company,
    ...emails,
    ...phoneSuffixes,
  ]
    .map(toFilterText)
    .filter(Boolean);

  return contacts.filter((contact) => {
    const values = [...contact.emails, ...contact.phones].map(({ value }) => value);
    const text = toFilterText([contact.fullName, contact.company, ...values].join());
    return terms.some((term) => text.includes(term));
  });
}

export function findContactMatch(
  contacts: ContactSummary[],
  card: ContactDetails,
): ContactMatch | null {
  const cardTokens = listNameTokens(formatPersonName(card));
  let match: ContactMatch | null = null;
  let highestScore = 0;

  for (const contact of listCandidates(contacts, card)) {
    const contactTokens = listNameTokens(contact.fullName);
    const sharesName =
      cardTokens.length > 0
        ? isSameName(cardTokens, contactTokens)
        : isSameCompany(card.company, contact.fullName || contact.company);
    const sharesEntry = (key: 'emails' | 'phones'): boolean =>
      card[key].some(({ value }) => includesValue(key, contact[key], value));
    const evidence = {
      email: sharesEntry('emails'),
      phone: sharesEntry('phones'),
      name: sharesName,
    };
    const sharedValues = (['email', 'phone', 'name'] as const).filter((name) => evidence[name]);
    const score = sharedValues.reduce((sum, name) => sum + EVIDENCE_WEIGHTS[name], 0);

    const [sharedValue] = sharedValues;
    if (sharedValue && score > highestScore) {
      const hasDifferentName = !sharesName && cardTokens.length + contactTokens.length > 0;
      match = { contactId: contact.id, sharedValue, hasDifferentName };
      highestScore = score;
    }
  }
  return match;
}
