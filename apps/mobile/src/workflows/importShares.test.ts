import { captures } from '@/storage/schema';

import { PHOTOS } from '@dev/fakes/photos';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { importShares } from './importShares';

const NO_PROBLEMS = { unsupportedCount: 0, failedCount: 0 };

async function runImport({ runtime }) {
  const destinations = [];
  const problems = await importShares(runtime, (destination) => destinations.push(destination));
  await flushPromises();
  return { destinations, problems };
}

function listCaptures({ runtime }) {
  return runtime.database.runQuery((builder) => builder.select().from(captures));
}

test('one shared image is extracted and opens its capture', async () => {
  const context = await startRuntime();
  context.shareItems([PHOTOS.receipt]);

  const result = await runImport(context);

  const [{ id, status }] = await listCaptures(context);
  expect(status).toBe('ready');
  expect(result).toEqual({
    destinations: [{ type: 'capture', captureId: id }],
    problems: NO_PROBLEMS,
  });
});

test('several shared images open the batch', async () => {
  const context = await startRuntime();
  context.shareItems([PHOTOS.receipt, PHOTOS.receipt]);

  const { destinations } = await runImport(context);

  expect(destinations).toEqual([{ type: 'batch' }]);
  expect(context.runtime.batch.getState().captureIds).toHaveLength(2);
});

test('a shared payment card is blocked before any upload', async () => {
  const context = await startRuntime();
  context.shareItems([PHOTOS.paymentCard]);

  await runImport(context);

  expect(await listCaptures(context)).toMatchObject([{ status: 'blockedSensitive' }]);
  expect(context.apiStub.requests).toEqual([]);
});

test('two overlapping imports store a share once', async () => {
  const context = await startRuntime();
  context.shareItems([PHOTOS.receipt]);

  const results = await Promise.all([runImport(context), runImport(context)]);

  expect(results.map(({ problems }) => problems)).toEqual([NO_PROBLEMS, NO_PROBLEMS]);
  expect(await listCaptures(context)).toHaveLength(1);
});

test('a corrupt image and an item that is no image are counted, and the rest is imported', async () => {
  const context = await startRuntime();
  spyOnErrorReports(context.services);
  context.shareItems([{ isCorrupt: true }, null, PHOTOS.receipt]);

  const { problems } = await runImport(context);

  expect(problems).toEqual({ unsupportedCount: 1, failedCount: 1 });
  expect(await listCaptures(context)).toHaveLength(1);
});

test('wherever the app is killed, each image is imported once and its shared file is deleted', async () => {
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount += 1) {
    const killedContext = await startRuntime({ isOnline: false });
    killedContext.shareItems([PHOTOS.receipt, PHOTOS.receipt]);
    killedContext.killAtStep(stepCount);
    void runImport(killedContext);
    await flushPromises();
    wasKilled = killedContext.isKilled();

    const context = await killedContext.restartRuntime();
    await runImport(context);

    expect(await listCaptures(context)).toHaveLength(2);
    expect((await context.services.incomingShares.collectShares()).photos).toEqual([]);
  }
});

test('an image that has crashed the app three times is reported as failed', async () => {
  let context = await startRuntime();
  context.shareItems([PHOTOS.receipt]);
  jest.spyOn(context.services.imageEditor, 'renderJpeg').mockReturnValue(new Promise(jest.fn()));
  for (let crashCount = 0; crashCount < 3; crashCount += 1) {
    void runImport(context);
    await flushPromises();
    context = await context.restartRuntime();
  }

  const result = await runImport(context);

  expect(result).toEqual({ destinations: [], problems: { ...NO_PROBLEMS, failedCount: 1 } });
});
