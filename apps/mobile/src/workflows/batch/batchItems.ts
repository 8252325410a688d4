/** Decides what the review shows for each capture of a batch, and whether its action may run. */
import type { Batch } from '@/domain/batch';
import type { Capture } from '@/domain/capture';
import { listCardActions } from '@/domain/cardActions';
import type { CardAction } from '@/domain/completedAction';
import { parseValue } from '@/domain/fields/cardValues';
import { listFieldPaths } from '@/domain/fields/drafts';
import { isValueUncertain } from '@/domain/fields/editing';
import { isEndAssumed } from '@/domain/fields/eventTimes';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getPipelineState, type PipelineState } from '@/domain/history';
import type { Settings } from '@/domain/settings';
import { getFieldText } from '@/i18n/fieldText';
import { i18n } from '@/i18n/i18n';
import { findCaptures } from '@/storage/captures';
import { listTickedEventItems } from '../actions/createEvents';
import { getActionState, readActionInput } from '../actions/runAction';
import type { WorkflowContext } from '../workflowContext';

/** In display order. `failed`: the action failed in the last run, and can run again. */
export const BATCH_GROUPS = ['failed', 'attention', 'reading', 'ready', 'done'] as const;

export type BatchGroup = (typeof BATCH_GROUPS)[number];

export type BatchItem = {
  id: string;
  capture: Capture;
  group: BatchGroup;
  /** The card's main action, or null if the capture has no card. */
  action: CardAction | null;
  /** Why the action has not run. Null in the groups `ready` and `done`. */
  reason: string | null;
  /** Null if the batch cannot run the action. */
  isTicked: boolean | null;
};

export type RunnableItem = BatchItem & { action: CardAction };

const READING_STATES: PipelineState[] = ['checking', 'queued', 'extracting'];

function getFieldName(capture: Capture, { fieldId }: FieldPath): string {
  return getFieldText(capture, { fieldId }).name.toLowerCase();
}

/** Returns what the user has to enter or choose on the card before `action` can run. */
function findBlocker(capture: Capture, action: CardAction, settings: Settings): string | null {
  const needsChoice =
    action === 'createDoseReminders' ||
    action === 'createTodoReminders' ||
    (action === 'createEvents' && listTickedEventItems(capture).length === 0);
  if (needsChoice) return i18n.t(`batch.reasons.${action}`);

  const reading = readActionInput(capture, action, settings);
  if ('input' in reading) return null;
  const key = parseValue(capture, reading.path).error ? 'invalidValue' : 'missingValue';
  return i18n.t(`batch.reasons.${key}`, { field: getFieldName(capture, reading.path) });
}

/** An expense stores no items, and a check of the photo cannot correct an end that it lacks. */
function needsCheck(capture: Capture, action: CardAction, path: FieldPath): boolean {
  if (path.fieldId === 'items' && action === 'logExpense') return false;
  if (path.fieldId === 'end' && isEndAssumed(capture)) return false;
  return isValueUncertain(capture, path);
}

/** Returns what the extraction was not sure about, and the user has not confirmed. */
function findUncertainty(capture: Capture, action: CardAction): string | null {
  if (capture.readingProblem) return i18n.t(`batch.reasons.${capture.readingProblem}`);
  const uncertainPaths = listFieldPaths(capture).filter((path) =>
    needsCheck(capture, action, path),
  );
  const [field, ...otherFields] = new Set(
    uncertainPaths.map((path) => getFieldName(capture, path)),
  );
  if (field) return i18n.t('batch.reasons.uncertainValues', { field, count: otherFields.length });
  return capture.alternativeKinds.length > 0 ? i18n.t('batch.reasons.uncertainKind') : null;
}

/** A retry keeps the reason for which its capture waited, so that its row does not jump. */
function getDisplayedState({ state }: Capture): PipelineState | null {
  const isRetry = state.status === 'extracting' && state.pendingReason !== 'queued';
  return isRetry ? state.pendingReason : getPipelineState(state);
}

export function toBatchItem(capture: Capture, batch: Batch, settings: Settings): BatchItem {
  const item = { id: capture.id, capture, action: null, reason: null, isTicked: null };
  const state = getDisplayedState(capture);
  if (state) {
    const group = READING_STATES.includes(state) ? 'reading' : 'attention';
    return { ...item, group, reason: i18n.t(`history.pipelineStates.${state}`) };
  }

  const [action = 'saveNote'] = listCardActions(capture, settings.targetLang);
  if (getActionState(capture, action, settings) === 'done') {
    return { ...item, action, group: 'done' };
  }
  const storedIssue = batch.issues[capture.id];
  const issue = storedIssue?.action === action ? storedIssue : undefined;
  const reason =
    findBlocker(capture, action, settings) ??
    findUncertainty(capture, action) ??
    (issue?.isRetryable === false ? issue.message : null);
  if (reason) return { ...item, action, group: 'attention', reason };

  const isTicked = !batch.untickedIds.includes(capture.id);
  return issue
    ? { ...item, action, group: 'failed', reason: issue.message, isTicked }
    : { ...item, action, group: 'ready', isTicked };
}

/** In the order in which the photos were added. */
export async function listBatchItems(context: WorkflowContext): Promise<BatchItem[]> {
  const batch = context.batch.getState();
  const captures = await findCaptures(context.database, batch.captureIds);
  return captures.map((capture) => toBatchItem(capture, batch, context.settings.getState()));
}

export function isOpenItem({ group }: BatchItem): boolean {
  return group !== 'done';
}

export function isTickedItem(item: BatchItem): item is RunnableItem {
  return item.isTicked === true;
}
