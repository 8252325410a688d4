import { PHOTOS } from '@dev/fakes/photos';
import { createUsedQuota } from '@dev/testing/quota';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { runAction } from './actions/runAction';
import { changeKind } from './capture/changeKind';
import { importPhotos } from './capture/createCapture';
import { resumeCapture } from './capture/resumeCapture';
import { purchaseProduct, refreshEntitlement } from './plan';

async function startWithUsedQuota(usedCount, deviceState) {
  const context = await startRuntime(deviceState);
  await context.runtime.quota.saveState(createUsedQuota(usedCount));
  return context;
}

describe('with 2 captures left and 5 waiting offline', () => {
  async function reconnectWithWaitingCaptures() {
    const context = await startWithUsedQuota(13, { isOnline: false });
    const captureIds = [];
    for (let index = 0; index < 5; index += 1) captureIds.push((await context.processPhoto()).id);
    context.device.setState({ isOnline: true });
    await flushPromises();
    const listStates = async () =>
      (await Promise.all(captureIds.map(context.readCapture))).map(
        ({ status, pendingReason }) => pendingReason ?? status,
      );
    return { ...context, listStates };
  }

  test('exactly 2 are uploaded, and the others wait for the quota', async () => {
    const { listStates, apiStub } = await reconnectWithWaitingCaptures();

    expect(await listStates()).toEqual(['ready', 'ready', 'quota', 'quota', 'quota']);
    expect(apiStub.requests).toHaveLength(2);
  });

  test('the other 3 are read after a purchase', async () => {
    const { listStates, runtime } = await reconnectWithWaitingCaptures();

    await purchaseProduct(runtime, 'inkhop.monthly');

    expect(await listStates()).toEqual(Array(5).fill('ready'));
  });
});

test('each imported photo passes the sensitive check and the quota', async () => {
  const { runtime, imaging, apiStub } = await startWithUsedQuota(14);
  const photos = [PHOTOS.paymentCard, PHOTOS.receipt, PHOTOS.receipt].map((photo) => ({
    uri: imaging.createPhoto(photo),
  }));

  await importPhotos(runtime, photos, () => undefined);
  await flushPromises();

  expect(apiStub.requests.map(({ body }) => JSON.parse(body.textLines)[0].text)).toEqual([
    'Caffè Lumina',
  ]);
});

describe('at zero', () => {
  test('Upgrade opens without waiting for text recognition', async () => {
    const { takePhoto, services } = await startWithUsedQuota(15);
    jest
      .spyOn(services.textRecognizer, 'recognizeLines')
      .mockReturnValue(new Promise(() => undefined));

    expect(await takePhoto()).toMatchObject({ status: 'needsQuota' });
  });

  test('a payment card is still blocked', async () => {
    const { processPhoto } = await startWithUsedQuota(15);

    expect(await processPhoto(PHOTOS.paymentCard)).toMatchObject({ status: 'blockedSensitive' });
  });

  test('an unsure photo asks for consent after a purchase', async () => {
    const { runtime, processPhoto, readCapture } = await startWithUsedQuota(15);
    const { id } = await processPhoto(PHOTOS.membershipCard);

    await purchaseProduct(runtime, 'inkhop.monthly');

    expect(await readCapture(id)).toMatchObject({ pendingReason: 'consent' });
  });

  test('a payment card is blocked at launch if the app was killed during its check', async () => {
    const { takePhoto, restartRuntime, services } = await startWithUsedQuota(15);
    jest
      .spyOn(services.textRecognizer, 'recognizeLines')
      .mockReturnValueOnce(new Promise(() => undefined));
    const { captureId } = await takePhoto(PHOTOS.paymentCard);
    await flushPromises();

    const { readCapture } = await restartRuntime();

    expect(await readCapture(captureId)).toMatchObject({ status: 'blockedSensitive' });
  });

  test("photos that are imported offline do not spend next month's quota", async () => {
    const { runtime, imaging, device, apiStub } = await startWithUsedQuota(15, { isOnline: false });
    const photos = [1, 2].map(() => ({ uri: imaging.createPhoto(PHOTOS.receipt) }));
    await importPhotos(runtime, photos, () => undefined);

    device.setState({ fixedTime: '2027-02-01T08:00:00', isOnline: true });
    await flushPromises();

    expect(apiStub.requests).toEqual([]);
  });

  test('a Wi-Fi code is still read', async () => {
    const { processPhoto } = await startWithUsedQuota(15);

    expect(await processPhoto(PHOTOS.wifiCode)).toMatchObject({ status: 'ready', kind: 'wifi' });
  });

  test('the kind of a counted capture can still be changed', async () => {
    const { runtime, processPhoto, readCapture } = await startWithUsedQuota(14);
    const { id } = await processPhoto();

    await changeKind(runtime, id, 'menu');

    expect(await readCapture(id)).toMatchObject({ kind: 'menu' });
    expect(runtime.quota.getState().countedCaptureIds).toHaveLength(15);
  });

  test('an action that needs the server still works', async () => {
    const { runtime, processPhoto } = await startWithUsedQuota(14);
    const { id: captureId } = await processPhoto();

    expect(await runAction(runtime, { captureId, type: 'translate' })).toMatchObject({
      status: 'written',
    });
  });

  test("a waiting photo spends next month's quota only when the user asks", async () => {
    const { processPhoto, device, restartRuntime } = await startWithUsedQuota(15);
    const { id } = await processPhoto();
    device.setState({ fixedTime: '2027-02-01T08:00:00' });
    const { runtime, readCapture } = await restartRuntime();
    expect(await readCapture(id)).toMatchObject({ pendingReason: 'quota' });

    await resumeCapture(runtime, id);

    expect(await readCapture(id)).toMatchObject({ status: 'ready', countedMonthKey: '2027-02' });
  });
});

describe('when the store cannot be reached at launch', () => {
  test.each([
    ['2027-02-09T11:59:00', 'accepted'],
    ['2027-02-09T12:00:00', 'needsQuota'],
  ])(
    'a plan that expires at noon on 9 February, used at %s, gives %s',
    async (fixedTime, expected) => {
      const { runtime, device, restartRuntime } = await startRuntime();
      await purchaseProduct(runtime, 'inkhop.monthly');
      await runtime.quota.saveState(createUsedQuota(15, '2027-02'));
      device.setState({ fixedTime, billingOutcome: 'unavailable' });

      const { takePhoto } = await restartRuntime();

      expect((await takePhoto()).status).toBe(expected);
    },
  );
});

test('a plan that the store reports as expired ends at launch', async () => {
  const { runtime, device, restartRuntime } = await startWithUsedQuota(15);
  await purchaseProduct(runtime, 'inkhop.yearly');
  device.setState({ billingOutcome: 'expire' });

  const { takePhoto } = await restartRuntime();

  expect((await takePhoto()).status).toBe('needsQuota');
});

test('returning to a month that is used up gives no further capture', async () => {
  const { processPhoto, takePhoto, device } = await startRuntime();
  for (let index = 0; index < 15; index += 1) await processPhoto();
  device.setState({ fixedTime: '2027-02-01T01:00:00' });
  await processPhoto();

  device.setState({ fixedTime: '2027-01-31T20:00:00' });

  expect((await takePhoto()).status).toBe('needsQuota');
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
