import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

export type RowProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A pressable row of a card or list, highlighted while it is pressed. */
export function Row({ style, ...pressableProps }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
