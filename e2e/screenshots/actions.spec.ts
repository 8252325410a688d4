import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

async function captureStubbedCard(
  app: PreviewApp,
  kind: 'businessCard' | 'wifi',
  fields: Record<string, unknown>,
) {
  await app.stubApi({ kind, overrides: { fields } });
  await app.captureCard(kind === 'wifi' ? 'router-sticker' : 'business-card');
}

async function dismissToast(app: PreviewApp) {
  await app.page.getByRole('alert').click();
}

test('a contact, and the cards that may duplicate it', async ({ app, page }) => {
  await app.launchApp();
  await captureStubbedCard(app, 'businessCard', {});
  await app.pressButton('Add contact');
  await dismissToast(app);
  await app.saveScreenshots('action-contact-added');

  await app.pressButton('Remind me');
  await app.pressButton('Save note');
  await expect(app.getButton('Note saved')).toBeVisible();
  await app.saveScreenshots('action-several-done');

  await app.pressButton('Next card');
  await captureStubbedCard(app, 'businessCard', {});
  await app.pressButton('Add contact');
  await app.saveScreenshots('action-contact-identical');

  await app.pressButton('Keep that contact');
  await app.pressButton('Next card');
  await captureStubbedCard(app, 'businessCard', {
    name: 'Dr. Maya Okafor',
    title: 'Senior Vice President, International Partnerships',
    phones: ['+1 415-555-0177'],
    phoneDetails: [{ number: '+1 415-555-0177', label: 'work', extension: '204' }],
  });
  await app.pressButton('Add contact');
  await app.saveScreenshots('action-contact-different-name');

  await app.pressButton("It's the same person");
  await page.getByRole('checkbox', { name: /^Name/ }).click();
  await app.saveScreenshots('action-contact-changes');
});

test('a duplicate event', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'poster' });
  await app.captureCard('poster');
  await app.pressButton('Create event');
  await app.pressButton('Next photo');
  await app.captureCard('poster');
  await app.pressButton('Create event');
  await app.saveScreenshots('action-event-duplicate');
});

test('each result of joining a network', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.launchApp({ device: { wifiJoinResult: 'saved' } });
  await captureStubbedCard(app, 'wifi', {});
  await app.pressButton('Join Wi-Fi');
  await expect(app.getText('Wi-Fi saved')).toBeVisible();
  await app.saveScreenshots('action-wifi-saved');

  await app.setDeviceState({ wifiJoinResult: 'failed' });
  await app.pressButton('Join again');
  await expect(app.getButton('Join Wi-Fi')).toBeVisible();
  await app.saveScreenshots('action-wifi-failed');

  await app.pressButton('Back');
  await captureStubbedCard(app, 'wifi', { ssid: 'Campus', isEnterprise: true });
  await app.pressButton('Join Wi-Fi');
  await app.saveScreenshots('action-wifi-settings');
});

for (const kind of ['businessCard', 'wifi'] as const) {
  test(`sharing a ${kind}`, async ({ app }) => {
    await app.launchApp();
    await captureStubbedCard(app, kind, {});
    await app.pressButton('Share');
    await app.saveScreenshots(`action-share-${kind}`);
  });
}
