/** From a schedule and a to-do list down to the calls of expo-calendar's native module. */
import { Platform, Share } from 'react-native';

import { startCard } from '@dev/testing/card';
import { describePlatform, mockNativeCalendar } from '@dev/testing/nativeModules';
import { androidReminders } from '../calendar/androidReminders';
import { calendar } from '../calendar/calendar';
import { iosReminders } from '../calendar/iosReminders';
import { sharing } from '../sharing';

const SCHEDULE = {
  title: 'Spring term',
  timeZone: 'Europe/Berlin',
  events: [
    { title: 'Concert', start: '2027-01-21T18:00:00', end: null, allDay: false, location: 'Hall' },
    { title: 'Closed', start: '2027-02-05T00:00:00', end: null, allDay: true, location: null },
  ],
};
const CONCERT_EVENT = {
  title: 'Concert',
  startDate: '2027-01-21T17:00:00.000Z',
  endDate: '2027-01-21T18:00:00.000Z',
  timeZone: 'Europe/Berlin',
  endTimeZone: 'Europe/Berlin',
  allDay: false,
  location: 'Hall',
  notes: 'Spring term',
  availability: 'busy',
};
const CLOSURE_EVENT = {
  title: 'Closed',
  allDay: true,
  location: '',
  notes: 'Spring term',
  availability: 'free',
  ...Platform.select({
    ios: {
      startDate: new Date('2027-02-05T00:00:00').toISOString(),
      endDate: new Date('2027-02-05T23:59:59').toISOString(),
    },
    android: {
      startDate: '2027-02-05T00:00:00.000Z',
      endDate: '2027-02-06T00:00:00.000Z',
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    },
  }),
};
const TODO_LIST = { title: 'Weekend', body: '- Buy stamps\n- [x] Call Ana\n- Fix the gate' };

let nativeCalendar;

beforeEach(() => {
  nativeCalendar = mockNativeCalendar();
});

test("a schedule's entries are written in its zone", async () => {
  const { pressAction } = await startCard('schedule', SCHEDULE, { calendar });

  await pressAction('createEvents');

  expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([
    [{ ...CONCERT_EVENT, calendarId: '1' }, {}],
    [{ ...CLOSURE_EVENT, calendarId: '1' }, {}],
  ]);
});

test('an edited entry updates the event that an earlier photo added', async () => {
  const storedEvent = { ...CONCERT_EVENT, id: '9', alarms: [] };
  nativeCalendar.getEventsAsync.mockResolvedValue([storedEvent]);
  nativeCalendar.getEventByIdAsync.mockResolvedValue(storedEvent);
  const { pressAction, editText } = await startCard('schedule', SCHEDULE, { calendar });
  await pressAction('createEvents');
  nativeCalendar.saveEventAsync.mockClear();
  await editText('events', 'Gym', { entryKey: '0', column: 'location' });

  await pressAction('createEvents');

  expect(nativeCalendar.saveEventAsync.mock.calls.map(([event]) => event)).toEqual([
    { ...storedEvent, location: 'Gym' },
  ]);
});

describePlatform('ios', () => {
  const services = { reminders: iosReminders };

  test('each open to-do is an undated reminder', async () => {
    const { pressAction } = await startCard('document', TODO_LIST, services);

    await pressAction('createTodoReminders');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ title: 'Buy stamps', notes: 'Weekend' }],
      [{ title: 'Fix the gate', notes: 'Weekend' }],
    ]);
  });

  test('an open reminder is a duplicate of its to-do, and a completed one is not', async () => {
    nativeCalendar.getRemindersAsync.mockResolvedValue([
      { id: '8', title: 'Buy stamps', completed: true },
      { id: '9', title: 'fix the gate', completed: false },
    ]);
    const { pressAction } = await startCard('document', TODO_LIST, services);

    await pressAction('createTodoReminders');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ title: 'Buy stamps', notes: 'Weekend' }],
    ]);
  });
});

describePlatform('android', () => {
  const services = { reminders: androidReminders, sharing };
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  test('undated to-dos go to one share sheet, and are not recorded as added', async () => {
    const { pressAction, readCard } = await startCard('document', TODO_LIST, services);

    await pressAction('createTodoReminders');

    expect(Share.share.mock.calls).toEqual([
      [{ title: 'Weekend', message: 'Buy stamps\nFix the gate' }, { subject: 'Weekend' }],
    ]);
    expect((await readCard()).completedActions).toEqual({});
  });

  test('each dated to-do is an event with an alert', async () => {
    const { pressAction, editText } = await startCard('document', TODO_LIST, services);
    await editText('dueAt', '2027-01-10T09:00:00');

    await pressAction('createTodoReminders');

    const event = {
      calendarId: '1',
      notes: 'Weekend',
      location: '',
      allDay: false,
      startDate: new Date('2027-01-10T09:00').toISOString(),
      endDate: new Date('2027-01-10T10:00').toISOString(),
      availability: 'free',
      alarms: [{ relativeOffset: 0, method: 'alert' }],
    };
    expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([
      [{ ...event, title: 'Buy stamps' }, {}],
      [{ ...event, title: 'Fix the gate' }, {}],
    ]);
  });
});
