import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { LocalDateTime } from '@/api/generated';
import { HOUR_MS, LOCAL_DATE_TIME_PATTERN, toLocalDateTime } from './localTime';

export const DEFAULT_EVENT_DURATION_MS = HOUR_MS;

export type CalendarEvent = {
  title: string;
  start: LocalDateTime;
  /** Null means one hour, or one day if `allDay`. An all-day event includes the day of `end`. */
  end: LocalDateTime | null;
  /** If true, the times of day in `start` and `end` are ignored. */
  allDay: boolean;
  /** The IANA zone of `start` and `end`, or null for the phone's zone. */
  timeZone: string | null;
  /** The zone of `end` where it is another one, as for a flight's arrival. */
  endTimeZone: string | null;
  location: string;
  notes: string;
};

export type ReminderTime = {
  /** Null for an undated reminder. */
  dueAt: LocalDateTime | null;
  /** The IANA zone of `dueAt`, or null for the phone's zone. */
  timeZone: string | null;
};

export type Reminder = ReminderTime & {
  title: string;
  notes: string;
  /** Makes a new reminder ring on `count` consecutive days, or without end if that is null. */
  dailyRecurrence?: { count: number | null };
};

export function toZonedDateTime(instant: Date, timeZone: string | null): LocalDateTime {
  return timeZone
    ? formatInTimeZone(instant, timeZone, LOCAL_DATE_TIME_PATTERN)
    : toLocalDateTime(instant);
}

export function toInstant(dateTime: LocalDateTime, timeZone: string | null): Date {
  return timeZone ? fromZonedTime(dateTime, timeZone) : parseISO(dateTime);
}

/** Returns the instants of an event that is not all-day. */
export function getEventInstants(
  event: Pick<CalendarEvent, 'start' | 'end' | 'timeZone' | 'endTimeZone'>,
): { startDate: Date; endDate: Date } {
  const startDate = toInstant(event.start, event.timeZone);
  const endDate = event.end
    ? toInstant(event.end, event.endTimeZone ?? event.timeZone)
    : new Date(startDate.getTime() + DEFAULT_EVENT_DURATION_MS);
  return { startDate, endDate };
}

function listTitleTokens(title: string): string[] {
  return (
    title
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Ignores case and punctuation. */
export function hasSameTokens(firstText: string, secondText: string): boolean {
  return listTitleTokens(firstText).join(' ') === listTitleTokens(secondText).join(' ');
}

/** Two photos of one poster can give titles that differ in case, punctuation or a subtitle. */
export function isSameEventTitle(firstTitle: string, secondTitle: string): boolean {
  const isSubset = (tokens: string[], otherTokens: string[]): boolean =>
    tokens.length > 0 && tokens.every((token) => otherTokens.includes(token));
  const first = listTitleTokens(firstTitle);
  const second = listTitleTokens(secondTitle);
  return isSubset(first, second) || isSubset(second, first);
}
