import { type CameraPictureOptions, CameraView as ExpoCameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { type ReactNode, type RefObject, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraViewProps } from '@/services/imaging';

/** A session preset on iOS. Android picks the nearest size that the camera supports. */
const FRAME_PICTURE_SIZE = '1920x1080';

// `exif` and `skipProcessing` stay off, because either one makes Android skip the rotation.
const PICTURE_OPTIONS: Record<CameraViewProps['mode'], CameraPictureOptions> = {
  photo: { quality: 0.9 },
  frames: { quality: 0.7, shutterSound: false },
};

/** In g. Below it the phone is upright or flat, and the camera keeps its last orientation. */
const MIN_SIDEWAYS_GRAVITY = 0.4;
const SENSOR_INTERVAL_MS = 250;

/** The camera stores a frame upright, so only gravity tells which way the phone was turned. */
function useLandscapeRotation(isEnabled: boolean): RefObject<90 | -90 | undefined> {
  const rotationRef = useRef<90 | -90>(undefined);

  useEffect(() => {
    if (!isEnabled) return;
    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x }) => {
      // iOS reports gravity, and Android the force that opposes it.
      const isLeftEdgeDown = Platform.OS === 'ios' ? x < 0 : x > 0;
      if (Math.abs(x) >= MIN_SIDEWAYS_GRAVITY) rotationRef.current = isLeftEdgeDown ? 90 : -90;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return rotationRef;
}

export function CameraView({
  ref,
  mode,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<ExpoCameraView>(null);
  const rotationRef = useLandscapeRotation(mode === 'frames');

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted CameraView');
        const { uri } = await cameraRef.current.takePictureAsync(PICTURE_OPTIONS[mode]);
        return { uri, landscapeRotationDegrees: rotationRef.current };
      },
    }),
    [mode, rotationRef],
  );

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={zoom}
      animateShutter={mode === 'photo'}
      pictureSize={mode === 'frames' ? FRAME_PICTURE_SIZE : undefined}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
