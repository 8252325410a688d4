import { expect, test } from './support/fixtures';

test('a total picked from the photo is the amount that is logged', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton(/^Total/);
  await app.pressButton('Pick from photo');
  await page.getByRole('checkbox', { name: /9,90/ }).click();
  await app.pressButton('Use');
  await app.pressButton('Done');

  await app.pressButton('Log expense');

  await expect(page.getByRole('alert')).toHaveText('Logged 9.90 EUR.');
});

test("a flight's event follows an edited airport", async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('boarding-pass');
  await app.pressButton(/^Origin/);
  await page.getByRole('textbox', { name: 'Origin' }).fill('JFK');
  await app.pressButton('Done');
  await expect(app.getButton(/New York → Oslo/)).toBeVisible();

  await app.pressButton('Create event');

  await expect(page.getByRole('alert')).toBeVisible();
  const [event] = Object.values((await app.getDeviceState()).events);
  expect(event.timeZone).toBe('America/New_York');
});
