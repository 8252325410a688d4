import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Rectangle, Size } from '@/domain/imageGeometry';
import { useLayoutSize } from './useLayoutSize';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/** The share of the view that a focused region fills. */
const FOCUS_SHARE = 0.88;

type Transform = { scale: number; x: number; y: number };

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

/** Keeps the scaled content covering the view. */
function clampTransform({ scale, x, y }: Transform, view: Size): Transform {
  'worklet';
  const maxX = (view.width * (scale - 1)) / 2;
  const maxY = (view.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor`, keeping the point under (`focalX`, `focalY`) where it is. */
function scaleAround(
  transform: Transform,
  { factor, focalX, focalY }: { factor: number; focalX: number; focalY: number },
  view: Size,
): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = (focalX - view.width / 2) * (1 - ratio) + transform.x * ratio;
  const y = (focalY - view.height / 2) * (1 - ratio) + transform.y * ratio;
  return clampTransform({ scale, x, y }, view);
}

type Focus = { region: Rectangle; view: Size };

function getFocusTransform({ region, view }: Focus): Transform {
  const fittingScale = Math.min(view.width / region.width, view.height / region.height);
  const scale = Math.max(1, Math.min(FOCUS_SHARE * fittingScale, DOUBLE_TAP_SCALE));
  const x = ((view.width - region.width) / 2 - region.x) * scale;
  const y = ((view.height - region.height) / 2 - region.y) * scale;
  return clampTransform({ scale, x, y }, view);
}

type ZoomViewProps = {
  /** Starts zoomed in on `region`. `view` is the size of this component. */
  initialFocus?: Focus;
  /** Lets taps reach the content. A double tap is then two taps, and does not zoom. */
  hasButtons?: boolean;
  children: ReactNode;
};

/** Zooms its content with a pinch or a double tap, and pans it with a drag. */
export function ZoomView({ initialFocus, hasButtons = false, children }: ZoomViewProps): ReactNode {
  const [layoutSize, handleLayout] = useLayoutSize();
  const view = layoutSize ?? { width: 0, height: 0 };
  const transform = useSharedValue(initialFocus ? getFocusTransform(initialFocus) : IDENTITY);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleAround(transform.get(), { factor: scaleChange, focalX, focalY }, view));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = transform.get();
    transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, view));
  });
  const doubleTap = Gesture.Tap()
    .enabled(!hasButtons)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomed = scaleAround(
        IDENTITY,
        { factor: DOUBLE_TAP_SCALE, focalX: x, focalY: y },
        view,
      );
      transform.set(withTiming(transform.get().scale > 1 ? IDENTITY : zoomed));
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, !hasButtons && styles.inert, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
