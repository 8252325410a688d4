/** Positions each translation over its block so that it hides no other label and no other print. */
import {
  getAspectFillBounds,
  hasHorizontalOverlap,
  type Rectangle,
  type Size,
} from '../imageGeometry';
import {
  LABEL_PADDING,
  type LabelShape,
  listLabelShapes,
  MIN_LABEL_HEIGHT,
  type PrintedBlock,
} from './labelShapes';
import type { Overlay } from './overlay';

/** In points. */
const ALIGNMENT_TOLERANCE = 12;

export type Label = LabelShape &
  Omit<PrintedBlock, 'box'> & {
    /** The text is turned by 90° inside `bounds`, along a column of Japanese or Chinese. */
    isVertical: boolean;
  };

export type LabelLayout = {
  /** The layer that holds `labels`. It is centered in the view and rotated clockwise. */
  size: Size;
  rotationDegrees: number;
  labels: Label[];
  /** The number of translations in view that have no room for a label. */
  omittedCount: number;
};

function getCenterX({ x, width }: Rectangle): number {
  return x + width / 2;
}

function swapAxes({ x, y, width, height }: Rectangle): Rectangle {
  return { x: y, y: x, width: height, height: width };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.y < second.y + second.height &&
    second.y < first.y + first.height &&
    hasHorizontalOverlap(first, second)
  );
}

/** The boxes of skewed lines overlap, so each keeps clear only the room for its smallest label. */
function getInnerBox({ x, y, width, height }: Rectangle): Rectangle {
  const inset = Math.max(0, Math.min(width, height) - MIN_LABEL_HEIGHT) / 2;
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** A block counts as centered unless more blocks share its left edge than its center. */
function isCenteredAmong(box: Rectangle, boxes: Rectangle[]): boolean {
  const countAlignedBoxes = (getX: (other: Rectangle) => number): number =>
    boxes.filter((other) => Math.abs(getX(other) - getX(box)) < ALIGNMENT_TOLERANCE).length;
  return countAlignedBoxes(getCenterX) >= countAlignedBoxes(({ x }) => x);
}

/** Leaves out the shapes that are wider than the view, and shifts the others into it. */
function listShapesInView(block: PrintedBlock, viewWidth: number): LabelShape[] {
  const left = Math.max(block.box.x, LABEL_PADDING.horizontal);
  const right = Math.min(block.box.x + block.box.width, viewWidth - LABEL_PADDING.horizontal);
  const box = { ...block.box, x: left, width: Math.max(right - left, 1) };

  return listLabelShapes({ ...block, box }).flatMap((shape) => {
    const maxX = viewWidth - shape.bounds.width;
    if (maxX < 0) return [];
    const x = Math.min(Math.max(shape.bounds.x, 0), maxX);
    return { ...shape, bounds: { ...shape.bounds, x } };
  });
}

function findLabel(
  block: PrintedBlock & { isVertical: boolean },
  obstacles: Rectangle[],
  viewSize: Size,
): Label | null {
  const { box, ...content } = block;
  const shapes = block.isVertical
    ? listShapesInView({ ...block, box: swapAxes(box) }, viewSize.height).map((shape) => ({
        ...shape,
        bounds: swapAxes(shape.bounds),
      }))
    : listShapesInView(block, viewSize.width);
  const shape = shapes.find(({ bounds }) => !obstacles.some((other) => hasOverlap(bounds, other)));
  return shape ? { ...content, ...shape } : null;
}

/** Converts `box` from pixels of a frame to points of the view that the frame fills. */
function projectBox(box: Rectangle, frameSize: Size, viewSize: Size): Rectangle {
  const frameBounds = getAspectFillBounds(frameSize, viewSize);
  const scale = frameBounds.width / frameSize.width;
  return {
    x: frameBounds.x + box.x * scale,
    y: frameBounds.y + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

export function layOutLabels(
  { frameSize, rotationDegrees, tiltDegrees, blocks }: Overlay,
  viewSize: Size,
): LabelLayout {
  const size =
    rotationDegrees === 0 ? viewSize : { width: viewSize.height, height: viewSize.width };
  const visibleBlocks = blocks
    .map((block) => ({ ...block, box: projectBox(block.box, frameSize, size) }))
    .filter(({ box }) => {
      const center = { x: getCenterX(box), y: box.y + box.height / 2, width: 0, height: 0 };
      return hasOverlap(center, { x: 0, y: 0, ...size });
    });
  const boxes = visibleBlocks.map(({ box }) => box);

  // A block's obstacle is its print at first, and its label once it has one.
  const obstacles = boxes.map(getInnerBox);
  const labels: Label[] = [];
  let omittedCount = 0;
  for (const [index, { text: source, target, box, isVertical }] of visibleBlocks.entries()) {
    if (target === null) continue;
    const block = { source, target, box, isVertical, isCentered: isCenteredAmong(box, boxes) };
    const label = findLabel(block, obstacles.toSpliced(index, 1), size);
    if (label) {
      labels.push(label);
      obstacles[index] = label.bounds;
    } else {
      omittedCount += 1;
    }
  }
  return { size, rotationDegrees: rotationDegrees + tiltDegrees, labels, omittedCount };
}
