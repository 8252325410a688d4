import { getEventInstants } from './calendarEvent';
import { toLocalDateTime } from './localTime';

const EVENT = { title: '', end: null, allDay: false, timeZone: null, location: '', notes: '' };

test("an event without a zone starts at its wall-clock time in the phone's zone", () => {
  const { startDate } = getEventInstants({ ...EVENT, start: '2027-01-23T19:30:00' });

  expect(toLocalDateTime(startDate)).toBe('2027-01-23T19:30:00');
});

test('a flight starts in its own zone, wherever the phone is', () => {
  const { startDate } = getEventInstants({
    ...EVENT,
    start: '2027-07-02T09:40:00',
    timeZone: 'Europe/Lisbon',
  });

  expect(startDate.toISOString()).toBe('2027-07-02T08:40:00.000Z');
});

test.each(['2027-03-14T01:30:00', '2027-11-07T01:30:00'])(
  'an event at %s, just before a daylight-saving change in the USA, lasts one hour',
  (start) => {
    const { startDate, endDate } = getEventInstants({ ...EVENT, start });

    expect(endDate - startDate).toBe(3_600_000);
  },
);
