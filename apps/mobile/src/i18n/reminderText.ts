import type { LocalDateTime } from '@/api/generated';
import { toInstant } from '@/domain/calendarEvent';
import { countDaysBetween, toLocalDate, toLocalDateTime } from '@/domain/localTime';
import { getTimeZoneCity } from '@/domain/timeZones';
import { formatShortDate } from './dayText';
import { formatTime } from './formatters';
import { i18n } from './i18n';

/** Whether the phone's clock shows `dueAt` at the instant when a clock in `timeZone` does. */
function isPhoneTime(dueAt: LocalDateTime, timeZone: string): boolean {
  return toLocalDateTime(toInstant(dueAt, timeZone)) === dueAt;
}

function getDayName(dueAt: LocalDateTime, now: Date): 'today' | 'tomorrow' | 'date' {
  const dayCount = countDaysBetween(toLocalDate(now), dueAt);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : 'date';
}

function formatParts(dueAt: LocalDateTime, now: Date): { date: string; time: string } {
  return { date: formatShortDate(dueAt, toLocalDate(now)), time: formatTime(dueAt) };
}

/** Returns a row's value, such as "Today, 20:00". The row's label names the zone. */
export function formatDueLabel(dueAt: LocalDateTime, timeZone: string | null, now: Date): string {
  const dayName = timeZone && !isPhoneTime(dueAt, timeZone) ? 'date' : getDayName(dueAt, now);
  return i18n.t(`reminders.timeLabels.${dayName}`, formatParts(dueAt, now));
}

/** Returns a part of a sentence, such as "tomorrow at 09:00". */
export function formatDuePhrase(dueAt: LocalDateTime, timeZone: string | null, now: Date): string {
  const parts = formatParts(dueAt, now);
  return timeZone && !isPhoneTime(dueAt, timeZone)
    ? i18n.t('reminders.timePhrases.otherZone', { ...parts, city: getTimeZoneCity(timeZone) })
    : i18n.t(`reminders.timePhrases.${getDayName(dueAt, now)}`, parts);
}
