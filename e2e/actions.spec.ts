import { expect, test } from './support/fixtures';

test('acceptance 2: a business card becomes a contact', async ({ app }) => {
  await app.launchApp({ controls: { readsPhotoText: true } });
  await app.captureCard('business-card');

  await app.pressButton('Add contact');

  await expect(app.getButton('Contact added')).toBeVisible();
  expect(Object.values((await app.getDeviceState()).contacts)).toMatchObject([
    {
      givenName: 'Maya',
      familyName: 'Lindqvist',
      phones: [{ value: '+1 415-555-0142' }],
      emails: [{ value: 'maya.lind@example.com' }],
    },
  ]);
});

test('acceptance 3: an event uses the edited start and ends an hour later', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.captureCard('poster');
  await app.pressButton(/^Starts/);
  await page.getByLabel('Starts').fill('2027-01-23T20:15');
  await app.pressButton('Done');

  await app.pressButton('Create event');
  await app.pressButton('Open in app');

  await expect(page.getByRole('region', { name: 'Calendar' })).toContainText(
    'Blue Hour Jazz Sat 23 Jan 2027, 20:15 to Sat 23 Jan 2027, 21:15',
  );
});

test('a business card is shared as a vCard', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('business-card');

  await app.pressButton('Share');
  await app.pressButton(/^Contact card/);

  await expect(app.getText('Share as')).toBeHidden();
  expect((await app.getDeviceState()).sharedItems).toEqual([
    { name: 'Maya Lindqvist.vcf', content: expect.stringContaining('FN:Maya Lindqvist') },
  ]);
});
