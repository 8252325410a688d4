import { expect, test } from './support/fixtures';

test('a batch of a card and a receipt survives a reload and is saved with one button', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByRole('radio', { name: 'Batch' }).click();
  await app.takePhoto('business-card');
  await expect(app.getButton('Review 1')).toBeEnabled();
  await app.takePhoto('receipt');
  await expect(app.getButton('Review 2')).toBeEnabled();
  await page.reload();

  await app.pressButton('Review 2');
  await app.pressButton('Save all 2');

  await expect(app.getText('1 contact saved. 1 expense logged.')).toBeVisible();
  expect(Object.values((await app.getDeviceState()).contacts)).toMatchObject([
    { givenName: 'Maya', familyName: 'Lindqvist' },
  ]);
});
