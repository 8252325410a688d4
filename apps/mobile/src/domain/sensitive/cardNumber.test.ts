import { matchCardNumber } from './cardNumber';

test.each([
  [['4012 8888 8888 1881'], 'validGrouped'],
  [['4o12 8888 8888 i881'], 'validGrouped'],
  [['l011 1111 1111 1117'], 'validGrouped'],
  [['40128888 88881881'], 'validGrouped'],
  [['4012 8888 8888 1881 123'], 'validGrouped'],
  [['3056 930902 5904'], 'validGrouped'],
  [['8888 1881', '4012 8888'], 'validGrouped'],
  [['10005', '3782', '822463'], 'validGrouped'],
  [['4012', '8888', '8888', '1881', '4012'], 'validGrouped'],
  [['4012888888881881'], 'validUngrouped'],
  [['4012 8888 8888 1882'], 'unverified'],
  [['6200 0000 0000 0006'], 'unverified'],
  [['4012', 'room', '8888', 'room', '8888', 'room', '1881'], 'unverified'],
  [['4000', '1234 5678 9020'], 'unverified'],
  [['4012888888881882'], 'partial'],
  [['4012 8888 8888'], 'partial'],
])('the lines %j match as %s', (lines, expected) => {
  expect(matchCardNumber(lines)).toBe(expected);
});

test.each([
  ['a part of a longer code', ['9400 4012 8888 8888 1881 1234']],
  ['a national phone number', ['0171 2345678']],
  ['a line of words made of homoglyphs of digits', ['sold dogs hide eggs']],
  ['a long column of numbers', ['1015', '1045', '1115', '4012', '8888', '8888', '1881']],
])('%s is not a card number', (_, lines) => {
  expect(matchCardNumber(lines)).toBe('none');
});
