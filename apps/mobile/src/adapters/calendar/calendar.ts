/**
 * These adapters use expo-calendar's id-based API. On iOS its object API cannot look up an event
 * by the id that it returns, and has no access to the default reminders list.
 */
import { addDays } from 'date-fns/addDays';
import {
  Availability,
  createEventAsync,
  EntityTypes,
  type Event,
  getCalendarsAsync,
  getEventAsync,
  getEventsAsync,
  openEventInCalendarAsync,
  updateEventAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/domain/calendarEvent';
import type { Calendar, EntrySummary } from '@/services/nativeApps';
import { catchErrorCode } from '../nativeErrors';
import { toEventTimes } from './eventTimes';
import { getWritableCalendarId } from './writableCalendar';

const EVENT_NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

/** What the card does not show, and the user may change in the calendar app. */
type EventSettings = Pick<Event, 'availability'> &
  Partial<Pick<Event, 'alarms' | 'recurrenceRule'>>;

async function updateNativeEvent(id: string, details: Partial<Event>): Promise<string> {
  const { alarms, availability, allDay: wasAllDay } = await getEventAsync(id);
  // An update resets the settings that it is not given.
  const update = { ...details, alarms: alarms ?? [], availability };
  // On iOS the library sets the times before it clears `allDay`, when EventKit may still round
  // them to whole days. The first of two updates clears the flag.
  if (Platform.OS === 'ios' && wasAllDay && !details.allDay) await updateEventAsync(id, update);
  return updateEventAsync(id, update);
}

/** `initialSettings` apply to a new event only. */
export async function saveNativeEvent(
  event: CalendarEvent,
  existingId: string | null,
  initialSettings: EventSettings,
): Promise<string> {
  const { title, location, notes } = event;
  const details = { title, location, notes, ...toEventTimes(event) };
  if (existingId !== null) return updateNativeEvent(existingId, details);
  return createEventAsync(await getWritableCalendarId(), { ...details, ...initialSettings });
}

/** On Android a reminder is an event with its card's title, and often with its start. */
function isReminderEvent({ allDay, availability }: Event): boolean {
  return Platform.OS === 'android' && !allDay && availability === Availability.FREE;
}

export async function listEntriesWithSameStart(
  event: CalendarEvent,
  entryType: 'event' | 'reminder',
): Promise<EntrySummary[]> {
  const calendarIds = (await getCalendarsAsync(EntityTypes.EVENT)).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const { startDate, endDate } = toEventTimes(event);
  // Android omits an event that ends after the range, and a copy may have a later end.
  const storedEvents = await getEventsAsync(calendarIds, startDate, addDays(endDate, 1));
  return storedEvents
    .filter((stored) => new Date(stored.startDate).getTime() === startDate.getTime())
    .filter((stored) => stored.title && isReminderEvent(stored) === (entryType === 'reminder'))
    .map(({ id, title, notes }) => ({ id, title, notes: notes ?? '' }));
}

export const calendar: Calendar = {
  listEventsWithSameStart: (event) => listEntriesWithSameStart(event, 'event'),
  saveEvent: (event, existingId) =>
    saveNativeEvent(event, existingId, {
      availability: event.allDay ? Availability.FREE : Availability.BUSY,
    }),
  hasEvent: async (id) => (await catchErrorCode(getEventAsync(id), EVENT_NOT_FOUND_CODE)) !== null,
  async openEvent(id) {
    await openEventInCalendarAsync({ id }, { allowsEditing: true, allowsCalendarPreview: true });
  },
};
