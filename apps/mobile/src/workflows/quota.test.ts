import { PHOTOS } from '@dev/fakes/photos';
import { createUsedQuota } from '@dev/testing/quota';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { runAction } from './actions/runAction';
import { addPhotosToBatch } from './batch/openBatch';
import { changeKind } from './capture/changeKind';
import { allowUpload, resumeCapture } from './capture/userDecisions';
import { purchaseProduct } from './plan';
import { hasQuotaForNewPhoto } from './quota';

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
        ({ state }) => state.pendingReason ?? state.status,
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

  await addPhotosToBatch(runtime, photos);
  await flushPromises();

  expect(apiStub.requests.map(({ body }) => JSON.parse(body.textLines)[0].text)).toEqual([
    'Caffè Lumina',
  ]);
});

test.each([
  { usedCount: 10, isOnline: true, expected: true },
  { usedCount: 10, isOnline: false, expected: true },
  { usedCount: 11, isOnline: true, expected: false },
  { usedCount: 11, isOnline: false, expected: false },
])(
  'with $usedCount used and 4 photos in flight, online: $isOnline, a new photo has quota: $expected',
  async ({ usedCount, isOnline, expected }) => {
    const { runtime, imaging } = await startWithUsedQuota(usedCount, { isOnline });
    const photos = [1, 2, 3, 4].map(() => ({ uri: imaging.createPhoto(PHOTOS.receipt) }));

    await addPhotosToBatch(runtime, photos);

    expect(await hasQuotaForNewPhoto(runtime)).toBe(expected);
  },
);

describe('at zero', () => {
  test('a payment card is blocked instead of waiting for the quota', async () => {
    const { takePhoto } = await startWithUsedQuota(15);

    expect((await takePhoto(PHOTOS.paymentCard)).status).toBe('blocked');
  });

  test('an unsure photo waits for the quota only after consent', async () => {
    const { runtime, takePhoto, readCapture } = await startWithUsedQuota(15);
    const { captureId, status } = await takePhoto(PHOTOS.membershipCard);
    expect(status).toBe('needsConsent');

    await allowUpload(runtime, captureId);

    expect((await readCapture(captureId)).state.pendingReason).toBe('quota');
  });

  test("photos that are imported offline do not spend next month's quota", async () => {
    const { runtime, imaging, device, apiStub } = await startWithUsedQuota(15, { isOnline: false });
    const photos = [1, 2].map(() => ({ uri: imaging.createPhoto(PHOTOS.receipt) }));
    await addPhotosToBatch(runtime, photos);
    await flushPromises();

    device.setState({ fixedTime: '2027-02-01T08:00:00', isOnline: true });
    await flushPromises();

    expect(apiStub.requests).toEqual([]);
  });

  test('a Wi-Fi code is still read', async () => {
    const { processPhoto } = await startWithUsedQuota(15);

    expect(await processPhoto(PHOTOS.wifiCode)).toMatchObject({
      state: { status: 'ready' },
      kind: 'wifi',
    });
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
    expect(await readCapture(id)).toMatchObject({ state: { pendingReason: 'quota' } });

    await resumeCapture(runtime, id);

    expect(await readCapture(id)).toMatchObject({
      state: { status: 'ready' },
      countedMonthKey: '2027-02',
    });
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
