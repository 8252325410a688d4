import { createUsedQuota } from '@dev/testing/quota';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { confirmActivePlan, purchaseProduct, refreshEntitlement } from './plan';

jest.useFakeTimers();

const RENEWED_SUBSCRIPTION = { productId: 'inkhop.monthly', expiresAt: '2027-03-09T20:00:00Z' };

test('a plan that renews while the app is open is renewed within a second', async () => {
  const { runtime, device } = await startRuntime();
  await purchaseProduct(runtime, 'inkhop.monthly');

  device.setState({ fixedTime: '2027-02-09T12:00:00', subscription: RENEWED_SUBSCRIPTION });
  await jest.advanceTimersByTimeAsync(1000);

  expect(runtime.entitlement.getState().expiresAt).toBe('2027-03-09T20:00:00Z');
});

test('an unreachable store is asked only once at the expiry', async () => {
  const { runtime, device, services } = await startRuntime();
  await purchaseProduct(runtime, 'inkhop.monthly');
  const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

  device.setState({ fixedTime: '2027-02-09T12:00:00', billingOutcome: 'unavailable' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getEntitlement).toHaveBeenCalledTimes(1);
});

test('a photo at zero is read if the store has a plan that the app did not know of', async () => {
  const { runtime, device, takePhoto, readCapture } = await startRuntime();
  await runtime.quota.saveState(createUsedQuota(15));
  device.setState({ subscription: RENEWED_SUBSCRIPTION });

  const { captureId, status } = await takePhoto();

  expect(status).toBe('accepted');
  expect((await readCapture(captureId)).state.status).toBe('ready');
});

test('a store that never answers delays Upgrade by 1.5 s', async () => {
  const { runtime, services } = await startRuntime();
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise(() => undefined));

  const confirmation = confirmActivePlan(runtime);
  await jest.advanceTimersByTimeAsync(1500);

  expect(await confirmation).toBe(false);
});

test('a slow entitlement reply from before a purchase does not undo it', async () => {
  const { runtime, services } = await startRuntime();
  const staleReply = flushPromises().then(() => ({
    active: false,
    productId: null,
    expiresAt: null,
  }));
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(staleReply);

  await Promise.all([refreshEntitlement(runtime), purchaseProduct(runtime, 'inkhop.monthly')]);

  expect(runtime.entitlement.getState().active).toBe(true);
});
