import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from './AppText';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  /** An icon or an icon tile. */
  leading: ReactNode;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which gives it one large touch target and one label. */
export function SwitchRow({
  leading,
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.pressOutMs });
    return { transform: [{ translateX }] };
  });
  return (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="meta" color="textTertiary">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { flex: 1 },
  track: { width: 51, padding: 2, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.successFill },
  thumb: { width: 27, height: 27, borderRadius: radii.full, backgroundColor: colors.surface },
}));
