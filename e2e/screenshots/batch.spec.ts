import { createUsedQuota } from '@dev/testing/quota';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Prof. Dr. Maximiliana Featherstonehaugh-Cholmondeley';
const LONG_TAG = 'International Winter Makers’ and Printers’ Fair, 9 Jan';

async function startBatch(app, options?) {
  await app.launchApp(options);
  await app.page.getByRole('radio', { name: 'Batch' }).click();
}

/** Takes a photo for which the API stub replies with `kind`, and waits for that request. */
async function addPhoto(app, sample, kind, overrides = {}) {
  const countRequests = () => app.page.evaluate(() => window.preview.apiStub.requests.length);
  const requestCount = await countRequests();
  await app.stubApi({ kind, overrides: { uncertainFields: [], ...overrides } });
  await app.takePhoto(sample);
  await expect.poll(countRequests).toBe(requestCount + 1);
}

function addCard(app, name, company, uncertainFields = []) {
  const fields = { name, company, phones: [], phoneDetails: [], emails: [] };
  return addPhoto(app, 'business-card', 'businessCard', { fields, uncertainFields });
}

async function setTag(app, tag) {
  await app.pressButton(/Add where you met/);
  await app.page.getByRole('textbox').fill(tag);
  await app.page.keyboard.press('Enter');
}

test('a batch of business cards', async ({ app }) => {
  await startBatch(app);
  await app.saveScreenshots('batch-camera-empty');

  await addCard(app, 'Inés Carvalho', 'Sol e Sal', ['address']);
  await addCard(app, 'Kofi Brennard', 'Tidewave', ['name', 'website']);
  await addCard(app, 'Maya Lindqvist', 'Fernhill Studio');
  await addCard(app, 'Ravi Thandel', 'Northloom');
  await addCard(app, 'Odile Marchet', 'Atelier Vesperine');
  await addCard(app, 'Odile Marchet', 'Atelier Vesperine');
  await app.saveScreenshots('batch-camera');

  await app.pressButton('Review 6');
  await setTag(app, 'Winter Makers’ Fair, 9 Jan');
  await app.saveScreenshots('batch-review');

  await app.pressButton('Add 4 contacts');
  await expect(app.getButton('Leave 3 in History')).toBeVisible();
  await app.saveScreenshots('batch-review-duplicate');
});

test('a batch of mixed kinds with long values', async ({ app }) => {
  await startBatch(app);
  await addCard(app, LONG_NAME, '株式会社はるかぜ国際総合デザイン研究所 Harukaze International');
  await addPhoto(app, 'receipt', 'receipt');
  await addPhoto(app, 'booking', 'booking');
  await addPhoto(app, 'bill', 'bill');
  await addPhoto(app, 'poster', 'poster');
  await app.pressButton('Review 5');
  await setTag(app, LONG_TAG);
  await app.saveScreenshots('batch-review-mixed');

  await app.setPermissions({ contacts: 'denied' });
  await app.pressButton(/^Save all/);
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.saveScreenshots('batch-review-denied');
});

test('blocked, failed and waiting photos, and the quota', async ({ app }) => {
  await startBatch(app, {
    controls: { readsPhotoText: true },
    storage: { quota: createUsedQuota(14) },
  });
  await app.takePhoto('payment-card');
  await expect(app.getText(/may be a card or ID/)).toBeVisible();
  await app.saveScreenshots('batch-camera-flagged');

  await app.page.evaluate(() => window.preview.controls.setState({ readsPhotoText: false }));
  await app.stubApi({ mode: 'serverError' });
  await app.takePhoto('sign');
  await expect(app.getText(/Couldn't read the last one/)).toBeVisible();
  await app.stubApi({ mode: 'noReply' });
  await app.takePhoto('receipt');
  await expect(app.getText(/all your free captures/)).toBeVisible();
  await app.saveScreenshots('batch-camera-quota');

  await app.importPhotos(['dev/samples/menu.jpg', 'dev/samples/poster.jpg']);
  await expect(app.getButton('Reading 3 photos')).toBeVisible();
  await app.saveScreenshots('batch-review-reading');

  await app.stubApi({ mode: 'normal' });
  await expect(app.getText(/over your free limit/)).toBeVisible();
  await app.saveScreenshots('batch-review-quota');
});

test('a finished and an emptied batch', async ({ app }) => {
  await startBatch(app);
  await addPhoto(app, 'receipt', 'receipt');
  await addPhoto(app, 'receipt', 'receipt', { fields: { merchant: 'Lario Rail' } });
  await app.pressButton('Review 2');
  await app.pressButton('Log 2 expenses');
  await expect(app.getText('All done')).toBeVisible();
  await app.saveScreenshots('batch-review-done');

  await app.pressButton('Done');
  await addPhoto(app, 'receipt', 'receipt');
  await app.pressButton('Review 1');
  await app.pressButton(/^Caffè Lumina/);
  await app.pressButton('More');
  await app.pressButton(/^Delete/);
  await app.pressButton(/^Delete/);
  await expect(app.getText('Nothing to review')).toBeVisible();
  await app.saveScreenshots('batch-review-empty');
});
