import { type Billing, BillingError } from '@/services/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('no store billing implementation is configured'));
}

/** The Billing of a release until a store implementation replaces it; see docs/billing.md. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
