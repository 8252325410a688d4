import { expect, test } from '../support/fixtures';

const LONG_TAG = 'Nordic Design and Architecture Biennale, Helsinki and Espoo';
const EXPENSES = [
  {
    merchant: '株式会社はるかぜ国際総合デザイン研究所',
    amount: '12500000',
    currency: 'IDR',
    date: '2026-11-20',
    tag: LONG_TAG,
  },
  { merchant: 'Ryokan', amount: '1284000', currency: 'JPY', date: '2026-11-18' },
  { merchant: 'Taxi', amount: '98765432.10', currency: 'KES', date: '2026-11-17' },
  { merchant: 'Coffee', amount: '4.20', currency: 'GBP', date: '2026-11-17' },
  { merchant: 'Luggage storage', amount: '73.50', currency: 'CHF', tag: 'Como trip' },
  { merchant: 'Lario Rail', amount: '58', category: 'Travel', date: '2027-01-07' },
  {
    merchant: 'Paperkite Print',
    amount: '36.50',
    category: 'Office',
    currency: 'USD',
    tag: 'Studio',
  },
  { merchant: 'Casa Limone', amount: '124.50', category: 'Lodging' },
  { merchant: 'Cartoleria Sole', amount: '18.60', category: 'Office' },
  { merchant: '', amount: '2' },
];

test('Expenses', async ({ app, page }) => {
  await app.launchApp({ storage: { settings: { homeCurrency: 'EUR' } } });
  await app.openTab('Expenses');
  await app.saveScreenshots('expenses-empty');

  for (const expense of EXPENSES) await app.addExpense(expense);
  await app.openTab('Capture');
  await app.captureCard('receipt');
  await app.pressButton('Add a trip or client');
  await app.saveScreenshots('tag-recent');

  await app.pressButton('Como trip');
  await app.pressButton('Log expense');
  await app.pressButton('Open in app');
  await app.saveScreenshots('expenses');

  await app.pressButton('Previous month');
  await app.saveScreenshots('expenses-empty-month');

  await app.pressButton('December 2026');
  await app.saveScreenshots('expenses-months');

  await page.getByRole('radio', { name: 'November 2026' }).click();
  await app.saveScreenshots('expenses-long-values');

  await app.pressButton(/株式会社/);
  await app.saveScreenshots('expense-long-values');
});

test('the expense form', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await app.pressButton('Open in app');
  await app.pressButton(/Lumina/i);
  await page.getByRole('textbox', { name: 'Note' }).fill('Lunch with Maya');
  await app.saveScreenshots('expense-edit');

  await app.pressButton('Cancel');
  await app.saveScreenshots('expense-discard');

  await app.pressButton('Discard changes');
  await app.pressButton('Add expense');
  await app.saveScreenshots('expense-add');

  await page.getByRole('textbox', { name: 'Amount' }).fill('1.204');
  await page.getByRole('textbox', { name: 'Tax included' }).fill('two');
  await app.pressButton(/^Date/);
  await app.pressButton('Save');
  await app.saveScreenshots('expense-invalid');
});

test('adding a receipt', async ({ app, page }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });
  await app.openTab('Expenses');
  await app.addExpense({ merchant: 'Luggage storage', amount: '12' });
  await app.pressButton(/Luggage storage/);
  await page.getByRole('alert').click();
  await app.getButton('Delete expense').scrollIntoViewIfNeeded();
  await app.saveScreenshots('receipt-missing');

  await app.pressButton(/^No receipt/);
  await app.saveScreenshots('receipt-source');

  await app.pointCameraAt('membership-card');
  await app.pressButton('Take a photo');
  await expect(app.getButton('Add anyway')).toBeVisible();
  await app.saveScreenshots('receipt-unsure');

  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await app.pressButton('Cancel');
  await app.pointCameraAt('payment-card');
  await app.pressButton('Add receipt');
  await app.pressButton('Take a photo');
  await expect(app.getText(/Looks like a payment card/)).toBeVisible();
  await app.saveScreenshots('receipt-blocked');
});

test('"Met at"', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('business-card');
  await app.pressButton('Add where you met');
  await app.saveScreenshots('met-at-empty');

  await page.getByRole('textbox', { name: 'Event or place' }).fill(LONG_TAG);
  await app.pressButton('Done');
  await app.getButton(/^Met at/).scrollIntoViewIfNeeded();
  await app.saveScreenshots('met-at');

  await app.pressButton(/^Met at/);
  await app.saveScreenshots('met-at-edit');
});
