/** What survives a killed app, a full disk and corrupt storage. */
import { NewerDatabaseError } from '@/storage/database';
import { captures } from '@/storage/schema';
import { PHOTOS } from '@dev/fakes/photos';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { deleteCapture } from './capture/deleteCapture';
import { allowUpload } from './capture/userDecisions';

jest.useFakeTimers();

async function readStorage({ runtime, services, imaging, apiStub }) {
  await flushPromises();
  return {
    rows: await runtime.database.runQuery((builder) => builder.select().from(captures)),
    files: [...(await services.fileStore.listFiles()), ...imaging.listTemporaryFiles()],
    countedCaptureIds: runtime.quota.getState().countedCaptureIds,
    requestCount: apiStub.requests.length,
  };
}

/** Kills the app at each step of `startWork` in turn, and returns the storage after each restart. */
async function killAtEveryStep(startWork, prepareWork = async () => undefined) {
  const results = [];
  for (let stepCount = 0; ; stepCount += 1) {
    const context = await startRuntime();
    const preparation = await prepareWork(context);
    context.killAtStep(stepCount);
    void startWork(context, preparation);
    await flushPromises();
    if (!context.isKilled()) return results;
    results.push(await readStorage(await context.restartRuntime()));
  }
}

describe('an app killed at any step', () => {
  test('finishes the capture once its row exists, counts it once and leaves no orphan', async () => {
    const results = await killAtEveryStep(({ takePhoto }) => takePhoto());

    for (const { rows, files, countedCaptureIds } of results) {
      expect(rows.filter(({ status }) => status !== 'ready')).toEqual([]);
      expect(countedCaptureIds).toEqual(rows.map(({ id }) => id));
      expect(files).toEqual(rows.map(({ imagePath }) => imagePath));
    }
    expect(results.map(({ rows }) => rows.length).join('')).toMatch(/^0{4}1{20,}$/);
  });

  test('never uploads a payment card, and leaves its image in no backed-up directory', async () => {
    const results = await killAtEveryStep(({ takePhoto }) => takePhoto(PHOTOS.paymentCard));

    expect(results.length).toBeGreaterThan(10);
    for (const { files, requestCount } of results) {
      expect(requestCount).toBe(0);
      expect(files.filter((path) => !path.startsWith('blocked/'))).toEqual([]);
    }
  });

  test('keeps an undecided photo, outside the backed-up directory', async () => {
    const results = await killAtEveryStep(({ takePhoto }) => takePhoto(PHOTOS.membershipCard));

    expect(results.length).toBeGreaterThan(10);
    for (const { rows, files } of results) {
      expect(files).toEqual(rows.map(({ id }) => `blocked/${id}.jpg`));
    }
  });

  test('of a consent keeps the photo, undecided or ready', async () => {
    const results = await killAtEveryStep(
      ({ runtime }, { id }) => allowUpload(runtime, id),
      ({ processPhoto }) => processPhoto(PHOTOS.membershipCard),
    );

    expect(new Set(results.map(({ rows }) => rows[0].status))).toEqual(
      new Set(['undecided', 'ready']),
    );
    for (const { rows, files } of results) expect(files).toEqual([rows[0].imagePath]);
  });

  test('of a deletion leaves the whole capture or nothing, and keeps it counted', async () => {
    const results = await killAtEveryStep(
      ({ runtime }, { id }) => deleteCapture(runtime, id),
      ({ processPhoto }) => processPhoto(),
    );

    expect(results.length).toBeGreaterThan(2);
    for (const { rows, files, countedCaptureIds } of results) {
      expect(files).toEqual(rows.map(({ imagePath }) => imagePath));
      expect(countedCaptureIds).toHaveLength(1);
    }
  });
});

test('an extraction that is interrupted five times fails', async () => {
  let context = await startRuntime();
  context.apiStub.setState({ mode: 'noReply' });
  const { id } = await context.processPhoto();

  for (let restartCount = 0; restartCount < 5; restartCount += 1) {
    context = await context.restartRuntime();
  }

  expect(await context.readCapture(id)).toMatchObject({ state: { status: 'failed' } });
  expect(context.apiStub.requests).toHaveLength(5);
});

