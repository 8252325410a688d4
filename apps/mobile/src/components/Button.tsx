import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { DISABLED_OPACITY, getHitSlop, iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, type ForegroundColor } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './ProgressRing';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'textPrimary',
  surface: 'textPrimary',
  muted: 'textPrimary',
  success: 'successText',
  destructive: 'errorText',
  plain: 'textSecondary',
  plainDestructive: 'errorText',
} satisfies Record<string, ColorName>;

const SIZES = {
  large: { minHeight: sizes.button.large, iconSize: iconSizes.button, textVariant: 'button' },
  medium: { minHeight: sizes.button.medium, iconSize: iconSizes.button, textVariant: 'button' },
  pill: { minHeight: sizes.button.pill, iconSize: iconSizes.pill, textVariant: 'chip' },
  chip: { minHeight: sizes.chip, iconSize: iconSizes.pill, textVariant: 'chip' },
} as const;

export type ButtonProps = Omit<ScalePressableProps, 'children'> & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof SIZES;
  labelColor?: ForegroundColor;
  icon?: IconName;
  iconColor?: ForegroundColor;
  /** A count that follows the label. */
  badge?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  labelColor = LABEL_COLORS[variant],
  icon,
  iconColor = labelColor,
  badge,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { minHeight, iconSize, textVariant } = SIZES[size];
  return (
    <ScalePressable
      aria-label={badge && `${label}, ${badge}`}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={getHitSlop(minHeight)}
      style={[styles.button, styles[variant], { minHeight }, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {isBusy && <Spinner size={iconSize} color={iconColor} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={iconColor} />}
      <AppText variant={textVariant} color={labelColor} align="center">
        {label}
      </AppText>
      {badge !== undefined && (
        <View style={styles.badge}>
          <AppText variant="tag" color="onAccent" isTabular>
            {badge}
          </AppText>
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.controlPadding,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  disabled: { opacity: DISABLED_OPACITY },
  primary: { backgroundColor: colors.primaryFill },
  outline: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
  surface: { backgroundColor: colors.surface, borderColor: colors.divider },
  muted: { backgroundColor: colors.surfaceMuted },
  success: { backgroundColor: colors.successTint, borderColor: colors.successFill },
  destructive: { backgroundColor: colors.errorTint },
  plain: {},
  plainDestructive: {},
}));
