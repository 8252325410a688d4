import { expect, test } from './support/fixtures';

test('a hotel booking becomes an event from check-in to check-out', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('booking');

  await app.pressButton('Create event');

  await expect(app.getButton('Event created')).toBeVisible();
  expect(Object.values((await app.getDeviceState()).events)).toMatchObject([
    {
      title: 'Hotel Nordlykt',
      start: '2027-02-14T15:00:00',
      end: '2027-02-17T11:00:00',
      location: expect.stringContaining('Bryggestien 8'),
      notes: expect.stringContaining('Reference: NL-4471-902'),
    },
  ]);
});

test('a bill becomes a reminder three days before it is due', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('bill');

  await app.pressButton('Remind me to pay');

  await expect(app.getButton('Reminder set')).toBeVisible();
  expect(Object.values((await app.getDeviceState()).reminders)).toMatchObject([
    {
      title: 'Pay Thornbury Water £184.60',
      dueAt: '2027-01-18T09:00:00',
      notes: expect.stringContaining('Reference: TW88412207'),
    },
  ]);
});

test('History finds a bill by its reference and a booking by its kind', async ({ app, page }) => {
  await app.launchApp();
  for (const sample of ['bill', 'booking'] as const) {
    await app.captureCard(sample);
    await app.pressButton('Back');
  }
  await app.openTab('History');
  const rows = app.getButton(/^(Thornbury Water|Hotel Nordlykt)/);

  await page.getByRole('searchbox').fill('tw8841');
  await expect(rows).toHaveText([/Thornbury Water/]);

  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: 'Booking' }).click();
  await expect(rows).toHaveText([/Hotel Nordlykt/]);
});
