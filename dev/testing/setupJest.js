// Hermes lacks these, so code that depends on one must fail here as it would on a phone.
const INTL_FEATURES_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
for (const featureName of INTL_FEATURES_MISSING_IN_HERMES) delete Intl[featureName];
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
