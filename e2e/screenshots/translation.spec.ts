import { expect, test } from '../support/fixtures';

const WARNING = 'Der Saft darf nicht eingenommen werden, wenn Sie schwanger sind oder stillen.';
const DOSE = 'Nehmen Sie morgens und abends je einen Messlöffel.';

for (const sample of ['menu', 'sign'] as const) {
  test(`a foreign ${sample} opens translated`, async ({ app }) => {
    await app.launchApp();
    await app.captureCard(sample);
    await expect(app.getText('In English')).toBeVisible();
    await app.saveScreenshots(`card-${sample}-translated`);
  });
}

test('a card with untranslated blocks', async ({ app, page }) => {
  const fields = { title: 'Wichtiger Hinweis', body: `${WARNING}\n${DOSE}` };
  await app.launchApp();
  await app.stubApi({ kind: 'document', overrides: { sourceLang: 'de', fields } });
  await app.captureCard('sign');

  await app.setDeviceState({ isOnline: false });
  await app.pressButton('Translate');
  await expect(app.getText("This text isn't translated")).toBeVisible();
  await app.saveScreenshots('card-untranslated');

  await app.setDeviceState({ isOnline: true });
  await app.stubApi({ declinedTexts: [WARNING, DOSE] });
  await app.pressButton('Translate');
  await expect(app.getText('Partly translated')).toBeVisible();
  await page.getByRole('alert').click();
  await app.saveScreenshots('card-partly-translated');
});

test('a card that the phone translates', async ({ app, page }) => {
  const fields = { title: 'Achtung!', body: `${WARNING}\n${DOSE}` };
  await app.launchApp({ device: { hasSystemTranslator: true } });
  await app.stubApi({
    kind: 'sign',
    overrides: { sourceLang: 'de', fields, recognizedText: fields.body },
    declinedTexts: [fields.title, WARNING, DOSE],
  });
  // Holds each request after the extraction.
  await page.evaluate(() => {
    const { apiStub } = window.preview;
    const { handleRequest } = apiStub;
    apiStub.handleRequest = (config) => {
      if (config.url === '/translate') apiStub.setState({ mode: 'noReply' });
      return handleRequest(config);
    };
  });
  await app.captureCard('sign');
  await expect(app.getText('Translating')).toBeVisible();
  await app.saveScreenshots('card-translating');

  await app.stubApi({ mode: 'normal' });
  await expect(app.getText(`[phone, en] ${DOSE}`)).toBeVisible();
  await app.saveScreenshots('card-system-translation');
});

test('a live frame whose blocks are all declined', async ({ app, page }) => {
  await page.route('**/translate', async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    const blocks = reply.blocks.map(({ source }) => ({ source, target: source }));
    const declinedIndexes = [...blocks.keys()];
    await route.fulfill({ response, json: { ...reply, blocks, declinedIndexes } });
  });
  await app.launchApp();
  await app.pointCameraAt('sign');
  await app.pressButton('Translate live');

  await expect(app.getText(/^Can't translate this live/)).toBeVisible();
  await app.saveScreenshots('live-declined');
});

test('a landscape frame', async ({ app, page }) => {
  await app.launchApp();
  const frame = await page.evaluate(async () => {
    const photo = await (await fetch('/generated/samples/sign.jpg')).blob();
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    canvas.getContext('2d').drawImage(await createImageBitmap(photo), 0, -350);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  await page.route('**/samples/sign.jpg', (route) =>
    route.fulfill({ contentType: 'image/jpeg', body: Buffer.from(frame, 'base64') }),
  );
  // On a phone that lies on its side, the portrait screen shows the frame turned.
  await page.addStyleTag({
    content: `.sample-camera { position: absolute; top: 50%; left: 50%; width: 100vh; height: 100vw;
      translate: -50% -50%; rotate: 90deg }`,
  });
  await app.pointCameraAt('sign');
  await app.pressButton('Translate live');

  await expect(app.getText(/NO PARKING/i)).toBeVisible();
  await app.saveScreenshots('live-landscape');
});

test('touch and hold shows the original', async ({ app, page }) => {
  await app.launchApp();
  await app.pointCameraAt('menu');
  await app.pressButton('Translate live');
  await expect(app.getText('Mushroom risotto')).toBeVisible();

  await page.mouse.move(180, 400);
  await page.mouse.down();
  await expect(app.getText('Showing the original')).toBeVisible();
  await expect(app.getText('Mushroom risotto')).toHaveCount(0);
  await app.saveScreenshots('live-original');

  await page.mouse.up();
  await expect(app.getText('Mushroom risotto')).toBeVisible();
});
