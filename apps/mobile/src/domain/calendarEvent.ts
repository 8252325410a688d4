import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { LocalDateTime } from '@/api/generated';
import { HOUR_MS } from './localTime';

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

export type Reminder = {
  title: string;
  notes: string;
  /** Null for an undated reminder. */
  dueAt: LocalDateTime | null;
  /** The IANA zone of `dueAt`, or null for the phone's zone. */
  timeZone: string | null;
};

export function toInstant(dateTime: LocalDateTime, timeZone: string | null): Date {
  return timeZone ? fromZonedTime(dateTime, timeZone) : parseISO(dateTime);
}

/** Returns the instants of an event that is not all-day. */
export function getEventInstants(event: CalendarEvent): { startDate: Date; endDate: Date } {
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

/** Two photos of one poster can give titles that differ in case, punctuation or a subtitle. */
export function isSameEventTitle(firstTitle: string, secondTitle: string): boolean {
  const isSubset = (tokens: string[], otherTokens: string[]): boolean =>
    tokens.length > 0 && tokens.every((token) => otherTokens.includes(token));
  const first = listTitleTokens(firstTitle);
  const second = listTitleTokens(secondTitle);
  return isSubset(first, second) || isSubset(second, first);
}
