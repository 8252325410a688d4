import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from '../Icon';
import { Spinner } from '../ProgressRing';

const ICON_SIZE = 20;

/** Replaces the thumbnail of an expense that has no receipt. */
export function ReceiptPlaceholder({ size, isBusy }: { size: number; isBusy: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {isBusy ? (
        <Spinner size={ICON_SIZE} color="textSecondary" />
      ) : (
        <Icon name="camera" size={ICON_SIZE} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
