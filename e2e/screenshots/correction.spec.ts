import { test } from '../support/fixtures';

test('other readings and Pick from photo', async ({ app, page }) => {
  await page.route('**/extract', async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    reply.fields.emails = ['maya.lird@example.com'];
    reply.alternatives = { 'emails.0': ['maya.lind@example.com', 'maya.lund@example.com'] };
    await route.fulfill({ response, json: reply });
  });
  await app.launchApp();
  await app.captureCard('business-card');
  await app.pressButton(/^Email/);
  await app.saveScreenshots('edit-alternatives');

  await app.pressButton('Previous');
  await page.getByRole('radio', { name: 'Mobile' }).click();
  await app.saveScreenshots('edit-phone');

  await app.pressButton(/^Address/);
  await app.pressButton('Pick from photo');
  await app.saveScreenshots('pick-empty');

  await page.getByRole('checkbox', { name: /STUDIO/ }).click();
  await page.getByRole('checkbox', { name: /Alder/ }).click();
  await app.saveScreenshots('pick-selected');
});

test('Pick from photo on a line without an amount', async ({ app, page }) => {
  await app.launchApp();
  await app.captureCard('receipt');
  await app.pressButton(/^Total/);
  await app.pressButton('Pick from photo');
  await page.getByRole('checkbox', { name: /Lumina/ }).click();
  await app.saveScreenshots('pick-no-value');
});

test('a flight without a time zone', async ({ app, page }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'boardingPass', overrides: { fields: { timeZone: null } } });
  await app.captureCard('boarding-pass');
  await app.getButton(/^Add departure time zone/).scrollIntoViewIfNeeded();
  await app.saveScreenshots('card-time-zone-missing');

  await app.pressButton(/^Add departure time zone/);
  await page.getByRole('searchbox').fill('est');
  await app.saveScreenshots('edit-time-zone');
});

test('an uncertain kind and date', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({
    kind: 'poster',
    overrides: {
      alternativeKinds: ['sign', 'menu'],
      alternatives: { start: ['2027-01-23T19:30:00', '2027-01-28T19:30:00'] },
      fields: { start: null },
    },
  });
  await app.captureCard('poster');
  await app.saveScreenshots('card-uncertain-kind');

  await app.pressButton('Blue Hour Jazz');
  await app.pressButton('Next');
  await app.saveScreenshots('edit-empty-date');

  await app.pressButton('Cancel');
  await app.pressButton('More');
  await app.saveScreenshots('card-more');
});

for (const readingProblem of ['incomplete', 'unsupportedScript'] as const) {
  test(`reading problem ${readingProblem}`, async ({ app }) => {
    await app.launchApp();
    await app.stubApi({ kind: 'document', overrides: { readingProblem } });
    await app.captureCard('document');
    await app.saveScreenshots(`card-${readingProblem}`);
  });
}

test('illegible writing', async ({ app }) => {
  await app.launchApp();
  await app.stubApi({ kind: 'whiteboard', overrides: { readingProblem: 'illegible' } });
  await app.captureCard('whiteboard');
  await app.saveScreenshots('card-illegible');

  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  await app.saveScreenshots('note-illegible');
});
