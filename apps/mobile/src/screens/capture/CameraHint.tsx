import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type CameraHintProps = { message: string; leading?: ReactNode };

/** A short message that stays readable over any camera frame. */
export function CameraHint({ message, leading }: CameraHintProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.pill}>
      {leading}
      <AppText variant="metaStrong" color="onCamera" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.cameraOverlay,
  },
}));
