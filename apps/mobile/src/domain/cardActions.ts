import { DEFAULT_ACTIONS } from '@/api/generated/constants.gen';
import { type Capture, isTextUnreadable } from './capture';
import { isTodoList, listTodos } from './checklist/todoList';
import { CARD_ACTIONS, type CardAction } from './completedAction';
import { suggestDoses } from './doses/doseDraft';
import { getDraftText } from './fields/drafts';
import { getKindDefinition, hasField } from './kinds/kindDefinitions';

/** Adds the action that writes several entries, first if it is what the card is about. */
function addMultiEntryAction(capture: Capture, actions: CardAction[]): CardAction[] {
  const addAction = (type: CardAction, isPrimary: boolean): CardAction[] =>
    isPrimary ? [type, ...actions] : [...actions, type];

  if (hasField(capture.kind, 'events')) {
    return actions.map((type) => (type === 'createEvent' ? 'createEvents' : type));
  }
  if (hasField(capture.kind, 'instructions')) {
    return addAction('createDoseReminders', suggestDoses(capture) !== null);
  }
  if (listTodos(capture).length > 0) return addAction('createTodoReminders', isTodoList(capture));
  return actions;
}

function rankKindActions(capture: Capture): CardAction[] {
  if (hasField(capture.kind, 'bookingType')) {
    // The server's ranking does not reflect a price that was typed or cleared later.
    const hasPrice = getDraftText(capture, { fieldId: 'total' }).trim() !== '';
    return DEFAULT_ACTIONS[capture.kind].filter((type) => hasPrice || type !== 'logExpense');
  }
  const rankedActions = [...capture.suggestedActions]
    .sort((first, second) => second.confidence - first.confidence)
    .map(({ type }) => type);
  // A Wi-Fi code and a card that is filled in by hand have no ranked actions.
  return [...rankedActions, ...DEFAULT_ACTIONS[capture.kind]];
}

/** Returns the actions that a card offers, the primary one first. */
export function listCardActions(capture: Capture, targetLang: string): CardAction[] {
  const actions = new Set(rankKindActions(capture));

  // The server ranks by the phone's language, which can differ from the target language.
  if (hasField(capture.kind, 'password') || capture.sourceLang === targetLang)
    actions.delete('translate');
  else if (capture.sourceLang !== null) actions.add('translate');
  if (isTextUnreadable(capture) && actions.has('translate')) {
    // Moves it to the end: misread text is worth translating only once the user has retyped it.
    actions.delete('translate');
    actions.add('translate');
  }

  const completedActions = CARD_ACTIONS.filter((type) => type in capture.completedActions);
  return [...new Set([...addMultiEntryAction(capture, [...actions]), ...completedActions])];
}

/** Whether the card's main action has not run. A translation is never left to do. */
export function isToDo(capture: Capture): boolean {
  const { isNeverToDo, reminder } = getKindDefinition(capture.kind);
  if (isNeverToDo) return false;
  const actions = rankKindActions(capture).filter((type) => type !== 'translate');
  const [mainAction] = addMultiEntryAction(capture, actions);
  if (!mainAction || mainAction in capture.completedActions) return false;
  if (mainAction !== 'createReminder') return true;
  // Android sends an undated reminder to the share sheet, which does not report a result.
  return reminder !== undefined && getDraftText(capture, { fieldId: reminder.fieldId }) !== '';
}
