import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import {
  createReminderAsync,
  deleteReminderAsync,
  EntityTypes,
  Frequency,
  getCalendarsAsync,
  getReminderAsync,
  getRemindersAsync,
  type RecurrenceRule,
  type Reminder as NativeReminder,
  updateReminderAsync,
} from 'expo-calendar/legacy';
import { Linking } from 'react-native';

import { type Reminder, type ReminderTime, toInstant } from '@/domain/calendarEvent';
import { LOCAL_DATE_TIME_PATTERN } from '@/domain/localTime';
import type { EntrySummary, Reminders } from '@/services/nativeApps';
import { catchErrorCode } from '../nativeErrors';

/** Apple documents no way to open Reminders. This is the scheme that the app registers. */
const REMINDERS_APP_URL = 'x-apple-reminderkit://';

/** The Reminders app ends a repetition by date, and has no setting for a count. */
function toDailyRule(dueDate: Date, count: number | null): RecurrenceRule {
  if (count === null) return { frequency: Frequency.DAILY };
  const endDate = endOfDay(addDays(dueDate, count - 1)).toISOString();
  return { frequency: Frequency.DAILY, endDate };
}

function toNativeReminder(reminder: Reminder): NativeReminder {
  const { title, notes, dueAt, timeZone, dailyRecurrence } = reminder;
  if (dueAt === null) return { title, notes };
  // The library converts `dueDate` to the phone's zone, so `timeZone` must not be passed on.
  const dueDate = toInstant(dueAt, timeZone);
  return {
    title,
    notes,
    dueDate,
    alarms: [{ absoluteDate: dueDate.toISOString() }],
    ...(dailyRecurrence && { recurrenceRule: toDailyRule(dueDate, dailyRecurrence.count) }),
  };
}

function isDueAt(stored: NativeReminder, { dueAt, timeZone }: ReminderTime): boolean {
  if (!stored.dueDate || dueAt === null) return !stored.dueDate && dueAt === null;
  // EventKit exposes only the first open occurrence of a daily reminder.
  const isDaily = stored.recurrenceRule?.frequency === Frequency.DAILY;
  const pattern = isDaily ? 'HH:mm' : LOCAL_DATE_TIME_PATTERN;
  return format(stored.dueDate, pattern) === format(toInstant(dueAt, timeZone), pattern);
}

async function listRemindersDueAt(time: ReminderTime): Promise<EntrySummary[]> {
  const listIds = (await getCalendarsAsync(EntityTypes.REMINDER)).map(({ id }) => id);
  if (listIds.length === 0) return [];
  // The library's filter by status requires a date range, which would omit undated reminders.
  const storedReminders = await getRemindersAsync(listIds, null, null, null);
  return storedReminders
    .filter((stored) => !stored.completed && isDueAt(stored, time))
    .flatMap(({ id, title, notes }) => (id && title ? { id, title, notes: notes ?? '' } : []));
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
  storePermission: 'reminders',
  canStoreUndated: true,
  listRemindersDueAt,
  async saveReminder(reminder, existingId) {
    const nativeReminder = toNativeReminder(reminder);
    const id =
      existingId === null
        ? await createReminderAsync(null, nativeReminder)
        : await updateReminder(existingId, nativeReminder);
    return { destination: 'reminders', id };
  },
  hasReminder: async (id) =>
    (await catchErrorCode(getReminderAsync(id), 'ERR_REMINDER_NOT_FOUND')) !== null,
  deleteReminder: deleteReminderAsync,
  openReminder: () => Linking.openURL(REMINDERS_APP_URL),
};
