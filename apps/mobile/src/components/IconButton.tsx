import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { DISABLED_OPACITY, getHitSlop, iconSizes, radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

const ICON_COLORS = {
  surface: 'textPrimary',
  plain: 'textSecondary',
  accent: 'onAccent',
  camera: 'onCamera',
  cameraBar: 'onCamera',
} satisfies Record<string, ColorName>;

type IconButtonProps = Omit<ScalePressableProps, 'children'> & {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  strokeWidth?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.headerButton,
  strokeWidth,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      hitSlop={getHitSlop(size)}
      style={[
        styles.circle,
        styles[variant],
        { width: size, height: size },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? iconSizes.row : iconSizes.button}
        color={ICON_COLORS[variant]}
        strokeWidth={strokeWidth}
      />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: DISABLED_OPACITY },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  accent: { backgroundColor: colors.accentFill },
  camera: { backgroundColor: colors.cameraOverlay },
  cameraBar: { backgroundColor: colors.cameraControl },
}));
