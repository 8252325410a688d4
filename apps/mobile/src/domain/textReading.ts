/** A reading is the lines that one script's model returns for one rotation of a photo. */
import type { TextLine } from '@/api/generated';

/** Kana, Han and Hangul. */
const CJK_TEXT = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;
/** A recognizer returns nothing, or shorter fragments than this, for text that it cannot read. */
const TOKEN = new RegExp(`${CJK_TEXT.source}|[\\p{L}\\d]{4,}`, 'gu');
/** A CJK model reads a few marks in Latin text, such as a dash or a box, as its own characters. */
const MIN_CJK_CHARACTER_COUNT = 2;
const MIN_CJK_SHARE = 0.03;
const MIN_ROTATED_TEXT_RATIO = 3;

/** Counts the characters that match `pattern`, each weighted by the confidence of its line. */
function countCharacters(lines: TextLine[], pattern: RegExp): number {
  return lines.reduce(
    (count, { text, confidence }) =>
      count + (text.match(pattern) ?? []).join('').length * (confidence ?? 1),
    0,
  );
}

/** Returns the reading with the most Chinese, Japanese or Korean text, or else the first. */
function selectScript(readings: TextLine[][]): TextLine[] {
  const [defaultReading = []] = readings;
  const [cjkReading = []] = [...readings].sort(
    (first, second) => countCharacters(second, CJK_TEXT) - countCharacters(first, CJK_TEXT),
  );
  const minCount = Math.max(
    MIN_CJK_CHARACTER_COUNT,
    MIN_CJK_SHARE * countCharacters(cjkReading, TOKEN),
  );
  return countCharacters(cjkReading, CJK_TEXT) >= minCount ? cjkReading : defaultReading;
}

/**
 * Returns the upright reading whose model fits the photo's script, or no lines if a rotation holds
 * far more text. Readings are compared with each other, because each recognizer has its own
 * confidence scale: Apple Vision scores correct lines as low as 0.3.
 */
export function selectReading(
  uprightReadings: TextLine[][],
  rotatedReadings: TextLine[][],
): TextLine[] {
  const lines = selectScript(uprightReadings);
  const maxRotatedCount = MIN_ROTATED_TEXT_RATIO * countCharacters(lines, TOKEN);
  const isRotated = rotatedReadings.some(
    (reading) => countCharacters(reading, TOKEN) > maxRotatedCount,
  );
  return isRotated ? [] : lines;
}
