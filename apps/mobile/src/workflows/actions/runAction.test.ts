import { i18n } from '@/i18n/i18n';
import { startCard } from '@dev/testing/card';

afterEach(() => jest.restoreAllMocks());

test.each(['createEvent', 'createReminder', 'saveNote'])(
  "%s is still done after the app's strings change",
  async (type) => {
    const card = await startCard('boardingPass', { title: null });
    await card.pressAction(type);

    jest.spyOn(i18n, 't').mockReturnValue('Übersetzt');

    expect(await card.readActionState(type)).toBe('done');
  },
);

test.each([
  ['another amount', '25', 'outdated'],
  ['an invalid amount', '12abc', 'outdated'],
  ['the same amount in another notation', '23,4 €', 'done'],
])('typing %s leaves a logged expense: %j, %s', async (_description, text, expected) => {
  const card = await startCard('receipt');
  await card.pressAction('logExpense');

  await card.editText('total', text);

  expect(await card.readActionState('logExpense')).toBe(expected);
});

test.each(['createReminder', 'saveNote', 'logExpense'])(
  'an invalid value stops %s at its field',
  async (type) => {
    const { pressAction, editText } = await startCard('receipt');
    await editText('tax', '5 mil');

    expect(await pressAction(type)).toEqual({ status: 'needsValue', path: { fieldId: 'tax' } });
  },
);

test("an amount in another currency than the card's stops an update", async () => {
  const { pressAction, editText } = await startCard('receipt');
  await pressAction('logExpense');
  await editText('total', '$12.5');

  expect(await pressAction('logExpense')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'total' },
  });
});

test('an action whose entry was deleted in its own app becomes available again', async () => {
  const card = await startCard('poster');
  await card.pressAction('createEvent');
  card.device.setState({ events: {} });

  expect(await card.pressAction('createEvent')).toEqual({ status: 'entryDeleted' });
  expect(await card.readActionState('createEvent')).toBe('available');
});

test('an update of a deleted entry creates it again', async () => {
  const { pressAction, editText, device } = await startCard('poster');
  await pressAction('createEvent');
  device.setState({ events: {} });
  await editText('location', 'Pier 4');

  expect(await pressAction('createEvent')).toMatchObject({
    message: 'Added to your calendar.',
    targetId: 'entry-2',
  });
});
