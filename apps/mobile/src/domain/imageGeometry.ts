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

/** The share of the viewport that a framed region may take up. The rest shows its surroundings. */
const MAX_REGION_SHARE = { width: 0.82, height: 0.6 };
const MAX_MAGNIFICATION = 2;

/** Returns where to draw the image and `region` so that `region` is centered in `viewport`. */
export function frameRegion(
  imageSize: Size,
  region: BoundingBox,
  viewport: Size,
): { image: Rectangle; region: Rectangle } {
  const scale = Math.min(
    (viewport.width * MAX_REGION_SHARE.width) / (region.width * imageSize.width),
    (viewport.height * MAX_REGION_SHARE.height) / (region.height * imageSize.height),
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
