import { updateCapture } from '@/storage/captures';
import { findNote } from '@/storage/notes';
import { startRuntime } from '@dev/testing/runtime';
import { runAction } from '../actions/runAction';
import { deleteNote } from '../deleteEntry';
import { deleteCapture } from './deleteCapture';

async function createCaptureWithNote(readingProblem) {
  const app = await startRuntime();
  const capture = await app.processPhoto();
  await updateCapture(app.runtime.database, capture.id, () => ({ readingProblem }));
  const { targetId } = await runAction(app.runtime, { captureId: capture.id, type: 'saveNote' });
  return { ...app, capture, noteId: targetId };
}

test('deleting a readable capture deletes its photo although it has a note', async () => {
  const { runtime, services, capture } = await createCaptureWithNote(null);

  await deleteCapture(runtime, capture.id);

  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('the note of a deleted illegible capture keeps the photo across a restart', async () => {
  const { capture, noteId, ...app } = await createCaptureWithNote('illegible');

  await deleteCapture(app.runtime, capture.id);
  const { runtime, services } = await app.restartRuntime();

  const note = await findNote(runtime.database, noteId);
  expect(await services.fileStore.listFiles()).toEqual([note.imagePath]);
});

test('deleting a note deletes the photo that it took over', async () => {
  const { runtime, services, capture, noteId } = await createCaptureWithNote('illegible');
  await deleteCapture(runtime, capture.id);

  await deleteNote(runtime, noteId);

  expect(await services.fileStore.listFiles()).toEqual([]);
});
