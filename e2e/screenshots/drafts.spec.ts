import { expect, test } from '../support/fixtures';

test('a restored expense draft', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Expenses');
  await app.pressButton('Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('18.60');
  await page.getByRole('textbox', { name: 'Merchant' }).fill('Cartoleria Sole');

  await page.reload();

  await expect(app.getText('Picked up where you left off')).toBeVisible();
  await app.saveScreenshots('expense-draft');
});

test('a restored note draft', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('whiteboard');
  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  await app.pressButton('Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring launch plan, second round');

  await page.reload();

  await expect(app.getText('Picked up where you left off')).toBeVisible();
  await app.saveScreenshots('note-draft');
});
