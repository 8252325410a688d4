import Big from 'big.js';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import type { CurrencyCode, LocalDate } from '@/api/generated';
import type { Expense } from '../expense';
import { type CurrencySummary, summarizeExpenses } from '../expenseSummary';
import type { Size } from '../imageGeometry';
import { toLocalDate } from '../localTime';
import { sumAmounts } from '../money';

/** Includes both dates. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

/** A null `tag` selects every expense of the range. */
export type ReportFilter = DateRange & { tag: string | null };

export type ReportOptions = { includesPhotos: boolean; includesNotes: boolean };

export type ReceiptPhoto = Size & {
  path: string;
  /** The median height of a line of text, as a fraction of `height`. Null if none was read. */
  lineHeight: number | null;
};

/** `photos` has one entry for each page of the receipt, and is empty without a receipt. */
export type ExpenseWithReceipt = Expense & { photos: ReceiptPhoto[] };

/** `number` identifies the expense in the PDF's table, on its receipt photos and in the CSV. */
export type ReportEntry = ExpenseWithReceipt & { number: number };

export type CurrencyTotal = CurrencySummary & {
  expenseCount: number;
  /** The sum of the known taxes, or null if none is known. */
  tax: string | null;
  /** Null unless the tax of every expense is known. */
  net: string | null;
};

export type ExpenseReport = ReportFilter & {
  entries: ReportEntry[];
  currencyTotals: CurrencyTotal[];
};

/** Returns the month that lies `monthOffset` months after the one of `monthKey`. */
export function getMonthDateRange(monthKey: string, monthOffset = 0): DateRange {
  const firstDay = addMonths(parseISO(`${monthKey}-01`), monthOffset);
  return { startDate: toLocalDate(firstDay), endDate: toLocalDate(endOfMonth(firstDay)) };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function getNetAmount(total: string, tax: string | null): string | null {
  return tax === null ? null : new Big(total).minus(tax).toFixed(2);
}

export function hasReceipt({ photos }: ExpenseWithReceipt): boolean {
  return photos.length > 0;
}

function addTaxTotals(summary: CurrencySummary, expenses: Expense[]): CurrencyTotal {
  const taxes = expenses
    .filter(({ currency }) => currency === summary.currency)
    .map(({ tax }) => tax);
  const knownTaxes = taxes.filter((tax) => tax !== null);
  const tax = knownTaxes.length > 0 ? sumAmounts(knownTaxes) : null;
  const net = knownTaxes.length === taxes.length ? getNetAmount(summary.total, tax) : null;
  return { ...summary, expenseCount: taxes.length, tax, net };
}

/** `rangeExpenses` are all expenses of the filter's range, oldest first. */
export function createExpenseReport(
  rangeExpenses: ExpenseWithReceipt[],
  filter: ReportFilter,
  homeCurrency: CurrencyCode,
): ExpenseReport {
  const entries = rangeExpenses
    .filter(({ tag }) => filter.tag === null || tag === filter.tag)
    .map((expense, index) => ({ ...expense, number: index + 1 }));
  const currencyTotals = summarizeExpenses(entries, homeCurrency).map((summary) =>
    addTaxTotals(summary, entries),
  );
  return { ...filter, entries, currencyTotals };
}
