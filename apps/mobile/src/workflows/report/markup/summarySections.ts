/** The report's first pages: the numbered expenses, the totals and the signatures. */
import { code as findCurrency } from 'currency-codes';

import type { LocalDate } from '@/api/generated';
import {
  type CurrencyTotal,
  type ExpenseReport,
  getNetAmount,
  hasReceipt,
  type ReportEntry,
} from '@/domain/report/expenseReport';
import { type Block, type Section, wrapText } from '@/domain/report/pagination';
import { estimateTextWidth } from '@/domain/translation/textMetrics';
import { getMerchantName } from '@/i18n/expenseText';
import { formatAmount, formatDate, formatDateRange } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { type Html, html } from './html';
import { FONT_SIZE, LINE_HEIGHT } from './styles';
import { type Column, createBlock, createTableHeader, createTableRow } from './table';

const { t } = i18n;

const UNKNOWN_AMOUNT = '–';
const COLUMN_GAP = 12;
const MIN_AMOUNT_WIDTH = 58;
const TOTAL_COLUMN_WIDTH = 110;
const MAX_HEADING_CURRENCY_COUNT = 2;
const MAX_CATEGORY_CURRENCY_COUNT = 5;
/** A longer row continues in further rows, so that no row is taller than a page. */
const MAX_ROW_LINE_COUNT = 20;
const HEADING = { height: 112, tagLineHeight: 20, tagWidthEm: 22 };
const SIGNATURES_HEIGHT = 76;
const NO_HEADER: Block<Html> = { height: 0, content: html`` };

type SummaryInput = {
  report: ExpenseReport;
  includesNotes: boolean;
  createdOn: LocalDate;
  contentWidth: number;
  /** Returns null for an entry whose photos are not in the PDF. */
  getReceiptPageNumber: (entry: ReportEntry) => number | null;
};

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function formatOptionalAmount(amount: string | null, currency: string): string {
  return amount === null ? UNKNOWN_AMOUNT : formatAmount(amount, currency);
}

/** Gives the column at `index` the width that the others leave. */
function stretchColumn(columns: Column[], index: number, tableWidth: number): Column[] {
  const freeWidth = columns.reduce((width, column) => width - column.width, tableWidth);
  return columns.map((column, columnIndex) =>
    columnIndex === index ? { ...column, width: column.width + freeWidth } : column,
  );
}

function createHeading({ report, createdOn }: SummaryInput): Section<Html> {
  const { entries, currencyTotals, tag } = report;
  const tagLines = wrapText(tag ?? '', HEADING.tagWidthEm);
  const totals = currencyTotals.length <= MAX_HEADING_CURRENCY_COUNT ? currencyTotals : [];
  const counts = { expenseCount: entries.length, receiptCount: entries.filter(hasReceipt).length };
  const facts = [
    [t('report.period.heading'), formatDateRange(report)],
    [t('report.pdf.created'), formatDate(createdOn, 'd MMMM yyyy')],
    [t('report.pdf.expenses'), t('report.pdf.receiptCount', counts)],
  ] as const;
  const content = html`<div class="split" style="flex: 1">
      <div style="flex: 1">
        <h1>${t('report.title')}</h1>
        ${tagLines.map((line) => html`<p class="subtitle">${line}</p>`)}
      </div>
      ${totals.map(
        ({ currency, total }) =>
          html`<div class="amount">
            <small>${t('report.pdf.currencyTotal', { currency })}</small>
            <p class="grand-total">${formatAmount(total, currency)}</p>
          </div>`,
      )}
    </div>
    <div class="split facts">
      ${facts.map(([label, value]) => html`<p><small>${label}</small><br /><b>${value}</b></p>`)}
    </div>`;
  const height = HEADING.height + Math.max(1, tagLines.length) * HEADING.tagLineHeight;
  return { header: NO_HEADER, rows: [createBlock(height, content)] };
}

function renderReceiptCell(entry: ReportEntry, pageNumber: number | null): Html | string {
  if (!hasReceipt(entry)) return html`<b>${t('report.pdf.noReceipt')}</b>`;
  if (pageNumber === null) return t('report.pdf.receiptNotIncluded');
  return t('report.pdf.receiptPage', { pageNumber });
}

