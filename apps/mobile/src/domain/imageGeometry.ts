import type { BoundingBox } from '@/api/generated';

export type Size = { width: number; height: number };
export type Rectangle = Size & { x: number; y: number };

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns where `content` lies when it is centered and scaled to cover all of `viewport`. */
export function getAspectFillBounds(content: Size, viewport: Size): Rectangle {
  const scale = Math.max(viewport.width / content.width, viewport.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height };
}

/** Returns the smallest box that contains all of `boxes`, which must not be empty. */
export function getEnclosingBox(boxes: BoundingBox[]): BoundingBox {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function hasHorizontalOverlap(first: Rectangle, second: Rectangle): boolean {
  return first.x < second.x + second.width && second.x < first.x + first.width;
}

function isAbove(upper: Rectangle, lower: Rectangle): boolean {
  return (
    hasHorizontalOverlap(upper, lower) &&
    upper.y + upper.height / 2 < lower.y &&
    upper.y + upper.height < lower.y + lower.height
  );
}

/** Cuts stacked lines at the middle of their overlap. The boxes of tilted text often overlap. */
export function separateLines(lines: Rectangle[]): Rectangle[] {
  const getBoundary = (upper: Rectangle, lower: Rectangle): number =>
    (upper.y + upper.height + lower.y) / 2;
  return lines.map((line) => {
    const linesAbove = lines.filter((other) => isAbove(other, line));
    const linesBelow = lines.filter((other) => isAbove(line, other));
    const top = Math.max(line.y, ...linesAbove.map((upper) => getBoundary(upper, line)));
    const bottom = Math.min(
      line.y + line.height,
      ...linesBelow.map((lower) => getBoundary(line, lower)),
    );
    return { ...line, y: top, height: bottom - top };
  });
}

const MAX_MAGNIFICATION = 2;

/**
 * Returns where to draw the image and `region` so that `region` is centered in `viewport` and takes
 * up at most `maxShare` of its width and height.
 */
export function frameRegion(
  imageSize: Size,
  region: BoundingBox,
  viewport: Size,
  maxShare: Size,
): { image: Rectangle; region: Rectangle } {
  const scale = Math.min(
    (viewport.width * maxShare.width) / (region.width * imageSize.width),
    (viewport.height * maxShare.height) / (region.height * imageSize.height),
    MAX_MAGNIFICATION,
  );
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const x = viewport.width / 2 - (region.x + region.width / 2) * width;
  const y = viewport.height / 2 - (region.y + region.height / 2) * height;
  const image = { x, y, width, height };
  return { image, region: projectRegion(region, image) };
}

/** Converts `region` from fractions of an image to the coordinates in which `image` is drawn. */
export function projectRegion(region: BoundingBox, image: Rectangle): Rectangle {
  return {
    x: image.x + region.x * image.width,
    y: image.y + region.y * image.height,
    width: region.width * image.width,
    height: region.height * image.height,
  };
}
