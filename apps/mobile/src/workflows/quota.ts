import type { Capture } from '@/domain/capture';
import { isEntitlementActive } from '@/domain/entitlement';
import { getMonthKey } from '@/domain/localTime';
import { addCountedCaptures, getRemainingCaptureCount, getUsedCaptureCount } from '@/domain/quota';
import {
  findCapture,
  findCaptures,
  listCountedCaptureIds,
  listQueuedCaptures,
} from '@/storage/captures';
import type { WorkflowContext } from './workflowContext';

/** Returns Infinity while a plan is active. */
async function countRemainingCaptures(context: WorkflowContext): Promise<number> {
  const { services, quota, entitlement } = context;
  // A change of time zone can return the phone to a month that the quota record has left.
  await syncQuota(context);
  const now = services.clock.getNow();
  if (isEntitlementActive(entitlement.getState(), now)) return Infinity;
  return getRemainingCaptureCount(quota.getState(), now);
}

/** A capture that has been counted is extracted again for free, and so are its later pages. */
export async function hasQuotaFor(context: WorkflowContext, capture: Capture): Promise<boolean> {
  const card = capture.parentId ? await findCapture(context.database, capture.parentId) : capture;
  return Boolean(card?.countedMonthKey) || (await countRemainingCaptures(context)) > 0;
}

/** Whether a capture is left once the queue has counted the photos that it holds. */
export async function hasQuotaForNewPhoto(context: WorkflowContext): Promise<boolean> {
  const queuedIds = (await listQueuedCaptures(context.database)).map(({ id }) => id);
  const queuedCaptures = await findCaptures(context.database, queuedIds);
  const remainingCount = await countRemainingCaptures(context);
  // The queue keeps running, so a listed capture may have been counted since.
  const { countedCaptureIds } = context.quota.getState();
  const uncountedCaptures = queuedCaptures.filter(
    ({ id, parentId }) => parentId === null && !countedCaptureIds.includes(id),
  );
  return remainingCount > uncountedCaptures.length;
}

/**
 * Copies this month's counted captures into the quota record, which outlives their deletion.
 * A capture is marked as counted in the write that makes it ready, so calling this at launch
 * completes a count that a killed app left unfinished.
 */
export async function syncQuota(context: WorkflowContext): Promise<void> {
  const { services, database, quota } = context;
  const now = services.clock.getNow();
  const captureIds = await listCountedCaptureIds(database, getMonthKey(now));
  const syncedQuota = addCountedCaptures(quota.getState(), captureIds, now);
  if (getUsedCaptureCount(syncedQuota, now) === getUsedCaptureCount(quota.getState(), now)) return;
  // If the write fails, the count is still right in memory and the next launch stores it.
  await quota.saveState(syncedQuota).catch(context.reportError);
}
