/** Isolates the text that could be on one card, in a photo that also shows something else. */
import type { BoundingBox, TextLine } from '@/api/generated';

/** How far a card extends from one of its lines: along it in characters, across it in lines. */
const MARGIN_CHARACTER_COUNT = 20;
const MARGIN_LINE_COUNT = 14;
/** Bounds the time spent on a page with an anchor in every line. */
const MAX_REGION_COUNT = 20;

function getRegionBounds({ text, boundingBox }: TextLine): BoundingBox {
  const { x, y, width, height } = boundingBox;
  const lengthRatio = MARGIN_CHARACTER_COUNT / text.length;
  const isVertical = height > 2 * width;
  const marginX = width * (isVertical ? MARGIN_LINE_COUNT : lengthRatio);
  const marginY = height * (isVertical ? lengthRatio : MARGIN_LINE_COUNT);
  return {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  };
}

export function doBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** Returns the lines within a card's extent of each line for which `isAnchor` is true. */
export function listCardRegions(
  lines: TextLine[],
  isAnchor: (text: string) => boolean,
): TextLine[][] {
  return lines
    .filter(({ text }) => isAnchor(text))
    .slice(0, MAX_REGION_COUNT)
    .map(getRegionBounds)
    .map((bounds) => lines.filter(({ boundingBox }) => doBoxesIntersect(bounds, boundingBox)));
}
