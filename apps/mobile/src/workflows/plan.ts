import { isEntitlementActive } from '../domain/entitlement';
import { resumeCapturesWaitingForQuota } from './capture/resumeCapture';
import type { AppRuntime } from './runtime';

/** Asks the store for the entitlement and returns whether it is active. Rejects if that fails. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<boolean> {
  const { billing, clock } = runtime.services;
  const storeEntitlement = await billing.getEntitlement();
  const now = clock.getNow();
  await runtime.entitlement.saveState({ ...storeEntitlement, lastCheckedAt: now.toISOString() });

  const isActive = isEntitlementActive(runtime.entitlement.getState(), now);
  if (isActive) await resumeCapturesWaitingForQuota(runtime);
  return isActive;
}
