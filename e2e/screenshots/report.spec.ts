import { openReport, openSharedReport, seedExpenses } from '../support/expenseReport';
import { test } from '../support/fixtures';

const photos = ['/generated/samples/receipt.jpg'];
const TRIP = [
  { merchant: 'Lario Rail', amount: '58.00', tax: '5.27', category: 'travel', photos },
  { merchant: 'Cartoleria Bruma', amount: '18.60', tax: '3.35', category: 'office', photos },
  { merchant: 'Nonna Ada', amount: '46.00', tax: '4.18', photos },
  { merchant: 'Grotto Selvino', amount: '31.50', tax: '2.36', currency: 'CHF', photos },
  { merchant: 'Ceresa Ferries', amount: '42.00', tax: '3.15', currency: 'CHF', photos },
  { merchant: 'Casa Limone', amount: '124.50', tax: '11.32', category: 'lodging', photos },
  { merchant: 'Luggage storage', amount: '12.00', category: 'other' },
  { tax: '2.13', photos },
].map((expense) => ({ ...expense, tag: 'Como trip' }));
const OTHER_EXPENSES = [
  { merchant: '株式会社はるかぜ国際総合デザイン研究所', amount: '12500000.00', currency: 'IDR' },
  { merchant: 'Paperkite Print', amount: '36.50', currency: 'USD', tag: 'Studio' },
  { merchant: '', amount: '2.00' },
  { merchant: 'Parking', amount: '4.00', category: 'travel' },
];

test('Expense report', async ({ app, page }) => {
  await app.launchApp({ storage: { settings: { homeCurrency: 'EUR' } } });
  await seedExpenses(app, [...TRIP, ...OTHER_EXPENSES]);
  await openReport(app);
  await app.saveScreenshots('report-missing-receipts');

  await app.pressButton('Show all 5');
  await app.getButton('Add a receipt for Parking').scrollIntoViewIfNeeded();
  await app.saveScreenshots('report-all-missing-receipts');

  await page.getByRole('radio', { name: 'Como trip' }).click();
  await app.saveScreenshots('report');

  const reportPage = await openSharedReport(app);
  await reportPage.pdf({ path: 'screenshots/report/report.pdf', preferCSSPageSize: true });
  await reportPage.close();
  await app.pressButton('Hide panel');

  // A photo that is never read keeps the progress on the screen.
  await page.evaluate(() => (FileReader.prototype.readAsDataURL = () => undefined));
  await app.pressButton('Share PDF');
  await app.saveScreenshots('report-progress');
  await app.pressButton('Cancel');

  await page.getByRole('radio', { name: 'Pick dates' }).click();
  await app.pressButton(/^From/);
  await app.saveScreenshots('report-dates');

  await page.getByRole('radio', { name: 'Last month' }).click();
  await app.saveScreenshots('report-empty');
});

test('Share into Inkhop', async ({ app, page }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'receipt' });

  await page
    .getByLabel('Share to Inkhop')
    .setInputFiles(['dev/samples/receipt.jpg', 'dev/samples/bill.jpg', 'README.md']);
  await page.getByRole('alert').waitFor();
  await app.saveScreenshots('share-unsupported-item');
});
