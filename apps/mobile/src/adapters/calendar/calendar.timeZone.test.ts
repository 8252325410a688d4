import { describePlatform, mockNativeCalendar } from '@dev/testing/nativeModules';
import { calendar } from './calendar';

const nativeCalendar = mockNativeCalendar();

/** Saves an event and returns the time properties that reach the native module. */
async function saveEventTimes(times) {
  const event = {
    title: 'Event',
    location: '',
    notes: '',
    end: null,
    allDay: false,
    timeZone: null,
  };
  await calendar.saveEvent({ ...event, ...times }, null);
  const [{ startDate, endDate, allDay, timeZone, endTimeZone }] =
    nativeCalendar.saveEventAsync.mock.lastCall;
  return { startDate, endDate, allDay, timeZone, endTimeZone };
}

/** Date parses a time without an offset in the zone that the tests run in. */
function toPhoneInstant(localDateTime) {
  return new Date(localDateTime).toISOString();
}

test("an event without a zone or an end lasts one hour in the phone's zone", async () => {
  expect(await saveEventTimes({ start: '2027-01-23T19:30:00' })).toEqual({
    startDate: toPhoneInstant('2027-01-23T19:30:00'),
    endDate: toPhoneInstant('2027-01-23T20:30:00'),
    allDay: false,
  });
});

test.each(['2027-03-14T01:30:00', '2027-11-07T01:30:00'])(
  'an event at %s, as the clocks change in Los Angeles, lasts 60 minutes',
  async (start) => {
    const { startDate, endDate } = await saveEventTimes({ start });

    expect(Date.parse(endDate) - Date.parse(startDate)).toBe(3_600_000);
  },
);

test('a printed end keeps its wall-clock time across a daylight-saving change', async () => {
  const times = await saveEventTimes({
    start: '2027-03-13T22:00:00',
    end: '2027-03-14T04:00:00',
    timeZone: 'America/Los_Angeles',
  });

  expect(times).toMatchObject({
    startDate: '2027-03-14T06:00:00.000Z',
    endDate: '2027-03-14T11:00:00.000Z',
  });
});

test.each([
  ['2027-01-02T07:15:00', '2027-01-02T07:15:00.000Z', '2027-01-02T08:15:00.000Z'],
  ['2027-07-02T07:15:00', '2027-07-02T06:15:00.000Z', '2027-07-02T07:15:00.000Z'],
  // This time does not exist in Los Angeles.
  ['2027-03-14T02:30:00', '2027-03-14T02:30:00.000Z', '2027-03-14T03:30:00.000Z'],
])(
  'a flight from Lisbon at %s is in Lisbon time wherever the phone is',
  async (start, startDate, endDate) => {
    expect(await saveEventTimes({ start, timeZone: 'Europe/Lisbon' })).toEqual({
      startDate,
      endDate,
      allDay: false,
      timeZone: 'Europe/Lisbon',
      endTimeZone: 'Europe/Lisbon',
    });
  },
);

const ONE_DAY_EVENT = { allDay: true, start: '2027-05-14T19:30:00' };
const THREE_DAY_EVENT = { allDay: true, start: '2027-03-13T00:00:00', end: '2027-03-15T00:00:00' };

describePlatform('ios', () => {
  test("an all-day event covers its day in the phone's zone", async () => {
    expect(await saveEventTimes(ONE_DAY_EVENT)).toEqual({
      startDate: toPhoneInstant('2027-05-14T00:00:00'),
      endDate: toPhoneInstant('2027-05-14T23:59:59'),
      allDay: true,
    });
  });

  test('an all-day event across a daylight-saving change ends within its last day', async () => {
    const { endDate } = await saveEventTimes(THREE_DAY_EVENT);

    expect(endDate).toBe(toPhoneInstant('2027-03-15T23:59:59'));
  });
});

describePlatform('android', () => {
  test('an all-day event covers its day in UTC', async () => {
    expect(await saveEventTimes(ONE_DAY_EVENT)).toEqual({
      startDate: '2027-05-14T00:00:00.000Z',
      endDate: '2027-05-15T00:00:00.000Z',
      allDay: true,
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
  });

  test('an all-day event across a daylight-saving change ends after its last day', async () => {
    const { endDate } = await saveEventTimes(THREE_DAY_EVENT);

    expect(endDate).toBe('2027-03-16T00:00:00.000Z');
  });
});
