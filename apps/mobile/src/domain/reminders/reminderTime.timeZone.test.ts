import { createCard, editCard } from '@dev/testing/createCard';
import { getReminderTime, listReminderOptions, pickReminderOption } from './reminderTime';

const NOW = new Date('2027-01-09T12:00:00');

test.each([
  ['boardingPass', '2027-02-14T06:40:00'],
  ['poster', '2027-01-23T18:30:00'],
  ['booking', '2027-02-14T14:00:00'],
  ['schedule', '2027-01-21T08:30:00'],
  ['bill', '2027-01-18T09:00:00'],
  ['businessCard', null],
])('the default time of a %s is %s', (kind, expectedTime) => {
  expect(getReminderTime(createCard(kind), NOW)).toBe(expectedTime);
});

test.each([
  ['poster', '2027-01-23T18:45:00', '2027-01-23T19:15:00'],
  ['poster', '2027-01-23T19:20:00', '2027-01-23T19:30:00'],
  ['poster', '2027-01-23T19:30:00', null],
  ['schedule', '2027-01-21T12:00:00', '2027-01-21T17:00:00'],
  ['bill', '2027-01-19T12:00:00', '2027-01-19T20:00:00'],
  ['bill', '2027-01-21T20:10:00', '2027-01-21T21:00:00'],
  ['bill', '2027-01-22T23:50:00', '2027-01-23T09:00:00'],
  ['boardingPass', '2027-02-14T07:00:00Z', '2027-02-14T08:40:00'],
])('the default time of a %s at %s is %s, not a past one', (kind, now, expectedTime) => {
  expect(getReminderTime(createCard(kind), new Date(now))).toBe(expectedTime);
});

test('three hours before a flight are elapsed hours, also when the clocks change', () => {
  const card = createCard('boardingPass', { fields: { start: '2027-03-28T03:30:00' } });

  expect(getReminderTime(card, NOW)).toBe('2027-03-27T23:30:00');
});

test.each([
  ['bill', '2027-01-09T12:00:00', ['tonight', 'threeDaysBefore', 'onTheDay']],
  ['poster', '2027-01-23T18:45:00', ['quarterHourBefore', 'atStart']],
  ['businessCard', '2027-01-09T21:00:00', ['tomorrow', 'nextWeek']],
])('a %s at %s offers %j', (kind, now, expectedPresets) => {
  const options = listReminderOptions(createCard(kind), new Date(now));

  expect(options.map(({ preset }) => preset)).toEqual(expectedPresets);
});

test('a picked lead follows a corrected date', () => {
  const card = createCard('poster');
  const [dayBefore] = listReminderOptions(card, NOW);
  const pickedCard = { ...card, ...pickReminderOption(card, dayBefore) };

  const correctedCard = editCard(pickedCard, 'start', '2027-01-30T19:30:00');

  expect(getReminderTime(correctedCard, NOW)).toBe('2027-01-29T09:00:00');
});
