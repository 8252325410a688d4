import { createUsedQuota } from '@dev/testing/quota';
import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page }) => {
  await app.launchApp({ storage: { quota: createUsedQuota(3) } });
  await app.openTab('Settings');
  await app.saveScreenshots('settings');

  await app.pressButton(/^Translate to/);
  await app.saveScreenshots('settings-language');

  await page.getByRole('radio', { name: /^German/ }).click();
  await app.pressButton('Clear all data');
  await app.saveScreenshots('settings-clear');

  await app.pressButton('Cancel');
  await app.pressButton('How your photos are handled');
  await app.saveScreenshots('privacy');
});

test('upgrade', async ({ app }) => {
  await app.launchApp({
    storage: { quota: createUsedQuota(15) },
    device: { billingOutcome: 'unavailable' },
  });
  await app.saveScreenshots('capture-no-quota');

  await app.takePhoto('receipt');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshots('upgrade-unavailable');

  await app.pressButton('Close');
  await app.openTab('History');
  await app.pressButton(/Waiting for a free capture/);
  await app.saveScreenshots('result-waiting-quota');

  await app.setDeviceState({ billingOutcome: 'fail' });
  await app.pressButton('Upgrade');
  await app.saveScreenshots('upgrade');

  await app.pressButton(/^Upgrade for/);
  await app.saveScreenshots('upgrade-failed');
});

test('a paid plan', async ({ app }) => {
  const subscription = { productId: 'inkhop.yearly', expiresAt: '2028-01-09T12:00:00Z' };
  await app.launchApp({ device: { subscription } });
  await app.saveScreenshots('capture-unlimited');

  await app.openTab('Settings');
  await app.saveScreenshots('settings-paid');
});
