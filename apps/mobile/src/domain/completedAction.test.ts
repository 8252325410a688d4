import { isSameInput } from './completedAction';

test.each([
  [{ title: 'Jazz', location: 'Pier 4' }, { location: 'Pier 4', title: 'Jazz' }, true],
  [
    { title: 'Jazz' },
    { title: 'Jazz', timeZone: null, allDay: false, details: { seat: [] } },
    true,
  ],
  [{ title: 'Jazz' }, { title: 'Jazz', details: { seat: ['17C'] } }, false],
  [{ title: 'Jazz', location: 'Pier 4' }, { title: 'Jazz', location: '' }, false],
])('%j and %j are the same input: %s', (first, second, expected) => {
  expect(isSameInput(first, second)).toBe(expected);
});
