import { createCard } from '@dev/testing/createCard';
import { isToDo, listCardActions } from './cardActions';

const UNRANKED_CARD = { suggestedActions: [], sourceLang: null, completedActions: {} };

test("a card that is filled in by hand has the server's default ranking", () => {
  expect(listCardActions({ ...UNRANKED_CARD, kind: 'other' }, 'en')).toEqual([
    'saveNote',
    'logExpense',
    'createReminder',
  ]);
});

test("a reply's ranking precedes the default ranking", () => {
  const suggestedActions = [{ type: 'createReminder', confidence: 0.6 }];

  expect(listCardActions({ ...UNRANKED_CARD, kind: 'poster', suggestedActions }, 'en')).toEqual([
    'createReminder',
    'createEvent',
    'saveNote',
  ]);
});

test.each([
  ['without a price', null, {}, ['createEvent', 'createReminder', 'saveNote']],
  ['whose price is cleared', '24.00', { total: '' }, ['createEvent', 'createReminder', 'saveNote']],
  [
    'whose price is typed',
    null,
    { total: '24' },
    ['createEvent', 'logExpense', 'createReminder', 'saveNote'],
  ],
])('a booking %s offers an expense only for a price', (_, total, edits, expectedActions) => {
  const card = { ...UNRANKED_CARD, kind: 'booking', fields: { total }, edits };

  expect(listCardActions(card, 'en')).toEqual(expectedActions);
});

test('Translate is the last action of a sign whose text is unreadable', () => {
  const card = { ...UNRANKED_CARD, kind: 'sign', edits: {}, readingProblem: 'unsupportedScript' };

  expect(listCardActions(card, 'en').at(-1)).toBe('translate');
});

test.each([
  ['receipt', {}, true],
  ['bill', {}, true],
  ['bill', { dueDate: null }, false],
  ['medicine', { instructions: 'Take one three times a day for 7 days.' }, true],
  ['medicine', { instructions: 'Take one as needed.' }, false],
  ['menu', {}, false],
  ['wifi', {}, false],
])('a new %s with %j is left to do: %s', (kind, fields, expected) => {
  expect(isToDo({ ...createCard(kind, { fields }), completedActions: {} })).toBe(expected);
});

test('a booking is left to do after only its expense has been logged', () => {
  const completedActions = { logExpense: { targetId: 'expense', input: {} } };

  expect(isToDo({ ...createCard('booking'), completedActions })).toBe(true);
});
