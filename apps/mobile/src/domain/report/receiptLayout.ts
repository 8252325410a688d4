/** Arranges the receipt photos on the report's pages, each large enough to read on paper. */
import { fitSize, type Rectangle, type Size } from '../imageGeometry';
import type { ReceiptPhoto, ReportEntry } from './expenseReport';

const TILES_PER_PAGE = 4;
/** The area for a photo on a quarter of a page. */
const QUARTER_PAGE_SIZE_MM = { width: 88, height: 104 };
/** About 6 pt. */
const MIN_LINE_HEIGHT_MM = 2;
const MAX_WHOLE_ASPECT_RATIO = 2.5;
const MAX_SECTION_ASPECT_RATIO = 1.5;
/** As a fraction of the photo's width. It exceeds a line's height, so each line is whole once. */
const SECTION_OVERLAP = 0.12;

/** A photo, or one of the `sectionCount` horizontal sections of a long one. */
export type ReceiptTile = {
  entry: ReportEntry;
  photo: ReceiptPhoto;
  sectionIndex: number;
  sectionCount: number;
  isFullPage: boolean;
  /** Counts from 1 through all tiles of `entry`. */
  partNumber: number;
  partCount: number;
};

function countSections({ width, height }: Size): number {
  const aspectRatio = height / width;
  return aspectRatio > MAX_WHOLE_ASPECT_RATIO
    ? Math.ceil(aspectRatio / MAX_SECTION_ASPECT_RATIO)
    : 1;
}

function hasSmallText(photo: ReceiptPhoto): boolean {
  const printedHeightMm = fitSize(photo, QUARTER_PAGE_SIZE_MM).height;
  return photo.lineHeight !== null && photo.lineHeight * printedHeightMm < MIN_LINE_HEIGHT_MM;
}

function listTiles(entry: ReportEntry): ReceiptTile[] {
  return entry.photos
    .flatMap((photo) => {
      const sectionCount = countSections(photo);
      const isFullPage = sectionCount === 1 && hasSmallText(photo);
      return Array.from({ length: sectionCount }, (_, sectionIndex) => {
        return { entry, photo, sectionIndex, sectionCount, isFullPage };
      });
    })
    .map((tile, index, tiles) => ({ ...tile, partNumber: index + 1, partCount: tiles.length }));
}

/** Returns the tiles of each page, in the order of `entries`. */
export function layOutReceiptPages(entries: ReportEntry[]): ReceiptTile[][] {
  const pages: ReceiptTile[][] = [];
  for (const tile of entries.flatMap(listTiles)) {
    const page = pages.at(-1);
    const hasRoom = page && page.length < TILES_PER_PAGE && !page[0]?.isFullPage;
    if (hasRoom && !tile.isFullPage) page.push(tile);
    else pages.push([tile]);
  }
  return pages;
}

/** Returns the tile's part of an image of the given size, in whole pixels. */
export function getSectionCrop(
  { sectionIndex, sectionCount }: Pick<ReceiptTile, 'sectionIndex' | 'sectionCount'>,
  { width, height }: Size,
): Rectangle {
  const overlap = width * SECTION_OVERLAP;
  const stride = (height - overlap) / sectionCount;
  const y = Math.round(sectionIndex * stride);
  return { x: 0, y, width, height: Math.round((sectionIndex + 1) * stride + overlap) - y };
}
