import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TAG_HEIGHT = 24;
const OUTLINE_WIDTH = 1.5;

const VARIANTS = {
  success: { fill: 'successTint', text: 'successText' },
  warning: { fill: 'warningTint', text: 'warningText' },
  error: { fill: 'errorTint', text: 'errorText' },
  neutral: { fill: 'surfaceMuted', text: 'textSecondary' },
  surface: { fill: 'surface', text: 'successText' },
  camera: { fill: 'cameraOverlay', text: 'onCamera' },
  highlight: { fill: 'badgeFill', text: 'onAccent' },
  outline: { fill: 'background', text: 'accentText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type TagProps = {
  label: string;
  variant: keyof typeof VARIANTS;
  icon?: IconName;
  maxLineCount?: number;
};

export function Tag({ label, variant, icon, maxLineCount }: TagProps): ReactNode {
  const { fill, text } = VARIANTS[variant];
  const colors = useColors();
  const border = variant === 'outline' && { borderWidth: OUTLINE_WIDTH, borderColor: colors[text] };
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, border]}>
      {icon && <Icon name={icon} size={iconSizes.tag} color={text} strokeWidth={2.2} />}
      <AppText variant="tag" color={text} numberOfLines={maxLineCount} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TAG_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
