import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { permissions } from './permissions';

// These two throw on import without their native classes, and only forward the permission calls.
jest.mock('expo-audio', () => jest.requireActual('expo').requireNativeModule('ExpoAudio'));
jest.mock('expo-contacts', () =>
  jest.requireActual('expo').requireNativeModule('ExpoContactsNext'),
);

describe.each([
  ['camera', 'ExpoCamera', 'getCameraPermissionsAsync', 'requestCameraPermissionsAsync'],
  ['microphone', 'ExpoAudio', 'getRecordingPermissionsAsync', 'requestRecordingPermissionsAsync'],
  ['contacts', 'ExpoContactsNext', 'getPermissionsAsync', 'requestPermissionsAsync'],
  ['calendar', 'ExpoCalendar', 'getCalendarPermissionsAsync', 'requestCalendarPermissionsAsync'],
  ['reminders', 'ExpoCalendar', 'getRemindersPermissionsAsync', 'requestRemindersPermissionsAsync'],
])('%s', (permissionName, moduleName, getFunctionName, requestFunctionName) => {
  const nativeModule = getNativeModuleMock(moduleName);
  nativeModule[getFunctionName].mockResolvedValue({ status: 'undetermined' });
  nativeModule[requestFunctionName].mockResolvedValue({ status: 'granted' });

  test('getStatus returns the current status', async () => {
    expect(await permissions.getStatus(permissionName)).toBe('undetermined');
  });

  test('requestPermission returns the answer to the prompt', async () => {
    expect(await permissions.requestPermission(permissionName)).toBe('granted');
  });
});
