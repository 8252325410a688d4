import TextRecognition, {
  type Frame,
  type TextLine as MlKitLine,
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

import type { TextLine } from '@/api/generated';
import type { Size } from '@/domain/imageGeometry';
import type { ImageFile, TextRecognizer } from '@/services/imaging';
import { clipBoundingBox } from '../fractions';

/** Each of these models also reads Latin text. */
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  hi: TextRecognitionScript.DEVANAGARI,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  zh: TextRecognitionScript.CHINESE,
};

const CJK_SCRIPTS = [
  TextRecognitionScript.JAPANESE,
  TextRecognitionScript.CHINESE,
  TextRecognitionScript.KOREAN,
];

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

function getScript(language: string): TextRecognitionScript {
  return SCRIPTS_BY_LANGUAGE[language] ?? TextRecognitionScript.LATIN;
}

async function recognizeScript(
  image: ImageFile,
  script: TextRecognitionScript,
): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(image.uri, script);
  return blocks.flatMap(({ lines }) => lines).map((line) => toTextLine(line, image));
}

/** ML Kit does not detect the script, so a call without a language uses `defaultLanguage`. */
export function createMlKitRecognizer(defaultLanguage: string): TextRecognizer {
  const scripts = [...new Set([getScript(defaultLanguage), ...CJK_SCRIPTS])];
  return {
    isAccurate: true,
    recognizeLines: (image, language = defaultLanguage) =>
      recognizeScript(image, getScript(language)),
    recognizeAllScripts: (image) =>
      Promise.all(scripts.map((script) => recognizeScript(image, script))),
  };
}
