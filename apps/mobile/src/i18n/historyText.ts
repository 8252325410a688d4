import type { LocalDate } from '@/api/generated';
import type { AmountValue, KeyValue } from '@/domain/keyValues';
import { countDaysBetween, getMonthPart, isSameYear } from '@/domain/localTime';
import { getTimeZoneCity } from '@/domain/timeZones';
import type { UpcomingItem } from '@/domain/upcomingItems';
import { formatShortDate } from './dayText';
import { formatAmount, formatDate, formatMoney, formatTime } from './formatters';
import { i18n } from './i18n';

const EVENING_START_TIME = '18:00';

function formatAmountValue({ amount, currency }: AmountValue): string {
  return currency ? formatMoney(amount, currency) : formatAmount(amount);
}

/** Returns "21 Jan", with the year if that is not the year of `today`. */
function formatDayAndMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Sat 23 Jan", "14–17 Feb" or "30 Jan – 2 Feb". */
function formatDays(firstDate: LocalDate, lastDate: LocalDate, today: LocalDate): string {
  if (firstDate === lastDate) return formatShortDate(firstDate, today);
  const lastDay = formatDate(lastDate, isSameYear(firstDate, today) ? 'd MMM' : 'd MMM yyyy');
  return getMonthPart(firstDate) === getMonthPart(lastDate)
    ? `${formatDate(firstDate, 'd')}–${lastDay}`
    : `${formatDate(firstDate, 'd MMM')} – ${lastDay}`;
}

export function formatKeyValue(value: KeyValue, today: LocalDate): string {
  switch (value.type) {
    case 'amount':
      return formatAmountValue(value);
    case 'days':
      return formatDays(value.firstDate, value.lastDate, today);
    case 'dueDate':
      return i18n.t('history.dueDate', { date: formatDayAndMonth(value.date, today) });
    case 'company':
      return value.name;
  }
}

/** Returns "Now", "Today", "Tonight", "Tomorrow" or "In 12 days". */
export function formatUpcomingDay(item: UpcomingItem, today: LocalDate): string {
  if (item.isInProgress) return i18n.t('history.upcoming.now');
  const dayCount = countDaysBetween(today, item.date);
  if (dayCount > 1) return i18n.t('history.upcoming.inDays', { count: dayCount });
  if (dayCount === 1) return i18n.t('history.upcoming.tomorrow');
  const isInEvening = item.startsAt !== null && formatTime(item.startsAt) >= EVENING_START_TIME;
  return i18n.t(isInEvening ? 'history.upcoming.tonight' : 'history.today');
}

export function formatUpcomingTitle({ type, kind, title }: UpcomingItem): string {
  const name = title || i18n.t(`kinds.${kind}.name`);
  return type === 'doses' ? i18n.t('history.upcoming.dose', { name }) : name;
}

function formatUpcomingTime({ startsAt, zonedStart }: UpcomingItem): string {
  if (startsAt === null) return i18n.t('checklist.schedule.allDay');
  if (!zonedStart) return formatTime(startsAt);
  return i18n.t('history.upcoming.zonedTime', {
    time: formatTime(startsAt),
    zonedTime: formatTime(zonedStart.start),
    city: getTimeZoneCity(zonedStart.timeZone),
  });
}

/** Returns a bill's amount, or else the time, after the date if that is later than tomorrow. */
export function formatUpcomingDetail(item: UpcomingItem, today: LocalDate): string {
  if (item.type === 'bill') {
    return item.amountDue && !item.amountDue.isUncertain
      ? formatAmountValue(item.amountDue)
      : i18n.t('history.dueDate', { date: formatDayAndMonth(item.date, today) });
  }
  const time = formatUpcomingTime(item);
  if (countDaysBetween(today, item.date) <= 1) return time;
  return `${formatDate(item.date, 'EEE d MMM')} · ${time}`;
}
