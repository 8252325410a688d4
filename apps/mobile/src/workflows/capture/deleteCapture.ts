import { deleteCaptureRow, listExpiredCaptureIds } from '@/storage/captures';
import { listNoteImagePaths } from '@/storage/notes';
import type { WorkflowContext } from '../workflowContext';
import { listFilePaths } from './captureFiles';
import { abortUpload } from './uploadCapture';

/** Also aborts the capture's upload. Expenses and notes made from it stay. */
export async function deleteCapture(context: WorkflowContext, captureId: string): Promise<void> {
  const files = await deleteCaptureRow(context.database, captureId);
  abortUpload(context, captureId);
  if (!files) return;
  const noteImagePaths = await listNoteImagePaths(context.database);
  const orphanPaths = listFilePaths(files).filter((path) => !noteImagePaths.includes(path));
  await context.locks.files.runExclusive(async () => {
    for (const path of orphanPaths) await context.services.fileStore.deleteFile(path);
  });
}

/** Deletes the blocked and undecided captures whose retention has ended. */
export async function deleteExpiredCaptures(context: WorkflowContext): Promise<void> {
  const now = context.services.clock.getNow();
  for (const captureId of await listExpiredCaptureIds(context.database, now)) {
    await deleteCapture(context, captureId);
  }
}
