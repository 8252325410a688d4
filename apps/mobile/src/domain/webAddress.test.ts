import { toWebUrl } from './webAddress';

test.each([
  ['fernhill.example.com', 'https://fernhill.example.com'],
  ['HTTP://example.com/Team?id=4', 'http://example.com/Team?id=4'],
  ['example.com:8443/menu', 'https://example.com:8443/menu'],
  ['bücher.example', 'https://bücher.example'],
])('%s has the URL %s', (text, expectedUrl) => {
  expect(toWebUrl(text)).toBe(expectedUrl);
});

test.each([
  'javascript:window.close',
  'intent://scan.example.com',
  'file:///notes.txt',
  'https://bank.example.com@other.example',
  'maya@example.com',
  '23.40',
])('%s is not a web address', (text) => {
  expect(toWebUrl(text)).toBeNull();
});
