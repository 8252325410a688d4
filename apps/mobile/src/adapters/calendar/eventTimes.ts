import { parseISO } from 'date-fns/parseISO';
import type { Event } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { type CalendarEvent, getEventInstants } from '@/domain/calendarEvent';
import { DAY_MS, getDatePart } from '@/domain/localTime';

type EventTimes = { startDate: Date; endDate: Date; allDay: boolean } & Partial<
  Pick<Event, 'timeZone' | 'endTimeZone'>
>;

/** Android defaults each of the two zones to the phone's. iOS ignores `endTimeZone`. */
function toNativeTimeZones({ timeZone, endTimeZone }: CalendarEvent): Partial<EventTimes> {
  if (timeZone) return { timeZone, endTimeZone: endTimeZone ?? timeZone };
  return endTimeZone ? { endTimeZone } : {};
}

function toAllDayTimes({ start, end }: CalendarEvent): EventTimes {
  const firstDay = getDatePart(start);
  const lastDay = getDatePart(end ?? start);

  if (Platform.OS === 'ios') {
    // EventKit reads the days in the phone's zone, and the end lies within the last day.
    return {
      allDay: true,
      startDate: parseISO(`${firstDay}T00:00:00`),
      endDate: parseISO(`${lastDay}T23:59:59`),
    };
  }
  // Android's calendar provider requires midnight in UTC, and the end is exclusive.
  return {
    allDay: true,
    startDate: new Date(`${firstDay}T00:00:00Z`),
    endDate: new Date(Date.parse(`${lastDay}T00:00:00Z`) + DAY_MS),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

export function toEventTimes(event: CalendarEvent): EventTimes {
  if (event.allDay) return toAllDayTimes(event);
  return { allDay: false, ...getEventInstants(event), ...toNativeTimeZones(event) };
}
