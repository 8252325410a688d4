import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/metrics';

type EnterViewProps = ViewProps & { distance?: number };

/** Fades in while rising by `distance`. With Reduce Motion it only fades. */
export function EnterView({
  distance = motion.enterDistance,
  style,
  ...viewProps
}: EnterViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const duration = isMotionReduced ? motion.reducedMotionFadeMs : motion.enterMs;
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(1, { duration, easing, reduceMotion: ReduceMotion.Never }));
  }, [isMotionReduced, progress]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: isMotionReduced ? 0 : (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, enterStyle]} {...viewProps} />;
}
