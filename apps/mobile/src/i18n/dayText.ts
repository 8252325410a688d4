import type { LocalDate } from '@/api/generated';
import { countDaysBetween, isSameYear } from '@/domain/localTime';
import { formatDate } from './formatters';
import { i18n } from './i18n';

/** Returns "Sat 9 Jan", with the year if that is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return isSameYear(date, today) ? formatDate(date, 'EEE d MMM') : formatDate(date);
}

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === 0) return i18n.t('history.today');
  if (elapsedDayCount === 1) return i18n.t('history.yesterday');
  return formatShortDate(date, today);
}
