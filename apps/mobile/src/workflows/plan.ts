import { hasEntitlementLapsed, isEntitlementActive } from '@/domain/entitlement';
import type { Unsubscribe } from '@/services/system';
import type { AppRuntime } from './appRuntime';
import { resumeCapturesWaitingForQuota } from './capture/userDecisions';

const STORE_REPLY_TIMEOUT_MS = 1_500;
const EXPIRY_POLL_INTERVAL_MS = 1_000;

/** Asks the store for the entitlement and returns whether it is active. Rejects if that fails. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<boolean> {
  const { billing, clock } = runtime.services;
  await runtime.locks.entitlement.runExclusive(async () => {
    const storeEntitlement = await billing.getEntitlement();
    const lastCheckedAt = clock.getNow().toISOString();
    await runtime.entitlement.saveState({ ...storeEntitlement, lastCheckedAt });
  });

  const isActive = isEntitlementActive(runtime.entitlement.getState(), clock.getNow());
  if (isActive) await resumeCapturesWaitingForQuota(runtime);
  return isActive;
}

/** Returns false if the store cannot be asked. */
async function tryRefreshEntitlement(runtime: AppRuntime): Promise<boolean> {
  try {
    return await refreshEntitlement(runtime);
  } catch (error) {
    runtime.reportError(error);
    return false;
  }
}

/**
 * Asks the store before Upgrade opens, since a plan can renew or start outside the app. A reply
 * that arrives after the timeout is still stored, which closes Upgrade.
 */
export function confirmActivePlan(runtime: AppRuntime): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), STORE_REPLY_TIMEOUT_MS);
    void tryRefreshEntitlement(runtime).then((isActive) => {
      clearTimeout(timer);
      resolve(isActive);
    });
  });
}

/** Asks the store once when the paid period ends. Polling also follows a change of the clock. */
export function watchPlanExpiry(runtime: AppRuntime): Unsubscribe {
  let hadLapsed = false;
  const timer = setInterval(() => {
    const hasLapsed = hasEntitlementLapsed(
      runtime.entitlement.getState(),
      runtime.services.clock.getNow(),
    );
    if (hasLapsed && !hadLapsed) void tryRefreshEntitlement(runtime);
    hadLapsed = hasLapsed;
  }, EXPIRY_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** `pending`: the store accepted the purchase but has not activated it, as with Ask to Buy. */
export async function purchaseProduct(
  runtime: AppRuntime,
  productId: string,
): Promise<'active' | 'pending' | 'cancelled'> {
  if ((await runtime.services.billing.purchase(productId)) === 'cancelled') return 'cancelled';
  // The user has paid by now, so a failed check must not be shown as a failed purchase.
  return (await tryRefreshEntitlement(runtime)) ? 'active' : 'pending';
}

/** Returns whether an active plan was found. */
export async function restorePurchases(runtime: AppRuntime): Promise<boolean> {
  await runtime.services.billing.restore();
  return refreshEntitlement(runtime);
}
