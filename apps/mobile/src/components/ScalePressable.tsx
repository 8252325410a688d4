import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type ScalePressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button that shrinks slightly while it is pressed. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(motion.pressedScale, { duration: motion.pressInMs }))}
      onPressOut={() => scale.set(withTiming(1, { duration: motion.pressOutMs }))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
