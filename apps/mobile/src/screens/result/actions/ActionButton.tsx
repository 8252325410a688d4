import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import type { Capture } from '@/domain/capture';
import type { CardAction } from '@/domain/completedAction';
import { i18n } from '@/i18n/i18n';
import { ACTION_ICONS } from '@/theme/actionIcons';
import { listTickedEventItems } from '@/workflows/actions/createEvents';
import type { ActionState } from '@/workflows/actions/runAction';
import { useCard } from '../card/CardContext';
import { getChecklistButton } from '../checklist/checklistButton';
import { useActionFlow } from './useActionFlow';
import { useCardActionState } from './useCardActions';

type ActionButtonProps = { type: CardAction } & Pick<ButtonProps, 'variant' | 'size' | 'style'>;

function getButtonContent(
  capture: Capture,
  { type, variant }: ActionButtonProps,
  state: ActionState,
): Pick<ButtonProps, 'label' | 'disabled'> {
  if (type === 'createEvents' && state !== 'done') {
    return getChecklistButton(capture, type, listTickedEventItems(capture));
  }
  const label = i18n.t(`actions.${type}.${state}`);
  if (state !== 'available' || variant !== 'primary') return { label };
  return { label: i18n.t(`actions.mainLabels.${capture.kind}.${type}`, label) };
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { type, ...buttonProps } = props;
  const state = useCardActionState(type);
  const content = useCard((capture) => getButtonContent(capture, props, state));
  const { startAction, isPending, sheets } = useActionFlow(type);
  if (!content) return null;

  return (
    <>
      <Button
        {...content}
        icon={ACTION_ICONS[type]}
        isBusy={isPending}
        onPress={startAction}
        {...buttonProps}
      />
      {sheets}
    </>
  );
}
