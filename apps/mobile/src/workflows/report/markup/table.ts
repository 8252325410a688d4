import type { Block } from '@/domain/report/pagination';
import { type Html, html } from './html';
import { LINE_HEIGHT, ROW_PADDING } from './styles';

const TABLE_HEADER_HEIGHT = 70;
const ROW_BORDER_WIDTH = 1;

export type Column = { label: string; width: number; isAmount?: boolean };

/** The element has exactly the height that the pagination counts, whatever the phone's fonts. */
export function createBlock(height: number, content: Html): Block<Html> {
  return { height, content: html`<div class="end" style="height: ${height}px">${content}</div>` };
}

function renderCells(columns: Column[], cells: (string | Html)[]): Html[] {
  return columns.map(
    ({ width, isAmount }, index) =>
      html`<div class="${isAmount ? 'amount' : ''}" style="width: ${width}px">
        ${cells[index] ?? ''}
      </div>`,
  );
}

export function createTableHeader(title: string, columns: Column[]): Block<Html> {
  const labels = columns.map(({ label }) => label);
  return createBlock(
    TABLE_HEADER_HEIGHT,
    html`<h2>${title}</h2>
      <div class="row head">${renderCells(columns, labels)}</div>`,
  );
}

/** `lineCount` is that of the tallest cell. */
export function createTableRow(
  columns: Column[],
  cells: (string | Html)[],
  lineCount = 1,
): Block<Html> {
  const height = lineCount * LINE_HEIGHT + 2 * ROW_PADDING + ROW_BORDER_WIDTH;
  return createBlock(height, html`<div class="row">${renderCells(columns, cells)}</div>`);
}
