import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, LocalDateTime } from '@/api/generated';
import { getDatePart, getMonthPart, isSameYear } from '@/domain/localTime';
import { hasMinorUnits } from '@/domain/money';
import type { DateRange } from '@/domain/report/expenseReport';

// `toLocaleString` would construct a format for each amount, which is slow.
const INTEGER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats the day of a local date or date-time, by default as "Sat 9 Jan 2027". */
export function formatDate(date: LocalDate | LocalDateTime, pattern = 'EEE d MMM yyyy'): string {
  return format(parseISO(getDatePart(date)), pattern);
}

/** Reads the digits directly, because the time may not exist in the phone's time zone. */
export function formatTime(dateTime: LocalDateTime): string {
  return dateTime.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

export function formatDateTime(dateTime: LocalDateTime): string {
  return `${formatDate(dateTime)}, ${formatTime(dateTime)}`;
}

/** Names a shared month or year once, as in "1–9 January 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, 'd MMMM yyyy');
  if (startDate === endDate) return endText;
  if (getMonthPart(startDate) === getMonthPart(endDate)) {
    return `${formatDate(startDate, 'd')}–${endText}`;
  }
  const startText = formatDate(startDate, isSameYear(startDate, endDate) ? 'd MMM' : 'd MMM yyyy');
  return `${startText} – ${formatDate(endDate, 'd MMM yyyy')}`;
}

export function formatMonth(monthKey: string): string {
  return formatDate(`${monthKey}-01`, 'MMMM yyyy');
}

/** Formats a decimal string as "1,204.50", or as "8,400" in a currency without minor units. */
export function formatAmount(amount: string, currency?: string | null): string {
  const value = Number(amount);
  const hasFraction = hasMinorUnits(currency) || !Number.isInteger(value);
  return (hasFraction ? DECIMAL_FORMAT : INTEGER_FORMAT).format(value);
}

export function formatMoney(amount: string, currency: string): string {
  return `${formatAmount(amount, currency)} ${currency}`;
}

/** Formats a store price with its currency symbol, as "€29.99". */
export function formatPrice(price: string, currency: string): string {
  return Number(price).toLocaleString('en', { style: 'currency', currency });
}
