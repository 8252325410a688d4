import { startRuntime } from '@dev/testing/runtime';
import { reconcileAllFiles } from './captureFiles';
import { storePhoto } from './storePhoto';

test('the orphan sweep keeps the files of the captures beyond its first page', async () => {
  const { runtime, services, imaging } = await startRuntime();
  for (let index = 0; index < 401; index += 1) {
    await storePhoto(runtime, { uri: imaging.createPhoto({}) });
  }

  await reconcileAllFiles(runtime);

  expect(await services.fileStore.listFiles()).toHaveLength(401);
});
