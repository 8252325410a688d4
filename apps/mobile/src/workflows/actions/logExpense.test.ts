import { findExpense, saveExpense } from '@/storage/expenses';
import { startCard } from '@dev/testing/card';
import { runAction } from './runAction';

test('the expense holds the typed total as a decimal string', async () => {
  const { runtime, captureId, pressAction, editText } = await startCard('receipt');
  await editText('total', '€ 1.204,50');

  const { targetId } = await pressAction('logExpense');

  expect(await findExpense(runtime.database, targetId)).toMatchObject({
    captureId,
    merchant: 'Caffè Lumina',
    date: '2027-01-09',
    amount: '1204.50',
    currency: 'EUR',
    category: 'food',
  });
});

test('a price tag is logged on the day of its photo', async () => {
  const { runtime, pressAction } = await startCard('other');

  const { targetId } = await pressAction('logExpense');

  expect(await findExpense(runtime.database, targetId)).toMatchObject({
    amount: '18.50',
    date: '2027-01-09',
  });
});

test.each(['total', 'currency'])('without a %s, the action asks for it', async (fieldId) => {
  const { pressAction } = await startCard('receipt', { [fieldId]: null });

  expect(await pressAction('logExpense')).toEqual({ status: 'needsValue', path: { fieldId } });
});

test('the message names the month of a receipt from another month', async () => {
  const { pressAction } = await startCard('receipt', { date: '2026-12-18' });

  expect((await pressAction('logExpense')).message).toBe('Logged 23.40 EUR in December 2026.');
});

test.each([
  [undefined, 'duplicate'],
  [{ type: 'addNew' }, 'written'],
])('the same receipt again, with the choice %j, gives %s', async (duplicateChoice, expected) => {
  const { runtime, pressAction, processPhoto } = await startCard('receipt');
  await pressAction('logExpense');
  const { id: captureId } = await processPhoto();

  const outcome = await runAction(runtime, { captureId, type: 'logExpense', duplicateChoice });

  expect(outcome.status).toBe(expected);
});

test('an update keeps what was edited under Expenses', async () => {
  const {
    runtime: { database },
    pressAction,
    editText,
  } = await startCard('receipt');
  const { targetId } = await pressAction('logExpense');
  await saveExpense(database, { ...(await findExpense(database, targetId)), category: 'office' });
  await editText('total', '25');

  await pressAction('logExpense');

  expect(await findExpense(database, targetId)).toMatchObject({
    amount: '25.00',
    category: 'office',
  });
});

test.each([
  ['a past stay is logged on its first day', '2026-12-18T15:00:00', '2026-12-18'],
  ['a future stay is logged on the day of its photo', '2027-02-14T15:00:00', '2027-01-09'],
])('%s', async (_, start, expectedDate) => {
  const { runtime, pressAction } = await startCard('booking', { start });

  const { targetId } = await pressAction('logExpense');

  expect(await findExpense(runtime.database, targetId)).toMatchObject({
    merchant: 'Hotel Nordlykt',
    date: expectedDate,
    amount: '4470.00',
    category: 'lodging',
  });
});
