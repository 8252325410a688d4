import { listExpiredCaptureIds } from '@/storage/captures';
import { listNoteImagePaths } from '@/storage/notes';
import { deleteCaptureRows } from '@/storage/pages';
import type { WorkflowContext } from '../workflowContext';
import { listFilePaths } from './captureFiles';
import { abortUpload } from './uploadCapture';

/**
 * Deletes a capture with all of its pages, or one later page, and aborts their uploads.
 * Expenses and notes made from the capture stay.
 */
export async function deleteCapture(context: WorkflowContext, captureId: string): Promise<void> {
  const pages = await deleteCaptureRows(context.database, captureId);
  for (const { id } of pages) abortUpload(context, id);
  const noteImagePaths = await listNoteImagePaths(context.database);
  const orphanPaths = pages.flatMap(listFilePaths).filter((path) => !noteImagePaths.includes(path));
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
