import { type ComponentType, type ReactNode, useState } from 'react';

import { hideToast } from '@/components/toast/toastStore';
import type { CardAction } from '@/domain/completedAction';
import { useCardEditor } from '../card/CardContext';
import { TodoSheet } from '../checklist/TodoSheet';
import { DoseSheet } from '../doses/DoseSheet';
import { ActionPrompt } from './ActionPrompt';
import type { ReviewProps } from './ReviewSheet';
import { useActionMutation } from './useActionMutation';

const REVIEW_SHEETS: Partial<Record<CardAction, ComponentType<ReviewProps>>> = {
  createDoseReminders: DoseSheet,
  createTodoReminders: TodoSheet,
};

type ActionFlow = {
  /** Runs the action, or opens its review sheet if it has one. */
  startAction: () => void;
  isPending: boolean;
  /** The caller renders these. */
  sheets: ReactNode;
};

export function useActionFlow(type: CardAction): ActionFlow {
  const mutation = useActionMutation(type);
  const { setActivePath } = useCardEditor();
  const [isReviewing, setIsReviewing] = useState(false);
  const Review = REVIEW_SHEETS[type];

  function openReview(): void {
    setActivePath(null);
    hideToast();
    setIsReviewing(true);
  }

  function runAction(): void {
    setIsReviewing(false);
    mutation.mutate(undefined);
  }

  return {
    startAction: Review ? openReview : runAction,
    isPending: mutation.isPending,
    sheets: (
      <>
        {Review && isReviewing && (
          <Review onConfirm={runAction} onClose={() => setIsReviewing(false)} />
        )}
        <ActionPrompt type={type} mutation={mutation} />
      </>
    ),
  };
}
