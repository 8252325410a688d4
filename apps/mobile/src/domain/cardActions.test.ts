import { listCardActions } from './cardActions';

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
