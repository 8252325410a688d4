import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/settings';

/** Android appends the user's regional preferences to the tag, as in `en-US-u-fw-mon`. */
const UNICODE_EXTENSION_PATTERN = /-u-.*$/;

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
  return {
    languageTag: languageTag.replace(UNICODE_EXTENSION_PATTERN, ''),
    languageCode,
    regionCode,
    currencyCode,
  };
}
