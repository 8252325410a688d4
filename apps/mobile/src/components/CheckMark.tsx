import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';

export function CheckMark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="check" size={16} color="successText" strokeWidth={2.6} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.successTint,
  },
}));
