/** From the values on a card down to the calls of expo-contacts. */
import { Contact } from 'expo-contacts';

import { tagCaptures } from '@/workflows/capture/tagCaptures';
import { startCard } from '@dev/testing/card';
import { mockStoredContact } from '@dev/testing/nativeContacts';
import { describePlatform } from '@dev/testing/nativeModules';
import { contacts } from '../contacts';

jest.mock('expo-contacts', () =>
  jest.requireActual('@dev/testing/nativeContacts').createContactsModuleMock(),
);

const FIRST_ENTRY = { entryKey: '0', column: 'value' };
const MERGE_CHOICE = { type: 'merge', contactId: '7', skippedFields: [] };
const STORED_CARD = {
  fullName: 'Maya Lindqvist',
  givenName: 'Maya',
  familyName: 'Lindqvist',
  company: 'Fernhill Studio',
  jobTitle: 'Creative Director',
  phones: [{ id: 'p1', label: 'work', number: '+1 415-555-0142' }],
  emails: [{ id: 'e1', label: 'work', address: 'maya.lind@example.com' }],
  urlAddresses: [{ id: 'u1', label: 'work', url: 'fernhill.example.com' }],
  addresses: [{ id: 'a1', label: 'work', street: '18 Alder Lane, Oakland' }],
};

beforeEach(() => {
  jest.clearAllMocks();
  Contact.create.mockResolvedValue({ id: '7' });
  Contact.getAllDetails.mockResolvedValue([]);
});

test('a new contact has every word of the name, and each phone with its label and extension', async () => {
  const fields = {
    name: 'Dr. Maya Lindqvist, PharmD',
    phones: ['+1 415-555-0142', '415 555 0177'],
    phoneDetails: [
      { number: '+1 415-555-0142', label: null, extension: '204' },
      { number: '415 555 0177', label: 'mobile', extension: null },
    ],
  };
  const { pressAction } = await startCard('businessCard', fields, { contacts });

  await pressAction('addContact');

  const expectedRecord = {
    prefix: 'Dr.',
    givenName: 'Maya',
    familyName: 'Lindqvist',
    suffix: 'PharmD',
    company: 'Fernhill Studio',
    jobTitle: 'Creative Director',
    phones: [
      { label: 'work', number: '+1 415-555-0142,204' },
      { label: 'mobile', number: '415 555 0177' },
    ],
    emails: [{ label: 'work', address: 'maya.lind@example.com' }],
    urlAddresses: [{ label: 'work', url: 'fernhill.example.com' }],
    addresses: [{ label: 'work', street: '18 Alder Lane, Oakland' }],
  };
  expect(Contact.create.mock.calls).toEqual([[expectedRecord]]);
});

test('a merge writes the corrected name and job title, and nothing else', async () => {
  const writes = mockStoredContact(STORED_CARD);
  const { pressAction, editText } = await startCard('businessCard', {}, { contacts });
  await editText('name', 'Maya Lindquist');
  await editText('jobTitle', 'Partner');

  await pressAction('addContact', MERGE_CHOICE);

  expect(writes).toEqual([
    ['setFamilyName', 'Lindquist'],
    ['setJobTitle', 'Partner'],
  ]);
});

test('a merge of an identical card writes nothing', async () => {
  const writes = mockStoredContact(STORED_CARD);
  const { pressAction } = await startCard('businessCard', {}, { contacts });

  await pressAction('addContact', MERGE_CHOICE);

  expect(writes).toEqual([]);
});

test('an update adds the corrected number before it deletes the old one', async () => {
  const { pressAction, editText } = await startCard('businessCard', {}, { contacts });
  await pressAction('addContact');
  const writes = mockStoredContact(STORED_CARD);
  await editText('phones', '(+44) (0)20 7946 0018 ext. 7', FIRST_ENTRY);

  await pressAction('addContact');

  expect(writes).toEqual([
    ['addPhone', { label: 'work', number: '+44 20 7946 0018,7' }],
    ['deletePhone', STORED_CARD.phones[0]],
  ]);
});

/** Adds the contact with "Met at Winter fair". */
async function addMetContact() {
  const context = await startCard('businessCard', {}, { contacts });
  const setTag = (tag) => tagCaptures(context.runtime, [context.captureId], tag);
  await setTag('Winter fair');
  await context.pressAction('addContact');
  return { ...context, setTag };
}

describePlatform('ios', () => {
  const date = { year: 2027, month: 1, day: 9 };

  test('"Met at" is the label of the day of the photo, and no note is written', async () => {
    await addMetContact();

    const [record] = Contact.create.mock.lastCall;
    expect(record.dates).toEqual([{ label: 'Met at Winter fair', date }]);
    expect(record).not.toHaveProperty('note');
  });

  test('a changed "Met at" replaces only its own date', async () => {
    const { pressAction, setTag } = await addMetContact();
    const ownDate = { id: 'd1', label: 'Met at Winter fair', date };
    const otherDate = { id: 'd2', label: 'Met at school', date };
    const writes = mockStoredContact({ ...STORED_CARD, dates: [ownDate, otherDate] });
    await setTag('Spring fair');

    await pressAction('addContact');

    expect(writes).toEqual([
      ['addDate', { label: 'Met at Spring fair', date }],
      ['deleteDate', ownDate],
    ]);
  });
});

describePlatform('android', () => {
  test('"Met at" is the note', async () => {
    await addMetContact();

    expect(Contact.create.mock.lastCall[0].note).toBe('Met at Winter fair (2027-01-09)');
  });

  test('a changed "Met at" keeps the other lines of the note', async () => {
    const { pressAction, setTag } = await addMetContact();
    const note = 'Met at Winter fair (2027-01-09)\nLikes tea';
    const writes = mockStoredContact({ ...STORED_CARD, note });
    await setTag('Spring fair');

    await pressAction('addContact');

    expect(writes).toEqual([['setNote', 'Likes tea\nMet at Spring fair (2027-01-09)']]);
  });
});
