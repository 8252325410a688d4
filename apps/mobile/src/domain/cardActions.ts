import type { ActionType, CaptureKind } from '@/api/generated';
import { zActionType } from '@/api/generated/zod.gen';
import type { Capture } from './capture';
import { hasField } from './kinds/kindDefinitions';

/** For a card that the server has not ranked: a Wi-Fi code, or one that is filled in by hand. */
const DEFAULT_ACTION_BY_KIND: Partial<Record<CaptureKind, ActionType>> = {
  businessCard: 'addContact',
  receipt: 'logExpense',
  poster: 'createEvent',
  chatScreenshot: 'createEvent',
  boardingPass: 'createEvent',
  medicine: 'createReminder',
  wifi: 'joinWifi',
  other: 'logExpense',
};

/** Returns the actions that a card offers, the primary one first. */
export function listCardActions(capture: Capture, targetLang: string): ActionType[] {
  const rankedActions = [...capture.suggestedActions]
    .sort((first, second) => second.confidence - first.confidence)
    .map(({ type }) => type);
  const actions = new Set<ActionType>([
    ...rankedActions,
    DEFAULT_ACTION_BY_KIND[capture.kind] ?? 'saveNote',
    'saveNote',
    'createReminder',
  ]);

  // The server ranks by the phone's language, which can differ from the target language.
  if (hasField(capture.kind, 'password') || capture.sourceLang === targetLang)
    actions.delete('translate');
  else if (capture.sourceLang !== null) actions.add('translate');

  const completedActions = zActionType.options.filter((type) => type in capture.completedActions);
  return [...new Set([...actions, ...completedActions])];
}
