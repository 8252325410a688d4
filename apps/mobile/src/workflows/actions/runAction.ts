import type { ActionType } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import {
  type ActionInput,
  COMPLETED_ACTION_VERSION,
  type CompletedAction,
  isSameInput,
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
import { createEventAction } from './createEvent';
import { createReminderAction } from './createReminder';
import { joinWifiAction } from './joinWifi';
import { logExpenseAction } from './logExpense';
import { saveNoteAction } from './saveNote';
import { translateAction } from './translate';
import { upgradeCompletedAction } from './upgradeCompletedAction';

const ACTIONS: Record<ActionType, ActionDefinition> = {
  addContact: addContactAction,
  createEvent: createEventAction,
  createReminder: createReminderAction,
  logExpense: logExpenseAction,
  saveNote: saveNoteAction,
  joinWifi: joinWifiAction,
  translate: translateAction,
};

/** `outdated`: the card was edited after the action ran. */
export type ActionState = 'available' | 'done' | 'outdated';

export type ActionRequest = {
  captureId: string;
  type: ActionType;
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
  type: ActionType,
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
  return isSameInput(input, reading.input) ? 'done' : 'outdated';
}

/** A `record` of null makes the action available again. */
async function storeCompletion(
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
  type: ActionType,
  { input, targetId }: Pick<CompletedAction, 'input' | 'targetId'>,
): Promise<ActionOutcome | null> {
  const permission = ACTIONS[type].getPermission?.(context, input, targetId);
  if (!permission) return null;
  const status = await context.services.permissions.requestPermission(permission);
  return status === 'granted' ? null : { status: 'permissionDenied', permission };
}

async function locateEntry(
  context: WorkflowContext,
  request: ActionRequest,
  targetId: string,
): Promise<ActionOutcome> {
  const hasEntry = await ACTIONS[request.type].hasEntry?.(context, targetId);
  if (hasEntry) return { status: 'alreadyDone', targetId };
  await storeCompletion(context, request, null);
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
  const record = capture.completedActions[type];
  const previous =
    record?.targetId && (await action.hasEntry?.(context, record.targetId))
      ? { ...upgradeCompletedAction(type, record, input), targetId: record.targetId }
      : null;

  const result = await action.writeEntry(context, { capture, input, previous, duplicateChoice });
  if (result.status === 'written') {
    const { targetId, output, effect } = result;
    const version = COMPLETED_ACTION_VERSION;
    await storeCompletion(context, request, { version, targetId, input, output, effect });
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
    const denial = await requestPermission(context, type, record);
    return denial ?? locateEntry(context, request, record.targetId);
  }

  const invalidPath = findInvalidPath(capture);
  if (invalidPath) return { status: 'needsValue', path: invalidPath };
  const reading = ACTIONS[type].readInput(capture, settings);
  if ('missingFieldId' in reading) {
    return { status: 'needsValue', path: { fieldId: reading.missingFieldId } };
  }

  const { input } = reading;
  const denial = await requestPermission(context, type, {
    input,
    targetId: record?.targetId ?? null,
  });
  return denial ?? writeEntry(context, request, capture, input);
}

/** A request for an action that is still running is cancelled, so a double tap writes once. */
export async function runAction(
  context: WorkflowContext,
  request: ActionRequest,
): Promise<ActionOutcome> {
  const actionKey = `${request.captureId}:${request.type}`;
  if (context.runningActionKeys.has(actionKey)) return { status: 'cancelled' };
  context.runningActionKeys.add(actionKey);
  try {
    return await executeAction(context, request);
  } finally {
    context.runningActionKeys.delete(actionKey);
  }
}
