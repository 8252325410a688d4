import { parseAmount, sumAmounts } from './money';

test.each([
  ['23.40', '23.40'],
  ['23,40', '23.40'],
  ['23,4', '23.40'],
  ['23,', '23.00'],
  [',5', '0.50'],
  ['  7 ', '7.00'],
  ['€ 1.204,50', '1204.50'],
  ['1 234.50', '1234.50'],
  ['1\u202f234,50 €', '1234.50'],
  ['$1,250,000.00', '1250000.00'],
  ['Rp 1.250.000', '1250000.00'],
  ['R$ 2.340,50', '2340.50'],
  ["CHF 1'204.50", '1204.50'],
  ['¥8,400', '8400.00'],
  ['８４００円', '8400.00'],
  ['1,23,456.00', '123456.00'],
  ['23.40 EUR', '23.40'],
  ['12,-', '12.00'],
  ['1.200,- €', '1200.00'],
  ['Fr. 12.–', '12.00'],
  ['12€50', '12.50'],
  ['$.50', '0.50'],
])('the typed amount %j is %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ value: expected });
});

test.each([
  ['0', 'amountNotPositive'],
  ['0,00', 'amountNotPositive'],
  ['-12.90', 'amountNotPositive'],
  ['1.204', 'ambiguousAmount'],
  ['4,750', 'ambiguousAmount'],
  ['12.3456', 'tooManyDecimals'],
  ['0.125', 'tooManyDecimals'],
  ['twelve', 'invalidAmount'],
  ['€', 'invalidAmount'],
  ['1.2.3', 'invalidAmount'],
  ['12 50', 'invalidAmount'],
  ['1e5', 'invalidAmount'],
  ['12abc', 'invalidAmount'],
  ['5 mil', 'invalidAmount'],
  ['5k', 'invalidAmount'],
  ['12€5', 'invalidAmount'],
  ['1234567890123', 'invalidAmount'],
])('the typed amount %j is refused as %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ error: expected });
});

test.each([
  ['1,500', 'JPY', { value: '1500.00' }],
  ['15.000', 'CLP', { value: '15000.00' }],
  ['1,500', 'EUR', { error: 'ambiguousAmount' }],
  ['$12.5', 'CAD', { value: '12.50' }],
  ['49 kr.', 'DKK', { value: '49.00' }],
  ['$12.5', 'EUR', { error: 'currencyMismatch' }],
  ['12 usd', 'CAD', { error: 'currencyMismatch' }],
  ['12€50', 'GBP', { error: 'currencyMismatch' }],
])('the typed amount %j in %s gives %j', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toEqual(expected);
});

test('amounts are summed without floating-point error', () => {
  expect(sumAmounts(['0.10', '0.20', '999999999999.99'])).toBe('1000000000000.29');
});
