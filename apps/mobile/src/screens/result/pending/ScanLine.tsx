import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { motion } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

const GLOW_HEIGHT = 64;
const START_OFFSET_PERCENT = -88;
const END_OFFSET_PERCENT = -6;

/** A line that sweeps over its parent. It is the bottom border of a view of the parent's size. */
export function ScanLine(): ReactNode {
  const styles = useStyles();
  const { accentFill } = useColors();
  const isMotionReduced = useReducedMotion();
  const offsetPercent = useSharedValue(START_OFFSET_PERCENT);

  useEffect(() => {
    const sweep = withTiming(END_OFFSET_PERCENT, { duration: motion.scanLineMs });
    offsetPercent.set(withRepeat(sweep, -1, true));
  }, [offsetPercent]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  if (isMotionReduced) return null;
  return (
    <Animated.View aria-hidden style={[styles.sweep, sweepStyle]}>
      <Svg width="100%" height={GLOW_HEIGHT}>
        <Defs>
          <LinearGradient id="scanGlow" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accentFill} stopOpacity={0} />
            <Stop offset="1" stopColor={accentFill} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scanGlow)" />
      </Svg>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sweep: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    borderBottomWidth: 3,
    borderColor: colors.accentFill,
  },
}));
