import { expect, test } from '../support/fixtures';

async function addCard(app, sample, actionLabel?) {
  await app.captureCard(sample);
  if (actionLabel) {
    await app.pressButton(actionLabel);
    await app.page.getByRole('alert').click();
  }
  await app.pressButton('Back');
}

test('History with cards', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.launchApp({ device: { fixedTime: '2027-01-08T16:20' } });
  await addCard(app, 'whiteboard', 'Save note');
  await addCard(app, 'wifi-qr', 'Join Wi-Fi');
  await app.setDeviceState({ fixedTime: '2027-01-09T13:14' });
  await addCard(app, 'poster');
  await addCard(app, 'business-card', 'Add contact');
  await addCard(app, 'receipt', 'Log expense');
  await app.openTab('History');
  await app.saveScreenshots('history');

  await app.swipeRow(/Maya/);
  await app.saveScreenshots('history-swiped');

  await page.getByRole('searchbox').fill('launch');
  await app.saveScreenshots('history-search');

  await page.getByRole('radio', { name: 'Receipt' }).click();
  await app.saveScreenshots('history-no-matches');
});

test('History without cards', async ({ app, page }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });
  await app.openTab('History');
  await app.saveScreenshots('history-empty');

  await app.pressButton('Open camera');
  await app.takePhoto('payment-card');
  await app.pressButton('Retake');
  await app.stubApi({ mode: 'serverError' });
  await app.takePhoto('poster');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.pressButton('Back');
  await app.setDeviceState({ isOnline: false });
  await app.takePhoto('menu');
  await app.pressButton('Next photo');
  await app.takePhoto('membership-card');
  await expect(app.getButton('Upload')).toBeVisible();
  await page.reload();
  await app.openTab('History');
  await app.saveScreenshots('history-statuses');

  await page.getByRole('radio', { name: 'Notes' }).click();
  await app.saveScreenshots('history-no-notes');
});

test('a note', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('whiteboard');
  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  await app.saveScreenshots('note');

  await app.pressButton('Edit');
  await app.saveScreenshots('note-edit');

  await app.pressButton('Cancel');
  await app.pressButton('Delete');
  await app.saveScreenshots('note-delete');
});

test('a note with a long title, from a photo without a cutout', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({
    kind: 'menu',
    overrides: { fields: { title: '季節の献立 はるかぜ食堂 Trattoria della Nonna Ada' } },
  });
  await app.importPhotos(['dev/samples/menu.jpg']);
  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  await app.saveScreenshots('note-long-values');
});
