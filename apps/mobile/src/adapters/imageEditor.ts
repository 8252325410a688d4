import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEditor } from '@/services/imaging';

const DEFAULT_JPEG_QUALITY = 0.8;

// Native bitmaps are large, so both methods release them without waiting for garbage collection.
export const imageEditor: ImageEditor = {
  // React Native's Image.getSize reports the downsampled size of a large image on Android.
  async measureImage(uri) {
    const context = ImageManipulator.manipulate(uri);
    try {
      const image = await context.renderAsync();
      const { width, height } = image;
      image.release();
      return { width, height };
    } finally {
      context.release();
    }
  },

  async renderJpeg(
    uri,
    { crop, rotationDegrees, maxLongEdge = Infinity, quality = DEFAULT_JPEG_QUALITY },
  ) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects: { release: () => void }[] = [context];
    try {
      if (crop) {
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      if (rotationDegrees) context.rotate(rotationDegrees);
      let image = await context.renderAsync();
      nativeObjects.push(image);

      const { width, height } = image;
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return {
        uri: file.uri,
        width: file.width,
        height: file.height,
        sourceSize: { width, height },
      };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
