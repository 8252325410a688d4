import type { BoundingBox } from '@/api/generated';
import type { Rectangle } from '@/domain/imageGeometry';

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Clips a rectangle in fractions to the image. Recognizers report boxes that cross its edges. */
export function clipBoundingBox({ x, y, width, height }: Rectangle): BoundingBox {
  const left = clampFraction(x);
  const top = clampFraction(y);
  return {
    x: left,
    y: top,
    width: clampFraction(x + width) - left,
    height: clampFraction(y + height) - top,
  };
}
