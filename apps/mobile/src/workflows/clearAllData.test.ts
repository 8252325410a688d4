import * as schema from '@/storage/schema';
import { PHOTOS } from '@dev/fakes/photos';
import { startCard } from '@dev/testing/card';
import { flushPromises } from '@dev/testing/runtime';
import { clearAllData } from './clearAllData';

async function countRows({ database }) {
  const tables = await Promise.all(
    Object.values(schema).map((table) =>
      database.runQuery((builder) => builder.select().from(table)),
    ),
  );
  return tables.flat().length;
}

test('no row and no image remains', async () => {
  const { runtime, pressAction, processPhoto, services, imaging } = await startCard('receipt');
  await pressAction('logExpense');
  await pressAction('saveNote');
  await processPhoto(PHOTOS.paymentCard);
  imaging.createPhoto(PHOTOS.receipt);

  await clearAllData(runtime);

  expect(await countRows(runtime)).toBe(0);
  expect([...(await services.fileStore.listFiles()), ...imaging.listTemporaryFiles()]).toEqual([]);
});

test('work in flight is cancelled, and the count stays as it was', async () => {
  const { runtime, captureId, processPhoto, apiStub } = await startCard('receipt');
  apiStub.setState({ mode: 'noReply' });
  await processPhoto();
  await processPhoto();

  await clearAllData(runtime);
  apiStub.setState({ mode: 'normal' });
  await flushPromises();

  expect(apiStub.requests).toHaveLength(2);
  expect(await countRows(runtime)).toBe(0);
  expect(runtime.quota.getState().countedCaptureIds).toEqual([captureId]);
});

test('preferences are reset, but not the install id or an opt-out of crash reports', async () => {
  const { runtime } = await startCard('receipt');
  const { installId } = runtime.settings.getState();
  await runtime.settings.saveState({ homeCurrency: 'JPY', crashReports: false });

  await clearAllData(runtime);

  expect(runtime.settings.getState()).toMatchObject({
    homeCurrency: 'EUR',
    installId,
    crashReports: false,
  });
});
