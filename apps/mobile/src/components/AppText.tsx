import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type TextVariant, typography } from '@/theme/typography';
import { type ForegroundColor, useForegroundColor } from '@/theme/useColors';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for columns of amounts. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        typography[variant].style,
        { color: useForegroundColor(color), textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
