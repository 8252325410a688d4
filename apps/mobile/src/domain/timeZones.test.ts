import { getTimeZoneCity, parseTimeZone } from './timeZones';

test('a zone that was typed in release 1.0.0 is normalized', () => {
  expect(parseTimeZone('america/new york')).toEqual({ value: 'America/New_York' });
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Etc/GMT-2', 'UTC+2'],
])('%s is shown as %s', (name, expectedCity) => {
  expect(getTimeZoneCity(name)).toBe(expectedCity);
});
