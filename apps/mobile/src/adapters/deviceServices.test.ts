import { describePlatform } from '@dev/testing/nativeModules';
import { unavailableBilling } from './billing';
import { androidReminders } from './calendar/androidReminders';
import { iosReminders } from './calendar/iosReminders';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { createDeviceServices } from './deviceServices';
import { androidWifi } from './wifi/androidWifi';
import { iosWifi } from './wifi/iosWifi';

// These throw on import without their native modules. The libraries that are linked on one
// platform only are left unmocked, because importing them must not throw on the other.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
// Importing Sentry starts a timer that would outlive the test.
jest.mock('@sentry/react-native', () => ({}));

const OPTIONS = { apiUrl: 'https://api.example.com', billing: unavailableBilling };

describePlatform('ios', () => {
  globalThis.expo.modules.ExpoTextExtractor = { recognizeLines: jest.fn() };

  test('the services use the iOS adapters', () => {
    const { reminders, wifi, DatePicker } = createDeviceServices(OPTIONS);

    expect([reminders, wifi, DatePicker]).toEqual([iosReminders, iosWifi, IosDatePicker]);
  });
});

describePlatform('android', () => {
  test('the services use the Android adapters', () => {
    const { reminders, wifi, DatePicker } = createDeviceServices(OPTIONS);

    expect([reminders, wifi, DatePicker]).toEqual([
      androidReminders,
      androidWifi,
      AndroidDatePicker,
    ]);
  });
});
