import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PromptSheet } from './PromptSheet';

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
  const styles = useStyles();
  const artwork = (
    <View style={[styles.iconCircle, isDestructive && styles.destructiveIconCircle]}>
      <Icon name={icon} size={28} color={isDestructive ? 'errorText' : 'accentText'} />
    </View>
  );

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <PromptSheet artwork={artwork} onClose={onClose} {...texts}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      {children}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        size="medium"
        onPress={onClose}
      />
    </PromptSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconCircle: {
    marginTop: spacing.sm,
    padding: 18,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  destructiveIconCircle: { backgroundColor: colors.errorTint },
}));
