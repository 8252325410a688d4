import { summarizeExpenses } from './expenseSummary';

const createAmount = (amount, currency = 'EUR', category = 'food') => ({
  amount,
  currency,
  category,
});

test('a total is exact where floating point would lose a cent', () => {
  const amounts = Array.from({ length: 101 }, () => createAmount('999999999999.99'));

  expect(summarizeExpenses(amounts, 'EUR')[0].total).toBe('100999999999998.99');
});

test('each currency has its own total', () => {
  const amounts = [createAmount('0.10'), createAmount('36.50', 'USD'), createAmount('0.20')];

  expect(summarizeExpenses(amounts, 'EUR')).toMatchObject([
    { currency: 'EUR', total: '0.30' },
    { currency: 'USD', total: '36.50' },
  ]);
});

test('the home currency precedes the others, which are sorted by code', () => {
  const amounts = ['JPY', 'USD', 'CHF'].map((currency) => createAmount('5.00', currency));

  const summaries = summarizeExpenses(amounts, 'USD');

  expect(summaries.map(({ currency }) => currency)).toEqual(['USD', 'CHF', 'JPY']);
});

test('categories are sorted by their numeric total', () => {
  const amounts = [
    createAmount('9.00', 'EUR', 'food'),
    createAmount('6.00', 'EUR', 'travel'),
    createAmount('6.00', 'EUR', 'travel'),
  ];

  expect(summarizeExpenses(amounts, 'EUR')[0].categoryTotals).toEqual([
    { category: 'travel', total: '12.00' },
    { category: 'food', total: '9.00' },
  ]);
});

test('a month without expenses has no totals', () => {
  expect(summarizeExpenses([], 'EUR')).toEqual([]);
});
