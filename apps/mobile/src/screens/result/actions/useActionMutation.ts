import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast, type ToastAction } from '@/components/toast/toastStore';
import { useHapticToast } from '@/components/toast/useHapticToast';
import { useShareNote } from '@/components/toast/useShareNote';
import type { CardAction } from '@/domain/completedAction';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getErrorMessage } from '@/i18n/apiErrorText';
import { useRuntime } from '@/state/RuntimeContext';
import type { DuplicateChoice } from '@/workflows/actions/actionDefinition';
import { type ActionOutcome, runAction } from '@/workflows/actions/runAction';
import { useCaptureId, useCardEditor } from '../card/CardContext';
import { useCopyPassword } from './useCopyPassword';
import { useOpenEntry } from './useOpenEntry';

export type ActionMutation = UseMutationResult<ActionOutcome, Error, DuplicateChoice | undefined>;

/** For a button outside the card, where no field can be edited. */
type ActionOverrides = {
  executeAction: (duplicateChoice: DuplicateChoice | undefined) => Promise<ActionOutcome>;
  onValueNeeded: (path: FieldPath) => void;
};

/** Runs the action and gives its feedback. The outcomes that need a sheet are left in `data`. */
export function useActionMutation(type: CardAction, overrides?: ActionOverrides): ActionMutation {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const { setActivePath } = useCardEditor();
  const openEntry = useOpenEntry();
  const copyPassword = useCopyPassword();
  const shareNote = useShareNote();
  const showHapticToast = useHapticToast();
  const { haptics } = runtime.services;

  function listEntryActions(targetId: string | null): ToastAction[] {
    if (targetId === null) return [];
    const openAction = {
      label: t('actions.openInApp'),
      opensEntry: true,
      onPress: () => void openEntry(type, targetId),
    };
    const shareAction = {
      label: t('common.share'),
      onPress: () => shareNote(targetId),
    };
    return type === 'saveNote' ? [shareAction, openAction] : [openAction];
  }

  function showFailure(message: string): void {
    const copy = { label: t('result.password.copy'), onPress: () => void copyPassword() };
    showHapticToast({ type: 'error', message, actions: type === 'joinWifi' ? [copy] : [] });
  }

  function handleOutcome(outcome: ActionOutcome): void {
    switch (outcome.status) {
      case 'written':
        showHapticToast({
          type: 'success',
          message: outcome.message,
          actions: listEntryActions(outcome.targetId),
        });
        break;
      case 'shared':
        showToast({ type: 'success', message: outcome.message });
        break;
      case 'alreadyDone':
        void openEntry(type, outcome.targetId);
        break;
      case 'entryDeleted':
        showFailure(t('actions.entryDeleted'));
        break;
      case 'failed':
        showFailure(outcome.message);
        break;
      case 'needsValue':
        haptics.playFeedback('warning');
        if (overrides) overrides.onValueNeeded(outcome.path);
        else setActivePath(outcome.path);
        break;
    }
  }

  return useMutation({
    onMutate() {
      setActivePath(null);
      hideToast();
    },
    mutationFn: (duplicateChoice) =>
      overrides?.executeAction(duplicateChoice) ??
      runAction(runtime, { captureId, type, duplicateChoice }),
    onSuccess: handleOutcome,
    onError: (error) => showFailure(getErrorMessage(error, t(`actions.${type}.failed`))),
  });
}
