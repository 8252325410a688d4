import type { LocalDateTime } from '@/api/generated';
import type { Reminder, ReminderTime } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import type { CompletedAction } from '@/domain/completedAction';
import { getCardTitle } from '@/domain/fields/cardValues';
import type { FieldId } from '@/domain/fields/descriptors';
import { type RawValues, readRawValues } from '@/domain/fields/rawValues';
import { createPasswordRedactor } from '@/domain/passwordRedaction';
import type { ReminderLead } from '@/domain/reminders/presets';
import {
  getPickedTime,
  getReminderTime,
  getReminderTimeZone,
  isPastTime,
  isTimeFromCard,
} from '@/domain/reminders/reminderTime';
import { i18n } from '@/i18n/i18n';
import type { Reminders } from '@/services/nativeApps';
import type { PermissionName } from '@/services/system';
import type { WorkflowContext } from '../workflowContext';
import type { ActionDefinition } from './actionDefinition';
import { listDetailFieldIds, listLabelledLines } from './cardText';
import { appendRingTime, getReminderTitle } from './reminderText';

/**
 * A time that is computed from the card depends on the clock, and would outdate the record as time
 * passes. So the input holds its `lead`, and `dueAt` only if the user picked that.
 */
type ReminderInput = ReminderTime & {
  title: string;
  details: RawValues;
  lead: ReminderLead | 'default' | null;
};
type ReminderOutput = Pick<Reminder, 'dueAt'>;
type ReminderRecord = CompletedAction<ReminderInput, ReminderOutput>;

/** A reminder appears on the lock screen, so it never holds a Wi-Fi password. */
function listNotesFieldIds(capture: Capture): FieldId[] {
  return listDetailFieldIds(capture).filter((id) => id !== 'password');
}

function buildReminder(capture: Capture, now: Date): Reminder {
  const redactPasswords = createPasswordRedactor(capture);
  return {
    title: redactPasswords(getReminderTitle(capture)),
    notes: redactPasswords(listLabelledLines(capture, listNotesFieldIds(capture)).join('\n')),
    dueAt: getReminderTime(capture, now),
    timeZone: getReminderTimeZone(capture),
  };
}

/** A record of release 1.0.0 has no output, and the written time in its input. */
export function getWrittenReminderTime({ completedActions }: Capture): LocalDateTime | null {
  const record = completedActions.createReminder as ReminderRecord | undefined;
  return (record?.output ?? record?.input)?.dueAt ?? null;
}

/** A reminder that goes to the share sheet needs no permission, unless it replaces an entry. */
export function getReminderPermission(
  { services: { reminders } }: WorkflowContext,
  dueAt: LocalDateTime | null,
  targetId: string | null,
): PermissionName | null {
  const usesStore = reminders.canStoreUndated || dueAt !== null || targetId !== null;
  return usesStore ? reminders.storePermission : null;
}

/** Finds the dated reminder of another photo of the page, or of a run that was interrupted. */
async function findDuplicateId(reminders: Reminders, reminder: Reminder): Promise<string | null> {
  if (reminder.dueAt === null) return null;
  const candidates = await reminders.listRemindersDueAt(reminder);
  const duplicate = candidates.find(
    ({ title, notes }) => title === reminder.title && notes === reminder.notes,
  );
  return duplicate?.id ?? null;
}

export const createReminderAction: ActionDefinition<ReminderInput, ReminderOutput> = {
  readInput: (capture) => ({
    input: {
      title: getCardTitle(capture),
      details: readRawValues(capture, listNotesFieldIds(capture)),
      dueAt: getPickedTime(capture),
      lead: isTimeFromCard(capture) ? (capture.edits.reminderLead ?? 'default') : null,
      timeZone: getReminderTimeZone(capture),
    },
  }),

  getPermission(context, capture, targetId) {
    const dueAt = getReminderTime(capture, context.services.clock.getNow());
    return getReminderPermission(context, dueAt, targetId);
  },

  hasEntry: ({ services }, id) => services.reminders.hasReminder(id),

  async writeEntry({ services }, { capture, previous }) {
    const now = services.clock.getNow();
    const reminder = buildReminder(capture, now);
    const { dueAt } = reminder;
    const keepsWrittenTime = previous !== null && dueAt === getWrittenReminderTime(capture);
    const isPast = dueAt !== null && isPastTime(capture, dueAt, now);
    if (isPast && !keepsWrittenTime) {
      return { status: 'failed', message: i18n.t('reminders.pastTime') };
    }

    const existingId = previous?.targetId ?? null;
    const duplicateId = existingId ? null : await findDuplicateId(services.reminders, reminder);
    if (duplicateId) {
      const message = appendRingTime(i18n.t('actions.createReminder.found'), reminder, now);
      return { status: 'written', message, targetId: duplicateId, output: { dueAt } };
    }

    const { id, destination } = await services.reminders.saveReminder(reminder, existingId);
    if (destination === 'shareSheet') {
      const message = i18n.t('actions.createReminder.shared');
      return { status: 'shared', message, revokesCompletion: true };
    }
    const result = existingId
      ? i18n.t('actions.createReminder.updated')
      : i18n.t(`actions.createReminder.created.${destination}`);
    const message = isPast ? result : appendRingTime(result, reminder, now);
    return { status: 'written', message, targetId: id, output: { dueAt } };
  },
};
