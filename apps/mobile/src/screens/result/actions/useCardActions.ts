import { listCardActions } from '@/domain/cardActions';
import type { CardAction } from '@/domain/completedAction';
import { useSettings } from '@/state/useSettings';
import { type ActionState, getActionState } from '@/workflows/actions/runAction';
import { useCard } from '../card/CardContext';

/** Returns the actions that the card offers, the main one first. */
export function useCardActions(): CardAction[] {
  const { targetLang } = useSettings();
  return useCard((capture) => listCardActions(capture, targetLang)) ?? [];
}

export function useCardActionState(type: CardAction): ActionState {
  const settings = useSettings();
  return useCard((capture) => getActionState(capture, type, settings)) ?? 'available';
}

export function useDoneActions(): CardAction[] {
  const settings = useSettings();
  const actions = useCardActions();
  const doneActions = useCard((capture) =>
    actions.filter((type) => getActionState(capture, type, settings) === 'done'),
  );
  return doneActions ?? [];
}
