/** Positions each translation over its line so that it hides no other label and no other line. */
import { getAspectFillBounds, projectRegion, type Rectangle, type Size } from '../imageGeometry';
import {
  LABEL_PADDING,
  type LabelShape,
  listLabelShapes,
  MIN_LABEL_HEIGHT,
  type PrintedLine,
} from './labelShapes';
import type { Overlay } from './overlay';

const MIN_VERTICAL_ASPECT_RATIO = 1.8;

export type Label = LabelShape &
  Omit<PrintedLine, 'box'> & {
    /** The text is turned by 90° inside `bounds`, along a column of Japanese or Chinese. */
    isVertical: boolean;
  };

export type LabelLayout = {
  labels: Label[];
  /** The number of translations in view that have no room for a label. */
  omittedCount: number;
};

function getCenterX({ x, width }: Rectangle): number {
  return x + width / 2;
}

function isVerticalBox({ width, height }: Rectangle): boolean {
  return height > width * MIN_VERTICAL_ASPECT_RATIO;
}

/** A label grows upwards, or leftwards if it is vertical, towards those already positioned. */
function getLayoutOrder(box: Rectangle): number {
  return isVerticalBox(box) ? box.x : box.y;
}

function swapAxes({ x, y, width, height }: Rectangle): Rectangle {
  return { x: y, y: x, width: height, height: width };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.y < second.y + second.height &&
    second.y < first.y + first.height &&
    first.x < second.x + second.width &&
    second.x < first.x + first.width
  );
}

/** The boxes of skewed lines overlap, so each keeps clear only the room for its smallest label. */
function getInnerBox({ x, y, width, height }: Rectangle): Rectangle {
  const inset = Math.max(0, Math.min(width, height) - MIN_LABEL_HEIGHT) / 2;
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** A line counts as centered unless more lines share its left edge than its center. */
function isCenteredAmong(box: Rectangle, boxes: Rectangle[]): boolean {
  const countAlignedBoxes = (getX: (other: Rectangle) => number): number =>
    boxes.filter((other) => Math.abs(getX(other) - getX(box)) < 1.5 * box.height).length;
  return countAlignedBoxes(getCenterX) >= countAlignedBoxes(({ x }) => x);
}

/** Leaves out the shapes that are wider than the view, and shifts the others into it. */
function listShapesInView(line: PrintedLine, viewWidth: number): LabelShape[] {
  const left = Math.max(line.box.x, LABEL_PADDING.horizontal);
  const right = Math.min(line.box.x + line.box.width, viewWidth - LABEL_PADDING.horizontal);
  const box = { ...line.box, x: left, width: right - left };

  return listLabelShapes({ ...line, box }).flatMap((shape) => {
    const maxX = viewWidth - shape.bounds.width;
    if (maxX < 0) return [];
    const x = Math.min(Math.max(shape.bounds.x, 0), maxX);
    return { ...shape, bounds: { ...shape.bounds, x } };
  });
}

function findLabel(line: PrintedLine, obstacles: Rectangle[], viewSize: Size): Label | null {
  const { box, ...content } = line;
  const isVertical = isVerticalBox(box);
  const shapes = isVertical
    ? listShapesInView({ ...line, box: swapAxes(box) }, viewSize.height).map((shape) => ({
        ...shape,
        bounds: swapAxes(shape.bounds),
      }))
    : listShapesInView(line, viewSize.width);
  const shape = shapes.find(({ bounds }) => !obstacles.some((other) => hasOverlap(bounds, other)));
  return shape ? { ...content, ...shape, isVertical } : null;
}

export function layOutLabels(
  { frameSize, lines }: Pick<Overlay, 'frameSize' | 'lines'>,
  viewSize: Size,
): LabelLayout {
  const frameBounds = getAspectFillBounds(frameSize, viewSize);
  const visibleLines = lines
    .map((line) => ({ ...line, box: projectRegion(line.boundingBox, frameBounds) }))
    .filter(({ box }) => {
      const center = { x: getCenterX(box), y: box.y + box.height / 2, width: 0, height: 0 };
      return hasOverlap(center, { x: 0, y: 0, ...viewSize });
    })
    .sort((first, second) => getLayoutOrder(first.box) - getLayoutOrder(second.box));
  const boxes = visibleLines.map(({ box }) => box);

  // A line's obstacle is its print at first, and its label once it has one.
  const obstacles = boxes.map(getInnerBox);
  const layout: LabelLayout = { labels: [], omittedCount: 0 };
  for (const [index, { source, target, box }] of visibleLines.entries()) {
    if (target === null) continue;
    const line = { source, target, box, isCentered: isCenteredAmong(box, boxes) };
    const label = findLabel(line, obstacles.toSpliced(index, 1), viewSize);
    if (label) {
      layout.labels.push(label);
      obstacles[index] = label.bounds;
    } else {
      layout.omittedCount += 1;
    }
  }
  return layout;
}
