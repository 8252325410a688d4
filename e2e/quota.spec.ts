import { createUsedQuota } from '@dev/testing/quota';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install has 15 captures left and no history', async ({ app }) => {
  await app.launchApp();
  await expect(app.getText('15 of 15 left this month')).toBeVisible();

  await app.openTab('History');

  await expect(app.getText('No captures yet — snap something.')).toBeVisible();
});

test('acceptance 6: with the quota used up, the shutter opens Upgrade', async ({ app }) => {
  await app.launchApp({ storage: { quota: createUsedQuota(15) } });

  await app.takePhoto('receipt');

  await expect(app.getText('Capture without limits')).toBeVisible();
  await expect(app.getText(/Your photo is saved in History/)).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test("acceptance 7: last month's quota does not count", async ({ app }) => {
  await app.launchApp({ storage: { quota: createUsedQuota(15, '2026-12') } });

  await expect(app.getText('15 of 15 left this month')).toBeVisible();
});

test('a photo that waits for the quota is read after a purchase', async ({ app }) => {
  await app.launchApp({ storage: { quota: createUsedQuota(15) } });
  await app.takePhoto('poster');

  await app.pressButton('Upgrade for €29.99 a year');
  await app.openTab('History');

  await expect(app.getButton(/^Blue Hour Jazz/)).toBeVisible();
});
