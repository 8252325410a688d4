import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ActionType } from '@/api/generated';
import { Button } from '@/components/Button';
import { useSettings } from '@/state/useSettings';
import type { IconName } from '@/theme/icons';
import { getActionState } from '@/workflows/actions/runAction';
import { useCard } from '../card/CardContext';
import { ActionPrompt } from './ActionPrompt';
import { useActionMutation } from './useActionMutation';

const ACTION_ICONS: Record<ActionType, IconName> = {
  addContact: 'userPlus',
  createEvent: 'calendarPlus',
  createReminder: 'bell',
  logExpense: 'wallet',
  saveNote: 'notes',
  joinWifi: 'wifi',
  translate: 'translate',
};

type ActionButtonProps = { type: ActionType; isPrimary?: boolean; style?: StyleProp<ViewStyle> };

export function ActionButton({ type, isPrimary = false, style }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const state = useCard((capture) => getActionState(capture, type, settings)) ?? 'available';
  const mutation = useActionMutation(type);
  const availableVariant = isPrimary ? 'primary' : 'surface';

  return (
    <>
      <Button
        label={t(`actions.${type}.${state}`)}
        icon={state === 'done' ? 'checkCircle' : ACTION_ICONS[type]}
        variant={state === 'done' ? 'success' : availableVariant}
        size={isPrimary ? 'large' : 'pill'}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(undefined)}
        style={style}
      />
      {mutation.data && (
        <ActionPrompt
          type={type}
          outcome={mutation.data}
          onChoose={mutation.mutate}
          onClose={mutation.reset}
        />
      )}
    </>
  );
}
