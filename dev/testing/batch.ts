import { listBatchItems } from '@/workflows/batch/batchItems';
import { addPhotoToBatch } from '@/workflows/batch/openBatch';
import { runBatch } from '@/workflows/batch/runBatch';
import { PHOTOS } from '../fakes/photos';
import { flushPromises, startRuntime } from './runtime';

const createPerson = (name: string) => ({
  fields: { name, phones: [], phoneDetails: [], emails: [] },
});

export async function startBatch(deviceState?) {
  const app = await startRuntime(deviceState);
  const { runtime, apiStub, imaging } = app;

  /** Returns the id of the capture, whose reply is the canned card of `kind` without flags. */
  async function addPhoto(kind, overrides = {}, photo = PHOTOS.receipt) {
    apiStub.setState({ kind, overrides: { uncertainFields: [], ...overrides } });
    await addPhotoToBatch(runtime, { uri: imaging.createPhoto(photo) });
    await flushPromises();
    return runtime.batch.getState().captureIds.at(-1);
  }

  return {
    ...app,
    addPhoto,
    addCard: (name) => addPhoto('businessCard', createPerson(name)),
    runAll: () => runBatch(runtime, runtime.batch.getState().captureIds),
    listContactNames: () =>
      Object.values(app.device.getState().contacts).map(({ givenName }) => givenName),
  };
}

export async function listStates(runtime) {
  return (await listBatchItems(runtime)).map(({ group, reason }) => [group, reason]);
}
