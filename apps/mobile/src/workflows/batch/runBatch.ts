import type { BatchIssue } from '@/domain/batch';
import { getErrorMessage } from '@/i18n/apiErrorText';
import { i18n } from '@/i18n/i18n';
import type { PermissionName, PermissionStatus } from '@/services/system';
import { type ActionOutcome, runAction } from '../actions/runAction';
import type { WorkflowContext } from '../workflowContext';
import { isTickedItem, listBatchItems, type RunnableItem } from './batchItems';

export type BatchResult = {
  savedItems: RunnableItem[];
  unsavedItems: RunnableItem[];
  isPermissionDenied: boolean;
};

type Problem = Omit<BatchIssue, 'action'>;

/** Returns a context that requests each permission once. Android would prompt again after a denial. */
function withPermissionCache(
  context: WorkflowContext,
  statuses: Map<PermissionName, PermissionStatus>,
): WorkflowContext {
  const { permissions } = context.services;
  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = statuses.get(name) ?? (await permissions.requestPermission(name));
    statuses.set(name, status);
    return status;
  }
  const services = { ...context.services, permissions: { ...permissions, requestPermission } };
  return { ...context, services };
}

/** Returns null if the action is done. */
function toProblem(outcome: ActionOutcome): Problem | null {
  switch (outcome.status) {
    case 'written':
    case 'alreadyDone':
      return null;
    case 'duplicate':
    case 'needsMergeReview':
    case 'needsSystemSettings':
      return { message: outcome.message, isRetryable: false };
    case 'shared':
      return { message: i18n.t('batch.reasons.shared'), isRetryable: false };
    case 'failed':
      return { message: outcome.message, isRetryable: true };
    case 'permissionDenied': {
      const appName = i18n.t(`actions.permissions.appNames.${outcome.permission}`);
      return { message: i18n.t('actions.permissions.title', { appName }), isRetryable: true };
    }
    case 'cancelled':
    case 'entryDeleted':
    case 'needsValue':
      return { message: i18n.t('batch.reasons.cancelled'), isRetryable: true };
  }
}

async function runItem(
  context: WorkflowContext,
  { id, action }: RunnableItem,
): Promise<Problem | null> {
  try {
    return toProblem(await runAction(context, { captureId: id, type: action }));
  } catch (error) {
    context.reportError(error);
    const message = getErrorMessage(error, i18n.t(`actions.${action}.failed`));
    return { message, isRetryable: true };
  }
}

async function storeProblem(
  { batch, reportError }: WorkflowContext,
  { id, action }: RunnableItem,
  problem: Problem | null,
): Promise<void> {
  const issues = { ...batch.getState().issues };
  if (problem) issues[id] = { ...problem, action };
  else delete issues[id];
  // If the write fails, the review still shows the issue from memory, and the run goes on.
  await batch.saveState({ issues }).catch(reportError);
}

async function runItems(context: WorkflowContext, captureIds: string[]): Promise<BatchResult> {
  const permissionStatuses = new Map<PermissionName, PermissionStatus>();
  const runContext = withPermissionCache(context, permissionStatuses);
  const items = (await listBatchItems(context))
    .filter(isTickedItem)
    .filter(({ id }) => captureIds.includes(id));

  const savedItems: RunnableItem[] = [];
  const unsavedItems: RunnableItem[] = [];
  // One at a time, so that an action's duplicate check sees the entries of the earlier items.
  for (const item of items) {
    const problem = await runItem(runContext, item);
    await storeProblem(context, item, problem);
    (problem ? unsavedItems : savedItems).push(item);
  }
  const isPermissionDenied = [...permissionStatuses.values()].includes('denied');
  return { savedItems, unsavedItems, isPermissionDenied };
}

/**
 * Runs the main action of each of `captureIds` that is still ticked, and goes on after a failure.
 * Returns null while another run is under way, so a double tap runs once.
 */
export async function runBatch(
  context: WorkflowContext,
  captureIds: string[],
): Promise<BatchResult | null> {
  const { batchRun } = context.locks;
  return batchRun.isLocked() ? null : batchRun.runExclusive(() => runItems(context, captureIds));
}
