/** Makes a reminder of each ticked item of a list, at the card's reminder time. */
import type { Reminder } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import type { ChecklistItem } from '@/domain/checklist/checklistItem';
import { listTodos, type Todo } from '@/domain/checklist/todoList';
import { getCardTitle } from '@/domain/fields/cardValues';
import { createPasswordRedactor } from '@/domain/passwordRedaction';
import { getPickedTime, isPastTime } from '@/domain/reminders/reminderTime';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/appServices';
import type { ActionDefinition, WriteRequest, WriteResult } from './actionDefinition';
import { getEntryTitle } from './cardText';
import { getReminderPermission } from './createReminder';
import { appendRingTime } from './reminderText';
import { type ChecklistInput, isChecklistWritten, writeChecklist } from './writeChecklist';

type TodoInput = ChecklistInput<Reminder> & Pick<Reminder, 'dueAt'>;

export function toTodoItem(
  capture: Capture,
  { key, title, detail }: Todo,
): ChecklistItem<Reminder> {
  const redactPasswords = createPasswordRedactor(capture);
  return {
    key,
    input: {
      title: redactPasswords(title),
      notes: redactPasswords([detail, getCardTitle(capture)].filter(Boolean).join('\n')),
      dueAt: getPickedTime(capture),
      timeZone: null,
    },
  };
}

export function listTickedTodoItems(capture: Capture): ChecklistItem<Reminder>[] {
  return listTodos(capture)
    .filter(({ isTicked }) => isTicked)
    .map((todo) => toTodoItem(capture, todo));
}

/** Presents one share sheet for the whole list. */
async function shareTodos(
  { sharing, reminders }: AppServices,
  { capture, input, previous, saveProgress }: WriteRequest<TodoInput, unknown>,
): Promise<WriteResult> {
  const text = input.items.map((item) => item.input.title).join('\n');
  await sharing.shareText({ title: getEntryTitle(capture), text });

  // The user removed the time, so the earlier entries of these items must not alert.
  const sharedKeys = input.items.map(({ key }) => key);
  const writtenItems = previous?.items ?? [];
  for (const { key, id, isForeign } of writtenItems) {
    if (sharedKeys.includes(key) && !isForeign) await reminders.deleteReminder(id);
  }
  await saveProgress(writtenItems.filter(({ key }) => !sharedKeys.includes(key)));
  return { status: 'shared', message: i18n.t('checklist.todos.shared') };
}

export const createTodoRemindersAction: ActionDefinition<TodoInput> = {
  readInput: (capture) => ({
    input: { items: listTickedTodoItems(capture), dueAt: getPickedTime(capture) },
  }),

  isWritten: isChecklistWritten,

  getPermission: (context, capture, targetId) =>
    getReminderPermission(context, getPickedTime(capture), targetId),

  hasEntry: ({ services }, id) => services.reminders.hasReminder(id),

  async writeEntry(context, request) {
    const { reminders, clock } = context.services;
    const { dueAt } = request.input;
    const now = clock.getNow();
    if (!dueAt && !reminders.canStoreUndated) return shareTodos(context.services, request);
    if (dueAt && isPastTime(request.capture, dueAt, now)) {
      return { status: 'failed', message: i18n.t('reminders.pastTime') };
    }

    const time = { dueAt, timeZone: null };
    const candidates = await reminders.listRemindersDueAt(time);
    const result = await writeChecklist(context, request, {
      type: 'createTodoReminders',
      listCandidates: async () => candidates,
      async saveEntry(reminder, existingId) {
        const { id } = await reminders.saveReminder(reminder, existingId);
        if (id === null) throw new Error('saveReminder returned no id for a storable reminder');
        return id;
      },
    });
    if (result.status !== 'written') return result;
    return { ...result, message: appendRingTime(result.message, time, now) };
  },
};
