import { createDefaultSettings } from './settings';

test.each([
  ['de', 'de'],
  ['sv', 'en'],
  [null, 'en'],
])('a phone in %s starts with the target language %s', (languageCode, expected) => {
  expect(createDefaultSettings('install-id', { languageCode }).targetLang).toBe(expected);
});
