import { isEntitlementActive } from '@/domain/entitlement';
import { resumeCapturesWaitingForQuota } from './capture/resumeCapture';
import type { AppRuntime } from './runtime';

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

/** `pending`: the store accepted the purchase but has not activated it, as with Ask to Buy. */
export async function purchaseProduct(
  runtime: AppRuntime,
  productId: string,
): Promise<'active' | 'pending' | 'cancelled'> {
  if ((await runtime.services.billing.purchase(productId)) === 'cancelled') return 'cancelled';
  // The user has paid by now, so a failed check must not be shown as a failed purchase.
  const isActive = await refreshEntitlement(runtime).catch(() => false);
  return isActive ? 'active' : 'pending';
}

/** Returns whether an active plan was found. */
export async function restorePurchases(runtime: AppRuntime): Promise<boolean> {
  await runtime.services.billing.restore();
  return refreshEntitlement(runtime);
}
