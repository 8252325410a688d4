import { requireNativeModule } from 'expo';

import type { TextLine } from '@/api/generated';
import type { Rectangle } from '@/domain/imageGeometry';
import type { ImageFile, TextRecognizer } from '@/services/imaging';
import { clipBoundingBox } from '../fractions';

/** The rectangle is in fractions, with the origin at the bottom left of the image. */
type VisionLine = Rectangle & { text: string; confidence: number };

/** The patch of expo-text-extractor adds this function; the package's own returns only strings. */
type TextExtractorModule = { recognizeLines: (uri: string) => Promise<VisionLine[]> };

/** Apple Vision. The package is linked on iOS only, and importing it would throw on Android. */
export function createVisionRecognizer(): TextRecognizer {
  const textExtractor = requireNativeModule<TextExtractorModule>('ExpoTextExtractor');

  async function recognizeLines({ uri }: ImageFile): Promise<TextLine[]> {
    const lines = await textExtractor.recognizeLines(uri);
    return lines.map(({ text, confidence, x, y, width, height }) => ({
      text,
      confidence,
      boundingBox: clipBoundingBox({ x, y: 1 - y - height, width, height }),
    }));
  }

  return {
    isAccurate: true,
    recognizeLines,
    // Vision detects the script, so one reading covers all.
    recognizeAllScripts: async (image) => [await recognizeLines(image)],
  };
}
