import type { Entitlement } from '../domain/entitlement';

export type Product = {
  id: string;
  period: 'month' | 'year';
  /** A decimal string. */
  price: string;
  currency: string;
};

export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

/** Each method rejects if the store cannot be reached or refuses the request. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<StoreEntitlement>;
};
