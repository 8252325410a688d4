/** From the payload of a Wi-Fi code down to the native call. */
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import { parseWifiCode } from '@/domain/wifi';
import { startCard } from '@dev/testing/card';
import { mockPlatformVersion } from '@dev/testing/nativeModules';
import { androidWifi } from '../wifi/androidWifi';
import { iosWifi } from '../wifi/iosWifi';

jest.mock('react-native-wifi-reborn', () => ({
  __esModule: true,
  default: { connectToProtectedWifiSSID: jest.fn() },
}));

const addNetwork = jest.fn(async () => 'saved');
globalThis.expo.modules.WifiNetworks = { addNetwork };

const { wifi, nativeJoin } = Platform.select({
  ios: { wifi: iosWifi, nativeJoin: WifiManager.connectToProtectedWifiSSID },
  android: { wifi: androidWifi, nativeJoin: addNetwork },
});

function startWifiCard(payload) {
  return startCard('wifi', parseWifiCode(payload), { wifi });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlatformVersion(30);
});

test('a hidden WPA3 network reaches the system with its settings', async () => {
  const { pressAction } = await startWifiCard('WIFI:T:SAE;S:Attic;P:maple-4471;H:true;;');

  await pressAction('joinWifi');

  expect(nativeJoin.mock.calls).toEqual([
    Platform.select({
      ios: [{ ssid: 'Attic', password: 'maple-4471', isWEP: false, isHidden: true }],
      android: ['Attic', 'maple-4471', true, true],
    }),
  ]);
});

test('only iOS reports the network as joined', async () => {
  const { pressAction } = await startWifiCard('WIFI:T:WPA;S:Attic;P:maple-4471;;');

  const { message } = await pressAction('joinWifi');

  expect(message).toBe(
    Platform.select({
      ios: 'Joined Attic.',
      android: 'Saved Attic. Your phone will try to connect.',
    }),
  );
});

test("a password typed on an open network's card is used", async () => {
  const { pressAction, editText } = await startWifiCard('WIFI:T:nopass;S:Lobby;;');
  await editText('password', 'maple-4471');

  await pressAction('joinWifi');

  expect(nativeJoin.mock.calls).toEqual([
    Platform.select({
      ios: [{ ssid: 'Lobby', password: 'maple-4471', isWEP: false, isHidden: false }],
      android: ['Lobby', 'maple-4471', false, false],
    }),
  ]);
});

test.each([
  'WIFI:T:WPA2-EAP;S:Campus;E:PEAP;I:nia;P:maple-4471;;',
  'WIFI:T:WPA2-EAP;S:Campus;E:TTLS;;',
  'WIFI:T:WPA;S:Patio;P:mañana-4471;;',
])('%s is left to the system settings', async (payload) => {
  const { pressAction } = await startWifiCard(payload);

  expect((await pressAction('joinWifi')).status).toBe('needsSystemSettings');
  expect(nativeJoin).not.toHaveBeenCalled();
});
