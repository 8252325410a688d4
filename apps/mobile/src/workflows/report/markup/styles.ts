/** The PDF's lengths, in CSS pixels, and its style sheet. Paper has no dark theme. */
import type { Size } from '@/domain/imageGeometry';
import type { Html } from './html';

const PIXELS_PER_POINT = 96 / 72;
/** Keeps a print engine's rounding from spilling a page onto a second sheet. */
const PAGE_HEIGHT_TOLERANCE = 4;
const PAGE_MARGIN = 52;
const FOOTER_HEIGHT = 36;

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const ROW_PADDING = 6;

function getPageSize({ width, height }: Size): Size {
  return {
    width: Math.floor(width * PIXELS_PER_POINT),
    height: Math.floor(height * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE,
  };
}

/** Returns the area of a page inside its margins and above its footer. */
export function getContentSize(paperSize: Size): Size {
  const { width, height } = getPageSize(paperSize);
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT };
}

/** A page is as wide as the paper in Chromium. WebKit, whose pixel is larger, shrinks it to fit. */
export function renderStyleSheet(paperSize: Size): Html {
  const page = getPageSize(paperSize);
  const content = getContentSize(paperSize);
  const markup = `<style>
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0 }
    body {
      color: #2a2530; background: #fff; white-space: nowrap;
      font: ${FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, Inter, sans-serif;
      -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact;
    }
    b { font-weight: 600 }
    small { color: #57515e; font-size: 10px; line-height: 1 }
    h1 { font-size: 26px; line-height: 32px; letter-spacing: -0.5px }
    h2 { font-size: 14px; line-height: 20px }
    .page { width: ${page.width}px; height: ${page.height}px; padding: ${PAGE_MARGIN}px; overflow: hidden }
    .page + .page { page-break-before: always }
    main { height: ${content.height}px }
    footer { margin-top: 14px; padding-top: 7px; border-top: 1px solid #d4d1d8 }
    .split { display: flex; justify-content: space-between; gap: 28px }
    .clipped { min-width: 0; overflow: hidden; text-overflow: ellipsis }
    .amount { text-align: right; font-variant-numeric: tabular-nums }
    .end { display: flex; flex-direction: column; justify-content: flex-end }

    .subtitle { color: #57515e; font-size: 14px; line-height: 20px }
    .grand-total { font-size: 24px; line-height: 32px; font-weight: 700; letter-spacing: -0.4px }
    .facts { padding: 12px 18px; background: #f4f3f5; font-size: 12px; line-height: 18px }
    .row { display: flex; height: 100%; padding-top: ${ROW_PADDING}px; border-bottom: 1px solid #d4d1d8 }
    .row > div { flex: none }
    .row.head { height: 28px; border-color: #2a2530; color: #57515e; font-size: 10px; font-weight: 600 }
    .signature { flex: 1; padding: 4px 48px 0 0; border-top: 1px solid #2a2530 }

    .receipts { display: flex; flex-direction: column; height: 100% }
    .receipts > header { align-items: baseline; padding-bottom: 8px; border-bottom: 1px solid #2a2530 }
    .tiles { flex: 1; min-height: 0; display: grid; grid-template: repeat(2, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr)); gap: 16px; padding-top: 16px }
    figure { display: flex; flex-direction: column; border: 1px solid #d4d1d8 }
    figure.full-page { grid-area: 1 / 1 / 3 / 3 }
    figcaption { display: flex; align-items: center; gap: 10px; padding: 8px 10px }
    figcaption > .clipped { flex: 1 }
    .number { flex: none; min-width: 28px; padding: 0 4px; border: 1px solid #2a2530; font-size: 13px; line-height: 26px; text-align: center }
    .photo { flex: 1; position: relative; background: #eceaee }
    img { position: absolute; width: 100%; height: 100%; object-fit: contain }
  </style>`;
  return { chunks: [markup] };
}
