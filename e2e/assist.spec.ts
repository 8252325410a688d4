import { expect, test } from './support/fixtures';
import { holdMicrophone } from './support/microphone';

test('acceptance 10: a spoken question is transcribed and answered from the menu', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.captureCard('menu');
  await app.pressButton('Ask');

  await holdMicrophone(app);
  await page.mouse.up();

  await expect(app.getText('You said')).toBeVisible();
  await expect(app.getText(/^Which dishes are vegetarian[?.]$/)).toBeVisible();
  await expect(app.getText('Risotto ai funghi')).toBeVisible();
  await expect(app.getText('Ravioli di zucca')).toBeVisible();
  expect(app.apiRequests).toEqual(['/extract', '/translate', '/transcribe', '/chat']);
});

test('acceptance 11: a denied microphone leaves typing and a settings link', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.setPermissions({ microphone: 'denied' });
  await app.captureCard('receipt');
  await app.pressButton('Ask');

  await page.getByRole('textbox', { name: 'Question' }).fill('Split it between 3');
  await app.pressButton('Send');
  await app.pressButton('Open settings');

  await expect(app.getText(/7\.80/)).toBeVisible();
  await expect(app.getButton('Hold to talk')).toHaveCount(0);
  expect((await app.getDeviceState()).openedTarget).toEqual({ id: 'appSettings' });
});

test('Freeze stores a live translation as one capture', async ({ app }) => {
  await app.launchApp();
  await app.pointCameraAt('menu');
  await app.pressButton('Translate live');
  await expect(app.getText('Mushroom risotto')).toBeVisible();
  await expect(app.getText('Word by word')).toBeVisible();

  await app.pressButton(/^Freeze/);

  await expect(app.getText('In English')).toBeVisible();
  await expect(app.getText('Mushroom risotto')).toBeVisible();
  expect(app.apiRequests).toEqual(['/translate', '/extract', '/translate']);

  await app.pressButton('Back');
  await app.pressButton('Close');
  await expect(app.getText('14 of 15 left this month')).toBeVisible();
});

test('live translation sends nothing from a payment card', async ({ app }) => {
  await app.launchApp();
  await app.pointCameraAt('payment-card');
  await app.pressButton('Translate live');
  await expect(app.getText('Paused on a card or ID. Not sent.')).toBeVisible();

  await app.pointCameraAt('sign');

  await expect(app.getText(/NO PARKING/i)).toBeVisible();
  expect(app.apiRequests).toEqual(['/translate']);
});
