import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';

type StoredImageProps = Omit<ImageProps, 'source'> & { path: string };

export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  // The disk cache would keep a copy of a deleted capture.
  return (
    <Image
      source={{ uri: fileStore.getUri(path) }}
      cachePolicy="memory"
      recyclingKey={path}
      alt=""
      {...imageProps}
    />
  );
}
