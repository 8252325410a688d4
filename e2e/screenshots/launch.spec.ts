import { expect, test } from '../support/fixtures';

test('a database that fails to open', async ({ app, page }) => {
  await app.launchApp();
  // The migrations run again and fail, because their tables exist.
  await app.executeSql('PRAGMA user_version = 0');
  await app.ignoreErrorReports();
  await page.reload();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshots('launch-failed');
});

test('a database of a newer release', async ({ app, page }) => {
  await app.launchApp();
  await app.executeSql('PRAGMA user_version = 999');
  await app.ignoreErrorReports();
  await page.reload();
  await expect(app.getText('Update Inkhop to continue')).toBeVisible();
  await app.saveScreenshots('launch-update-required');
});

test('the error boundary', async ({ app }) => {
  await app.launchApp();
  await app.ignoreErrorReports();
  // At the clock's next tick, the quota's reset date is beyond the range of a Date.
  await app.setDeviceState({ fixedTime: '275760-09-12T00:00' });
  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.saveScreenshots('crash');
});

test('lists that are loading', async ({ app, page }) => {
  await app.launchApp();
  // The browser's SQLite runs in a worker, so no later query gets a result.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await app.openTab('History');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshots('history-loading');

  await app.openTab('Expenses');
  await app.saveScreenshots('expenses-loading');
});
