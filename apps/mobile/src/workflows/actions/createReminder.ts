import type { Reminder } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import type { FieldId } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import { type RawValues, readRawValues } from '@/domain/fields/rawValues';
import { createPasswordRedactor } from '@/domain/passwordRedaction';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';
import { getEntryTitle, listDetailFieldIds, listLabelledLines } from './cardText';

type ReminderInput = Omit<Reminder, 'notes'> & { details: RawValues };

/** A reminder appears on the lock screen, so it never holds a Wi-Fi password. */
function listNotesFieldIds(capture: Capture): FieldId[] {
  return listDetailFieldIds(capture).filter((id) => id !== 'password');
}

function buildReminder(capture: Capture, { dueAt, timeZone }: ReminderInput): Reminder {
  const redactPasswords = createPasswordRedactor(capture);
  return {
    title: redactPasswords(getEntryTitle(capture)),
    notes: redactPasswords(listLabelledLines(capture, listNotesFieldIds(capture)).join('\n')),
    dueAt,
    timeZone,
  };
}

export const createReminderAction: ActionDefinition<ReminderInput> = {
  readInput: (capture) => ({
    input: {
      title: getCardTitle(capture),
      details: readRawValues(capture, listNotesFieldIds(capture)),
      dueAt: getDraftText(capture, { fieldId: 'dueAt' }) || null,
      timeZone: getCardFields(capture).timeZone ?? null,
    },
  }),

  getPermission: ({ services }, input, targetId) =>
    services.reminders.getRequiredPermission(input, targetId),

  hasEntry: ({ services }, id) => services.reminders.hasReminder(id),

  async writeEntry({ services }, { capture, input, previous }) {
    const existingId = previous?.targetId ?? null;
    const reminder = buildReminder(capture, input);
    const { id, destination } = await services.reminders.saveReminder(reminder, existingId);
    if (destination === 'shareSheet') {
      const message = i18n.t('actions.createReminder.shared');
      return { status: 'shared', message, revokesCompletion: true };
    }
    const message = existingId
      ? i18n.t('actions.createReminder.updated')
      : i18n.t(`actions.createReminder.created.${destination}`);
    return { status: 'written', message, targetId: id };
  },
};
