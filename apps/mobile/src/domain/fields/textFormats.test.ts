import { parseText } from './textFormats';

test.each([
  ['phone', '(202) 555-0142', '202 555-0142'],
  ['email', 'maya@example.com!', 'maya@example.com'],
  ['email', '<maya@example.com>,', 'maya@example.com'],
  ['email', ' maya @ example. com ', 'maya@example.com'],
  ['email', 'mailto:zoë@example.com', 'zoë@example.com'],
  ['url', ' fernhill. example.com ', 'fernhill.example.com'],
  ['name', '  Maya   Lindqvist ', 'Maya Lindqvist'],
  ['code', ' 17c', '17C'],
  ['password', ' two words ', ' two words '],
  ['ssid', 'a'.repeat(32), 'a'.repeat(32)],
  ['amount', '   ', ''],
])('the %s %j is normalized to %j', (format, text, expected) => {
  expect(parseText(format, text)).toEqual({ value: expected });
});

test.each([
  ['phone', '555-CALL', 'invalidPhone'],
  ['email', 'maya@example', 'invalidEmail'],
  ['email', 'maya@exam!ple.com', 'invalidEmail'],
  ['email', 'maya@example.com/contact', 'invalidEmail'],
  ['email', 'maya lind@example.com', 'invalidEmail'],
  ['url', 'fernhill', 'invalidUrl'],
  ['ssid', '網'.repeat(11), 'ssidTooLong'],
])('the %s %j is refused as %s', (format, text, expected) => {
  expect(parseText(format, text)).toEqual({ error: expected });
});
