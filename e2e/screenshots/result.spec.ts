import { expect, test } from '../support/fixtures';

const SAMPLES = [
  'business-card',
  'receipt',
  'bill',
  'poster',
  'chat',
  'boarding-pass',
  'booking',
  'menu',
  'sign',
  'medicine',
  'document',
  'whiteboard',
  'router-sticker',
  'wifi-qr',
] as const;

for (const sample of SAMPLES) {
  test(`the card of ${sample}`, async ({ app }) => {
    await app.launchApp();
    await app.captureCard(sample);
    await app.saveScreenshots(`card-${sample}`);
  });
}

test('editing a business card', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('business-card');
  await app.pressButton(/^Email/);
  await app.saveScreenshots('edit-email');

  await page.getByRole('textbox', { name: 'Email' }).fill('maya.lind@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.saveScreenshots('edit-invalid');

  await app.pressButton('From your photo');
  await app.saveScreenshots('photo');
});

test('editing a receipt', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await app.saveScreenshots('action-done');

  await app.pressButton(/^Currency/);
  await app.saveScreenshots('edit-currency');

  await app.page.getByRole('radio', { name: /^USD/ }).click();
  await app.pressButton(/^3 items/);
  await app.pressButton(/^Focaccia/);
  await app.saveScreenshots('edit-item');
});

test('editing an event', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('poster');
  await app.pressButton(/^Starts/);
  await app.saveScreenshots('edit-start');

  await app.pressButton('Done');
  await app.setPermissions({ calendar: 'denied' });
  await app.pressButton('Create event');
  await app.saveScreenshots('action-permission-denied');
});

test('long and Japanese values', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({
    kind: 'businessCard',
    overrides: {
      uncertainFields: ['name', 'emails.0'],
      fields: {
        name: '勅使河原 美沙子',
        company: '株式会社はるかぜ国際総合デザイン研究所 東京第二事業本部',
        title: 'Senior Vice President, International Partnerships and Strategy',
        emails: ['misako.teshigawara.international@harukaze-design.example.co.jp'],
      },
    },
  });
  await app.importPhotos(['dev/samples/document.jpg']);
  await app.pressButton('Remind me');
  await app.pressButton('Save note');
  await app.saveScreenshots('card-long-values');
});

test('a price tag', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({
    kind: 'other',
    overrides: { uncertainFields: ['currency'], fields: { price: '1250000.00', currency: 'IDR' } },
  });
  await app.captureCard('sign');
  await app.saveScreenshots('card-price-tag');
});
