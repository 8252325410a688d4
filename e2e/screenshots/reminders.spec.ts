import type { ApiStubState } from '@dev/api-stub/apiStub';
import type { SampleName } from '@dev/preview/samples';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

async function captureStubbedCard(
  app: PreviewApp,
  sample: SampleName,
  stub: Partial<ApiStubState>,
) {
  await app.launchApp();
  await app.stubApi(stub);
  await app.captureCard(sample);
}

test('a schedule', async ({ app, page }) => {
  await captureStubbedCard(app, 'schedule', {
    kind: 'schedule',
    overrides: { uncertainFields: ['events.1'] },
  });
  await app.saveScreenshots('schedule');

  await app.pressButton(/^Welcome dinner/);
  await app.pressButton(/^Ends/);
  await page.getByLabel('Ends').fill('2027-01-21T17:00');
  await app.saveScreenshots('schedule-editor');

  await app.pressButton('Cancel');
  await app.pressButton('Add a date');
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Portfolio reviews with the visiting studios');
  await app.saveScreenshots('schedule-new-entry');

  await app.pressButton('Add start');
  await app.pressButton('Done');
  await app.ignoreErrorReports();
  await app.setDeviceState({ rejectedEventTitles: ['Welcome dinner'] });
  await page.getByRole('checkbox', { name: 'Colour workshop' }).click();
  await app.pressButton('Add 3 events');
  await app.saveScreenshots('schedule-partial-failure');

  await app.setDeviceState({ rejectedEventTitles: [] });
  await app.pressButton('Add 1 event');
  await app.getButton('Events added').scrollIntoViewIfNeeded();
  await app.saveScreenshots('schedule-added');
});

test('a schedule without ticks', async ({ app, page }) => {
  await captureStubbedCard(app, 'schedule', { kind: 'schedule' });
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.uncheck();
  await app.getButton('Open photo').scrollIntoViewIfNeeded();
  await app.saveScreenshots('schedule-unticked');
});

test('a schedule without dates', async ({ app }) => {
  await captureStubbedCard(app, 'schedule', {
    kind: 'schedule',
    overrides: { fields: { events: [] } },
  });
  await app.saveScreenshots('schedule-empty');
});

test('a to-do list', async ({ app, page }) => {
  const body =
    '## This week\n- [ ] Finish the landing page\n- [x] Book the photo shoot\n## Later\n- [ ] Order 200 sample boxes';
  await captureStubbedCard(app, 'whiteboard', {
    kind: 'whiteboard',
    overrides: { fields: { body } },
  });
  await app.pressButton('Add to-dos');
  await page.getByRole('dialog').getByRole('radio', { name: 'Tomorrow' }).click();
  await app.saveScreenshots('todos');

  await app.pressButton('Add 2 reminders');
  await expect(app.getButton('To-dos added')).toBeVisible();
  await app.saveScreenshots('todos-added');
});

test('a dose schedule', async ({ app }) => {
  const instructions = 'Take ONE capsule THREE times a day for 7 days. Space the doses evenly.';
  await captureStubbedCard(app, 'medicine', {
    kind: 'medicine',
    overrides: { fields: { instructions } },
  });
  await app.pressButton('Set dose reminders');
  await app.saveScreenshots('doses');

  await app.pressButton(/^First reminder/);
  await app.pressButton(/^Night/);
  await app.saveScreenshots('doses-editing');

  await app.pressButton('Set 3 daily reminders');
  await expect(app.getButton('Doses set')).toBeVisible();
  await app.saveScreenshots('doses-set');

  await app.pressButton('Next photo');
  await app.stubApi({ overrides: {} });
  await app.captureCard('medicine');
  await app.pressButton('Set doses');
  await app.saveScreenshots('doses-unclear');
});

test("a reminder's time", async ({ app, page }) => {
  await captureStubbedCard(app, 'bill', { kind: 'bill' });
  await page.getByRole('radio', { name: 'On the day' }).click();
  await app.saveScreenshots('reminder-chips');

  await app.pressButton(/^Reminder/);
  await page.getByLabel('Reminder', { exact: true }).fill('2027-01-08T09:00');
  await app.saveScreenshots('reminder-editor');

  await app.pressButton('Done');
  await page.getByRole('radio', { name: 'On the day' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('reminder-past-time');
});
