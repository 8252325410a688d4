import {
  AlarmMethod,
  Availability,
  deleteEventAsync,
  Frequency,
  updateEventAsync,
} from 'expo-calendar/legacy';

import type { LocalDateTime } from '@/api/generated';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { Reminders } from '@/services/nativeApps';
import { sharing } from '../sharing';
import { calendar, listEntriesWithSameStart, saveNativeEvent } from './calendar';
import { toEventTimes } from './eventTimes';

const REMINDER_EVENT_SETTINGS = {
  availability: Availability.FREE,
  alarms: [{ relativeOffset: 0, method: AlarmMethod.ALERT }],
};
const DAILY_RULE = { frequency: Frequency.DAILY };

function createBlankEvent(start: LocalDateTime, timeZone: string | null): CalendarEvent {
  const times = { start, timeZone, end: null, endTimeZone: null, allDay: false };
  return { ...times, title: '', notes: '', location: '' };
}

/**
 * Android requires a recurring event to have a duration instead of an end date, and the library
 * writes a duration only for an endless rule. So the count is added by an update without `endDate`.
 */
async function createDailyEvent(event: CalendarEvent, count: number | null): Promise<string> {
  const settings = { ...REMINDER_EVENT_SETTINGS, recurrenceRule: DAILY_RULE };
  const id = await saveNativeEvent(event, null, settings);
  if (count === null) return id;

  const { startDate, timeZone, endTimeZone } = toEventTimes(event);
  const recurrenceRule = { ...DAILY_RULE, occurrence: count };
  try {
    await updateEventAsync(id, { ...settings, startDate, timeZone, endTimeZone, recurrenceRule });
    return id;
  } catch (error) {
    await deleteEventAsync(id);
    throw error;
  }
}

export const androidReminders: Reminders = {
  storePermission: 'calendar',
  canStoreUndated: false,

  listRemindersDueAt: async ({ dueAt, timeZone }) =>
    dueAt === null ? [] : listEntriesWithSameStart(createBlankEvent(dueAt, timeZone), 'reminder'),

  async saveReminder({ title, notes, dueAt, timeZone, dailyRecurrence }, existingId) {
    if (dueAt === null) {
      await sharing.shareText({ title, text: [title, notes].filter(Boolean).join('\n') });
      // The user removed the time, so the earlier entry must not alert.
      if (existingId !== null) await deleteEventAsync(existingId);
      return { destination: 'shareSheet', id: null };
    }
    const event = { ...createBlankEvent(dueAt, timeZone), title, notes };
    const id = dailyRecurrence
      ? await createDailyEvent(event, dailyRecurrence.count)
      : await saveNativeEvent(event, existingId, REMINDER_EVENT_SETTINGS);
    return { destination: 'calendar', id };
  },

  hasReminder: calendar.hasEvent,
  deleteReminder: (id) => deleteEventAsync(id),
  openReminder: calendar.openEvent,
};
