import { resolveTag } from './tag';

test.each([
  ['  Winter\n fair ', 'Winter fair'],
  ['caffe TOUR', 'Caffè tour'],
  ['   ', null],
])('%j resolves to %j', (text, expectedTag) => {
  expect(resolveTag(text, ['Caffè tour'])).toBe(expectedTag);
});
