import { addMonths } from 'date-fns/addMonths';
import type { Product } from '@/domain/product';
import { type Billing, BillingError } from '@/services/billing';

import { createFakeDevice, type FakeDevice, getDeviceTime } from './device';

const PRODUCTS: Product[] = [
  { id: 'inkhop.monthly', period: 'month', price: '3.99', currency: 'EUR' },
  { id: 'inkhop.yearly', period: 'year', price: '29.99', currency: 'EUR' },
];

/** A store that behaves as `device`'s `billingOutcome` says. `expire` ends the subscription. */
export function createFakeBilling(device: FakeDevice = createFakeDevice()): Billing {
  function assertStoreAvailable(): void {
    const { isOnline, billingOutcome } = device.getState();
    if (!isOnline || billingOutcome === 'unavailable')
      throw new BillingError('the store is unavailable');
  }

  return {
    async getProducts() {
      assertStoreAvailable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertStoreAvailable();
      const { billingOutcome } = device.getState();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (billingOutcome === 'cancel') return 'cancelled';
      if (billingOutcome === 'fail' || !product)
        throw new BillingError(`purchase of ${productId} failed`);

      const expiresAt = addMonths(getDeviceTime(device), product.period === 'year' ? 12 : 1);
      device.setState({ subscription: { productId, expiresAt: expiresAt.toISOString() } });
      return 'purchased';
    },
    restore: async () => assertStoreAvailable(),
    async getEntitlement() {
      assertStoreAvailable();
      const { subscription, billingOutcome } = device.getState();
      if (!subscription) return { active: false, productId: null, expiresAt: null };
      const hasExpired =
        billingOutcome === 'expire' || new Date(subscription.expiresAt) <= getDeviceTime(device);
      return { ...subscription, active: !hasExpired };
    },
  };
}
