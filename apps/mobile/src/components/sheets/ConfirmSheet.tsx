import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/theme/icons';
import { Button } from '../Button';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { PromptIcon, PromptSheet, SheetButton } from './PromptSheet';

type ConfirmSheetProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
  /** Further choices, between the confirm and cancel buttons. */
  children?: ReactNode;
};

export function ConfirmSheet({
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
  ...texts
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const artwork = <PromptIcon name={icon} isDestructive={isDestructive} />;

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <PromptSheet artwork={artwork} onClose={onClose} {...texts}>
      <DoubleTapGuard>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={handleConfirm}
        />
      </DoubleTapGuard>
      {children}
      <SheetButton label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </PromptSheet>
  );
}
