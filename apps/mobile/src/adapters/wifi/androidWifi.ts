import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import type { WifiNetwork } from '@/domain/wifi';
import type { Wifi } from '@/services/nativeApps';

/** Android 11 added the system dialog that saves a network. */
const MIN_API_LEVEL = 30;
/** A longer WPA key is a raw hexadecimal key, which the dialog would save as a passphrase. */
const MAX_PASSPHRASE_LENGTH = 63;

/** Implemented in modules/wifi-networks. An empty `password` means an open network. */
type WifiNetworksModule = {
  addNetwork: (
    ssid: string,
    password: string,
    isWpa3: boolean,
    isHidden: boolean,
  ) => Promise<'saved' | 'declined' | 'unsupported'>;
};

function canSystemDialogSave({ security, password }: WifiNetwork): boolean {
  return (
    Number(Platform.Version) >= MIN_API_LEVEL &&
    security !== 'WEP' &&
    password.length <= MAX_PASSPHRASE_LENGTH
  );
}

/** react-native-wifi-reborn would connect this app alone, and without internet access. */
export const androidWifi: Wifi = {
  async joinNetwork(network) {
    if (!canSystemDialogSave(network)) return 'unsupported';
    const { ssid, password, isWpa3, isHidden } = network;
    const wifiNetworks = requireNativeModule<WifiNetworksModule>('WifiNetworks');
    return wifiNetworks.addNetwork(ssid, password, isWpa3, isHidden);
  },
  openWifiSettings: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
};
