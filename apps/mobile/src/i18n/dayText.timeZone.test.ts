import { formatRelativeDay } from './dayText';

test.each([
  ['2027-01-09', '2027-01-09', 'Today'],
  ['2026-12-31', '2027-01-01', 'Yesterday'],
  ['2027-03-14', '2027-03-15', 'Yesterday'],
  ['2027-01-07', '2027-01-09', 'Thu 7 Jan'],
  ['2026-12-30', '2027-01-09', 'Wed 30 Dec 2026'],
])('%s, seen on %s, is %j', (date, today, expectedText) => {
  expect(formatRelativeDay(date, today)).toBe(expectedText);
});
