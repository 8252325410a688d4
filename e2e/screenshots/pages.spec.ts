import { PHOTOS } from '@dev/fakes/photos';
import type { SampleName } from '@dev/preview/samples';
import { createReplyText } from '@dev/testing/replyText';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

async function addPage(app: PreviewApp, sample: SampleName, label = 'Add page') {
  await app.pointCameraAt(sample);
  await app.pressButton(label);
  await app.pressButton('Take a photo');
}

test('the pages of a business card', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('business-card');
  await app.saveScreenshots('pages-add-back');

  await app.pressButton('Add back');
  await app.saveScreenshots('pages-source-sheet');
  await page.keyboard.press('Escape');

  await app.stubApi({ mode: 'noReply', overrides: createReplyText(['Fernhill Studio']) });
  await addPage(app, 'sign', 'Add back');
  await expect(app.getText('Page 2 is being read')).toBeVisible();
  await app.saveScreenshots('pages-reading');

  await app.stubApi({ mode: 'serverError' });
  await expect(app.getText("Page 2 couldn't be read")).toBeVisible();
  await app.saveScreenshots('pages-failed');

  await app.stubApi({ mode: 'normal' });
  await app.pressButton('Retry');
  await app.setDeviceState({ isOnline: false });
  await addPage(app, 'document');
  await addPage(app, 'menu');
  await expect(app.getButton('Page 4')).toBeVisible();
  await app.saveScreenshots('pages-offline');

  await app.pressButton('Page 2');
  await app.saveScreenshots('pages-viewer');
  await app.pressButton('Remove page');
  await app.saveScreenshots('pages-remove');
});

test('the pages of a receipt and a booking', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.saveScreenshots('pages-add-receipt');

  await app.stubApi({ overrides: createReplyText(['Grazie', 'TOTALE 61,20']) });
  await addPage(app, 'bill');
  await app.pressButton(/^Total/);
  await app.pressButton('Pick from photo');
  await expect(page.getByRole('tab', { name: 'Page 2' })).toBeVisible();
  await app.saveScreenshots('pages-picker');
  await app.pressButton('Close');
  await app.pressButton('Done');

  await app.stubApi({ overrides: createReplyText(PHOTOS.membershipCard.texts) });
  await addPage(app, 'sign');
  await expect(app.getButton('Review')).toBeVisible();
  await app.saveScreenshots('pages-undecided');

  await app.pressButton('Back');
  await app.stubApi({ kind: 'booking', overrides: {} });
  await app.captureCard('booking');
  await app.saveScreenshots('pages-add-booking');
});

test('a router sticker offline', async ({ app, page }) => {
  await app.launchApp({ device: { isOnline: false }, controls: { readsPhotoText: true } });
  await app.takePhoto('router-sticker');
  await expect(app.getText('Read on this phone')).toBeVisible();
  await app.saveScreenshots('offline-text');

  await app.pressButton('Fill in now');
  await page.getByRole('radio', { name: 'Wi-Fi' }).click();
  await app.saveScreenshots('offline-pick');

  await page.getByRole('checkbox', { name: /CasaLimone/ }).click();
  await app.pressButton('Use');
  await page.getByRole('checkbox', { name: /sole-48/ }).click();
  await app.pressButton('Use');
  await app.saveScreenshots('offline-filled-in');
});
