import { fireEvent, screen } from '@testing-library/react-native';

import { storeExpenses } from '@dev/testing/expenses';
import { renderApp } from '@dev/testing/renderApp';

const NOVEMBER_TRIP = { merchant: 'Lario Rail', date: '2026-11-20', amount: '58.00' };

async function renderExpenses(...expenses) {
  const app = await renderApp({ prepareFakes: (fakes) => storeExpenses(fakes, expenses) });
  await app.openTab('Expenses');
  return app;
}

test('the app starts without expenses', async () => {
  await renderExpenses();

  expect(screen.getByText('No expenses logged.')).toBeOnTheScreen();
});

test('the only currency is not offered again below the chart', async () => {
  await renderExpenses({ amount: '0.10' }, { amount: '0.20' });

  expect(screen.getByLabelText('This month: 0.30 EUR')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /in the chart/ })).toBeNull();
});

test('choosing a currency shows its chart', async () => {
  const { pressButton } = await renderExpenses(
    {},
    { amount: '8400.00', currency: 'JPY', category: 'travel' },
  );

  await pressButton('Show 8,400 JPY in the chart');

  expect(screen.getByRole('img', { name: 'Travel 8,400 JPY' })).toBeOnTheScreen();
});

test('a month without expenses says so', async () => {
  const { pressButton } = await renderExpenses({}, NOVEMBER_TRIP);

  await pressButton('Previous month');

  expect(screen.getByText('No expenses in December 2026.')).toBeOnTheScreen();
});

test('the switcher changes the summary and the rows', async () => {
  const { pressButton, pressElement } = await renderExpenses({}, NOVEMBER_TRIP);

  await pressButton('January 2027');
  await pressElement('radio', 'November 2026');

  expect(screen.getByLabelText('Month total: 58.00 EUR')).toBeOnTheScreen();
  expect(screen.getByText('Lario Rail')).toBeOnTheScreen();
  expect(screen.queryByText('Caffè Lumina')).toBeNull();
});

test('the arrows stop at the first expense and at the current month', async () => {
  const { pressButton } = await renderExpenses({ date: '2026-12-31' });
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('a logged receipt opens its month each time, whichever month was selected since', async () => {
  const { openTab, captureCard, pressButton } = await renderExpenses({});
  await openTab('Capture');
  await captureCard('receipt', { fields: { merchant: 'Old receipt', date: '2026-11-20' } });
  await pressButton('Log expense');
  await pressButton('Open in app');
  expect(screen.getByRole('button', { name: 'November 2026' })).toBeOnTheScreen();
  await pressButton('Next month');

  await openTab('History');
  await pressButton(/Old receipt/);
  await pressButton('Expense logged');

  expect(screen.getByRole('button', { name: 'November 2026' })).toBeOnTheScreen();
});

test('a receipt is added from the row of an expense that has none', async () => {
  const { pressButton } = await renderExpenses({ tag: 'Como trip' });

  await pressButton('Add receipt');
  await pressButton('Take a photo');

  expect(await screen.findByText('Receipt added.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Caffè Lumina/ })).toHaveTextContent(
    'Caffè Lumina23.40 EURSat 9 Jan · FoodComo trip',
  );
});

test('reaching the end of the list loads the next page', async () => {
  await renderExpenses({ merchant: 'Lario Rail' }, ...Array(40).fill({}));

  fireEvent(screen.getByText('Latest'), 'endReached');

  expect(await screen.findByText('Lario Rail')).toBeOnTheScreen();
});
