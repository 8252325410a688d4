import { useStore } from 'zustand';

import type { LocalDate } from '@/api/generated';
import { isEntitlementActive } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/localTime';
import { getQuotaResetDate, getRemainingCaptureCount } from '@/domain/quota';
import { useRuntime } from './RuntimeContext';
import { useClock } from './useClock';

type PlanStatus = {
  isUnlimited: boolean;
  planEndDate: LocalDate | null;
  remainingCount: number;
  /** Whether the plan or the quota allows another capture. */
  hasQuota: boolean;
  quotaResetDate: LocalDate;
};

export function usePlanStatus(): PlanStatus {
  const runtime = useRuntime();
  const quota = useStore(runtime.quota);
  const entitlement = useStore(runtime.entitlement);
  const isUnlimited = useClock((now) => isEntitlementActive(entitlement, now));
  const remainingCount = useClock((now) => getRemainingCaptureCount(quota, now));

  return {
    isUnlimited,
    planEndDate: entitlement.expiresAt && toLocalDate(new Date(entitlement.expiresAt)),
    remainingCount,
    hasQuota: isUnlimited || remainingCount > 0,
    quotaResetDate: useClock(getQuotaResetDate),
  };
}
