import { AlarmMethod, Availability, deleteEventAsync } from 'expo-calendar/legacy';

import type { Reminders } from '@/services/nativeApps';
import { sharing } from '../sharing';
import { calendar, saveNativeEvent } from './calendar';

const REMINDER_EVENT_SETTINGS = {
  availability: Availability.FREE,
  alarms: [{ relativeOffset: 0, method: AlarmMethod.ALERT }],
};

export const androidReminders: Reminders = {
  getRequiredPermission: ({ dueAt }, existingId) =>
    dueAt === null && existingId === null ? null : 'calendar',

  async saveReminder({ title, notes, dueAt, timeZone }, existingId) {
    if (dueAt === null) {
      await sharing.shareText({ title, text: [title, notes].filter(Boolean).join('\n') });
      // The user removed the time, so the earlier entry must not alert.
      if (existingId !== null) await deleteEventAsync(existingId);
      return { destination: 'shareSheet', id: null };
    }
    const times = { start: dueAt, timeZone, end: null, endTimeZone: null, allDay: false };
    const event = { ...times, title, notes, location: '' };
    const id = await saveNativeEvent(event, existingId, REMINDER_EVENT_SETTINGS);
    return { destination: 'calendar', id };
  },

  hasReminder: calendar.hasEvent,
  openReminder: calendar.openEvent,
};
