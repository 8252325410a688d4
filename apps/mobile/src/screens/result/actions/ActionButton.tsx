import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionType } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import type { IconName } from '@/theme/icons';
import { ActionPrompt } from './ActionPrompt';
import { useActionMutation } from './useActionMutation';
import { useCardActionState } from './useCardActions';

const ACTION_ICONS: Record<ActionType, IconName> = {
  addContact: 'userPlus',
  createEvent: 'calendarPlus',
  createReminder: 'bell',
  logExpense: 'wallet',
  saveNote: 'notes',
  joinWifi: 'wifi',
  translate: 'translate',
};

type ActionButtonProps = { type: ActionType } & Pick<ButtonProps, 'variant' | 'size' | 'style'>;

export function ActionButton({ type, ...buttonProps }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const state = useCardActionState(type);
  const mutation = useActionMutation(type);

  return (
    <>
      <Button
        label={t(`actions.${type}.${state}`)}
        icon={ACTION_ICONS[type]}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(undefined)}
        {...buttonProps}
      />
      <ActionPrompt type={type} mutation={mutation} />
    </>
  );
}