describe('a full disk', () => {
  async function fillDisk({ services }) {
    spyOnErrorReports(services);
    const connection = await services.openSqlConnection();
    const { executeStatement } = connection;
    return jest
      .spyOn(connection, 'executeStatement')
      .mockImplementation((sql, parameters) =>
        /^(insert|update)/.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : executeStatement(sql, parameters),
      );
  }

  test('rejects a new photo and leaves no file behind', async () => {
    const context = await startRuntime();
    await fillDisk(context);

    await expect(context.takePhoto()).rejects.toThrow('Failed query');

    expect(await readStorage(context)).toMatchObject({ rows: [], files: [], requestCount: 0 });
  });

  test('delays a capture whose reply cannot be stored, and counts it once', async () => {
    const context = await startRuntime();
    context.apiStub.setState({ mode: 'noReply' });
    const { id } = await context.processPhoto();
    const diskSpy = await fillDisk(context);
    context.apiStub.setState({ mode: 'normal' });
    await flushPromises();

    diskSpy.mockRestore();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await readStorage(context)).toMatchObject({
      rows: [{ status: 'ready' }],
      countedCaptureIds: [id],
    });
  });
});

test('a waiting capture whose image is missing fails with that reason', async () => {
  const { processPhoto, readCapture, services, device } = await startRuntime({ isOnline: false });
  const { id, imagePath } = await processPhoto();
  await services.fileStore.deleteFile(imagePath);

  device.setState({ isOnline: true });

  expect(await readCapture(id)).toMatchObject({
    state: { status: 'failed', failureReason: 'imageMissing' },
  });
});

describe('the data of a later release', () => {
  async function launchOnLaterData() {
    const context = await startRuntime();
    await context.processPhoto();
    const connection = await context.services.openSqlConnection();
    await connection.executeStatement("UPDATE captures SET imagePath = ''", []);
    await connection.executeStatement('PRAGMA user_version = 999', []);
    context.storedItems.set('settings', JSON.stringify({ laterSetting: true }));
    return { ...context, launchError: await context.restartRuntime().catch((error) => error) };
  }

  test('is refused, and keeps the photos that this release would take for orphans', async () => {
    const { launchError, services } = await launchOnLaterData();

    expect(launchError).toBeInstanceOf(NewerDatabaseError);
    expect(await services.fileStore.listFiles()).toHaveLength(1);
  });

  test('keeps the settings that this release does not know', async () => {
    const { storedItems } = await launchOnLaterData();

    expect(JSON.parse(storedItems.get('settings')).laterSetting).toBe(true);
  });
});

describe('corrupt stored values', () => {
  test.each(['{"homeCurr', 'null', '[1, 2]'])('settings of %s give the defaults', async (json) => {
    const { storedItems, restartRuntime } = await startRuntime();
    storedItems.set('settings', json);

    const { runtime } = await restartRuntime();

    expect(runtime.settings.getState()).toMatchObject({ homeCurrency: 'EUR', targetLang: 'en' });
  });

  test('one invalid setting does not reset the others', async () => {
    const { storedItems, restartRuntime } = await startRuntime();
    storedItems.set('settings', JSON.stringify({ homeCurrency: 7, crashReports: false }));

    const { runtime } = await restartRuntime();

    expect(runtime.settings.getState()).toMatchObject({ homeCurrency: 'EUR', crashReports: false });
  });

  test('a corrupt quota record is rebuilt from the captures', async () => {
    const { processPhoto, storedItems, restartRuntime } = await startRuntime();
    const { id } = await processPhoto();
    storedItems.set('quota', '{"monthK');

    const { runtime } = await restartRuntime();

    expect(runtime.quota.getState().countedCaptureIds).toEqual([id]);
  });
});
