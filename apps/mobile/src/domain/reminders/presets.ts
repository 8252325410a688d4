/** The times that a reminder can be given without a picker. */
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';

import type { LocalDateTime } from '@/api/generated';
import { toInstant } from '../calendarEvent';
import { addWallClockDays, getDatePart, getNextFullHour } from '../localTime';

const MORNING_HOUR = 9;
export const MORNING_TIME = '09:00:00';
const EVENING_HOUR = 20;

/** Relative to the card's date. A lead in days rings in the morning. */
const LEADS = {
  weekBefore: { dayCount: 7 },
  threeDaysBefore: { dayCount: 3 },
  dayBefore: { dayCount: 1 },
  onTheDay: { dayCount: 0 },
  threeHoursBefore: { minuteCount: 180 },
  hourBefore: { minuteCount: 60 },
  quarterHourBefore: { minuteCount: 15 },
  atStart: { minuteCount: 0 },
};

function getNextDaytimeHour(now: Date): Date {
  const nextHour = getNextFullHour(now);
  return nextHour.getHours() < MORNING_HOUR ? setHours(nextHour, MORNING_HOUR) : nextHour;
}

/** Relative to the current time, in the phone's zone. */
const DELAYS = {
  nextHour: getNextDaytimeHour,
  tonight: (now: Date) => setHours(startOfDay(now), EVENING_HOUR),
  tomorrow: (now: Date) => setHours(startOfDay(addDays(now, 1)), MORNING_HOUR),
  nextWeek: (now: Date) => setHours(startOfDay(addDays(now, 7)), MORNING_HOUR),
};

export type ReminderLead = keyof typeof LEADS;
type ReminderDelay = keyof typeof DELAYS;
export type ReminderPreset = ReminderLead | ReminderDelay;

export function isLead(preset: ReminderPreset): preset is ReminderLead {
  return preset in LEADS;
}

export function getLeadInstant(
  name: ReminderLead,
  anchor: LocalDateTime,
  timeZone: string | null,
): Date {
  const lead = LEADS[name];
  if ('minuteCount' in lead) return subMinutes(toInstant(anchor, timeZone), lead.minuteCount);
  const morning = `${getDatePart(anchor)}T${MORNING_TIME}`;
  return toInstant(addWallClockDays(morning, -lead.dayCount), timeZone);
}

export function getDelayInstant(name: ReminderDelay, now: Date): Date {
  return DELAYS[name](now);
}
