import {
  countPdfPages,
  drawLongReceipt,
  openReport,
  openSharedReport,
  seedExpenses,
} from './support/expenseReport';
import { expect, test } from './support/fixtures';

const RECEIPT_URL = '/generated/samples/receipt.jpg';
const LONG_TAG = 'Harukaze International Design Week, Osaka and Kyoto, spring';

function listOverflowingTexts(page, selector, containerSelector) {
  return page.locator(selector).evaluateAll(
    (elements, container) =>
      elements
        .filter((element) => {
          const box = element.getBoundingClientRect();
          const bounds = element.closest(container).getBoundingClientRect();
          return box.right > bounds.right || box.bottom > bounds.bottom;
        })
        .map((element) => element.textContent),
    containerSelector,
  );
}

test('a report with long values prints on the announced pages, and nothing overflows', async ({
  app,
  page,
}, testInfo) => {
  await app.launchApp();
  await seedExpenses(app, [
    {
      merchant: '株式会社はるかぜ国際総合デザイン研究所 大阪梅田グランフロント北館店',
      amount: '1284400.00',
      tax: '116763.00',
      currency: 'JPY',
      tag: LONG_TAG,
      note: '取引先との昼食。'.repeat(14),
      photos: [RECEIPT_URL, '/generated/samples/bill.jpg'],
    },
    { merchant: 'W'.repeat(50), amount: '12500000.50', currency: 'IDR', category: 'lodging' },
    { merchant: '<b>Tom & Jerry</b>', note: 'Line\n'.repeat(70) },
    { merchant: 'Mercato Lario', tax: '2.13', photos: [await drawLongReceipt(page, 130)] },
    ...['USD', 'CHF', 'GBP', 'NOK'].map((currency) => ({ currency, photos: [RECEIPT_URL] })),
  ]);
  await openReport(app);
  await page.getByRole('switch', { name: 'Include my notes' }).click();

  const reportPage = await openSharedReport(app);
  const path = testInfo.outputPath('report.pdf');
  const pdf = await reportPage.pdf({ path, preferCSSPageSize: true });

  await expect(app.getText(`${countPdfPages(pdf)} pages`)).toBeVisible();
  await expect(reportPage.getByText('<b>Tom & Jerry</b>')).toBeVisible();
  expect(await listOverflowingTexts(reportPage, 'main > *', 'main')).toEqual([]);
  expect(await listOverflowingTexts(reportPage, '.row b', 'div')).toEqual([]);
  expect(await listOverflowingTexts(reportPage, '.row small', '.row')).toEqual([]);
});
