import { parseDirections } from './directions';

const TWICE = '08:00 20:00';
const THRICE = '07:00 15:00 23:00';

test.each([
  ['Take ONE capsule THREE times a day for 7 days. Space the doses evenly.', THRICE, 7],
  ['Take 1 capsule every 8 hours', THRICE, null],
  ['TAKE 1 TABLET BY MOUTH TWICE DAILY FOR 10 DAYS UNTIL GONE', TWICE, 10],
  ['Take one three (3) times\ndaily for a week', THRICE, 7],
  ['Apply thinly twice a day for two weeks', TWICE, 14],
  ['1 tab PO b.i.d. x 5 days', TWICE, 5],
  ['5 ml q6h', '00:00 06:00 12:00 18:00', null],
  ['One twice daily (every 12 hours). Do not chew.', TWICE, null],
  ['Take one four times a day, 1 hour before food', '07:00 12:00 17:00 22:00', null],
  ['One tablet 3x/day with meals', '08:00 13:00 19:00', null],
  ['Take 1 tablet daily', '08:00', null],
  ['Take two tablets once a day in the evening', '19:00', null],
  ['Take one at night for 5 nights', '22:00', 5],
  ['One in the morning and one at bedtime', '08:00 22:00', null],
  ['3-mal täglich 1 Tablette, 7 Tage lang', THRICE, 7],
  ['Morgens und abends je eine Kapsel', '08:00 19:00', null],
  ['1-0-1', '08:00 19:00', null],
  ['1 comprimé trois fois par jour pendant 5 jours', THRICE, 5],
  ['Tomar 1 cápsula cada 8 horas durante siete días', THRICE, 7],
  ['Una compressa due volte al giorno per 6 giorni', TWICE, 6],
  ['Tomar 1 comprimido de 12 em 12 horas por 10 dias', TWICE, 10],
  ['2 maal per dag 1 tablet gedurende 7 dagen', TWICE, 7],
  ['1日3回 毎食後 7日分', '08:00 13:00 19:00', 7],
  ['口服，一次1片，一日两次', TWICE, null],
])('%j gives doses at %s for %s days', (directions, times, dayCount) => {
  expect(parseDirections(directions)).toEqual({ times: times.split(' '), dayCount });
});

describe.each([
  [
    'as-needed',
    [
      'Take 1 tablet every 8 hours as needed for pain',
      'Two puffs four times a day when required',
      '1 tab q6h prn',
      'Every 8 hours as neede for pain',
      'Bei Bedarf 3x täglich',
      '3 fois par jour si besoin',
      '1日3回まで',
    ],
  ],
  [
    'ranged',
    [
      'Take 1 tablet every 4 to 6 hours',
      'Apply once or twice a day',
      '2–3 times daily',
      'Twice a day for 7-10 days',
      'Take one or two tablets three times a day',
    ],
  ],
  [
    'tapering',
    [
      'Take two on the first day, then one daily',
      '2 tablets twice a day for 3 days, 1 tablet twice a day for 4 days',
      'Once daily, reducing by one tablet',
    ],
  ],
  [
    'maximum-dose',
    ['Up to three times a day', 'Every 6 hours. Max 3 tablets', 'Maximal 2x täglich'],
  ],
  [
    'non-daily',
    [
      'Take one tablet once a week',
      'Take one in the morning every other day',
      'Twice a day on Mondays',
      'Take 1 tablet the night before your scan',
      'One at night every 3 days',
      'Once a day, 5 days a week',
      'Change the patch every 72 hours',
    ],
  ],
  [
    'unclear',
    [
      'Use as directed',
      'Take two tablets daily',
      'Every 5 hours',
      'Twice a day, every 8 hours',
      'Take after meals and at bedtime',
      'Take one in the morning or evening',
      'Take one in the evening, before bed',
      'Do not take at night',
      'Not to be taken twice a day',
      'Twice a day at 6am and 2pm',
      'Take THREF times a day',
      'Take 1 tablet twlce daily',
      'Twice a day for 7 dsys',
    ],
  ],
])('%s directions', (_category, examples) => {
  test.each(examples)('%j gives no schedule', (directions) => {
    expect(parseDirections(directions)).toBeNull();
  });
});

test.each([
  ['Take 2 tablets every 4 hours', 'Do not take more than 8 tablets in 24 hours.'],
  ['Take 1 tablet in the morning', 'Take only once a week.'],
])('%j with the warning %j gives no schedule', (directions, warning) => {
  expect(parseDirections(directions, [warning])).toBeNull();
});
