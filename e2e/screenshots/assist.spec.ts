import { expect, test } from '../support/fixtures';
import { holdMicrophone } from '../support/microphone';

test('live translation', async ({ app }) => {
  await app.launchApp();
  await app.pointCameraAt('menu');
  await app.pressButton('Translate live');
  await expect(app.getText('Mushroom risotto')).toBeVisible();
  await app.saveScreenshots('live-menu');

  await app.pointCameraAt('sign');
  await expect(app.getText(/NO PARKING/i)).toBeVisible();
  await app.saveScreenshots('live-sign');

  await app.pointCameraAt('payment-card');
  await expect(app.getText(/card or ID/)).toBeVisible();
  await app.saveScreenshots('live-sensitive');

  await app.stubApi({ error: { status: 422, code: 'unsupported_language' } });
  await app.pointCameraAt('poster');
  await expect(app.getText(/^Can't translate/)).toBeVisible();
  await app.saveScreenshots('live-unsupported');

  await app.stubApi({ error: null });
  await app.pointCameraAt('document');
  await expect(app.getText(/^\[en\]/).first()).toBeVisible();
  await app.saveScreenshots('live-dense-text');
});

test('the language sheet', async ({ app, page }) => {
  await app.launchApp({ device: { isOnline: false }, storage: { settings: { targetLang: 'pt' } } });
  await app.pointCameraAt('sign');
  await app.pressButton('Translate live');
  await app.saveScreenshots('live-offline');

  await app.pressButton(/^Translate from/);
  await app.saveScreenshots('languages-offline');

  await app.stubApi({ mode: 'serverError' });
  await app.setDeviceState({ isOnline: true });
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshots('languages-failed');

  await app.stubApi({ mode: 'slow' });
  await app.pressButton('Retry');
  await app.saveScreenshots('languages-loading');

  const japaneseOption = page.getByRole('radio', { name: /^Japanese/ });
  await expect(japaneseOption).toBeVisible();
  await app.saveScreenshots('languages');

  await japaneseOption.click();
  await app.saveScreenshots('live-long-language-names');
});

test('a voice chat', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('menu');
  await app.pressButton('Ask');
  await app.saveScreenshots('chat-empty');

  await page.getByRole('textbox', { name: 'Question' }).fill('What is vitello tonnato?');
  await app.pressButton('Send');
  await expect(app.getText(/veal/i)).toBeVisible();
  await holdMicrophone(app);
  await page.mouse.up();
  await expect(app.getText('Risotto ai funghi')).toBeVisible();
  await app.saveScreenshots('chat');

  await holdMicrophone(app);
  await app.saveScreenshots('chat-recording');

  await page.mouse.move(120, 800);
  await app.saveScreenshots('chat-recording-cancel');
  await page.mouse.up();

  await app.stubApi({ mode: 'noReply' });
  await holdMicrophone(app);
  await page.mouse.up();
  await app.saveScreenshots('chat-transcribing');

  await app.stubApi({ mode: 'normal', error: { status: 422, code: 'no_speech_found' } });
  await app.saveScreenshots('chat-silence');

  await app.stubApi({ error: null, transcriptFlags: { isUncertain: true } });
  await holdMicrophone(app);
  await page.mouse.up();
  await expect(app.getText('Is this what you said?')).toBeVisible();
  await app.saveScreenshots('chat-uncertain');
});

test('a truncated transcript', async ({ app, page }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'menu', transcriptFlags: { isUncertain: true, isTruncated: true } });
  await app.captureCard('menu');
  await app.pressButton('Ask');
  await holdMicrophone(app);
  await page.mouse.up();
  await expect(app.getText('We only got the start')).toBeVisible();
  await app.saveScreenshots('chat-truncated');
});

test('a typed chat with long values', async ({ app, page }) => {
  const questionInput = page.getByRole('textbox', { name: 'Question' });
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton(/Lumina/i);
  await page.getByRole('textbox').fill('株式会社はるかぜ食堂 東京駅八重洲北口店');
  await app.pressButton('Done');
  await app.pressButton('Ask');
  await app.setPermissions({ microphone: 'denied' });
  await app.saveScreenshots('chat-microphone-denied');

  await app.setPermissions({ microphone: 'granted' });
  await app.stubApi({ mode: 'noReply' });
  await page.getByRole('switch', { name: 'Read answers aloud' }).click();
  await questionInput.fill('このレシートの合計を三人で割ると、一人あたりいくらになりますか？');
  await app.pressButton('Send');
  await app.saveScreenshots('chat-answering');

  await app.stubApi({ mode: 'serverError' });
  await app.saveScreenshots('chat-failed');

  await app.setDeviceState({ isOnline: false });
  await questionInput.fill('How much did the two cappuccinos and the focaccia cost together?');
  await app.saveScreenshots('chat-offline');
});
