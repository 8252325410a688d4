/** Dates and times without an offset: what a poster prints and a wall clock shows. */
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';

import type { LocalDate, LocalDateTime } from '@/api/generated';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const LOCAL_DATE_TIME_PATTERN = "yyyy-MM-dd'T'HH:mm:ss";

export function toLocalDateTime(instant: Date): LocalDateTime {
  return format(instant, LOCAL_DATE_TIME_PATTERN);
}

export function toLocalDate(instant: Date): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the local calendar month of `instant` as YYYY-MM. */
export function getMonthKey(instant: Date): string {
  return format(instant, 'yyyy-MM');
}

export function getNextFullHour(now: Date): Date {
  return addHours(startOfHour(now), 1);
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 'YYYY-MM-DD'.length);
}

export function getMonthPart(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function getYearPart(date: LocalDate): string {
  return date.slice(0, 'YYYY'.length);
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return getYearPart(first) === getYearPart(second);
}

/** Ignores the times of day. Is negative if `end` is on an earlier day than `start`. */
export function countDaysBetween(
  start: LocalDate | LocalDateTime,
  end: LocalDate | LocalDateTime,
): number {
  return differenceInCalendarDays(parseISO(getDatePart(end)), parseISO(getDatePart(start)));
}

// The functions below compute at a fixed offset, so that the daylight-saving rules of the
// phone's time zone cannot shift a time that belongs to another zone.

export function getWallClockDurationMs(start: LocalDateTime, end: LocalDateTime): number {
  return Date.parse(`${end}Z`) - Date.parse(`${start}Z`);
}

export function addWallClockDuration(dateTime: LocalDateTime, durationMs: number): LocalDateTime {
  const result = new Date(Date.parse(`${dateTime}Z`) + durationMs);
  return result.toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

export function addWallClockDays(dateTime: LocalDateTime, dayCount: number): LocalDateTime {
  return addWallClockDuration(dateTime, dayCount * DAY_MS);
}
