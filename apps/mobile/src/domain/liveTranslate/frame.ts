import type { TextLine } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { Size } from '../imageGeometry';
import { detectSensitiveContent } from '../sensitive/detectSensitiveContent';
import { analyzePage, type Page } from '../translation/textBlocks';
import { listWords } from '../translation/textMetrics';

/** `rotationDegrees` turns the frame clockwise into the orientation of the preview. */
type TextFrame = Page & { type: 'text'; rotationDegrees: number };
/** Only a `text` frame keeps its text, so nothing from any other frame can be sent. */
export type Frame = TextFrame | { type: 'empty' | 'sensitive' | 'unreadable' };

/** Below the lowest confidence that Apple Vision gives a correct line, which is 0.3. */
const MIN_LINE_CONFIDENCE = 0.25;
const MIN_SHARED_WORD_FRACTION = 0.5;

const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;

function isLegibleLine({ text, confidence, boundingBox }: TextLine): boolean {
  return (
    ALPHANUMERIC_PATTERN.test(text) &&
    (confidence ?? 1) >= MIN_LINE_CONFIDENCE &&
    boundingBox.width > 0
  );
}

export function classifyFrame(
  size: Size,
  lines: TextLine[],
  barcodes: string[],
  landscapeRotationDegrees = 90,
): Frame {
  if (detectSensitiveContent({ lines, barcodes }) !== 'clear') return { type: 'sensitive' };
  const legibleLines = lines.filter(isLegibleLine).slice(0, API_LIMITS.maxBlockCount);
  if (legibleLines.length === 0) return { type: 'empty' };
  const rotationDegrees = size.width > size.height ? landscapeRotationDegrees : 0;
  return { type: 'text', rotationDegrees, ...analyzePage(legibleLines, size) };
}

/** Returns each distinct block that has a word, which leaves out prices. */
export function listTranslatableTexts(frame: Frame): string[] {
  if (frame.type !== 'text') return [];
  const texts = new Set(frame.blocks.map(({ text }) => text));
  return [...texts].filter((text) => listWords(text).length > 0);
}

/** Compares words instead of lines, because a few letters are misread differently in each frame. */
export function isTextStable(previousFrame: Frame, frame: Frame): boolean {
  const previousWords = new Set(listTranslatableTexts(previousFrame).flatMap(listWords));
  const words = listTranslatableTexts(frame).flatMap(listWords);
  const sharedWordCount = words.filter((word) => previousWords.has(word)).length;
  return sharedWordCount >= words.length * MIN_SHARED_WORD_FRACTION;
}
