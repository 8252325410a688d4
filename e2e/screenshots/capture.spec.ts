import { expect, test } from '../support/fixtures';

test('camera states', async ({ app }) => {
  await app.launchApp();
  await expect(app.getButton('Take photo')).toBeEnabled();
  await app.saveScreenshots('capture');

  await app.setDeviceState({ isOnline: false });
  await app.pressButton('Turn torch on');
  await app.saveScreenshots('capture-offline');

  await app.setPermissions({ camera: 'undetermined' });
  await app.saveScreenshots('capture-permission');

  await app.setPermissions({ camera: 'denied' });
  await app.saveScreenshots('capture-denied');
});

test('sensitive prompts', async ({ app }) => {
  await app.launchApp();
  await app.takePhoto('payment-card');
  await expect(app.getButton('Discard')).toBeVisible();
  await app.saveScreenshots('sensitive-blocked');

  await app.pressButton('Retake');
  await app.takePhoto('membership-card');
  await expect(app.getButton('Upload')).toBeVisible();
  await app.saveScreenshots('sensitive-unsure');
});

test('results without a card', async ({ app }) => {
  await app.launchApp({ device: { isOnline: false } });
  await app.takePhoto('receipt');
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await app.saveScreenshots('result-waiting');

  await app.stubApi({ mode: 'noReply' });
  await app.setDeviceState({ isOnline: true });
  await app.saveScreenshots('result-extracting');

  await app.stubApi({ mode: 'serverError' });
  await app.saveScreenshots('result-failed');

  await app.pressButton('Enter details');
  await app.saveScreenshots('result-kind-sheet');

  await app.page.getByRole('radio', { name: 'Business card' }).click();
  await app.saveScreenshots('result-empty');
});
