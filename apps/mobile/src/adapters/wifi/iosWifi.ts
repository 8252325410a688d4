import { Linking } from 'react-native';
import WifiManager, { CONNECT_ERRORS } from 'react-native-wifi-reborn';

import type { Wifi, WifiJoinResult } from '@/services/nativeApps';
import { getErrorCode } from '../nativeErrors';

function classifyJoinError(error: unknown): WifiJoinResult {
  switch (getErrorCode(error)) {
    case CONNECT_ERRORS.userDenied:
      return 'declined';
    // The caller validated the key, so it has a form that only Settings accepts.
    case CONNECT_ERRORS.invalidPassphrase:
      return 'unsupported';
    case CONNECT_ERRORS.unableToConnect:
      return 'failed';
    default:
      throw error;
  }
}

export const iosWifi: Wifi = {
  async joinNetwork({ ssid, password, security, isHidden }) {
    try {
      await WifiManager.connectToProtectedWifiSSID({
        ssid,
        password,
        isWEP: security === 'WEP',
        isHidden,
      });
      return 'joined';
    } catch (error) {
      return classifyJoinError(error);
    }
  },
  // iOS has no public link to its Wi-Fi page.
  openWifiSettings: () => Linking.openSettings(),
};
