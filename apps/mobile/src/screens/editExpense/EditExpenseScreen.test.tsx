import { fireEvent, screen } from '@testing-library/react-native';

import { storeExpenses } from '@dev/testing/expenses';
import { renderApp, settleApp } from '@dev/testing/renderApp';

async function renderNewExpenseForm() {
  const app = await renderApp();
  await app.openTab('Expenses');
  await app.pressButton('Add expense');
  return app;
}

async function renderStoredExpenseForm(expense = {}) {
  const app = await renderApp({ prepareFakes: (fakes) => storeExpenses(fakes, [expense]) });
  await app.openTab('Expenses');
  await app.pressButton(/Caffè Lumina/);
  return app;
}

async function renderReceiptExpenseForm() {
  const app = await renderApp();
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await app.pressButton('Open in app');
  await app.pressButton(/Caffè Lumina/);
  return app;
}

test('an expense added by hand needs only an amount', async () => {
  const { typeText, pressButton } = await renderNewExpenseForm();

  await typeText('Amount', '1 234,50');
  await pressButton('Save');

  expect(screen.getByLabelText('This month: 1,234.50 EUR')).toBeOnTheScreen();
});

test('an expense added to another month opens that month', async () => {
  const { typeText, pressButton } = await renderNewExpenseForm();
  await typeText('Amount', '5');
  await pressButton(/^Date/);
  fireEvent.changeText(screen.getByLabelText('Date'), '2026-12-24T12:00:00');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Logged 5.00 EUR in December 2026.');
  expect(screen.getByLabelText('Month total: 5.00 EUR')).toBeOnTheScreen();
});

test('a new expense keeps its date over midnight and a restart', async () => {
  const { typeText, setDeviceState, restartApp } = await renderNewExpenseForm();
  await typeText('Amount', '5');

  await setDeviceState({ fixedTime: '2027-01-10T00:05:00' });
  await restartApp();

  expect(screen.getByText('Sat 9 Jan 2027')).toBeOnTheScreen();
});

test.each(['japan', '¥'])('the currency search finds JPY for %j', async (query) => {
  const { typeText, pressButton } = await renderNewExpenseForm();
  await pressButton('Currency: EUR');

  await typeText('Search currencies', query);

  expect(screen.getByRole('radio', { name: /^JPY/ })).toBeOnTheScreen();
});

test("the currency search does not offer a country's fund codes", async () => {
  const { typeText, pressButton } = await renderNewExpenseForm();
  await pressButton('Currency: EUR');

  await typeText('Search currencies', 'switzerland');

  expect(screen.getByRole('radio', { name: /^CH/ })).toHaveTextContent(/CHF/);
});

test('a recent tag is set with one tap', async () => {
  const { pressButton } = await renderStoredExpenseForm({ tag: 'Como trip' });
  await pressButton('Cancel');
  await pressButton('Add expense');

  await pressButton(/^Tag/);
  await pressButton('Como trip');

  expect(screen.getByRole('button', { name: /^Tag/ })).toHaveTextContent('TagComo trip');
});

test('a double tap on Save adds one expense', async () => {
  const { typeText } = await renderNewExpenseForm();
  await typeText('Amount', '5');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleApp();

  expect(await screen.findByLabelText('This month: 5.00 EUR')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter an amount like 23.40.'],
  ['0', 'Enter an amount above zero.'],
  ['0.123', 'Use at most two decimal places.'],
])('the amount %j is refused with %j', async (amount, expectedMessage) => {
  const { typeText, pressButton } = await renderStoredExpenseForm();

  await typeText('Amount', amount);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a currency without minor units is edited without decimals', async () => {
  await renderStoredExpenseForm({ amount: '8400.00', currency: 'JPY' });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('8400');
});

test('the list shows the saved changes', async () => {
  const { typeText, pressButton, pressElement } = await renderStoredExpenseForm();
  await typeText('Merchant', ' Ferry ');
  await pressElement('radio', 'Travel');
  await pressButton('Currency: EUR');
  await pressElement('radio', /^USD/);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Ferry/ })).toHaveTextContent(
    'Ferry23.40 USDSat 9 Jan · No receipt',
  );
  expect(screen.getByRole('img', { name: 'Travel 23.40 USD' })).toBeOnTheScreen();
});

test('a reopened form shows the saved values', async () => {
  const { typeText, pressButton } = await renderStoredExpenseForm();
  await typeText('Note', 'Lunch');
  await pressButton('Save');

  await pressButton(/Caffè Lumina/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
});

test('Cancel closes an unchanged form without a question', async () => {
  const { pressButton } = await renderStoredExpenseForm();

  await pressButton('Cancel');

  expect(screen.getByLabelText('This month: 23.40 EUR')).toBeOnTheScreen();
});

test('"Keep editing" keeps the typed text', async () => {
  const { typeText, pressButton } = await renderStoredExpenseForm();
  await typeText('Amount', '9');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9');
});

test('"Discard changes" leaves the expense as it was', async () => {
  const { typeText, pressButton } = await renderStoredExpenseForm();
  await typeText('Amount', '9');

  await pressButton('Cancel');
  await pressButton('Discard changes');

  expect(screen.getByLabelText('This month: 23.40 EUR')).toBeOnTheScreen();
});

test('leaving through the source capture also asks before it discards changes', async () => {
  const { typeText, pressButton } = await renderReceiptExpenseForm();
  await typeText('Amount', '9');
  await pressButton(/From capture/);

  await pressButton('Expense logged');
  await pressButton('Discard changes');

  expect(screen.getByLabelText('This month: 23.40 EUR')).toBeOnTheScreen();
});

test('a failed save keeps the form and its input', async () => {
  const { typeText, pressButton, services } = await renderStoredExpenseForm();
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation(() => undefined);
  await (await services.openSqlConnection()).executeStatement('PRAGMA query_only = ON', []);
  await typeText('Amount', '9');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save that/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9');
});

test('the error of a failed save goes when a retry succeeds', async () => {
  const { pressButton, services } = await renderStoredExpenseForm();
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation(() => undefined);
  const { executeStatement } = await services.openSqlConnection();
  await executeStatement('PRAGMA query_only = ON', []);
  await pressButton('Save');
  await executeStatement('PRAGMA query_only = OFF', []);

  await pressButton('Save');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('Save works after the source capture is deleted while the form is open', async () => {
  const { typeText, pressButton } = await renderReceiptExpenseForm();
  await typeText('Amount', '9');
  await pressButton(/From capture/);
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete capture');
  expect(screen.queryByText('From capture')).toBeNull();

  await pressButton('Save');

  expect(screen.getByLabelText('This month: 9.00 EUR')).toBeOnTheScreen();
});

test('deleting an expense does not also ask about unsaved changes', async () => {
  const { typeText, pressButton } = await renderStoredExpenseForm();
  await typeText('Amount', '9');

  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses logged.')).toBeOnTheScreen();
});
