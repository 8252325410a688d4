import type { ExpenseReport } from '@/domain/report/expenseReport';
import type { ReceiptTile } from '@/domain/report/receiptLayout';
import { getMerchantName } from '@/i18n/expenseText';
import { formatAmount, formatDate, formatDateRange, formatMoney } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { type Html, html } from './html';

const { t } = i18n;

/** The JPEG of each tile, in Base64. */
export type TileImages = Map<ReceiptTile, string>;

function renderTile(tile: ReceiptTile, base64: string): Html {
  const { entry, isFullPage, partNumber, partCount } = tile;
  const { number, date, category, amount, currency, tax } = entry;
  const details = [
    formatDate(date, 'd MMM yyyy'),
    partCount > 1
      ? t('report.pdf.receiptPart', { partNumber, partCount })
      : t(`options.${category}`),
  ];
  const taxText = tax && t('report.pdf.receiptTax', { amount: formatAmount(tax, currency) });
  // Base64 holds no markup, and escaping it would scan megabytes.
  const source: Html = { chunks: ['data:image/jpeg;base64,', base64] };
  return html`<figure class="${isFullPage ? 'full-page' : ''}">
    <figcaption>
      <b class="number">${number}</b>
      <p class="clipped">
        <b>${getMerchantName(entry)}</b><br /><small>${details.join(' · ')}</small>
      </p>
      <p class="amount">
        <b>${formatMoney(amount, currency)}</b><br /><small>&nbsp;${taxText ?? ''}</small>
      </p>
    </figcaption>
    <div class="photo"><img src="${source}" /></div>
  </figure>`;
}

export function renderReceiptPage(
  report: ExpenseReport,
  tiles: ReceiptTile[],
  images: TileImages,
): Html {
  const numbers = tiles.map(({ entry }) => entry.number);
  const [firstNumber, lastNumber] = [Math.min(...numbers), Math.max(...numbers)];
  const title =
    firstNumber === lastNumber
      ? t('report.pdf.receipt', { number: firstNumber })
      : t('report.pdf.receipts', { firstNumber, lastNumber });
  return html`<div class="receipts">
    <header class="split">
      <h2>${title}</h2>
      <p>${t('report.title')} · ${formatDateRange(report)}</p>
    </header>
    <div class="tiles">${tiles.map((tile) => renderTile(tile, images.get(tile) ?? ''))}</div>
  </div>`;
}
