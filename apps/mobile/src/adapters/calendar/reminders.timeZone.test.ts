import { Linking, Share } from 'react-native';

import {
  createNativeError,
  describePlatform,
  getNativeModuleMock,
} from '@dev/testing/nativeModules';
import { androidReminders } from './androidReminders';
import { iosReminders } from './iosReminders';

const nativeCalendar = getNativeModuleMock('ExpoCalendar');

const TEXTS = { title: 'Check in', notes: 'Seat 14C' };
const UNDATED_REMINDER = { ...TEXTS, dueAt: null, timeZone: null };
const DATED_REMINDER = { ...TEXTS, dueAt: '2027-07-02T07:15:00', timeZone: 'Europe/Lisbon' };
const DUE_INSTANT = '2027-07-02T06:15:00.000Z';

beforeEach(() => {
  jest.clearAllMocks();
});

describePlatform('ios', () => {
  const NATIVE_DATED_REMINDER = {
    ...TEXTS,
    dueDate: DUE_INSTANT,
    alarms: [{ absoluteDate: DUE_INSTANT }],
  };
  nativeCalendar.saveReminderAsync.mockImplementation(async ({ id = 'new' }) => id);

  test('a dated reminder goes to the default list with an alert', async () => {
    const saved = await iosReminders.saveReminder(DATED_REMINDER, null);

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([[NATIVE_DATED_REMINDER]]);
    expect(saved).toEqual({ destination: 'reminders', id: 'new' });
  });

  test('an undated reminder has no due date and no alert', async () => {
    await iosReminders.saveReminder(UNDATED_REMINDER, null);

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([[TEXTS]]);
  });

  test('a new time updates the existing reminder', async () => {
    nativeCalendar.getReminderByIdAsync.mockResolvedValue({ dueDate: '2027-07-01T06:00:00.000Z' });

    await iosReminders.saveReminder(DATED_REMINDER, 'old');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ id: 'old', ...NATIVE_DATED_REMINDER }],
    ]);
  });

  test('removing the time replaces the reminder within its list', async () => {
    nativeCalendar.getReminderByIdAsync.mockResolvedValue({
      calendarId: 'travel',
      dueDate: DUE_INSTANT,
    });

    const saved = await iosReminders.saveReminder(UNDATED_REMINDER, 'old');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ calendarId: 'travel', ...TEXTS }],
    ]);
    expect(nativeCalendar.deleteReminderAsync).toHaveBeenCalledWith('old');
    expect(saved.id).toBe('new');
  });

  test('hasReminder is false for a deleted reminder', async () => {
    nativeCalendar.getReminderByIdAsync.mockRejectedValue(
      createNativeError('ERR_REMINDER_NOT_FOUND'),
    );

    expect(await iosReminders.hasReminder('old')).toBe(false);
  });

  test('openReminder opens the Reminders app', async () => {
    await iosReminders.openReminder('old');

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-reminderkit://');
  });
});

describePlatform('android', () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  test('a dated reminder is a free calendar entry that alerts at its start', async () => {
    nativeCalendar.getCalendarsAsync.mockResolvedValue([
      { id: '1', allowsModifications: true, source: {} },
    ]);
    nativeCalendar.saveEventAsync.mockResolvedValue('42');

    const saved = await androidReminders.saveReminder(DATED_REMINDER, null);

    const expectedEvent = {
      ...TEXTS,
      calendarId: '1',
      location: '',
      allDay: false,
      startDate: DUE_INSTANT,
      endDate: '2027-07-02T07:15:00.000Z',
      timeZone: 'Europe/Lisbon',
      endTimeZone: 'Europe/Lisbon',
      availability: 'free',
      alarms: [{ relativeOffset: 0, method: 'alert' }],
    };
    expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([[expectedEvent, {}]]);
    expect(saved).toEqual({ destination: 'calendar', id: '42' });
  });

  test('an undated reminder goes to the share sheet', async () => {
    const saved = await androidReminders.saveReminder(UNDATED_REMINDER, null);

    expect(Share.share).toHaveBeenCalledWith(
      { title: 'Check in', message: 'Check in\nSeat 14C' },
      { subject: 'Check in' },
    );
    expect(saved).toEqual({ destination: 'shareSheet', id: null });
  });

  test('removing the time deletes the calendar entry', async () => {
    await androidReminders.saveReminder(UNDATED_REMINDER, '42');

    expect(nativeCalendar.deleteEventAsync).toHaveBeenCalledWith(
      { id: '42' },
      { futureEvents: false },
    );
  });
});
