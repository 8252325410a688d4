import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { CameraViewProps } from '@/services/imaging';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/useColors';
import type { Camera } from './useCamera';

const ZOOM_PER_PINCH_SCALE = 0.35;
const HOLD_DURATION_MS = 250;
/** In points. A finger drifts while the other hand aims the phone. */
const MAX_HOLD_DISTANCE = 100;

type LiveViewProps = { camera: Camera; mode: CameraViewProps['mode'] };

/** Unmounting it releases the camera, and resets the torch and the zoom. */
function LiveView({
  camera: { viewProps, isTorchOn, resetCamera, setIsPreviewHeld },
  mode,
}: LiveViewProps): ReactNode {
  const { CameraView } = useServices();
  const [zoom, setZoom] = useState(0);

  useEffect(() => () => resetCamera(), [resetCamera]);

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      setZoom((current) => clamp(current + (scaleChange - 1) * ZOOM_PER_PINCH_SCALE, 0, 1));
    });
  const holdGesture = Gesture.LongPress()
    .runOnJS(true)
    .enabled(mode === 'frames')
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .onStart(() => setIsPreviewHeld(true))
    .onFinalize(() => setIsPreviewHeld(false));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, holdGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView {...viewProps} mode={mode} isTorchOn={isTorchOn} zoom={zoom} />
      </View>
    </GestureDetector>
  );
}

type CameraPreviewProps = LiveViewProps & { isActive: boolean; children: ReactNode };

/** Shows a blank panel while `isActive` is false. */
export function CameraPreview({ camera, mode, isActive, children }: CameraPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {isActive && camera.isGranted && <LiveView camera={camera} mode={mode} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, backgroundColor: colors.cameraBackground },
}));
