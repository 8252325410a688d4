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