function createExpenseTable(input: SummaryInput): Section<Html> {
  const { report, includesNotes, contentWidth, getReceiptPageNumber } = input;
  const amountWidth = report.entries.reduce((width, { amount, currency }) => {
    const textWidth = estimateTextWidth(formatAmount(amount, currency)) * FONT_SIZE;
    return Math.max(width, Math.ceil(textWidth) + COLUMN_GAP);
  }, MIN_AMOUNT_WIDTH);
  const merchantIndex = 2;
  const columns = stretchColumn(
    [
      { label: t('report.columns.number'), width: 34 },
      { label: t('report.columns.date'), width: 76 },
      { label: t('report.columns.merchant'), width: 0 },
      { label: t('report.columns.category'), width: 58 },
      { label: t('report.columns.receipt'), width: 56 },
      { label: t('report.columns.currency'), width: 46 },
      { label: t('report.columns.net'), width: amountWidth, isAmount: true },
      { label: t('report.columns.tax'), width: amountWidth, isAmount: true },
      { label: t('report.columns.total'), width: amountWidth, isAmount: true },
    ],
    merchantIndex,
    contentWidth,
  );
  const [merchantWidth = 0, ...laterWidths] = columns
    .slice(merchantIndex)
    .map(({ width }) => width);
  // A tag or note is below the first line, so it can run on under the later columns.
  const detailWidth = laterWidths.reduce((sum, width) => sum + width, merchantWidth);

  function createRows(entry: ReportEntry): Block<Html>[] {
    const { number, date, category, currency, amount, tax, tag, note } = entry;

    const details = [report.tag === null && tag, includesNotes && note].filter(Boolean).join(' · ');
    const lines = [
      ...wrapText(getMerchantName(entry), (merchantWidth - COLUMN_GAP) / FONT_SIZE).map(
        (line) => html`<p><b>${line}</b></p>`,
      ),
      ...wrapText(details, detailWidth / FONT_SIZE).map(
        (line) => html`<p><small>${line}</small></p>`,
      ),
    ];
    return splitIntoChunks(lines, MAX_ROW_LINE_COUNT).map((rowLines, index) => {
      const textCell = html`${rowLines}`;
      if (index > 0) return createTableRow(columns, ['', '', textCell], rowLines.length);
      const cells = [
        html`<b>${number}</b>`,
        formatDate(date, 'd MMM yyyy'),
        textCell,
        t(`options.${category}`),
        renderReceiptCell(entry, getReceiptPageNumber(entry)),
        currency,
        formatOptionalAmount(getNetAmount(amount, tax), currency),
        formatOptionalAmount(tax, currency),
        html`<b>${formatAmount(amount, currency)}</b>`,
      ];
      return createTableRow(columns, cells, rowLines.length);
    });
  }

  return {
    header: createTableHeader(t('report.pdf.expenses'), columns),
    rows: report.entries.flatMap(createRows),
  };
}

function createCurrencyTable({ report, contentWidth }: SummaryInput): Section<Html> {
  const amountColumns = (['expenseCount', 'net', 'tax', 'total'] as const).map((name) => {
    return { label: t(`report.columns.${name}`), width: TOTAL_COLUMN_WIDTH, isAmount: true };
  });
  const nameColumn = { label: t('report.columns.currency'), width: 0 };
  const columns = stretchColumn([nameColumn, ...amountColumns], 0, contentWidth);
  const rows = report.currencyTotals.map(({ currency, expenseCount, net, tax, total }) =>
    createTableRow(columns, [
      html`<b>${currency}</b>&ensp;${findCurrency(currency)?.currency ?? ''}`,
      String(expenseCount),
      formatOptionalAmount(net, currency),
      formatOptionalAmount(tax, currency),
      html`<b>${formatAmount(total, currency)}</b>`,
    ]),
  );
  return { header: createTableHeader(t('report.pdf.totalsByCurrency'), columns), rows };
}

function createFootnote({ entries }: ExpenseReport): Section<Html> {
  const hasUnknownTax = entries.some(({ tax }) => tax === null);
  const content = html`<p>
    <small
      >${t('report.pdf.notConverted')} ${hasUnknownTax ? t('report.pdf.unknownTax') : ''}</small
    >
  </p>`;
  return { header: NO_HEADER, rows: [createBlock(LINE_HEIGHT + COLUMN_GAP, content)] };
}

function createCategoryTable(currencyTotals: CurrencyTotal[], contentWidth: number): Section<Html> {
  const amountColumns = currencyTotals.map(({ currency }) => {
    return { label: currency, width: TOTAL_COLUMN_WIDTH, isAmount: true };
  });
  const nameColumn = { label: t('report.columns.category'), width: 0 };
  const columns = stretchColumn([nameColumn, ...amountColumns], 0, contentWidth);
  const categories = new Set(
    currencyTotals.flatMap(({ categoryTotals }) => categoryTotals.map(({ category }) => category)),
  );
  const rows = [...categories].map((category) => {
    const amounts = currencyTotals.map(({ currency, categoryTotals }) => {
      const total = categoryTotals.find((candidate) => candidate.category === category)?.total;
      return total === undefined ? '' : formatAmount(total, currency);
    });
    return createTableRow(columns, [t(`options.${category}`), ...amounts]);
  });
  return { header: createTableHeader(t('report.pdf.totalsByCategory'), columns), rows };
}

function createSignatures(): Section<Html> {
  const lines = [t('report.pdf.submittedBy'), t('report.pdf.approvedBy')].map(
    (label) =>
      html`<div class="split signature">
        <small>${label}</small><small>${t('report.columns.date')}</small>
      </div>`,
  );
  const content = html`<div class="split">${lines}</div>`;
  return { header: NO_HEADER, rows: [createBlock(SIGNATURES_HEIGHT, content)] };
}

/** Keeps `sections` on one page, so they must be short. */
function joinSections(sections: Section<Html>[]): Section<Html> {
  const blocks = sections.flatMap(({ header, rows }) => [header, ...rows]);
  const height = blocks.reduce((sum, block) => sum + block.height, 0);
  const content = html`${blocks.map((block) => block.content)}`;
  return { header: NO_HEADER, rows: [{ height, content }] };
}

export function listSummarySections(input: SummaryInput): Section<Html>[] {
  const { report, contentWidth } = input;
  const categoryTables = splitIntoChunks(report.currencyTotals, MAX_CATEGORY_CURRENCY_COUNT).map(
    (totals) => createCategoryTable(totals, contentWidth),
  );
  return [
    createHeading(input),
    createExpenseTable(input),
    createCurrencyTable(input),
    createFootnote(report),
    ...categoryTables.slice(0, -1),
    // Nobody signs an otherwise empty page.
    joinSections([...categoryTables.slice(-1), createSignatures()]),
  ];
}
