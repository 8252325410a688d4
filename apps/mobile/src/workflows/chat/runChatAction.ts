/** Runs the action under an answer, with the outcomes of a card's action. */
import { hasSameTokens, type Reminder, toInstant, toZonedDateTime } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import type { CardCommand, EntryCommand } from '@/domain/chatAction';
import type { ChatMessage } from '@/domain/chatMessage';
import { setFieldDraft } from '@/domain/fields/editing';
import { getReminderTimeZone } from '@/domain/reminders/reminderTime';
import type { Settings } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import { updateCapture } from '@/storage/captures';
import { updateMessageEntryId } from '@/storage/chatMessages';
import type { DuplicateChoice, WriteResult } from '../actions/actionDefinition';
import { getEntryTitle } from '../actions/cardText';
import { writeEvent } from '../actions/createEvent';
import { getReminderPermission, getWrittenReminderTime } from '../actions/createReminder';
import { appendRingTime } from '../actions/reminderText';
import {
  type ActionOutcome,
  type ActionState,
  getActionState,
  runAction,
  runExclusively,
} from '../actions/runAction';
import type { WorkflowContext } from '../workflowContext';

export type ChatActionRequest<Command = CardCommand | EntryCommand> = {
  capture: Capture;
  message: ChatMessage;
  command: Command;
  duplicateChoice?: DuplicateChoice;
};

/** Returns `start` in the zone of the card's reminder. */
function getCardReminderTime(capture: Capture, { start }: CardCommand): string | null {
  return start && toZonedDateTime(toInstant(start, null), getReminderTimeZone(capture));
}

export function getChatActionState(
  { capture, message, command }: ChatActionRequest,
  settings: Settings,
): ActionState {
  if (command.target === 'entry') return message.entryId ? 'done' : 'available';
  const state = getActionState(capture, command.type, settings);
  const dueAt = getCardReminderTime(capture, command);
  const movesReminder = dueAt !== null && dueAt !== getWrittenReminderTime(capture);
  return state === 'done' && movesReminder ? 'outdated' : state;
}

async function writeReminder(
  { services: { reminders, clock } }: WorkflowContext,
  reminder: Reminder,
): Promise<WriteResult> {
  const candidates = await reminders.listRemindersDueAt(reminder);
  const duplicate = candidates.find(({ title }) => hasSameTokens(title, reminder.title));
  if (duplicate) {
    const message = i18n.t('actions.createReminder.found');
    return { status: 'written', message, targetId: duplicate.id };
  }

  const { id, destination } = await reminders.saveReminder(reminder, null);
  if (destination === 'shareSheet') {
    return { status: 'shared', message: i18n.t('actions.createReminder.shared') };
  }
  const result = i18n.t(`actions.createReminder.created.${destination}`);
  const message = appendRingTime(result, reminder, clock.getNow());
  return { status: 'written', message, targetId: id };
}

function writeEntry(
  context: WorkflowContext,
  { capture, message, command, duplicateChoice }: ChatActionRequest<EntryCommand>,
): Promise<WriteResult> {
  const cardTitle = getEntryTitle(capture);
  const values = {
    title: command.title ?? cardTitle,
    notes: [...message.details.quotes, cardTitle].join('\n'),
    timeZone: null,
  };
  if (command.type === 'createReminder') {
    return writeReminder(context, { ...values, dueAt: command.start });
  }
  const { start, allDay } = command;
  const event = { ...values, start, allDay, end: null, endTimeZone: null, location: '' };
  return writeEvent(context, event, { previous: null, duplicateChoice });
}

async function runEntryCommand(
  context: WorkflowContext,
  request: ChatActionRequest<EntryCommand>,
): Promise<ActionOutcome> {
  const { calendar, permissions, reminders } = context.services;
  const { message, command } = request;
  const isEvent = command.type === 'createEvent';
  const permission = isEvent
    ? 'calendar'
    : getReminderPermission(context, command.start, message.entryId);
  if (permission && (await permissions.requestPermission(permission)) !== 'granted') {
    return { status: 'permissionDenied', permission };
  }

  if (message.entryId) {
    const hasEntry = isEvent ? calendar.hasEvent : reminders.hasReminder;
    if (await hasEntry(message.entryId))
      return { status: 'alreadyDone', targetId: message.entryId };
    await updateMessageEntryId(context.database, message.id, null);
    return { status: 'entryDeleted' };
  }

  const result = await writeEntry(context, request);
  if (result.status === 'written') {
    await updateMessageEntryId(context.database, message.id, result.targetId);
  }
  return result;
}

export async function runChatAction(
  context: WorkflowContext,
  request: ChatActionRequest,
): Promise<ActionOutcome> {
  const { database, services, settings } = context;
  const { capture, command, duplicateChoice } = request;
  const isDone = getChatActionState(request, settings.getState()) === 'done';
  const isPast = command.start && toInstant(command.start, null) <= services.clock.getNow();
  if (command.type === 'createReminder' && isPast && !isDone) {
    return { status: 'failed', message: i18n.t('chat.reminderTimePassed') };
  }
  if (command.target === 'entry') {
    return runExclusively(context, { captureId: capture.id, type: command.type }, () =>
      runEntryCommand(context, { ...request, command }),
    );
  }

  const dueAt = getCardReminderTime(capture, command);
  if (dueAt && !isDone) {
    await updateCapture(database, capture.id, (card) => setFieldDraft(card, 'dueAt', dueAt));
  }
  return runAction(context, { captureId: capture.id, type: command.type, duplicateChoice });
}
