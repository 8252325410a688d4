/** The sizes at which a translation can be drawn over a horizontal block of print. */
import type { Rectangle } from '../imageGeometry';
import { estimateTextWidth } from '../translation/textMetrics';

export const LABEL_PADDING = { horizontal: 6, vertical: 2 };
export const LINE_HEIGHT_RATIO = 1.2;

const MIN_FONT_SIZE = 10;
export const MIN_LABEL_HEIGHT = MIN_FONT_SIZE * LINE_HEIGHT_RATIO + 2 * LABEL_PADDING.vertical;
const MAX_FONT_SIZE = 32;
/** The box of a line without descenders is lower than its font size. */
const MIN_LINE_HEIGHT_EMS = 0.75;
/** Lines break between words, so wrapped text needs more than an equal share of its width. */
const WRAPPED_WIDTH_FACTOR = 1.2;

/** In order of preference. A label that does not wrap may be wider than its print. */
const TEXT_VARIANTS = [
  { scale: 1, wraps: false },
  { scale: 0.85, wraps: false },
  { scale: 0.7, wraps: false },
  { scale: 0.7, wraps: true },
  { scale: 0.5, wraps: false },
  { scale: 0.5, wraps: true },
  { scale: 0.35, wraps: true },
];
/** The boxes of close, skewed lines overlap, so as a last resort a label is lower than its box. */
const VARIANTS = [true, false].flatMap((coversBox) =>
  TEXT_VARIANTS.map((variant) => ({ ...variant, coversBox })),
);

export type PrintedBlock = { source: string; target: string; box: Rectangle; isCentered: boolean };

export type LabelShape = { bounds: Rectangle; fontSize: number };

function countWrappedLines(lineWidths: number[], maxWidth: number): number {
  return lineWidths
    .map((width) => (width <= maxWidth ? 1 : Math.ceil((width * WRAPPED_WIDTH_FACTOR) / maxWidth)))
    .reduce((sum, lineCount) => sum + lineCount);
}

/** Returns the possible labels of a block, best first. */
export function listLabelShapes({ source, target, box, isCentered }: PrintedBlock): LabelShape[] {
  const sourceEms = source.split('\n').map(estimateTextWidth);
  const targetEms = target.split('\n').map(estimateTextWidth);
  // Skew inflates the height of a box, and letter spacing its width.
  const printSize = Math.min(
    box.width / Math.max(...sourceEms),
    box.height / sourceEms.length / MIN_LINE_HEIGHT_EMS,
  );

  return VARIANTS.map(({ scale, wraps, coversBox }) => {
    const fontSize = Math.max(
      MIN_FONT_SIZE,
      Math.round(Math.min(printSize, MAX_FONT_SIZE) * scale),
    );
    const lineWidths = targetEms.map((ems) => ems * fontSize);
    const textWidth = wraps ? box.width : Math.max(box.width, ...lineWidths);
    const textHeight = countWrappedLines(lineWidths, textWidth) * fontSize * LINE_HEIGHT_RATIO;

    const width = textWidth + 2 * LABEL_PADDING.horizontal;
    const height = Math.max(textHeight, coversBox ? box.height : 0) + 2 * LABEL_PADDING.vertical;
    const x = isCentered ? box.x + (box.width - width) / 2 : box.x - LABEL_PADDING.horizontal;
    return { bounds: { x, y: box.y + (box.height - height) / 2, width, height }, fontSize };
  });
}
