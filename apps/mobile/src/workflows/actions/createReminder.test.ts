import { startCard } from '@dev/testing/card';

async function createReminder({ pressAction, device }) {
  await pressAction('createReminder');
  return device.getState().reminders['entry-1'];
}

test('a card without a time gives an undated reminder', async () => {
  expect(await createReminder(await startCard('businessCard'))).toMatchObject({
    title: 'Follow up with Maya Lindqvist',
    dueAt: null,
  });
});

test("an event's reminder is due an hour before its start", async () => {
  expect((await createReminder(await startCard('poster'))).dueAt).toBe('2027-01-23T18:30:00');
});

test("an all-day event's reminder is due that morning", async () => {
  const card = await startCard('poster', { start: '2027-05-14T00:00:00', allDay: true });

  expect((await createReminder(card)).dueAt).toBe('2027-05-14T09:00:00');
});

test("clearing an event's reminder time gives an undated reminder", async () => {
  const card = await startCard('poster');
  await card.editText('dueAt', '');

  expect((await createReminder(card)).dueAt).toBeNull();
});

test('a reminder never holds a Wi-Fi password', async () => {
  expect((await createReminder(await startCard('wifi'))).notes).toBe('Security: WPA');
});

test('a reminder that went to the share sheet is not marked as done', async () => {
  const { pressAction, readCard, services } = await startCard('businessCard');
  jest
    .spyOn(services.reminders, 'saveReminder')
    .mockResolvedValue({ destination: 'shareSheet', id: null });

  expect((await pressAction('createReminder')).status).toBe('shared');
  expect((await readCard()).completedActions).toEqual({});
});

test.each([
  ['bill', {}, 'Pay Thornbury Water £184.60'],
  ['bill', { total: null }, 'Pay Thornbury Water'],
  ['booking', {}, 'Check in at Hotel Nordlykt'],
  ['medicine', {}, 'Take Calmivera 200 mg'],
  ['medicine', { instructions: 'Apply thinly. Do not swallow.' }, 'Time for Calmivera 200 mg'],
  ['businessCard', { name: null, company: null }, 'Business card'],
  ['sign', { title: '$t(common.back) {{amount}}' }, '$t(common.back) {{amount}}'],
])('the reminder of a %s with %j is called %j', async (kind, fields, expectedTitle) => {
  expect((await createReminder(await startCard(kind, fields))).title).toBe(expectedTitle);
});

test.each([
  ['businessCard', {}, 'No time is set, so nothing will ring.'],
  ['chatScreenshot', {}, 'Rings tomorrow at 18:30.'],
  ['boardingPass', { timeZone: 'Asia/Tehran' }, 'Rings Sun 14 Feb at 06:40, Tehran time.'],
])('the message for a %s says when the reminder rings', async (kind, fields, expectedText) => {
  const { pressAction } = await startCard(kind, fields);

  expect((await pressAction('createReminder')).message).toBe(`Added to Reminders. ${expectedText}`);
});

test('a picked time that has passed is refused', async () => {
  const card = await startCard('businessCard');
  await card.editText('dueAt', '2027-01-09T11:00:00');

  expect(await card.pressAction('createReminder')).toEqual({
    status: 'failed',
    message: 'That reminder time has passed. Pick a later one.',
  });
});

test('a reminder stays done after it has rung', async () => {
  const { pressAction, device } = await startCard('bill');
  await pressAction('createReminder');

  device.setState({ fixedTime: '2027-01-20T12:00:00' });

  expect((await pressAction('createReminder')).status).toBe('alreadyDone');
});

test('a bill that already has its reminder gets no second one', async () => {
  const earlierReminder = await createReminder(await startCard('bill'));
  const { pressAction, device } = await startCard('bill');
  device.setState({ reminders: { earlier: earlierReminder } });

  const outcome = await pressAction('createReminder');

  expect(outcome.message).toBe('You already have this reminder. Rings Mon 18 Jan at 09:00.');
  expect(Object.keys(device.getState().reminders)).toEqual(['earlier']);
});

test('a bill that differs only in its reference gets its own reminder', async () => {
  const earlierReminder = await createReminder(await startCard('bill'));
  const { pressAction, device } = await startCard('bill', { paymentReference: 'TW10000001' });
  device.setState({ reminders: { earlier: earlierReminder } });

  await pressAction('createReminder');

  expect(Object.keys(device.getState().reminders)).toHaveLength(2);
});

test.each([
  ['GB82 WEST 1234 5698 7654 32', 'Account: GB82 WEST 1234 5698 7654 32'],
  [
    'GB82 WEST 1234 5698 7654 33',
    'Account: GB82 WEST 1234 5698 7654 33 (not a valid IBAN: compare it with the bill)',
  ],
])('the notes give the account %s as %j', async (account, expectedLine) => {
  const { notes } = await createReminder(await startCard('bill', { account }));

  expect(notes.split('\n')).toContain(expectedLine);
});

test('the notes warn of a flagged reference', async () => {
  const card = await startCard('bill', { paymentReference: 'TW10000001' });
  await card.saveChanges(() => ({ uncertainFields: ['paymentReference'] }));

  expect((await createReminder(card)).notes).toContain(
    'Reference: TW10000001 (may be misread: compare it with the photo)',
  );
});
