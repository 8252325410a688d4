import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { DISABLED_OPACITY, iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type ShutterProps = {
  disabled: boolean;
  /** Shows that a press takes no photo, because the quota is used up. */
  isLocked?: boolean;
  onPress: () => void;
};

export function Shutter({ disabled, isLocked = false, onPress }: ShutterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t('capture.takePhoto')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={[styles.disc, isLocked && styles.lockedDisc]}>
        {isLocked && <Icon name="lock" size={iconSizes.large} color="textSecondary" />}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.primaryFill,
  },
  disabled: { opacity: DISABLED_OPACITY },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  lockedDisc: { backgroundColor: colors.surfaceMuted },
}));
