import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useHasLargeText } from './useHasLargeText';

const FOCUS_RING_INSET = 3;

type InputBoxProps = {
  label: string;
  isFocused: boolean;
  /** Draws the box as a row of a card: without a border until it is focused. */
  isInCard?: boolean;
  error?: string;
  /** An icon. Large text needs its width. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The input or the picker. */
  children: ReactNode;
};

/** The frame of an input: its label, focus ring and error. */
export function InputBox({
  label,
  isFocused,
  isInCard = false,
  error,
  leading,
  trailing,
  children,
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[
        styles.box,
        isInCard && styles.cardRow,
        isFocused && styles.focusedBox,
        error !== undefined && styles.invalidBox,
      ]}
    >
      {!hasLargeText && leading}
      <View style={styles.content}>
        <AppText aria-hidden variant="caption" color="textTertiary">
          {label}
        </AppText>
        {children}
        <ErrorText message={error} />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: spacing.controlPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  cardRow: {
    minHeight: sizes.touchTarget,
    margin: FOCUS_RING_INSET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - spacing.xs,
    borderColor: 'transparent',
  },
  focusedBox: { borderColor: colors.primaryFill },
  invalidBox: { borderColor: colors.errorText },
  content: { flex: 1 },
}));
