/** Each `input` below is what release 1.0.0 stores for the canned card of its kind. */
import { updateCapture } from '@/storage/captures';
import { findNote, saveNote } from '@/storage/notes';
import { startCard } from '@dev/testing/card';

const RECEIPT_NOTE = {
  title: 'Caffè Lumina',
  body: '- **Total:** 23.40\n- **Currency:** EUR\n- **Date:** Sat 9 Jan 2027\n- **Tax included:** 2.13\n- **Category:** Food\n\n## Items\n\n- Cappuccino · 7.00\n- Focaccia · 6.50\n- Insalata · 9.90',
};
const POSTER_REMINDER = {
  title: 'Blue Hour Jazz',
  notes:
    'Starts: Sat 23 Jan 2027, 19:30\nLocation: The Lantern Room, 8 Quay St\nNotes: Nora Vale Quartet. Free entry.',
  dueAt: '2027-01-23T19:30:00',
  timeZone: null,
};
const FLIGHT_EVENT = {
  title: 'Flight ZT482 to Oslo',
  start: '2027-02-14T09:40:00',
  end: null,
  allDay: false,
  timeZone: 'Europe/Lisbon',
  location: '',
  notes: 'Flight: ZT482\nFrom: LIS\nTo: OSL\nSeat: 17C\nGate: B12\nBooking reference: K7RM4P',
};
const CONTACT = {
  givenName: 'Maya',
  familyName: 'Lindqvist',
  company: 'Fernhill Studio',
  jobTitle: 'Creative Director',
  phones: ['+1 415-555-0142'],
  emails: ['maya.lind@example.com'],
  websites: ['fernhill.example.com'],
  addresses: ['18 Alder Lane, Oakland'],
};
/** The fields that release 1.0.0 did not have. */
const ABSENT_FIELDS = {
  boardingPass: { boardingTime: null, destinationTimeZone: null },
  businessCard: { phoneDetails: [] },
};

async function storeRecord({ runtime, captureId }, type, record) {
  await updateCapture(runtime.database, captureId, () => ({
    completedActions: { [type]: { targetId: 'entry-1', ...record } },
  }));
}

describe.each([
  ['receipt', 'saveNote', RECEIPT_NOTE, 'tax'],
  ['poster', 'createReminder', POSTER_REMINDER, 'location'],
  ['boardingPass', 'createEvent', FLIGHT_EVENT, 'gate'],
  ['businessCard', 'addContact', CONTACT, 'company'],
])('a %s whose %s ran in release 1.0.0', (kind, type, input, fieldId) => {
  let card;

  beforeEach(async () => {
    card = await startCard(kind, ABSENT_FIELDS[kind]);
    await storeRecord(card, type, { input });
  });

  test('is done', async () => {
    expect(await card.readActionState(type)).toBe('done');
  });

  test.each(['9', ''])(`is outdated once its ${fieldId} is %j`, async (text) => {
    await card.editText(fieldId, text);

    expect(await card.readActionState(type)).toBe('outdated');
  });
});

test('an entry that release 1.0.0 named after its kind is done', async () => {
  const card = await startCard('receipt', { merchant: null });

  await storeRecord(card, 'saveNote', { input: { ...RECEIPT_NOTE, title: 'Receipt' } });

  expect(await card.readActionState('saveNote')).toBe('done');
});

test('a note of release 1.0.0 is updated in place', async () => {
  const card = await startCard('receipt');
  const { database } = card.runtime;
  const dates = { createdAt: new Date(), updatedAt: new Date() };
  await saveNote(database, {
    ...RECEIPT_NOTE,
    ...dates,
    id: 'entry-1',
    captureId: card.captureId,
    imagePath: null,
  });
  await storeRecord(card, 'saveNote', { input: RECEIPT_NOTE });
  await card.editText('merchant', 'Lumina');

  await card.pressAction('saveNote');

  expect((await findNote(database, 'entry-1')).title).toBe('Lumina');
});

test('an email that release 1.0.0 added to a contact is replaced by its correction', async () => {
  const card = await startCard('businessCard', ABSENT_FIELDS.businessCard);
  await card.pressAction('addContact');
  await storeRecord(card, 'addContact', { input: CONTACT, addedInput: CONTACT });
  await card.editText('emails', 'maya@fernhill.example', { entryKey: '0', column: 'value' });

  await card.pressAction('addContact');

  expect(card.device.getState().contacts['entry-1'].emails).toMatchObject([
    { value: 'maya@fernhill.example' },
  ]);
});
