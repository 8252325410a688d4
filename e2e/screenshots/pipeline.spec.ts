import { PHOTOS } from '@dev/fakes/photos';
import { createReplyText } from '@dev/testing/replyText';
import { expect, test } from '../support/fixtures';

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

test('a corrupt row and missing images', async ({ app, page }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'receipt' });
  await app.captureCard('receipt');
  await app.executeSql("UPDATE captures SET edits = '{'");
  await app.ignoreErrorReports();
  await page.reload();
  await app.openTab('History');
  await app.pressButton(/Caffè Lumina/);
  await app.saveScreenshots('result-corrupt');

  await app.executeSql(
    "UPDATE captures SET edits = '{}', imagePath = 'captures/missing.jpg', cutoutPath = 'captures/missing.png'",
  );
  await page.reload();
  await app.openTab('History');
  await app.saveScreenshots('history-restored');
  await app.pressButton(/Caffè Lumina/);
  await app.saveScreenshots('card-restored');
});
