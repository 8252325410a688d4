import { addMonths } from 'date-fns/addMonths';
import * as fc from 'fast-check';

import { toLocalDateTime } from '@/domain/localTime';
import { getUsedCaptureCount } from '@/domain/quota';
import { ROW_ID } from '@/storage/database';
import { captures } from '@/storage/schema';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { changeKind } from './capture/changeKind';
import { deleteCapture } from './capture/deleteCapture';
import { resumeCapture } from './capture/userDecisions';
import { purchaseProduct } from './plan';

jest.useFakeTimers();
// The one test runs about 1,900 operations on a real database.
jest.setTimeout(400_000);

async function listCaptureIds({ runtime }, statuses) {
  const rows = await runtime.database.runQuery((builder) =>
    builder.select({ id: captures.id, status: captures.status }).from(captures).orderBy(ROW_ID),
  );
  return rows.filter(({ status }) => statuses.includes(status)).map(({ id }) => id);
}

/** Returns an operation on one capture that has one of `statuses`, which `choice` selects. */
function withCapture(statuses, runOperation) {
  return async (app, choice) => {
    const captureIds = await listCaptureIds(app, statuses);
    if (captureIds.length > 0) {
      await runOperation(app.runtime, captureIds[choice % captureIds.length]);
    }
  };
}

async function restartApp(app) {
  Object.assign(app, await app.restartRuntime());
}

const OPERATIONS = {
  capture: (app) => app.takePhoto(),
  async failure(app) {
    app.apiStub.setState({ mode: 'serverError' });
    await app.processPhoto();
  },
  async cancel(app) {
    app.apiStub.setState({ mode: 'noReply' });
    await deleteCapture(app.runtime, (await app.processPhoto()).id);
  },
  async killDuringCapture(app, stepCount) {
    app.killAtStep(stepCount);
    void app.takePhoto();
    await flushPromises();
    await restartApp(app);
  },
  retry: withCapture(['failed', 'pending'], resumeCapture),
  delete: withCapture(['ready', 'failed', 'pending'], deleteCapture),
  changeKind: withCapture(['ready'], (runtime, id) =>
    changeKind(runtime, id, 'menu').catch(() => null),
  ),
  restart: restartApp,
  toggleConnection: ({ device }) => device.setState(({ isOnline }) => ({ isOnline: !isOnline })),
  changeMonth: ({ device, services }) =>
    device.setState({ fixedTime: toLocalDateTime(addMonths(services.clock.getNow(), 1)) }),
  purchase: ({ runtime }) => purchaseProduct(runtime, 'inkhop.monthly').catch(() => null),
};

/** Captures dominate, so that most sequences reach the limit. */
const OPERATION_WEIGHTS = { capture: 60, killDuringCapture: 15, changeMonth: 2, purchase: 1 };

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(OPERATIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: OPERATION_WEIGHTS[name] ?? 5,
    })),
  ),
  choice: fc.nat(60),
});

test("`used` equals the month's successful extractions, and a free user never gets a 16th", async () => {
  let limitReachedCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 60, maxLength: 90 }),
      async (operations) => {
        const app = await startRuntime();
        const extractedIds = new Set();
        let monthCount = 0;

        for (const { name, choice } of operations) {
          await OPERATIONS[name](app, choice);
          app.apiStub.setState({ mode: 'normal' });
          await flushPromises();

          const newIds = (await listCaptureIds(app, ['ready'])).filter(
            (id) => !extractedIds.has(id),
          );
          newIds.forEach((id) => extractedIds.add(id));
          monthCount = (name === 'changeMonth' ? 0 : monthCount) + newIds.length;
          const now = app.services.clock.getNow();
          // A monthly plan ends with the month change that follows its purchase.
          const isFreeUser = !(now < new Date(app.device.getState().subscription?.expiresAt));

          expect(getUsedCaptureCount(app.runtime.quota.getState(), now)).toBe(monthCount);
          expect(isFreeUser && monthCount > 15).toBe(false);
          if (isFreeUser && monthCount === 15 && newIds.length > 0) limitReachedCount += 1;
        }
      },
    ),
    { seed: 20270109, numRuns: 25 },
  );

  expect(limitReachedCount).toBeGreaterThan(10);
});
