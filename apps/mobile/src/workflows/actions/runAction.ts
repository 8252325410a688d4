import type { Capture } from '@/domain/capture';
import {
  type ActionInput,
  type CardAction,
  COMPLETED_ACTION_VERSION,
  type CompletedAction,
  isSameInput,
  type WrittenItem,
} from '@/domain/completedAction';
import { findInvalidPath } from '@/domain/fields/cardValues';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { hasField } from '@/domain/kinds/kindDefinitions';
import type { Settings } from '@/domain/settings';
import type { PermissionName } from '@/services/system';
import { findCapture, updateCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import type { ActionDefinition, DuplicateChoice, WriteResult } from './actionDefinition';
import { addContactAction } from './addContact';
import { createDoseRemindersAction } from './createDoseReminders';
import { createEventAction } from './createEvent';
import { createEventsAction } from './createEvents';
import { createReminderAction } from './createReminder';
import { createTodoRemindersAction } from './createTodoReminders';
import { joinWifiAction } from './joinWifi';
import { logExpenseAction } from './logExpense';
import { saveNoteAction } from './saveNote';
import { translateAction } from './translate';
import { upgradeCompletedAction } from './upgradeCompletedAction';

const ACTIONS: Record<CardAction, ActionDefinition> = {
  addContact: addContactAction,
  createEvent: createEventAction,
  createEvents: createEventsAction,
  createReminder: createReminderAction,
  createDoseReminders: createDoseRemindersAction,
  createTodoReminders: createTodoRemindersAction,
  logExpense: logExpenseAction,
  saveNote: saveNoteAction,
  joinWifi: joinWifiAction,
  translate: translateAction,
};

/** `outdated`: the card was edited after the action ran. */
export type ActionState = 'available' | 'done' | 'outdated';

export type ActionRequest = {
  captureId: string;
  type: CardAction;
  duplicateChoice?: DuplicateChoice;
};

export type ActionOutcome =
  | WriteResult
  | { status: 'alreadyDone'; targetId: string }
  // The action was done, and the user has since deleted its entry in another app.
  | { status: 'entryDeleted' }
  | { status: 'needsValue'; path: FieldPath }
  | { status: 'permissionDenied'; permission: PermissionName };

export function getActionState(
  capture: Capture,
  type: CardAction,
  settings: Settings,
): ActionState {
  const record = capture.completedActions[type];
  if (!record) return 'available';
  const reading = ACTIONS[type].readInput(capture, settings);
  if ('missingFieldId' in reading) {
    // A change of kind that removes the action's fields leaves nothing to update the entry with.
    return hasField(capture.kind, reading.missingFieldId) ? 'outdated' : 'done';
  }
  const { input } = upgradeCompletedAction(type, record, reading.input);
  const isWritten =
    ACTIONS[type].isWritten?.(record, reading.input) ?? isSameInput(input, reading.input);
  return isWritten ? 'done' : 'outdated';
}

/** Returns the action's input, or the path of the first invalid or missing value that prevents it. */
export function readActionInput(
  capture: Capture,
  type: CardAction,
  settings: Settings,
): { input: ActionInput } | { path: FieldPath } {
  const invalidPath = findInvalidPath(capture);
  if (invalidPath) return { path: invalidPath };
  const reading = ACTIONS[type].readInput(capture, settings);
  return 'missingFieldId' in reading ? { path: { fieldId: reading.missingFieldId } } : reading;
}

/** A `record` of null makes the action available again. */
export async function storeCompletion(
  { database }: WorkflowContext,
  { captureId, type }: ActionRequest,
  record: CompletedAction | null,
): Promise<void> {
  await updateCapture(database, captureId, (capture) => {
    const completedActions = { ...capture.completedActions };
    if (record) completedActions[type] = record;
    else delete completedActions[type];
    return { completedActions };
  });
}

/** Returns the outcome that ends the action if the user denies its permission. */
async function requestPermission(
  context: WorkflowContext,
  type: CardAction,
  capture: Capture,
): Promise<ActionOutcome | null> {
  const targetId = capture.completedActions[type]?.targetId ?? null;
  const permission = ACTIONS[type].getPermission?.(context, capture, targetId);
  if (!permission) return null;
  const status = await context.services.permissions.requestPermission(permission);
  return status === 'granted' ? null : { status: 'permissionDenied', permission };
}

/** Returns the record of an action of whose entries only `items` exist. */
function toPartialRecord(items: WrittenItem[]): CompletedAction | null {
  const [firstItem] = items;
  if (!firstItem) return null;
  return { version: COMPLETED_ACTION_VERSION, targetId: firstItem.id, input: {}, items };
}

/** Returns `record` itself if the user has deleted none of its entries, and null if all. */
async function omitDeletedEntries(
  context: WorkflowContext,
  type: CardAction,
  record: CompletedAction | undefined,
): Promise<CompletedAction | null> {
  const action = ACTIONS[type];
  if (!record?.targetId || !action.hasEntry) return null;
  if (!record.items) return (await action.hasEntry(context, record.targetId)) ? record : null;

  const items: WrittenItem[] = [];
  for (const item of record.items) {
    if (await action.hasEntry(context, item.id)) items.push(item);
  }
  return items.length === record.items.length ? record : toPartialRecord(items);
}

async function locateEntry(
  context: WorkflowContext,
  request: ActionRequest,
  record: CompletedAction,
): Promise<ActionOutcome> {
  const remainingRecord = await omitDeletedEntries(context, request.type, record);
  if (remainingRecord === record && record.targetId) {
    return { status: 'alreadyDone', targetId: record.targetId };
  }
  await storeCompletion(context, request, remainingRecord);
  return { status: 'entryDeleted' };
}

async function writeEntry(
  context: WorkflowContext,
  request: ActionRequest,
  capture: Capture,
  input: ActionInput,
): Promise<WriteResult> {
  const { type, duplicateChoice } = request;
  const action = ACTIONS[type];
  const record = await omitDeletedEntries(context, type, capture.completedActions[type]);
  const previous = record?.targetId
    ? { ...upgradeCompletedAction(type, record, input), targetId: record.targetId }
    : null;

  const result = await action.writeEntry(context, {
    capture,
    input,
    previous,
    duplicateChoice,
    saveProgress: (items) => storeCompletion(context, request, toPartialRecord(items)),
  });
  if (result.status === 'written') {
    const { targetId, output, items, effect } = result;
    const version = COMPLETED_ACTION_VERSION;
    await storeCompletion(context, request, { version, targetId, input, output, items, effect });
  } else if (result.revokesCompletion) {
    await storeCompletion(context, request, null);
  }
  return result;
}

async function executeAction(
  context: WorkflowContext,
  request: ActionRequest,
): Promise<ActionOutcome> {
  const { captureId, type } = request;
  // This read queues behind the write of the last keystroke, so it includes the focused field.
  const capture = await findCapture(context.database, captureId);
  if (!capture) return { status: 'cancelled' };
  const settings = context.settings.getState();
  const record = capture.completedActions[type];

  if (record?.targetId && getActionState(capture, type, settings) === 'done') {
    const denial = await requestPermission(context, type, capture);
    return denial ?? locateEntry(context, request, record);
  }

  const reading = readActionInput(capture, type, settings);
  if ('path' in reading) return { status: 'needsValue', path: reading.path };

  const denial = await requestPermission(context, type, capture);
  return denial ?? writeEntry(context, request, capture, reading.input);
}

/** A request for an action that is still running is cancelled, so a double tap writes once. */
export async function runExclusively(
  { runningActionKeys }: WorkflowContext,
  { captureId, type }: ActionRequest,
  startAction: () => Promise<ActionOutcome>,
): Promise<ActionOutcome> {
  const actionKey = `${captureId}:${type}`;
  if (runningActionKeys.has(actionKey)) return { status: 'cancelled' };
  runningActionKeys.add(actionKey);
  try {
    return await startAction();
  } finally {
    runningActionKeys.delete(actionKey);
  }
}

export function runAction(
  context: WorkflowContext,
  request: ActionRequest,
): Promise<ActionOutcome> {
  return runExclusively(context, request, () => executeAction(context, request));
}
