import type { Page } from '@playwright/test';

import { PHOTOS } from '@dev/fakes/photos';
import { createReplyText } from '@dev/testing/replyText';
import { expect, test } from '../support/fixtures';

async function executeSql(page: Page, statement: string) {
  await page.evaluate(async (sql) => {
    const connection = await window.preview.openSqlConnection();
    await connection.executeStatement(sql, []);
  }, statement);
}

test('sensitive prompts', async ({ app, page }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });
  await app.takePhoto('payment-card');
  await expect(app.getButton('Discard')).toBeVisible();
  await app.saveScreenshots('sensitive-blocked');

  await app.pressButton('Retake');
  await app.takePhoto('membership-card');
  await expect(app.getButton('Upload')).toBeVisible();
  await app.saveScreenshots('sensitive-unsure');

  await app.pressButton('Show photo');
  await app.saveScreenshots('sensitive-unsure-revealed');

  await page.keyboard.press('Escape');
  await app.openTab('History');
  await app.saveScreenshots('history-flagged');
});

test('flagged replies', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({ overrides: createReplyText(PHOTOS.membershipCard.texts) });
  await app.takePhoto('sign');
  await expect(app.getButton('Upload again')).toBeVisible();
  await app.saveScreenshots('sensitive-unsure-uploaded');

  await app.stubApi({ overrides: createReplyText(PHOTOS.paymentCard.texts) });
  await app.pressButton('Upload again');
  await expect(app.getButton('Discard')).toBeVisible();
  await app.saveScreenshots('sensitive-blocked-uploaded');
});

test('results without a card', async ({ app }) => {
  await app.launchApp({ device: { isOnline: false } });
  await app.takePhoto('receipt');
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await app.saveScreenshots('result-waiting');

  await app.stubApi({ mode: 'offline' });
  await app.setDeviceState({ isOnline: true });
  await expect(app.getText("Can't reach Inkhop")).toBeVisible();
  await app.saveScreenshots('result-unreachable');

  await app.stubApi({ mode: 'noReply' });
  await expect(app.getText('Reading your photo')).toBeVisible();
  await app.saveScreenshots('result-extracting');

  await app.pressButton('Cancel');
  await app.saveScreenshots('result-cancelled');

  await app.stubApi({ mode: 'busy' });
  await app.pressButton('Read it now');
  await expect(app.getText('Inkhop is busy')).toBeVisible();
  await app.saveScreenshots('result-busy');

  await app.stubApi({ mode: 'serverError' });
  await app.pressButton('Retry');
  await expect(app.getText("Couldn't read this photo.")).toBeVisible();
  await app.saveScreenshots('result-failed');

  await app.pressButton('Enter details');
  await app.saveScreenshots('result-kind-sheet');

  await app.page.getByRole('radio', { name: 'Business card' }).click();
  await app.saveScreenshots('result-empty');
});

test('missing images, a corrupt row and a newer database', async ({ app, page }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'receipt' });
  await app.captureCard('receipt');
  await executeSql(page, "UPDATE captures SET edits = '{'");
  await page.reload();
  await app.openTab('History');
  await app.pressButton(/Caffè Lumina/);
  await app.saveScreenshots('result-corrupt');

  await executeSql(
    page,
    "UPDATE captures SET edits = '{}', imagePath = 'captures/missing.jpg', cutoutPath = 'captures/missing.png'",
  );
  await page.reload();
  await app.openTab('History');
  await app.saveScreenshots('history-restored');
  await app.pressButton(/Caffè Lumina/);
  await app.saveScreenshots('card-restored');

  await executeSql(page, 'PRAGMA user_version = 999');
  // The preview's crash reporter logs the refusal.
  await page.addInitScript(() => (console.error = () => undefined));
  await page.reload();
  await expect(app.getText('Update Inkhop to continue')).toBeVisible();
  await app.saveScreenshots('launch-update-required');
});
