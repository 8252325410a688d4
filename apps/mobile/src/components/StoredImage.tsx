import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** Makes text illegible. iOS blurs the full-size image, and Android a copy that it has reduced. */
const BLUR_RADIUS = Platform.OS === 'ios' ? 100 : 18;

type StoredImageProps = Omit<ImageProps, 'source'> & { path: string; isBlurred?: boolean };

export function StoredImage({
  path,
  isBlurred = false,
  ...imageProps
}: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  // The disk cache would keep a copy of a deleted capture.
  return (
    <Image
      source={{ uri: fileStore.getUri(path) }}
      cachePolicy="memory"
      recyclingKey={path}
      blurRadius={isBlurred ? BLUR_RADIUS : 0}
      alt=""
      {...imageProps}
    />
  );
}
