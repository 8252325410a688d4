/** The sizes at which a translation can be drawn over a horizontal line of print. */
import type { Rectangle } from '../imageGeometry';

export const LABEL_PADDING = { horizontal: 6, vertical: 2 };
export const LINE_HEIGHT_RATIO = 1.2;

const MIN_FONT_SIZE = 10;
export const MIN_LABEL_HEIGHT = MIN_FONT_SIZE * LINE_HEIGHT_RATIO + 2 * LABEL_PADDING.vertical;
const MAX_FONT_SIZE = 28;
const MAX_SOURCE_FONT_SIZE = 14;
const PRINT_SIZE_RATIO = 0.9;
const SOURCE_SIZE_RATIO = 0.78;
/** Lines break between words, so wrapped text needs more than an equal share of its width. */
const WRAPPED_WIDTH_FACTOR = 1.3;

/** In order of preference. */
const TEXT_VARIANTS = [
  { scale: 1, lineCount: 1, showsSource: true },
  { scale: 0.85, lineCount: 1, showsSource: true },
  { scale: 0.7, lineCount: 2, showsSource: true },
  { scale: 1, lineCount: 1, showsSource: false },
  { scale: 0.85, lineCount: 1, showsSource: false },
  { scale: 0.7, lineCount: 1, showsSource: false },
  { scale: 0.7, lineCount: 2, showsSource: false },
  { scale: 0.5, lineCount: 1, showsSource: true },
  { scale: 0.5, lineCount: 1, showsSource: false },
  { scale: 0.5, lineCount: 2, showsSource: false },
  { scale: 0.35, lineCount: 3, showsSource: false },
];
/** The boxes of close, skewed lines overlap, so as a last resort a label is lower than its box. */
const VARIANTS = [true, false].flatMap((coversBox) =>
  TEXT_VARIANTS.map((variant) => ({ ...variant, coversBox })),
);

/** Upper bounds for Inter SemiBold and the system's CJK fonts, in ems. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[fijlrtI .,:;'’!()]/, width: 0.36 },
  { pattern: /[mwMW%@\u2e80-\uffef]/, width: 1 },
  { pattern: /\p{Lu}/u, width: 0.73 },
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

export type PrintedLine = { source: string; target: string; box: Rectangle; isCentered: boolean };

export type LabelShape = {
  bounds: Rectangle;
  fontSize: number;
  lineCount: number;
  /** Null if the label shows only the translation. */
  sourceFontSize: number | null;
};

/** Returns ems. Measuring rendered text would cost a layout pass for each candidate shape. */
function estimateTextWidth(text: string): number {
  return [...text].reduce((totalWidth, character) => {
    const characterClass = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return totalWidth + (characterClass?.width ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
}

function roundFontSize(fontSize: number): number {
  return Math.max(MIN_FONT_SIZE, Math.round(fontSize));
}

/** Returns the possible labels of `line`, best first. */
export function listLabelShapes({ source, target, box, isCentered }: PrintedLine): LabelShape[] {
  const sourceEms = estimateTextWidth(source);
  const targetEms = estimateTextWidth(target);
  // Skew inflates the height of a box, and letter spacing its width.
  const printSize = Math.min(box.width / sourceEms, box.height);
  const fullFontSize = Math.min(printSize * PRINT_SIZE_RATIO, MAX_FONT_SIZE);

  return VARIANTS.map(({ scale, lineCount, showsSource, coversBox }) => {
    const fontSize = roundFontSize(fullFontSize * scale);
    const sourceFontSize = showsSource
      ? roundFontSize(Math.min(fontSize * SOURCE_SIZE_RATIO, MAX_SOURCE_FONT_SIZE))
      : null;

    const lineEms = lineCount === 1 ? targetEms : (targetEms / lineCount) * WRAPPED_WIDTH_FACTOR;
    const textWidth = Math.max(lineEms * fontSize, sourceEms * (sourceFontSize ?? 0));
    const width = Math.max(textWidth, box.width) + 2 * LABEL_PADDING.horizontal;
    const x = isCentered ? box.x + (box.width - width) / 2 : box.x - LABEL_PADDING.horizontal;

    const targetHeight = lineCount * fontSize * LINE_HEIGHT_RATIO + 2 * LABEL_PADDING.vertical;
    const coverHeight = coversBox ? Math.max(targetHeight, box.height) : targetHeight;
    const height = Math.max(targetHeight + (sourceFontSize ?? 0) * LINE_HEIGHT_RATIO, coverHeight);
    // The label grows upwards, so its source text stays where that text is printed.
    const y = box.y + (box.height + coverHeight) / 2 - height;

    return { bounds: { x, y, width, height }, fontSize, lineCount, sourceFontSize };
  });
}
