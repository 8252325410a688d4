import type { Rectangle, Size } from '../imageGeometry';
import { normalizeSearchText } from '../searchText';

/** `box` is in pixels of the image. */
export type PrintedText = { text: string; box: Rectangle };

/** Upper bounds for Inter SemiBold and the system's CJK fonts, in ems. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[fijlrtI .,:;'’!()]/, width: 0.36 },
  { pattern: /[mwMW%@\u2e80-\uffef]/, width: 1 },
  { pattern: /\p{Lu}/u, width: 0.73 },
];
const DEFAULT_CHARACTER_WIDTH = 0.62;
const MIN_VERTICAL_ASPECT_RATIO = 1.8;

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}]{2,}/gu;

export function listWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Returns ems. Measuring rendered text would cost a layout pass for each candidate size. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((totalWidth, character) => {
    const characterClass = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return totalWidth + (characterClass?.width ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
}

/** Whether a line of this size is a column of Japanese or Chinese. */
export function isVerticalLine({ width, height }: Size): boolean {
  return height > width * MIN_VERTICAL_ASPECT_RATIO;
}
