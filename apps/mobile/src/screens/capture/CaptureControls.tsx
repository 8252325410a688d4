import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import type { IconName } from '@/theme/icons';
import { DISABLED_OPACITY, iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type SideButtonProps = { icon: IconName; label: string; disabled: boolean; onPress: () => void };

export function SideButton({ icon, label, disabled, onPress }: SideButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      disabled={disabled}
      onPress={onPress}
      style={[styles.sideButton, disabled && styles.disabled]}
    >
      <View style={styles.sideCircle}>
        <Icon name={icon} size={iconSizes.tab} />
      </View>
      <AppText variant="tab" color="textSecondary" align="center">
        {label}
      </AppText>
    </ScalePressable>
  );
}

type CaptureControlsProps = Record<'top' | 'left' | 'shutter' | 'right', ReactNode>;

/** Lays out the controls below the camera. The shutter stays centered whatever is beside it. */
export function CaptureControls({ top, left, shutter, right }: CaptureControlsProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.controls, !isShortScreen && styles.spaciousControls]}>
      {top}
      <View style={styles.row}>
        <View style={styles.side}>{left}</View>
        {shutter}
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
  spaciousControls: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', alignSelf: 'stretch' },
  disabled: { opacity: DISABLED_OPACITY },
  sideButton: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  sideCircle: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
