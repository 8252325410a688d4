import type { ReactNode } from 'react';
import { View } from 'react-native';

import { iconSizes, radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';

const SIZE = 22;

/** The circle at the start of a row that has the role `checkbox`. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && (
        <Icon name="check" size={iconSizes.small} color="onPrimary" strokeWidth={2.6} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
