import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from './AppText';
import { Row } from './Row';

const TRACK_SIZE = { width: 51, height: 31 };
const TRACK_BORDER_WIDTH = 1.5;
const THUMB_SIZE = 26;
const OFF_THUMB_SCALE = 18 / THUMB_SIZE;
const THUMB_TRAVEL = TRACK_SIZE.width - TRACK_SIZE.height;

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
    const timing = { duration: motion.pressOutMs };
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, timing);
    const scale = withTiming(isOn ? 1 : OFF_THUMB_SCALE, timing);
    return { transform: [{ translateX }, { scale }] };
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
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { flex: 1 },
  track: {
    ...TRACK_SIZE,
    justifyContent: 'center',
    paddingLeft: (TRACK_SIZE.height - THUMB_SIZE) / 2 - TRACK_BORDER_WIDTH,
    borderRadius: radii.full,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.switchOffThumb,
    backgroundColor: colors.switchOffTrack,
  },
  trackOn: { borderColor: colors.successFill, backgroundColor: colors.successFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchOffThumb,
  },
  thumbOn: { backgroundColor: colors.surface },
}));
