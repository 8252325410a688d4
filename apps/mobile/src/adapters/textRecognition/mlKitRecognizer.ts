import TextRecognition, {
  type Frame,
  type TextLine as MlKitLine,
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

import type { TextLine } from '@/api/generated';
import type { Size } from '@/domain/imageGeometry';
import type { TextRecognizer } from '@/services/imaging';
import { clipBoundingBox } from '../fractions';

/** Each of these models also reads Latin text. */
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  hi: TextRecognitionScript.DEVANAGARI,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  zh: TextRecognitionScript.CHINESE,
};

/** A line without a frame is kept, because the sensitive check needs its text. */
const EMPTY_FRAME: Frame = { left: 0, top: 0, width: 0, height: 0 };

function toTextLine({ text, confidence, frame = EMPTY_FRAME }: MlKitLine, image: Size): TextLine {
  const boundingBox = clipBoundingBox({
    x: frame.left / image.width,
    y: frame.top / image.height,
    width: frame.width / image.width,
    height: frame.height / image.height,
  });
  return { text, confidence, boundingBox };
}

/** ML Kit does not detect the script, so a call without a language uses `defaultLanguage`. */
export function createMlKitRecognizer(defaultLanguage: string): TextRecognizer {
  return {
    isAccurate: true,
    async recognizeLines(image, language = defaultLanguage) {
      const script = SCRIPTS_BY_LANGUAGE[language] ?? TextRecognitionScript.LATIN;
      const { blocks } = await TextRecognition.recognize(image.uri, script);
      return blocks.flatMap(({ lines }) => lines).map((line) => toTextLine(line, image));
    },
  };
}
