import { unparse } from 'papaparse';

import {
  type ExpenseReport,
  hasReceipt,
  type ReportEntry,
  type ReportOptions,
} from '@/domain/report/expenseReport';
import type { DeviceLocale } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/appServices';
import { getReportFileName } from './fileName';

const COLUMNS = [
  'date',
  'merchant',
  'amount',
  'currency',
  'category',
  'note',
  'tax',
  'tag',
  'receipt',
] as const;
/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses full-width signs and cells of several lines. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;
/** Their spreadsheets separate fields by a semicolon, although amounts have a decimal point. */
const SEMICOLON_REGION_CODES = ['CH', 'LI'];

function formatCsv(entries: ReportEntry[], locale: DeviceLocale): string {
  const hasDecimalComma = locale.decimalSeparator === ',';
  const usesSemicolon = hasDecimalComma || SEMICOLON_REGION_CODES.includes(locale.regionCode ?? '');
  const formatNumber = (amount: string): string =>
    hasDecimalComma ? amount.replace('.', ',') : amount;

  const fields = COLUMNS.map((column) => i18n.t(`report.columns.${column}`));
  const data = entries.map((entry) => {
    const cells = {
      ...entry,
      amount: formatNumber(entry.amount),
      category: i18n.t(`options.${entry.category}`),
      tax: formatNumber(entry.tax ?? ''),
      tag: entry.tag ?? '',
      receipt: hasReceipt(entry) ? String(entry.number) : '',
    };
    return COLUMNS.map((column) => cells[column]);
  });
  const table = unparse(
    { fields, data },
    {
      delimiter: usesSemicolon ? ';' : ',',
      // Quotes keep a cell whole in a spreadsheet that splits at each of these characters.
      quotes: (cell: string) => /[,;\t]/.test(cell),
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  return BYTE_ORDER_MARK + table;
}

export async function shareCsv(
  { sharing, locale }: AppServices,
  report: ExpenseReport,
  { includesNotes }: ReportOptions,
): Promise<void> {
  const entries = report.entries.map((entry) => (includesNotes ? entry : { ...entry, note: '' }));
  const name = getReportFileName(report, 'csv');
  await sharing.shareFile({ name, type: 'text/csv', content: formatCsv(entries, locale) });
}
