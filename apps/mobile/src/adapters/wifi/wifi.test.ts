import { Linking } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import {
  createNativeError,
  describePlatform,
  mockPlatformVersion,
} from '@dev/testing/nativeModules';
import { androidWifi } from './androidWifi';
import { iosWifi } from './iosWifi';

jest.mock('react-native-wifi-reborn', () => ({
  ...jest.requireActual('react-native-wifi-reborn'),
  __esModule: true,
  default: { connectToProtectedWifiSSID: jest.fn() },
}));

const NETWORK = {
  ssid: 'Attic',
  password: 'maple-4471',
  security: 'WPA',
  isHidden: false,
  isWpa3: false,
};
const OPEN_NETWORK = { ...NETWORK, security: 'nopass', password: '' };
const WEP_NETWORK = { ...NETWORK, security: 'WEP', password: '0a1b2c3d4e' };
const HIDDEN_NETWORK = { ...NETWORK, isHidden: true };

beforeEach(() => {
  jest.clearAllMocks();
});

describePlatform('ios', () => {
  const connect = WifiManager.connectToProtectedWifiSSID;

  test.each([
    ['a WPA', NETWORK, { password: 'maple-4471', isWEP: false, isHidden: false }],
    ['an open', OPEN_NETWORK, { password: '', isWEP: false, isHidden: false }],
    ['a WEP', WEP_NETWORK, { password: '0a1b2c3d4e', isWEP: true, isHidden: false }],
    ['a hidden', HIDDEN_NETWORK, { password: 'maple-4471', isWEP: false, isHidden: true }],
  ])('%s network is joined', async (_description, network, expectedOptions) => {
    expect(await iosWifi.joinNetwork(network)).toBe('joined');
    expect(connect).toHaveBeenCalledWith({ ssid: 'Attic', ...expectedOptions });
  });

  test.each([
    ['userDenied', 'declined'],
    ['unableToConnect', 'failed'],
    ['invalidPassphrase', 'unsupported'],
  ])('the error %s gives the result %s', async (code, expectedResult) => {
    connect.mockRejectedValueOnce(createNativeError(code));

    expect(await iosWifi.joinNetwork(NETWORK)).toBe(expectedResult);
  });

  test('any other error is not taken for a wrong password', async () => {
    connect.mockRejectedValueOnce(createNativeError('invalidSSID'));

    await expect(iosWifi.joinNetwork(NETWORK)).rejects.toThrow('invalidSSID');
  });
});

describePlatform('android', () => {
  const addNetwork = jest.fn(async () => 'saved');
  globalThis.expo.modules.WifiNetworks = { addNetwork };

  beforeEach(() => mockPlatformVersion(30));

  test.each([
    ['a WPA2', NETWORK, ['Attic', 'maple-4471', false, false]],
    ['an open', OPEN_NETWORK, ['Attic', '', false, false]],
    ['a WPA3', { ...NETWORK, isWpa3: true }, ['Attic', 'maple-4471', true, false]],
    ['a hidden', HIDDEN_NETWORK, ['Attic', 'maple-4471', false, true]],
  ])(
    '%s network is saved through the system dialog',
    async (_description, network, expectedArguments) => {
      expect(await androidWifi.joinNetwork(network)).toBe('saved');
      expect(addNetwork.mock.calls).toEqual([expectedArguments]);
    },
  );

  test.each([
    ['WEP', WEP_NETWORK],
    ['a raw hexadecimal key', { ...NETWORK, password: 'ab'.repeat(32) }],
  ])('%s is unsupported', async (_description, network) => {
    expect(await androidWifi.joinNetwork(network)).toBe('unsupported');
  });

  test('Android 10 is unsupported', async () => {
    mockPlatformVersion(29);

    expect(await androidWifi.joinNetwork(NETWORK)).toBe('unsupported');
  });

  test("openWifiSettings opens the system's Wi-Fi page", async () => {
    await androidWifi.openWifiSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.WIFI_SETTINGS');
  });
});
