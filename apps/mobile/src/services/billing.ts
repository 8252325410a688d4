import type { Entitlement } from '@/domain/entitlement';
import type { Product } from '@/domain/product';

type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

/** Each method rejects if the store cannot be reached or refuses the request. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<StoreEntitlement>;
};
