import { z } from 'zod';

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  lastCheckedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: null,
};

export function isEntitlementActive({ active, expiresAt }: Entitlement, now: Date): boolean {
  return active && (expiresAt === null || now < new Date(expiresAt));
}

/** Whether the paid period has ended since the store was last asked. The plan may have renewed. */
export function hasEntitlementLapsed(entitlement: Entitlement, now: Date): boolean {
  return entitlement.active && !isEntitlementActive(entitlement, now);
}
