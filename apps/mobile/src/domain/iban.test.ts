import { isInvalidIban } from './iban';

test.each([
  ['a wrong digit', 'DE89 3704 0044 0532 0180 00'],
  ['a missing digit', 'DE89 3704 0044 0532 0130 0'],
  ['swapped digits, in lower case after its label', 'iban: gb29nwbk60161331926891'],
])('an IBAN with %s is invalid', (_, account) => {
  expect(isInvalidIban(account)).toBe(true);
});

test.each([
  ['a right IBAN', 'DE89 3704 0044 0532 0130 00'],
  ['a right IBAN as it is pasted', 'IBAN gb29\u00a0nwbk-6016-1331-9268-19'],
  ['a domestic account number', '20-00-00 55779911'],
  ['a customer number that starts with a country code', 'GB20481177'],
])('%s is not flagged', (_, account) => {
  expect(isInvalidIban(account)).toBe(false);
});
