import { Linking, Platform } from 'react-native';

import type { Links } from '@/services/system';

/** Android's `geo:` scheme opens whichever map app the user has chosen. */
const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openDirections: (address) => Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address)),
};
