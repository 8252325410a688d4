import { parse, stringify } from 'bcp-47';
import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/settings';

/** Android appends the user's regional preferences to the tag, as in `en-US-u-fw-mon`. */
function removeExtensions(languageTag: string): string {
  const subtags = parse(languageTag);
  return subtags?.type === 'language' ? stringify({ ...subtags, extensions: [] }) : languageTag;
}

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, languageCode, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag: removeExtensions(languageTag),
    languageCode,
    regionCode,
    currencyCode,
    decimalSeparator,
  };
}
