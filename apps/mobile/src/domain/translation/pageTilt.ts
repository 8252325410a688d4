/** Recognizers report axis-aligned boxes, so a page's tilt is inferred from how its lines align. */
import type { Rectangle, Size } from '../imageGeometry';
import { estimateTextWidth, isVerticalLine, type PrintedText } from './textMetrics';

const MAX_TILT_DEGREES = 20;
const TILT_STEP_DEGREES = 0.5;
/** Any two lines align at some angle. */
const MIN_LINE_COUNT = 3;
const MAX_SAMPLE_COUNT = 24;
/** The factor by which a tilt must beat an upright page, so that noise does not tilt labels. */
const MIN_SCORE_GAIN = 1.1;
const ALIGNMENT_TOLERANCE_EMS = 0.6;
/** An angle is impossible if it leaves several lines lower than lower-case letters. */
const MIN_LINE_HEIGHT_EMS = 0.5;
const MAX_FLAT_LINE_FRACTION = 0.3;

/** Returns the box of a line once the image is rotated about its center to undo `tiltDegrees`. */
export function removeTilt(box: Rectangle, tiltDegrees: number, imageSize: Size): Rectangle {
  const radians = (tiltDegrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  const width = Math.max(1, (box.width * cos - box.height * Math.abs(sin)) / Math.cos(2 * radians));
  const height = Math.max(
    1,
    (box.height * cos - box.width * Math.abs(sin)) / Math.cos(2 * radians),
  );
  const offsetX = box.x + (box.width - imageSize.width) / 2;
  const offsetY = box.y + (box.height - imageSize.height) / 2;
  return {
    x: (imageSize.width - width) / 2 + offsetX * cos + offsetY * sin,
    y: (imageSize.height - height) / 2 + offsetY * cos - offsetX * sin,
    width,
    height,
  };
}

/** Grows with each pair of lines that share their left edge or their center. */
function scoreAlignment(lines: (Rectangle & { emSize: number })[]): number {
  const flatLines = lines.filter(({ height, emSize }) => height < MIN_LINE_HEIGHT_EMS * emSize);
  if (flatLines.length > lines.length * MAX_FLAT_LINE_FRACTION) return 0;

  let score = 0;
  for (const [index, first] of lines.entries()) {
    for (const second of lines.slice(index + 1)) {
      const leftOffset = first.x - second.x;
      const centerOffset = leftOffset + (first.width - second.width) / 2;
      const offset = Math.min(Math.abs(leftOffset), Math.abs(centerOffset));
      score += Math.max(0, 1 - offset / (ALIGNMENT_TOLERANCE_EMS * first.emSize));
    }
  }
  return score;
}

/** Returns the clockwise angle of the page in degrees, or 0 if `lines` give no evidence. */
export function estimateTilt(lines: PrintedText[], imageSize: Size): number {
  const samples = lines
    .filter(({ box }) => !isVerticalLine(box))
    .sort((first, second) => second.box.width - first.box.width)
    .slice(0, MAX_SAMPLE_COUNT)
    .map(({ text, box }) => ({ box, emSize: box.width / estimateTextWidth(text) }));
  if (samples.length < MIN_LINE_COUNT) return 0;

  const scoreTilt = (degrees: number): number =>
    scoreAlignment(
      samples.map(({ box, emSize }) => ({ ...removeTilt(box, degrees, imageSize), emSize })),
    );
  // One aligned pair scores at most 1.
  let bestCandidate = { degrees: 0, score: Math.max(1, scoreTilt(0) * MIN_SCORE_GAIN) };
  for (let degrees = -MAX_TILT_DEGREES; degrees <= MAX_TILT_DEGREES; degrees += TILT_STEP_DEGREES) {
    const score = scoreTilt(degrees);
    if (score > bestCandidate.score) bestCandidate = { degrees, score };
  }
  return bestCandidate.degrees;
}
