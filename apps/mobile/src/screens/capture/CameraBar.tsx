import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { TorchButton } from './TorchButton';
import type { Camera } from './useCamera';

export type CameraBarHint = {
  message: string;
  icon?: IconName;
  iconColor?: ColorName;
  isBusy?: boolean;
};

/** Holds the hint and the torch below the picture, where they cannot cover the subject. */
export function CameraBar({ camera, hint }: { camera: Camera; hint: CameraBarHint }): ReactNode {
  const styles = useStyles();
  const { message, icon, iconColor = 'onCamera', isBusy = false } = hint;
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.hint}>
        {isBusy && <Spinner color="onCamera" />}
        {icon && <Icon name={icon} color={iconColor} />}
        <AppText variant="chip" color="onCamera">
          {message}
        </AppText>
      </View>
      {camera.isReady && <TorchButton camera={camera} offVariant="cameraBar" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.cameraBar,
  },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
