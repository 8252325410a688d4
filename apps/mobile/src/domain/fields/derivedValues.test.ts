import { createCard, editCard } from '@dev/testing/createCard';
import { getCardFields } from './cardValues';

test('a printed last day stays when the start moves', () => {
  const fields = { start: '2027-02-01T00:00:00', end: '2027-04-30T00:00:00', allDay: true };

  const card = editCard(createCard('poster', { fields }), 'start', '2027-03-10T00:00:00');

  expect(getCardFields(card).end).toBe('2027-04-30T00:00:00');
});

test('a night that ends after midnight keeps its duration when the start moves', () => {
  const fields = { start: '2027-02-01T22:00:00', end: '2027-02-02T02:00:00' };

  const card = editCard(createCard('poster', { fields }), 'start', '2027-02-08T22:00:00');

  expect(getCardFields(card).end).toBe('2027-02-09T02:00:00');
});
