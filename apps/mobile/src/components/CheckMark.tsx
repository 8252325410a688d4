import type { ReactNode } from 'react';
import { View } from 'react-native';

import { iconSizes, radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';

export function CheckMark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="check" size={iconSizes.small} color="successText" strokeWidth={2.6} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.checkMark,
    height: sizes.checkMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.successTint,
  },
}));
