import { createCard, editCard } from '@dev/testing/createCard';
import { listKeyValues } from './keyValues';

test.each([
  ['receipt', [{ amount: '23.40', currency: 'EUR' }]],
  ['bill', [{ amount: '184.60' }, { type: 'dueDate', date: '2027-01-21' }]],
  ['booking', [{ firstDate: '2027-02-14', lastDate: '2027-02-17' }, { amount: '4470.00' }]],
  ['schedule', [{ firstDate: '2027-01-21', lastDate: '2027-01-22' }]],
  ['businessCard', [{ name: 'Fernhill Studio' }]],
  ['menu', []],
])('the key values of a %s are %j', (kind, expectedValues) => {
  expect(listKeyValues(createCard(kind))).toMatchObject(expectedValues);
});

test('an event that ends after midnight has one date', () => {
  const card = createCard('poster', { fields: { end: '2027-01-24T02:00:00' } });

  expect(listKeyValues(card)).toMatchObject([{ firstDate: '2027-01-23', lastDate: '2027-01-23' }]);
});

test("a company that is the card's title is not repeated", () => {
  expect(listKeyValues(createCard('businessCard', { fields: { name: null } }))).toEqual([]);
});

test('a flagged amount is uncertain until it is edited', () => {
  const card = createCard('receipt', { uncertainFields: ['total'] });

  expect(listKeyValues(card)).toMatchObject([{ isUncertain: true }]);
  expect(listKeyValues(editCard(card, 'total', '25'))).toMatchObject([
    { amount: '25.00', isUncertain: false },
  ]);
});
