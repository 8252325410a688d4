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
