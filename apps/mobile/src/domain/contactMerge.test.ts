import { EMPTY_CONTACT, toContactEntry } from './contact';
import { mergeContact } from './contactMerge';

const PHONE = toContactEntry('202 555 0142');
const CARD = {
  ...EMPTY_CONTACT,
  givenName: 'Nia',
  familyName: 'Okafor',
  company: 'Fernhill',
  phones: [PHONE],
};
/** The card has never been written to the contact. */
const EMPTY_MERGE_BASE = { card: EMPTY_CONTACT, ownDetails: EMPTY_CONTACT };
/** The card has created the contact. */
const CREATED_BASE = { card: CARD, ownDetails: CARD };
/** The contact had all of the card's values before the first merge. */
const MERGED_BASE = { card: CARD, ownDetails: EMPTY_CONTACT };

test('a first merge keeps the values that the card lacks', () => {
  const contact = { ...CARD, prefix: 'Dr.', jobTitle: 'Dentist' };

  expect(mergeContact(contact, CARD, EMPTY_MERGE_BASE)).toEqual(contact);
});

test('a value that was changed in Contacts and not on the card stays', () => {
  const contact = { ...CARD, company: 'Oldfield', phones: [] };

  expect(mergeContact(contact, CARD, CREATED_BASE)).toEqual(contact);
});

test('values that are cleared on the card are removed if the card added them', () => {
  const card = { ...CARD, company: '', phones: [] };

  expect(mergeContact(CARD, card, CREATED_BASE)).toEqual(card);
});

test('values that are cleared on the card stay if the contact had them before', () => {
  expect(mergeContact(CARD, { ...CARD, company: '', phones: [] }, MERGED_BASE)).toEqual(CARD);
});

test("a new label replaces the label of the card's own phone", () => {
  const phones = [{ ...PHONE, label: 'mobile' }];

  expect(mergeContact(CARD, { ...CARD, phones }, CREATED_BASE).phones).toEqual(phones);
});

test('a website is not added again in another spelling', () => {
  const contact = { ...CARD, websites: [toContactEntry('https://www.example.com/')] };
  const card = { ...CARD, websites: [toContactEntry('Example.com')] };

  expect(mergeContact(contact, card, EMPTY_MERGE_BASE)).toEqual(contact);
});
