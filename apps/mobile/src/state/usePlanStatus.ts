import { useStore } from 'zustand';

import { isEntitlementActive } from '../domain/entitlement';
import { getRemainingCaptureCount } from '../domain/quota';
import { useRuntime } from './RuntimeContext';
import { useClock } from './useClock';

export function usePlanStatus(): { isUnlimited: boolean; remainingCount: number } {
  const runtime = useRuntime();
  const quota = useStore(runtime.quota);
  const entitlement = useStore(runtime.entitlement);
  return {
    isUnlimited: useClock((now) => isEntitlementActive(entitlement, now)),
    remainingCount: useClock((now) => getRemainingCaptureCount(quota, now)),
  };
}
