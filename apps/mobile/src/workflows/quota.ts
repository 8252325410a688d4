import { isEntitlementActive } from '@/domain/entitlement';
import { getMonthKey } from '@/domain/localTime';
import { addCountedCaptures, getRemainingCaptureCount, getUsedCaptureCount } from '@/domain/quota';
import { listCountedCaptureIds } from '@/storage/captures';
import type { WorkflowContext } from './workflowContext';

export async function hasRemainingQuota(context: WorkflowContext): Promise<boolean> {
  const { services, quota, entitlement } = context;
  // A flight west can return the phone to a month that the quota record has left.
  await syncQuota(context);
  const now = services.clock.getNow();
  return (
    isEntitlementActive(entitlement.getState(), now) ||
    getRemainingCaptureCount(quota.getState(), now) > 0
  );
}

/**
 * Copies this month's counted captures into the quota record, which outlives their deletion.
 * A capture is marked as counted in the write that makes it ready, so calling this at launch
 * completes a count that a killed app left unfinished.
 */
export async function syncQuota({ services, database, quota }: WorkflowContext): Promise<void> {
  const now = services.clock.getNow();
  const captureIds = await listCountedCaptureIds(database, getMonthKey(now));
  const syncedQuota = addCountedCaptures(quota.getState(), captureIds, now);
  if (getUsedCaptureCount(syncedQuota, now) === getUsedCaptureCount(quota.getState(), now)) return;
  // If the write fails, the count is still right in memory and the next launch stores it.
  await quota.saveState(syncedQuota).catch(services.crashReporter.reportError);
}
