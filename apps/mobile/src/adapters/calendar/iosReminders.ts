import {
  createReminderAsync,
  deleteReminderAsync,
  getReminderAsync,
  type Reminder as NativeReminder,
  updateReminderAsync,
} from 'expo-calendar/legacy';
import { Linking } from 'react-native';

import { type Reminder, toInstant } from '@/domain/calendarEvent';
import type { Reminders } from '@/services/nativeApps';
import { catchNotFound } from '../nativeErrors';

/** Apple documents no way to open Reminders. This is the scheme that the app registers. */
const REMINDERS_APP_URL = 'x-apple-reminderkit://';

function toNativeReminder({ title, notes, dueAt, timeZone }: Reminder): NativeReminder {
  if (dueAt === null) return { title, notes };
  // The library converts `dueDate` to the phone's zone, so `timeZone` must not be passed on.
  const dueDate = toInstant(dueAt, timeZone);
  return { title, notes, dueDate, alarms: [{ absoluteDate: dueDate.toISOString() }] };
}

async function updateReminder(id: string, reminder: NativeReminder): Promise<string> {
  const existingReminder = await getReminderAsync(id);
  const isDueDateRemoved = existingReminder.dueDate && !reminder.dueDate;
  if (!isDueDateRemoved) return updateReminderAsync(id, reminder);

  // An update cannot remove a due date, so the reminder is replaced.
  const replacementId = await createReminderAsync(existingReminder.calendarId ?? null, reminder);
  await deleteReminderAsync(id);
  return replacementId;
}

export const iosReminders: Reminders = {
  getRequiredPermission: () => 'reminders',
  async saveReminder(reminder, existingId) {
    const nativeReminder = toNativeReminder(reminder);
    const id =
      existingId === null
        ? await createReminderAsync(null, nativeReminder)
        : await updateReminder(existingId, nativeReminder);
    return { destination: 'reminders', id };
  },
  hasReminder: async (id) =>
    (await catchNotFound(getReminderAsync(id), 'ERR_REMINDER_NOT_FOUND')) !== null,
  openReminder: () => Linking.openURL(REMINDERS_APP_URL),
};
