import { expect, test } from './support/fixtures';

test('acceptance 4: logging a receipt raises the month total by exactly its amount', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab('Expenses');
  await app.addExpense({ merchant: 'Kiosk', amount: '10,10', currency: 'EUR' });
  await expect(page.getByLabel('This month: 10.10 EUR')).toBeVisible();

  await app.openTab('Capture');
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await app.pressButton('Open in app');

  await expect(app.getButton(/Lumina/i)).toContainText('23.40 EUR');
  await expect(page.getByLabel('This month: 33.50 EUR')).toBeVisible();
});

test('the second tap of a double tap on Save cannot reach a tab', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Expenses');
  await app.pressButton('Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('5');
  // Resolves in the first frame that shows the tab bar again.
  const hitTest = page.waitForFunction(() => {
    const tab = document.querySelector('[role=tab]');
    const { x, y, width, height } = tab.getBoundingClientRect();
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    return width > 0 && !tab.closest('[aria-hidden=true]') && { isTabHit: tab.contains(target) };
  });

  await app.pressButton('Save');

  expect(await (await hitTest).jsonValue()).toEqual({ isTabHit: false });
});

test('acceptance 8: a Wi-Fi QR code joins its network and uses no quota', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('wifi-qr');

  page.once('dialog', (confirmation) => confirmation.accept());
  await app.pressButton('Join Wi-Fi');

  await expect(app.getText('Wi-Fi joined')).toBeVisible();
  expect((await app.getDeviceState()).joinedNetwork).toMatchObject({
    ssid: 'Lumina Guest',
    password: 'espresso-2740',
    security: 'WPA',
  });
  await app.pressButton('Back');
  await expect(app.getText('15 of 15 left this month')).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('acceptance 12: deleting a capture keeps its expense and removes the link', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await app.pressButton('Open in app');
  await app.pressButton(/Lumina/i);
  await expect(app.getButton(/^From capture/)).toBeVisible();
  await app.pressButton('Cancel');

  await app.openTab('History');
  await app.swipeRow(/Lumina/i);
  await page.getByText('Delete', { exact: true }).click();
  await app.pressButton('Delete capture');

  await expect(app.getText('No captures yet — snap something.')).toBeVisible();
  await app.openTab('Expenses');
  await app.pressButton(/Lumina/i);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('23.40');
  await expect(app.getButton(/^From capture/)).toBeHidden();
});

test('an edited note is found by search after a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('whiteboard');
  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  await app.pressButton('Edit');
  await page.getByRole('textbox', { name: 'Text' }).fill('# Dessert\n- Crème brûlée');
  await app.pressButton('Save');
  await expect(page.getByRole('heading', { name: 'Dessert' })).toBeVisible();

  await page.reload();
  await app.openTab('History');
  await page.getByRole('searchbox').fill('BRULEE');
  await app.pressButton(/Note ·/);

  await expect(app.getText('Crème brûlée')).toBeVisible();
});
