import { createCard, editCard } from '@dev/testing/createCard';
import { listAlternatives, shortenReading, splitAtDifference } from './alternatives';

const alternatives = { total: ['28.40', '2.13'] };

test('an empty field has alternatives too', () => {
  const card = createCard('receipt', { alternatives, fields: { total: null } });

  expect(listAlternatives(card, { fieldId: 'total' })).toEqual(['28.40', '2.13']);
});

test('after an alternative is chosen, the extracted value is offered', () => {
  const card = editCard(createCard('receipt', { alternatives }), 'total', '28.40');

  expect(listAlternatives(card, { fieldId: 'total' })).toEqual(['23.40', '2.13']);
});

test('a reading is split around the characters that differ', () => {
  expect(splitAtDifference('28.40', '23.40')).toEqual({
    before: '2',
    difference: '8',
    after: '.40',
  });
});

test('an unrelated reading has no marked difference', () => {
  expect(splitAtDifference('Fernhill Studio', 'Maya Lindo').difference).toBe('');
});

test('a long reading is shortened around its difference', () => {
  const parts = splitAtDifference('maya.ingrid.lind@example.com', 'maya.ingrid.lird@example.com');

  expect(shortenReading(parts)).toEqual({ before: '…grid.li', difference: 'n', after: 'd@…' });
});
