import type { LocalDate } from '@/api/generated';
import type { Size } from '@/domain/imageGeometry';
import { toLocalDate } from '@/domain/localTime';
import type { ExpenseReport, ReportEntry, ReportOptions } from '@/domain/report/expenseReport';
import { getPaperSize, paginateSections } from '@/domain/report/pagination';
import { layOutReceiptPages, type ReceiptTile } from '@/domain/report/receiptLayout';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/appServices';
import { type Html, html } from './html';
import { renderReceiptPage, type TileImages } from './receiptPage';
import { getContentSize, renderStyleSheet } from './styles';
import { listSummarySections } from './summarySections';

/** Everything about the PDF but its images. */
export type ReportDocument = {
  report: ExpenseReport;
  includesNotes: boolean;
  createdOn: LocalDate;
  paperSize: Size;
  receiptPages: ReceiptTile[][];
};

export function createReportDocument(
  { clock, locale }: Pick<AppServices, 'clock' | 'locale'>,
  report: ExpenseReport,
  { includesPhotos, includesNotes }: ReportOptions,
): ReportDocument {
  return {
    report,
    includesNotes,
    createdOn: toLocalDate(clock.getNow()),
    paperSize: getPaperSize(locale.regionCode),
    receiptPages: includesPhotos ? layOutReceiptPages(report.entries) : [],
  };
}

function renderSummaryPages(
  document: ReportDocument,
  getReceiptPageNumber: (entry: ReportEntry) => number | null,
): Html[] {
  const { width, height } = getContentSize(document.paperSize);
  const sections = listSummarySections({ ...document, contentWidth: width, getReceiptPageNumber });
  return paginateSections(sections, height).map((blocks) => html`${blocks}`);
}

/** The receipts' page numbers follow from this count, and change no row's height. */
function countSummaryPages(document: ReportDocument): number {
  return renderSummaryPages(document, () => null).length;
}

export function countPages(document: ReportDocument): number {
  return countSummaryPages(document) + document.receiptPages.length;
}

function renderPage(
  content: Html,
  tag: string | null,
  pageNumber: number,
  pageCount: number,
): Html {
  const credits = [tag, i18n.t('report.pdf.madeWith')].filter(Boolean).join(' · ');
  return html`<section class="page">
    <main>${content}</main>
    <footer class="split">
      <p class="clipped"><small>${credits}</small></p>
      <p><small>${i18n.t('report.pdf.pageNumber', { pageNumber, pageCount })}</small></p>
    </footer>
  </section>`;
}

export function renderReportHtml(document: ReportDocument, images: TileImages): string {
  const { report, receiptPages, paperSize } = document;
  const firstReceiptPageNumber = countSummaryPages(document) + 1;
  const summaryPages = renderSummaryPages(document, (entry) => {
    const index = receiptPages.findIndex((tiles) => tiles.some((tile) => tile.entry === entry));
    return index === -1 ? null : firstReceiptPageNumber + index;
  });
  const pages = [
    ...summaryPages,
    ...receiptPages.map((tiles) => renderReceiptPage(report, tiles, images)),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <title>${i18n.t('report.title')}</title>
        ${renderStyleSheet(paperSize)}
      </head>
      <body>
        ${pages.map((content, index) => renderPage(content, report.tag, index + 1, pages.length))}
      </body>
    </html>`.chunks.join('');
}
