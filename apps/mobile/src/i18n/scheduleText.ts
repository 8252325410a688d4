import type { LocalDateTime, ScheduleEvent } from '@/api/generated';
import { DAY_MS, getDatePart, getMonthPart, getWallClockDurationMs } from '@/domain/localTime';
import { formatDate, formatTime } from './formatters';
import { i18n } from './i18n';

/** Returns an entry's times without its first day, such as "09:30–10:30" or "All day". */
export function formatEntryTimes({ start, end, allDay }: ScheduleEvent): string {
  const startText = allDay ? i18n.t('checklist.schedule.allDay') : formatTime(start);
  if (!end || (allDay && getDatePart(end) === getDatePart(start))) return startText;
  if (!allDay && getWallClockDurationMs(start, end) < DAY_MS) {
    return `${startText}–${formatTime(end)}`;
  }
  const lastDay = formatDate(end, 'EEE d MMM');
  const endText = allDay ? lastDay : `${lastDay}, ${formatTime(end)}`;
  return i18n.t('checklist.schedule.until', { start: startText, end: endText });
}

export function formatEntryLine(event: ScheduleEvent): string {
  const dateText = `${formatDate(event.start)}, ${formatEntryTimes(event)}`;
  return [event.title, dateText, event.location].filter(Boolean).join(' · ');
}

/** Returns "21 January", "21–22 January" or "21 Jan – 3 Feb". */
export function formatDayRange(first: LocalDateTime, last: LocalDateTime): string {
  if (getDatePart(first) === getDatePart(last)) return formatDate(first, 'd MMMM');
  return getMonthPart(first) === getMonthPart(last)
    ? `${formatDate(first, 'd')}–${formatDate(last, 'd MMMM')}`
    : `${formatDate(first, 'd MMM')} – ${formatDate(last, 'd MMM')}`;
}
