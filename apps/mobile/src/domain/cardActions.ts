import type { ActionType } from '@/api/generated';
import { DEFAULT_ACTIONS } from '@/api/generated/constants.gen';
import { zActionType } from '@/api/generated/zod.gen';
import type { Capture } from './capture';
import { hasField } from './kinds/kindDefinitions';

/** Returns the actions that a card offers, the primary one first. */
export function listCardActions(capture: Capture, targetLang: string): ActionType[] {
  const rankedActions = [...capture.suggestedActions]
    .sort((first, second) => second.confidence - first.confidence)
    .map(({ type }) => type);
  // A Wi-Fi code and a card that is filled in by hand have no ranked actions.
  const actions = new Set([...rankedActions, ...DEFAULT_ACTIONS[capture.kind]]);

  // The server ranks by the phone's language, which can differ from the target language.
  if (hasField(capture.kind, 'password') || capture.sourceLang === targetLang)
    actions.delete('translate');
  else if (capture.sourceLang !== null) actions.add('translate');

  const completedActions = zActionType.options.filter((type) => type in capture.completedActions);
  return [...new Set([...actions, ...completedActions])];
}
