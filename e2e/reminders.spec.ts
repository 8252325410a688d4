import { expect, test } from './support/fixtures';

test('the ticked entries of a schedule become events, and an edit updates one', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.captureCard('schedule');

  await page.getByRole('checkbox', { name: 'Harbour walk' }).click();
  await app.pressButton('Add 5 events');
  await expect(app.getButton('Events added')).toBeVisible();
  await app.pressButton(/^Opening talk/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Keynote');
  await app.pressButton('Done');
  await app.pressButton('Update 1 event');

  await expect(app.getButton('Next photo')).toBeVisible();
  const events = Object.values((await app.getDeviceState()).events);
  expect(events).toHaveLength(5);
  expect(events[0]).toMatchObject({ title: 'Keynote', start: '2027-01-21T09:30:00' });
});

test("a medicine's directions become daily reminders that end with the course", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.captureCard('medicine');
  // The sample's label has a range and a dose limit, so it prefills nothing as it is.
  await app.pressButton(/Do not exceed/);
  await app.pressButton('Remove');
  await app.pressButton(/^Directions/);
  await page.getByRole('textbox', { name: 'Directions' }).fill('Take one twice a day for 5 days');
  await app.pressButton('Done');

  await app.pressButton('Set dose reminders');
  await app.pressButton(/^Evening/);
  await page.getByLabel('Time of this dose').fill('21:30');
  await app.pressButton('Set 2 daily reminders');

  await expect(app.getButton('Doses set')).toBeVisible();
  expect(Object.values((await app.getDeviceState()).reminders)).toMatchObject([
    { title: 'Take Calmivera 200 mg', dueAt: '2027-01-09T21:30:00', dailyRecurrence: { count: 5 } },
    { title: 'Take Calmivera 200 mg', dueAt: '2027-01-10T08:00:00', dailyRecurrence: { count: 5 } },
  ]);
});

test("a double tap on a checklist's button runs no action under the sheet", async ({ app }) => {
  await app.launchApp();
  await app.captureCard('whiteboard');
  await app.pressButton('Add to-dos');

  await app.getButton(/^Add \d+ reminders/).dblclick();

  await expect(app.getText(/^Added \d+ reminders/)).toBeVisible();
  await expect(app.getButton('Remind me')).toBeVisible();
  await expect(app.getButton('Save note')).toBeVisible();
});
