import { requireNativeModule } from 'expo';

import type { Rectangle } from '@/domain/imageGeometry';
import type { TextRecognizer } from '@/services/imaging';
import { clipBoundingBox } from '../fractions';

/** The rectangle is in fractions, with the origin at the bottom left of the image. */
type VisionLine = Rectangle & { text: string; confidence: number };

/** The patch of expo-text-extractor adds this function; the package's own returns only strings. */
type TextExtractorModule = { recognizeLines: (uri: string) => Promise<VisionLine[]> };

/** Apple Vision. The package is linked on iOS only, and importing it would throw on Android. */
export function createVisionRecognizer(): TextRecognizer {
  const textExtractor = requireNativeModule<TextExtractorModule>('ExpoTextExtractor');
  return {
    isAccurate: true,
    async recognizeLines({ uri }) {
      const lines = await textExtractor.recognizeLines(uri);
      return lines.map(({ text, confidence, x, y, width, height }) => ({
        text,
        confidence,
        boundingBox: clipBoundingBox({ x, y: 1 - y - height, width, height }),
      }));
    },
  };
}
