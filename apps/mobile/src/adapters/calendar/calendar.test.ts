import { Platform } from 'react-native';

import {
  createNativeError,
  describePlatform,
  getNativeModuleMock,
} from '@dev/testing/nativeModules';
import { calendar } from './calendar';

const nativeCalendar = getNativeModuleMock('ExpoCalendar');

const EVENT = {
  title: 'Blue Hour Jazz',
  start: '2027-01-23T19:30:00',
  end: '2027-01-23T22:00:00',
  allDay: false,
  timeZone: 'Europe/Berlin',
  location: 'The Lantern Room',
  notes: 'Free entry.',
};
const NATIVE_EVENT = {
  title: 'Blue Hour Jazz',
  startDate: '2027-01-23T18:30:00.000Z',
  endDate: '2027-01-23T21:00:00.000Z',
  allDay: false,
  timeZone: 'Europe/Berlin',
  endTimeZone: 'Europe/Berlin',
  location: 'The Lantern Room',
  notes: 'Free entry.',
};
const PRIMARY_CALENDAR = {
  id: 'primary',
  allowsModifications: true,
  isVisible: true,
  isPrimary: true,
  isSynced: true,
  source: { isLocalAccount: false },
};

function getSavedEvent() {
  return nativeCalendar.saveEventAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeCalendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  nativeCalendar.getCalendarsAsync.mockResolvedValue([PRIMARY_CALENDAR]);
  nativeCalendar.saveEventAsync.mockResolvedValue('42');
});

test('a new event is written with all its details', async () => {
  const id = await calendar.saveEvent(EVENT, null);

  const calendarId = Platform.select({ ios: 'default', android: 'primary' });
  expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([
    [{ ...NATIVE_EVENT, calendarId, availability: 'busy' }, {}],
  ]);
  expect(id).toBe('42');
});

test('an all-day event does not mark the day as busy', async () => {
  await calendar.saveEvent({ ...EVENT, allDay: true }, null);

  expect(getSavedEvent().availability).toBe('free');
});

test('an update keeps the alerts and availability that the user set in the calendar app', async () => {
  const userSettings = { alarms: [{ relativeOffset: -30 }], availability: 'tentative' };
  nativeCalendar.getEventByIdAsync.mockResolvedValue({ title: 'Old title', ...userSettings });

  await calendar.saveEvent(EVENT, '42');

  expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([
    [{ id: '42', ...NATIVE_EVENT, ...userSettings }, { futureEvents: false }],
  ]);
});

test('hasEvent is true for an existing event', async () => {
  nativeCalendar.getEventByIdAsync.mockResolvedValue({ id: '42' });

  expect(await calendar.hasEvent('42')).toBe(true);
});

test('hasEvent is false for a deleted event', async () => {
  const code = Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' });
  nativeCalendar.getEventByIdAsync.mockRejectedValue(createNativeError(code));

  expect(await calendar.hasEvent('42')).toBe(false);
});

test('hasEvent rejects if the lookup fails for another reason', async () => {
  nativeCalendar.getEventByIdAsync.mockRejectedValue(createNativeError('E_MISSING_PERMISSIONS'));

  await expect(calendar.hasEvent('42')).rejects.toThrow('E_MISSING_PERMISSIONS');
});

test('openEvent shows the event and allows editing it', async () => {
  await calendar.openEvent('42');

  expect(nativeCalendar.openEventInCalendarAsync).toHaveBeenCalledWith({
    id: '42',
    allowsEditing: true,
    allowsCalendarPreview: true,
  });
});

describePlatform('ios', () => {
  test('the times are written again after an event stops being all-day', async () => {
    nativeCalendar.getEventByIdAsync.mockResolvedValue({ allDay: true });

    await calendar.saveEvent(EVENT, '42');

    expect(nativeCalendar.saveEventAsync).toHaveBeenCalledTimes(2);
    expect(getSavedEvent()).toMatchObject({ id: '42', ...NATIVE_EVENT });
  });
});

describePlatform('android', () => {
  test.each([
    ['read-only', { allowsModifications: false }],
    ['hidden', { isVisible: false }],
    ['secondary', { isPrimary: false }],
    ['unsynced', { isSynced: false }],
    ['device-only', { source: { isLocalAccount: true } }],
  ])('the primary calendar is preferred to a %s one', async (_description, properties) => {
    const otherCalendar = { ...PRIMARY_CALENDAR, id: 'other', ...properties };
    nativeCalendar.getCalendarsAsync.mockResolvedValue([otherCalendar, PRIMARY_CALENDAR]);

    await calendar.saveEvent(EVENT, null);

    expect(getSavedEvent().calendarId).toBe('primary');
  });

  test('a phone without a writable calendar gets a local one', async () => {
    nativeCalendar.getCalendarsAsync.mockResolvedValue([]);
    nativeCalendar.saveCalendarAsync.mockResolvedValue('local');

    await calendar.saveEvent(EVENT, null);

    expect(nativeCalendar.saveCalendarAsync).toHaveBeenCalledWith({
      title: 'Inkhop',
      name: 'Inkhop',
      ownerAccount: 'Inkhop',
      source: { name: 'Inkhop', type: 'local', isLocalAccount: true },
      color: expect.any(Number),
      accessLevel: 'owner',
      isVisible: true,
      isSynced: true,
    });
    expect(getSavedEvent().calendarId).toBe('local');
  });
});
