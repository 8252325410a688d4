import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const SWISS_LOCALE = {
  languageTag: 'de-CH',
  languageCode: 'de',
  regionCode: 'CH',
  currencyCode: 'CHF',
  decimalSeparator: '.',
};

test('the first preferred locale is used', () => {
  getLocales.mockReturnValue([SWISS_LOCALE, { languageTag: 'en-GB' }]);

  expect(getDeviceLocale()).toEqual(SWISS_LOCALE);
});

test('regional preferences are removed from the language tag', () => {
  getLocales.mockReturnValue([{ ...SWISS_LOCALE, languageTag: 'de-CH-u-fw-mon-mu-celsius' }]);

  expect(getDeviceLocale().languageTag).toBe('de-CH');
});
