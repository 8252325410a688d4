import type { Reminder } from '@/domain/calendarEvent';
import { getCardFields } from '@/domain/fields/cardValues';
import { getDraftText } from '@/domain/fields/drafts';
import { createPasswordRedactor } from '@/domain/passwordRedaction';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';
import { getEntryTitle, listDetailFieldIds, listLabelledLines } from './cardText';

export const createReminderAction: ActionDefinition<Reminder> = {
  validatedFieldIds: ['timeZone'],

  readInput(capture) {
    // A reminder appears on the lock screen, so it never holds a Wi-Fi password.
    const fieldIds = listDetailFieldIds(capture).filter((id) => id !== 'password');
    const redactPasswords = createPasswordRedactor(capture);
    return {
      input: {
        title: redactPasswords(getEntryTitle(capture)),
        notes: redactPasswords(listLabelledLines(capture, fieldIds).join('\n')),
        dueAt: getDraftText(capture, { fieldId: 'dueAt' }) || null,
        timeZone: getCardFields(capture).timeZone ?? null,
      },
    };
  },

  getPermission: ({ services }, reminder, targetId) =>
    services.reminders.getRequiredPermission(reminder, targetId),

  hasEntry: ({ services }, id) => services.reminders.hasReminder(id),

  async writeEntry({ services }, { input, previous }) {
    const existingId = previous?.targetId ?? null;
    const { id, destination } = await services.reminders.saveReminder(input, existingId);
    if (destination === 'shareSheet') {
      return { status: 'shared', message: i18n.t('actions.createReminder.shared') };
    }
    const message = existingId
      ? i18n.t('actions.createReminder.updated')
      : i18n.t(`actions.createReminder.created.${destination}`);
    return { status: 'written', message, targetId: id };
  },
};
