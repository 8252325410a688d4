import { startCard } from '@dev/testing/card';

async function createReminder({ pressAction, device }) {
  await pressAction('createReminder');
  return device.getState().reminders['entry-1'];
}

test('a card without a time gives an undated reminder', async () => {
  expect(await createReminder(await startCard('businessCard'))).toMatchObject({
    title: 'Maya Lindqvist',
    dueAt: null,
  });
});

test("an event's reminder is due at its start", async () => {
  expect((await createReminder(await startCard('poster'))).dueAt).toBe('2027-01-23T19:30:00');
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
