import type { ReportEntry } from '@/domain/report/expenseReport';
import { getSectionCrop, type ReceiptTile } from '@/domain/report/receiptLayout';
import type { AppServices } from '@/services/appServices';
import { getReportFileName } from './fileName';
import type { TileImages } from './markup/receiptPage';
import { renderReportHtml, type ReportDocument } from './markup/reportDocument';

/** Leaves room for the text and its fonts in a PDF of 20 MB. */
const IMAGE_BUDGET_BYTES = 18_000_000;
const JPEG_QUALITY = 0.6;
const MAX_LONG_EDGE_PX = 1600;
/** A smaller receipt is unreadable, so a report with very many exceeds the budget instead. */
const MIN_LONG_EDGE_PX = 700;
/** A JPEG shrinks less than its pixel count, so each retry aims below the limit. */
const RETRY_SCALE = 0.92;
const FULL_PAGE_BUDGET_WEIGHT = 2;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

type PrintServices = Pick<AppServices, 'fileStore' | 'imageEditor' | 'pdfPrinter'>;

export type PdfProgress = { completedPhotoCount: number; photoCount: number };

type PrintControls = { signal: AbortSignal; onProgress: (progress: PdfProgress) => void };

export class UnreadableReceiptError extends Error {
  constructor(
    readonly entry: ReportEntry,
    cause: unknown,
  ) {
    super(`the receipt of entry ${entry.number} cannot be rendered`, { cause });
  }
}

function getBudgetWeight({ isFullPage }: ReceiptTile): number {
  return isFullPage ? FULL_PAGE_BUDGET_WEIGHT : 1;
}

function getByteCount(base64: string): number {
  return base64.length * BYTES_PER_BASE64_CHARACTER;
}

/** Returns the tile as a Base64 JPEG, downscaled until it has at most `maxByteCount` bytes. */
async function encodeTile(
  { fileStore, imageEditor }: PrintServices,
  tile: ReceiptTile,
  maxByteCount: number,
): Promise<string> {
  const uri = fileStore.getUri(tile.photo.path);
  const crop =
    tile.sectionCount > 1 ? getSectionCrop(tile, await imageEditor.measureImage(uri)) : undefined;
  let maxLongEdge = MAX_LONG_EDGE_PX;
  for (;;) {
    const image = await imageEditor.renderJpeg(uri, { crop, maxLongEdge, quality: JPEG_QUALITY });
    const base64 = await fileStore
      .readBase64(image.uri)
      .finally(() => fileStore.deleteTemporaryFile(image.uri));
    if (getByteCount(base64) <= maxByteCount || maxLongEdge === MIN_LONG_EDGE_PX) return base64;

    const scale = Math.sqrt(Math.max(0, maxByteCount) / getByteCount(base64)) * RETRY_SCALE;
    const longEdge = Math.max(image.width, image.height);
    maxLongEdge = Math.max(MIN_LONG_EDGE_PX, Math.floor(longEdge * scale));
  }
}

/** Holds one bitmap at a time, and passes the bytes that a tile does not need on to the rest. */
async function encodeTiles(
  services: PrintServices,
  tiles: ReceiptTile[],
  { signal, onProgress }: PrintControls,
): Promise<TileImages> {
  const images: TileImages = new Map();
  let remainingByteCount = IMAGE_BUDGET_BYTES;
  let remainingWeight = tiles.reduce((sum, tile) => sum + getBudgetWeight(tile), 0);
  for (const tile of tiles) {
    if (signal.aborted) break;
    onProgress({ completedPhotoCount: images.size, photoCount: tiles.length });
    const maxByteCount = (remainingByteCount * getBudgetWeight(tile)) / remainingWeight;
    const base64 = await encodeTile(services, tile, maxByteCount).catch((error: unknown) => {
      throw new UnreadableReceiptError(tile.entry, error);
    });
    images.set(tile, base64);
    remainingByteCount -= getByteCount(base64);
    remainingWeight -= getBudgetWeight(tile);
  }
  return images;
}

/** Returns the URI of the temporary PDF, or null once `controls.signal` has aborted. */
export async function printPdf(
  services: PrintServices,
  document: ReportDocument,
  controls: PrintControls,
): Promise<string | null> {
  const images = await encodeTiles(services, document.receiptPages.flat(), controls);
  if (controls.signal.aborted) return null;

  controls.onProgress({ completedPhotoCount: images.size, photoCount: images.size });
  const uri = await services.pdfPrinter.printToFile({
    name: getReportFileName(document.report, 'pdf'),
    html: renderReportHtml(document, images),
    paperSize: document.paperSize,
  });
  if (!controls.signal.aborted) return uri;
  // Neither platform can interrupt its print engine.
  await services.fileStore.deleteTemporaryFile(uri);
  return null;
}
