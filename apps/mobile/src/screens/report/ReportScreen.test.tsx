import { fireEvent, screen } from '@testing-library/react-native';

import { spyOnErrorReports } from '@dev/testing/errorReports';
import { storeExpenses } from '@dev/testing/expenses';
import { renderApp, settleApp } from '@dev/testing/renderApp';

async function renderReport(...expenses) {
  const app = await renderApp({ prepareFakes: (fakes) => storeExpenses(fakes, expenses) });
  await app.openTab('Expenses');
  await app.pressButton('Report');
  return app;
}

test('an expense without a receipt is named before sharing', async () => {
  await renderReport({ merchant: 'Luggage storage', amount: '12.00' });

  expect(screen.getByText('Luggage storage · 12.00 EUR')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a receipt for Luggage storage' })).toBeEnabled();
});

test('an added receipt joins the report', async () => {
  const { pressButton } = await renderReport({});

  await pressButton('Add a receipt for Caffè Lumina');
  await pressButton(/^Take/);

  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
  expect(screen.queryByText('1 expense has no receipt')).toBeNull();
});

test('a picked range and a tag select the shared PDF', async () => {
  const { pressButton, pressElement, device } = await renderReport(
    { date: '2026-12-30', tag: 'Como trip' },
    { tag: 'Como trip' },
    {},
  );
  await pressElement('radio', 'Pick dates');
  await pressButton(/^From/);
  fireEvent.changeText(screen.getByLabelText('From'), '2026-12-28T12:00:00');
  await pressElement('radio', 'Como trip');

  await pressButton('Share PDF');

  expect(screen.getByText('2 expenses')).toBeOnTheScreen();
  expect(device.getState().sharedItems).toMatchObject([
    { name: 'inkhop-expenses-2026-12-28-to-2027-01-31-como-trip.pdf' },
  ]);
});

test('an empty period cannot be shared', async () => {
  const { pressElement } = await renderReport({});

  await pressElement('radio', 'Last month');

  expect(screen.getByText(/Nothing is logged for\s1–31 December 2026/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CSV' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('a cancelled PDF is not shared', async () => {
  const { pressButton, services, device } = await renderReport({});
  let finishPrinting;
  jest
    .spyOn(services.pdfPrinter, 'printToFile')
    .mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  await pressButton('Share PDF');

  await pressButton('Cancel');
  finishPrinting('file:///report.pdf');
  await settleApp();

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  expect(device.getState().sharedItems).toEqual([]);
});

test.each([
  ['Share PDF', 'pdfPrinter', 'printToFile', /Couldn't make the PDF/],
  ['CSV', 'sharing', 'shareFile', /Couldn't make the CSV/],
])('a failure of %s is shown and reported', async (label, service, method, expectedMessage) => {
  const { pressButton, services } = await renderReport({});
  const errorReports = spyOnErrorReports(services);
  jest.spyOn(services[service], method).mockRejectedValue(new Error('disk full'));

  await pressButton(label);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(errorReports).toHaveBeenCalledTimes(1);
});
