import { Platform } from 'react-native';

/** Returns jest-expo's mock of a native module. The library's own JavaScript runs on top of it. */
export function getNativeModuleMock(moduleName) {
  return jest.requireActual('expo-modules-core').requireNativeModule(moduleName);
}

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

export function mockPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Defines the tests only in the Jest project of `platform`. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(platform, defineTests);
}

/** Resets expo-calendar's native module to one empty calendar, in which each new entry is "42". */
export function mockNativeCalendar() {
  const nativeCalendar = getNativeModuleMock('ExpoCalendar');
  const calendar = { id: '1', allowsModifications: true, source: {} };
  jest.clearAllMocks();
  nativeCalendar.getDefaultCalendarAsync.mockResolvedValue(calendar);
  nativeCalendar.getCalendarsAsync.mockResolvedValue([calendar]);
  nativeCalendar.getEventsAsync.mockResolvedValue([]);
  nativeCalendar.getRemindersAsync.mockResolvedValue([]);
  nativeCalendar.saveEventAsync.mockResolvedValue('42');
  nativeCalendar.saveReminderAsync.mockResolvedValue('42');
  return nativeCalendar;
}
