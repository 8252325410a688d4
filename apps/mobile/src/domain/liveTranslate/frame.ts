import type { TextLine } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { Size } from '../imageGeometry';
import { normalizeSearchText } from '../searchText';
import { detectSensitiveContent } from '../sensitive/detectSensitiveContent';

type TextFrame = { type: 'text'; size: Size; lines: TextLine[] };
/** Only a `text` frame keeps its lines, so nothing from any other frame can be sent. */
export type Frame = TextFrame | { type: 'empty' | 'landscape' | 'sensitive' | 'unreadable' };

/** Below the lowest confidence that Apple Vision gives a correct line, which is 0.3. */
const MIN_LINE_CONFIDENCE = 0.25;
const MIN_SHARED_WORD_FRACTION = 0.5;

const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;
/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}]{2,}/gu;

function isLegibleLine({ text, confidence, boundingBox }: TextLine): boolean {
  return (
    ALPHANUMERIC_PATTERN.test(text) &&
    (confidence ?? 1) >= MIN_LINE_CONFIDENCE &&
    boundingBox.width > 0
  );
}

export function classifyFrame(size: Size, lines: TextLine[], barcodes: string[]): Frame {
  if (detectSensitiveContent({ lines, barcodes }) !== 'clear') return { type: 'sensitive' };
  const legibleLines = lines.filter(isLegibleLine).slice(0, API_LIMITS.maxBlockCount);
  if (legibleLines.length === 0) return { type: 'empty' };
  // The view stays portrait, and a landscape frame does not tell which way the phone was turned.
  if (size.width > size.height) return { type: 'landscape' };
  return { type: 'text', size, lines: legibleLines };
}

function listWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Returns each distinct line that has a word, which leaves out prices. */
export function listTranslatableTexts(frame: Frame): string[] {
  if (frame.type !== 'text') return [];
  const texts = new Set(frame.lines.map(({ text }) => text));
  return [...texts].filter((text) => listWords(text).length > 0);
}

/** Compares words instead of lines, because a few letters are misread differently in each frame. */
export function isTextStable(previousFrame: Frame, frame: Frame): boolean {
  const previousWords = new Set(listTranslatableTexts(previousFrame).flatMap(listWords));
  const words = listTranslatableTexts(frame).flatMap(listWords);
  const sharedWordCount = words.filter((word) => previousWords.has(word)).length;
  return sharedWordCount >= words.length * MIN_SHARED_WORD_FRACTION;
}
