import { expect, test } from './support/fixtures';

test('an imported photo shows its details, also after a reload', async ({ app, page }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });
  await app.importPhotos(['dev/samples/medicine.jpg']);
  await expect(app.getText('200 mg')).toBeVisible();

  await page.reload();
  await app.openTab('History');
  await app.pressButton(/Calmivera/);

  await expect(app.getText('200 mg')).toBeVisible();
});

test('acceptance 5: a payment card is blocked without any request', async ({ app }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });

  await app.takePhoto('payment-card');

  await expect(app.getText('Looks like a payment card or ID. Not uploaded.')).toBeVisible();
  await app.pressButton('Retake');
  await app.openTab('History');
  await expect(app.getText('Not uploaded')).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('acceptance 9: an offline capture becomes ready on reconnect', async ({ app }) => {
  await app.launchApp({ device: { isOnline: false }, controls: { readsPhotoText: true } });
  await app.takePhoto('poster');
  await expect(app.getText('Waiting for connection')).toBeVisible();

  await app.setDeviceState({ isOnline: true });

  await expect(app.getText('Blue Hour Jazz')).toBeVisible();
  expect(app.apiRequests).toEqual(['/extract']);
});
