import { SAMPLE_KINDS } from '@dev/preview/samples';
import { test } from '../support/fixtures';

const CARDS = [
  {
    name: 'booking-journey',
    sample: 'booking',
    overrides: {
      fields: {
        bookingType: 'journey',
        title: 'Frankfurt (Main) Flughafen Fernbahnhof → Kiel Hauptbahnhof',
        start: '2027-01-26T20:48:00',
        end: '2027-01-27T08:06:00',
        location: 'Frankfurt (Main) Flughafen Fernbahnhof',
        destination: 'Kiel Hauptbahnhof',
        seat: 'Coach 7, seat 54',
      },
    },
  },
  {
    name: 'booking-event',
    sample: 'booking',
    overrides: {
      fields: {
        bookingType: 'event',
        title: 'Blue Hour Jazz',
        start: '2027-03-24T19:30:00',
        end: '2027-03-24T22:00:00',
        seat: null,
        total: null,
        currency: null,
      },
    },
  },
  {
    name: 'booking-incomplete',
    sample: 'booking',
    overrides: { uncertainFields: ['start'], fields: { start: '2028-05-28T15:00:00', end: null } },
  },
  {
    name: 'bill-overdue',
    sample: 'bill',
    overrides: {
      fields: {
        merchant: 'Stadtwerke Erlenbach Energie- und Wasserversorgung GmbH',
        total: '11138.20',
        dueDate: '2027-01-06',
        paymentReference: '21 00000 00003 13947 14300 09017',
        account: 'DE89 3704 0044 0532 0180 00',
      },
    },
  },
  {
    name: 'bill-incomplete',
    sample: 'bill',
    overrides: {
      uncertainFields: ['total'],
      fields: { currency: null, dueDate: null, account: null },
    },
  },
  {
    name: 'boarding-pass-incomplete',
    sample: 'boarding-pass',
    overrides: {
      uncertainFields: ['seat'],
      fields: {
        origin: 'WAW',
        originCity: null,
        destination: 'GRU',
        destinationCity: 'São Paulo Guarulhos',
        end: '2027-02-15T05:25:00',
        gate: null,
        boardingTime: null,
      },
    },
  },
] as const;

for (const { name, sample, overrides } of CARDS) {
  test(`the panel of ${name}`, async ({ app }) => {
    await app.launchApp();
    await app.stubApi({ kind: SAMPLE_KINDS[sample], overrides });
    await app.captureCard(sample);
    await app.saveScreenshots(`card-${name}`);
  });
}

test('editing in the ticket panel', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('boarding-pass');
  await app.pressButton(/^Gate/);
  await app.saveScreenshots('edit-gate');
});
