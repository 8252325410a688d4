import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { iconSizes, motion } from '@/theme/metrics';
import { type ForegroundColor, useForegroundColor } from '@/theme/useColors';

const CIRCLE = { cx: 12, cy: 12, r: 9.5, strokeWidth: 3.6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const SPINNER_FRACTION = 0.35;

type RingProps = { size?: number; color?: ForegroundColor };

export function ProgressRing({
  fraction,
  size = iconSizes.row,
  color = 'accentText',
}: RingProps & { fraction: number }): ReactNode {
  const stroke = useForegroundColor(color);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle {...CIRCLE} stroke={stroke} strokeOpacity={0.16} />
      {fraction > 0 && (
        <Circle
          {...CIRCLE}
          stroke={stroke}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 12 12)"
        />
      )}
    </Svg>
  );
}

export function Spinner({ size = iconSizes.row, color }: RingProps): ReactNode {
  const degrees = useSharedValue(0);
  useEffect(() => {
    const fullTurn = withTiming(360, { duration: motion.spinnerMs, easing: Easing.linear });
    degrees.set(withRepeat(fullTurn, -1));
  }, [degrees]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, rotationStyle]}>
      <ProgressRing fraction={SPINNER_FRACTION} size={size} color={color} />
    </Animated.View>
  );
}
