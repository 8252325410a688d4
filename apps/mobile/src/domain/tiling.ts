/** A very tall screenshot is unreadable once downscaled, so its text is recognized in tiles. */
import type { TextLine } from '@/api/generated';
import type { Rectangle, Size } from './imageGeometry';

const MIN_TILED_ASPECT_RATIO = 3;
const MIN_TILED_HEIGHT_PX = 2400;
const TILE_HEIGHT_PX = 1600;
/** Higher than any line of text, so that each line is whole in at least one tile. */
const TILE_OVERLAP_PX = 240;

export function needsTiling({ width, height }: Size): boolean {
  return height >= MIN_TILED_HEIGHT_PX && height / width >= MIN_TILED_ASPECT_RATIO;
}

export function splitIntoTiles({ width, height }: Size): Rectangle[] {
  const tiles: Rectangle[] = [];
  for (let y = 0; y + TILE_OVERLAP_PX < height; y += TILE_HEIGHT_PX - TILE_OVERLAP_PX) {
    tiles.push({ x: 0, y, width, height: Math.min(TILE_HEIGHT_PX, height - y) });
  }
  return tiles;
}

/**
 * Maps the `lines` of `tile` to fractions of the whole image. Each tile keeps the lines that are
 * centered on its side of an overlap, so every line is reported once.
 */
export function mapTileLines(lines: TextLine[], tile: Rectangle, imageHeight: number): TextLine[] {
  const tileBottom = tile.y + tile.height;
  const minCenterY = tile.y === 0 ? 0 : tile.y + TILE_OVERLAP_PX / 2;
  const maxCenterY = tileBottom === imageHeight ? imageHeight : tileBottom - TILE_OVERLAP_PX / 2;

  return lines.flatMap((line) => {
    const top = tile.y + line.boundingBox.y * tile.height;
    const height = line.boundingBox.height * tile.height;
    const centerY = top + height / 2;
    if (centerY < minCenterY || centerY >= maxCenterY) return [];
    const boundingBox = { ...line.boundingBox, y: top / imageHeight, height: height / imageHeight };
    return { ...line, boundingBox };
  });
}
