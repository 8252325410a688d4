/** From the values on a card down to the calls of expo-calendar's native module. */
import { startCard } from '@dev/testing/card';
import { describePlatform, mockNativeCalendar } from '@dev/testing/nativeModules';
import { calendar } from '../calendar/calendar';

const BERLIN_POSTER = { timeZone: 'Europe/Berlin' };
const STORED_EVENT = {
  id: '9',
  title: 'BLUE HOUR JAZZ!',
  startDate: '2027-01-23T18:30:00.000Z',
  allDay: false,
  availability: 'busy',
};

let nativeCalendar;

beforeEach(() => {
  nativeCalendar = mockNativeCalendar();
});

test("a poster's event is written in the zone that the poster names", async () => {
  const { pressAction } = await startCard('poster', BERLIN_POSTER, { calendar });

  await pressAction('createEvent');

  const expectedEvent = {
    calendarId: '1',
    title: 'Blue Hour Jazz',
    startDate: '2027-01-23T18:30:00.000Z',
    endDate: '2027-01-23T19:30:00.000Z',
    timeZone: 'Europe/Berlin',
    endTimeZone: 'Europe/Berlin',
    allDay: false,
    location: 'The Lantern Room, 8 Quay St',
    notes: 'Nora Vale Quartet. Free entry.',
    availability: 'busy',
  };
  expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([[expectedEvent, {}]]);
});

test.each([
  ['eastward', 'Europe/London', '2027-02-14T23:25:00', '2027-02-14T23:25:00.000Z'],
  [
    'before it left, by the clocks',
    'America/Chicago',
    '2027-02-14T11:20:00',
    '2027-02-14T17:20:00.000Z',
  ],
])(
  "a flight that lands %s ends in the destination's time",
  async (_description, endTimeZone, end, endDate) => {
    const fields = {
      start: '2027-02-14T11:30:00',
      timeZone: 'America/New_York',
      end,
      destinationTimeZone: endTimeZone,
    };
    const { pressAction } = await startCard('boardingPass', fields, { calendar });

    await pressAction('createEvent');

    expect(nativeCalendar.saveEventAsync.mock.lastCall[0]).toMatchObject({
      startDate: '2027-02-14T16:30:00.000Z',
      timeZone: 'America/New_York',
      endDate,
      endTimeZone,
    });
  },
);

test('an edit updates the same event', async () => {
  const { pressAction, editText } = await startCard('poster', BERLIN_POSTER, { calendar });
  await pressAction('createEvent');
  nativeCalendar.getEventByIdAsync.mockResolvedValue(STORED_EVENT);
  await editText('start', '2027-07-23T20:00:00');

  await pressAction('createEvent');

  expect(nativeCalendar.saveEventAsync.mock.lastCall[0]).toMatchObject({
    id: '42',
    startDate: '2027-07-23T18:00:00.000Z',
  });
});

test('an event that the calendar already has is not written without asking', async () => {
  nativeCalendar.getEventsAsync.mockResolvedValue([STORED_EVENT]);
  const { pressAction } = await startCard('poster', BERLIN_POSTER, { calendar });

  expect(await pressAction('createEvent')).toMatchObject({ status: 'duplicate', targetId: '9' });
  expect(nativeCalendar.getEventsAsync.mock.calls).toEqual([
    ['2027-01-23T18:30:00.000Z', '2027-01-24T19:30:00.000Z', ['1']],
  ]);
  expect(nativeCalendar.saveEventAsync).not.toHaveBeenCalled();
});

test('a later show with the same title is no duplicate', async () => {
  const laterShow = { ...STORED_EVENT, startDate: '2027-01-23T21:00:00.000Z' };
  nativeCalendar.getEventsAsync.mockResolvedValue([laterShow]);
  const { pressAction } = await startCard('poster', BERLIN_POSTER, { calendar });

  expect((await pressAction('createEvent')).status).toBe('written');
});

describePlatform('android', () => {
  test("the calendar entry of the card's reminder is no duplicate", async () => {
    nativeCalendar.getEventsAsync.mockResolvedValue([{ ...STORED_EVENT, availability: 'free' }]);
    const { pressAction } = await startCard('poster', BERLIN_POSTER, { calendar });

    expect((await pressAction('createEvent')).status).toBe('written');
  });
});
