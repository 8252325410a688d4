import { getMonthPart } from '@/domain/localTime';
import { getMonthDateRange, isSameRange, type ReportFilter } from '@/domain/report/expenseReport';

const MAX_TAG_PREFIX_LENGTH = 30;

/** Returns a name such as "inkhop-expenses-2027-01-como-trip.pdf". */
export function getReportFileName(
  { startDate, endDate, tag }: ReportFilter,
  extension: 'csv' | 'pdf',
): string {
  const monthKey = getMonthPart(startDate);
  const isWholeMonth = isSameRange({ startDate, endDate }, getMonthDateRange(monthKey));
  const period = isWholeMonth ? monthKey : `${startDate}-to-${endDate}`;
  const tagPrefix = [...(tag ?? '')].slice(0, MAX_TAG_PREFIX_LENGTH).join('');
  const tagTokens = tagPrefix.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['inkhop-expenses', period, ...tagTokens].join('-')}.${extension}`;
}
