import type { Entitlement } from '@/domain/entitlement';
import type { Product } from '@/domain/product';

type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

export class BillingError extends Error {
  override name = 'BillingError';
}

/** Each method rejects with a BillingError if the store is unreachable or refuses the request. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<StoreEntitlement>;
};
