import { changeKindLocally } from '@/domain/kinds/carryOver';
import { findExpense, saveExpense, updateExpense } from '@/storage/expenses';
import { startCard } from '@dev/testing/card';
import { tagCaptures } from '../capture/tagCaptures';
import { runAction } from './runAction';

const YEN_FIELDS = { total: '844.00', currency: 'JPY', tax: '76.00' };

/** Logs a receipt with `fields`, and then edits its expense as under Expenses. */
async function startLoggedReceipt(fields = {}, expenseChanges = { note: 'Lunch' }) {
  const context = await startCard('receipt', fields);
  const { database } = context.runtime;
  const { targetId } = await context.pressAction('logExpense');
  await updateExpense(database, targetId, expenseChanges);
  return { ...context, readExpense: () => findExpense(database, targetId) };
}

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

test.each([
  ['2.13', '2.13'],
  [null, null],
  ['213.00', null],
])("the card's tax %j is logged as %j", async (tax, expectedTax) => {
  const { readExpense } = await startLoggedReceipt({ tax });

  expect((await readExpense()).tax).toBe(expectedTax);
});

test("an update copies the card's new tag", async () => {
  const { runtime, captureId, pressAction, readExpense } = await startLoggedReceipt();
  await tagCaptures(runtime, [captureId], 'Como trip');

  await pressAction('logExpense');

  expect((await readExpense()).tag).toBe('Como trip');
});

test.each([
  ['total', '1044', { amount: '1044.00', currency: 'JPY', tax: '76.00' }],
  ['tax', '5', { amount: '844.00', currency: 'JPY', tax: '5.00' }],
  ['currency', 'USD', { amount: '844.00', currency: 'USD' }],
])('a corrected %s never mixes with a converted amount', async (fieldId, text, expected) => {
  const { pressAction, editText, readExpense } = await startLoggedReceipt(YEN_FIELDS, {
    amount: '7.80',
    currency: 'USD',
    tax: '0.70',
  });
  await editText(fieldId, text);

  await pressAction('logExpense');

  expect(await readExpense()).toMatchObject(expected);
});

test('a corrected tax keeps an amount that was edited in the same currency', async () => {
  const { pressAction, editText, readExpense } = await startLoggedReceipt({}, { amount: '26.00' });
  await editText('tax', '2.50');

  await pressAction('logExpense');

  expect(await readExpense()).toMatchObject({ amount: '26.00', tax: '2.50' });
});

test('after a change of kind, an update keeps the values that the card does not show', async () => {
  const { pressAction, editText, saveChanges, readExpense } = await startLoggedReceipt({
    date: '2026-12-18',
  });
  await saveChanges((capture) => changeKindLocally(capture, 'other'));
  await editText('price', '25');

  await pressAction('logExpense');

  expect(await readExpense()).toMatchObject({
    amount: '25.00',
    date: '2026-12-18',
    category: 'food',
    tax: '2.13',
  });
});
