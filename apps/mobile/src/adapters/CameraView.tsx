import { type CameraPictureOptions, CameraView as ExpoCameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '@/services/imaging';

/** A session preset on iOS. Android picks the nearest size that the camera supports. */
const FRAME_PICTURE_SIZE = '1920x1080';

// `exif` and `skipProcessing` stay off, because either one makes Android skip the rotation.
const PICTURE_OPTIONS: Record<CameraViewProps['mode'], CameraPictureOptions> = {
  photo: { quality: 0.9 },
  frames: { quality: 0.7, shutterSound: false },
};

export function CameraView({
  ref,
  mode,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted CameraView');
        const { uri } = await cameraRef.current.takePictureAsync(PICTURE_OPTIONS[mode]);
        return { uri };
      },
    }),
    [mode],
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
