/** Makes one daily reminder for each time of a confirmed dose schedule. */
import { hasSameTokens, isSameEventTitle, type Reminder } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import {
  type DoseSchedule,
  type DoseSeries,
  listRemainingSeries,
} from '@/domain/doses/doseSchedule';
import { type RawValues, readRawValues } from '@/domain/fields/rawValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { i18n } from '@/i18n/i18n';
import { formatDuePhrase } from '@/i18n/reminderText';
import type { Reminders } from '@/services/nativeApps';
import type { ActionDefinition } from './actionDefinition';
import { listLabelledLines } from './cardText';
import { getReminderTitle } from './reminderText';

type DoseInput = { schedule: DoseSchedule; details: RawValues };

function buildReminder(capture: Capture, { nextDoseAt, doseCount }: DoseSeries): Reminder {
  return {
    title: getReminderTitle(capture),
    notes: listLabelledLines(capture, ['instructions']).join('\n'),
    dueAt: nextDoseAt,
    timeZone: null,
    ...(doseCount !== 1 && { dailyRecurrence: { count: doseCount } }),
  };
}

/** Finds the reminders of another photo of the label, or of a run that was interrupted. */
async function listDuplicateIds(
  reminders: Reminders,
  doseReminders: Reminder[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const reminder of doseReminders) {
    for (const { id, title, notes } of await reminders.listRemindersDueAt(reminder)) {
      const hasSameNotes = notes === reminder.notes || isSameEventTitle(notes, reminder.notes);
      if (hasSameNotes && hasSameTokens(title, reminder.title)) ids.push(id);
    }
  }
  return ids;
}

/** Creates all of `doseReminders` or none, because a part of a schedule would skip doses. */
async function createReminders(reminders: Reminders, doseReminders: Reminder[]): Promise<string[]> {
  const ids: string[] = [];
  try {
    for (const reminder of doseReminders) {
      const { id } = await reminders.saveReminder(reminder, null);
      if (id === null) throw new Error('saveReminder returned no id for a dated reminder');
      ids.push(id);
    }
    return ids;
  } catch (error) {
    for (const id of ids) await reminders.deleteReminder(id);
    throw error;
  }
}

export const createDoseRemindersAction: ActionDefinition<DoseInput> = {
  readInput(capture) {
    const schedule = capture.edits.doseSchedule;
    if (!schedule || !hasField(capture.kind, 'instructions')) {
      return { missingFieldId: 'instructions' };
    }
    const details = readRawValues(capture, ['name', 'strength', 'instructions']);
    return { input: { schedule, details } };
  },

  getPermission: ({ services }) => services.reminders.storePermission,

  hasEntry: ({ services }, id) => services.reminders.hasReminder(id),

  // A recurring entry is replaced: on neither platform can an update remove its rule.
  async writeEntry({ services: { reminders, clock } }, { capture, input, previous }) {
    const now = clock.getNow();
    const allSeries = listRemainingSeries(input.schedule, now);
    const [nextSeries] = allSeries;
    if (!nextSeries) return { status: 'failed', message: i18n.t('doses.courseEnded') };

    const doseReminders = allSeries.map((series) => buildReminder(capture, series));
    const replacedIds = new Set([
      ...(previous?.items ?? []).map(({ id }) => id),
      ...(await listDuplicateIds(reminders, doseReminders)),
    ]);
    const ids = await createReminders(reminders, doseReminders);
    for (const id of replacedIds) await reminders.deleteReminder(id);

    const time = formatDuePhrase(nextSeries.nextDoseAt, null, now);
    const message =
      replacedIds.size > 0
        ? i18n.t('doses.replaced', { time })
        : i18n.t('doses.created', { time, count: ids.length });
    const items = ids.map((id) => ({ id, key: id, input: {} }));
    return { status: 'written', message, targetId: ids[0] ?? null, items };
  },
};
