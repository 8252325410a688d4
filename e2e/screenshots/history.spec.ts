import { SAMPLE_KINDS } from '@dev/preview/samples';
import { expect, test } from '../support/fixtures';

const SAMPLES = ['chat', 'bill', 'business-card', 'booking', 'boarding-pass', 'poster'] as const;
const ANTIBIOTIC = { name: 'Velmorin', instructions: 'Take one three times a day for 7 days.' };
const LETTER = [
  'Dear plot holder,',
  'The garden reopens on 6 March with new raised beds and a larger greenhouse. The water supply will be turned on a week later, once the risk of frost has passed.',
  'Your plot is reserved until the end of February. If we have not heard from you by then, we will offer it to the next person on the waiting list.',
  '## What to bring',
  '- **Your key**, which we will exchange\n- Gloves and a spade',
  'Kind regards,\nThe committee',
].join('\n\n');

/** Imports a sample, which gets no cutout, and has the API stub answer for it. */
async function importCard(app, sample, kind, overrides) {
  await app.stubApi({ kind, overrides });
  await app.importPhotos([`dev/samples/${sample}.jpg`]);
  await expect(app.getButton('Ask')).toBeVisible();
}

test('History with upcoming items', async ({ app, page }) => {
  await app.launchApp({ device: { fixedTime: '2027-01-09T15:41' } });
  await importCard(app, 'medicine', 'medicine', { fields: ANTIBIOTIC });
  await app.pressButton('Set dose reminders');
  await app.pressButton('Set 3 daily reminders');
  await app.pressButton('Next photo');
  for (const sample of SAMPLES) {
    await app.stubApi({ kind: SAMPLE_KINDS[sample], overrides: {} });
    await app.captureCard(sample);
    await app.pressButton('Back');
  }
  await app.stubApi({ kind: 'receipt' });
  await app.captureCard('receipt');
  await app.pressButton('Log expense');
  await page.getByRole('alert').click();
  await app.pressButton('Back');
  await app.openTab('History');
  await app.saveScreenshots('history-coming-up');

  await page.getByRole('radio', { name: /To do/ }).click();
  await app.saveScreenshots('history-to-do');
});

test('History with long and uncertain values, from photos without a cutout', async ({ app }) => {
  await app.launchApp();
  await importCard(app, 'business-card', 'businessCard', {
    fields: {
      name: 'Maximiliane von Hohenberg-Lindqvist',
      company: '株式会社はるかぜ国際総合デザイン研究所',
    },
  });
  await app.pressButton('Back');
  await importCard(app, 'booking', 'booking', {
    fields: {
      title: 'Grand Hotel Villa Serbelloni e dei Giardini',
      start: '2027-12-28T15:00:00',
      end: '2028-01-03T11:00:00',
      total: '12500000.00',
      currency: 'IDR',
    },
  });
  await app.pressButton('Back');
  await importCard(app, 'boarding-pass', 'boardingPass', {
    fields: { title: 'ZT482 Lisbon → San Francisco International', start: '2027-01-12T09:40:00' },
    uncertainFields: ['start'],
  });
  await app.pressButton('Back');
  await importCard(app, 'receipt', 'receipt', {
    fields: { merchant: 'Trattoria della Nonna Ada al Lago', total: '1204.50' },
    uncertainFields: ['total'],
  });
  await app.pressButton('Back');
  await app.openTab('History');
  await app.saveScreenshots('history-long-values');
});

test('a long note that outlives its capture', async ({ app, page }) => {
  await app.launchApp();
  await importCard(app, 'document', 'document', { fields: { body: LETTER } });
  await app.pressButton('Save note');
  await page.getByRole('alert').click();
  await app.pressButton('Back');
  await app.openTab('History');
  await page.getByRole('radio', { name: 'To do' }).click();
  await app.saveScreenshots('history-nothing-to-do');

  await page.getByRole('radio', { name: 'All' }).click();
  await app.swipeRow(/plot renewal/);
  await page.getByText('Delete', { exact: true }).click();
  await app.pressButton('Delete capture');
  await expect(app.getButton(/Note ·/)).toBeVisible();
  await app.saveScreenshots('history-note');

  await app.pressButton(/Note ·/);
  await app.saveScreenshots('note-paragraphs');
});
