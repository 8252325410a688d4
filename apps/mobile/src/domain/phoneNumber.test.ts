import { isSamePhoneNumber, parsePhoneNumber, splitPhoneExtension } from './phoneNumber';

test.each([
  ['(202) 555-0142', '202 555-0142'],
  [' +44 (0)20 7946.0018 ', '+44 20 7946-0018'],
  ['(+44) (0)20 7946 0018', '+44 20 7946 0018'],
  ['0044 (0)20 7946 0018', '0044 20 7946 0018'],
  ['+44 020 7946 0018', '+44 20 7946 0018'],
  ['+44 (020) 7946 0018', '+44 20 7946 0018'],
  ['+39 06 5550 0142', '+39 06 5550 0142'],
  ['(0)20 7946 0018', '0 20 7946 0018'],
  ['(+49) 30/123456', '+49 30 123456'],
  ['+49 (0) 33203 / 55501', '+49 33203 55501'],
  ['\u202a+1\u00a0415\u2011555\u20110142\u202c', '+1 415-555-0142'],
  ['０３－５５５０－０１４２', '03-5550-0142'],
])('the typed number %j is %j', (text, expected) => {
  expect(parsePhoneNumber(text)).toEqual({ value: expected });
});

test.each([
  ['555-CALL', 'invalidPhone'],
  ['415 555 0142 / 415 555 0177', 'multiplePhones'],
  ['555-0142/555-0177', 'multiplePhones'],
  ['+44 20 7946 0018/19', 'multiplePhones'],
  ['415 555 0142, 415 555 0177', 'multiplePhones'],
  ['415 555 0142 415 555 0177', 'phoneTooLong'],
  ['+1 415 555 01422', 'phoneTooLong'],
])('the typed number %j is refused as %s', (text, expected) => {
  expect(parsePhoneNumber(text)).toEqual({ error: expected });
});

test.each(['x12', ' ext. 12', ', Ext 12', ' (extension 12)', ' #12', ',12', ';ext=12'])(
  '%j after a number is its extension',
  (suffix) => {
    expect(splitPhoneExtension(`415 555 0142${suffix}`)).toEqual({
      number: '415 555 0142',
      extension: '12',
    });
  },
);

test.each([
  ['+1 202-555-0142', '202 555 0142', true],
  ['020 7946 0018', '+44 20 7946 0018', true],
  ['0044 20 7946 0018', '+44 20 7946 0018', true],
  ['202 555 0142,12', '(202) 555-0142', true],
  ['+1 202-555-0142', '+1 415-555-0142', false],
  ['0142', '555 0142', false],
])('%j and %j are the same number: %s', (first, second, expected) => {
  expect(isSamePhoneNumber(first, second)).toBe(expected);
});
