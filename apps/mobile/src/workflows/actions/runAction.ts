import type { ActionType } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { findInvalidPath } from '@/domain/fields/cardValues';
import type { FieldId } from '@/domain/fields/descriptors';
import type { FieldPath } from '@/domain/fields/fieldPath';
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
  | { status: 'needsValue'; path: FieldPath }
  | { status: 'permissionDenied'; permission: PermissionName };

export function getActionState(
  capture: Capture,
  type: ActionType,
  settings: Settings,
): ActionState {
  const completedAction = capture.completedActions[type];
  if (!completedAction) return 'available';
  const reading = ACTIONS[type].readInput(capture, settings);
  const hasChanged =
    'input' in reading && JSON.stringify(reading.input) !== JSON.stringify(completedAction.input);
  return hasChanged ? 'outdated' : 'done';
}

function requestValue(fieldId: FieldId): ActionOutcome {
  return { status: 'needsValue', path: { fieldId } };
}

async function executeAction(
  context: WorkflowContext,
  { captureId, type, duplicateChoice }: ActionRequest,
): Promise<ActionOutcome> {
  // This read queues behind the write of the last keystroke, so it includes the focused field.
  const capture = await findCapture(context.database, captureId);
  if (!capture) return { status: 'cancelled' };
  const action = ACTIONS[type];
  const settings = context.settings.getState();
  const completedAction = capture.completedActions[type];

  const invalidPath = findInvalidPath(capture, action.validatedFieldIds);
  if (invalidPath) return { status: 'needsValue', path: invalidPath };
  const reading = action.readInput(capture, settings);
  // A done action still opens its entry, also if a change of kind has removed its fields.
  if ('missingFieldId' in reading && !completedAction) return requestValue(reading.missingFieldId);
  const input = 'input' in reading ? reading.input : completedAction?.input;

  const targetId = completedAction?.targetId ?? null;
  const permission = action.getPermission?.(context, input, targetId);
  if (permission) {
    const status = await context.services.permissions.requestPermission(permission);
    if (status !== 'granted') return { status: 'permissionDenied', permission };
  }

  const hasEntry = completedAction && targetId && (await action.hasEntry?.(context, targetId));
  const previous = hasEntry ? { ...completedAction, targetId } : null;
  if (previous && getActionState(capture, type, settings) === 'done') {
    return { status: 'alreadyDone', targetId: previous.targetId };
  }

  if ('missingFieldId' in reading) return requestValue(reading.missingFieldId);
  const result = await action.writeEntry(context, { capture, input, previous, duplicateChoice });
  if (result.status === 'written') {
    const completion = { targetId: result.targetId, input, addedInput: result.addedInput };
    await updateCapture(context.database, captureId, ({ completedActions }) => ({
      completedActions: { ...completedActions, [type]: completion },
    }));
  }
  return result;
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
