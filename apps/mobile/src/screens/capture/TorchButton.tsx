import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { Camera } from './useCamera';

type TorchButtonProps = {
  camera: Camera;
  offVariant?: 'camera' | 'cameraBar';
  style?: StyleProp<ViewStyle>;
};

export function TorchButton({ camera, offVariant = 'camera', style }: TorchButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={camera.isTorchOn ? 'flash' : 'flashOff'}
      label={t(camera.isTorchOn ? 'capture.turnTorchOff' : 'capture.turnTorchOn')}
      variant={camera.isTorchOn ? 'accent' : offVariant}
      onPress={camera.toggleTorch}
      style={style}
    />
  );
}
