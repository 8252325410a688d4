import type { Sensitivity } from '@/domain/capture';
import { BLOCKED_DIRECTORY } from '@/services/persistence';
import { findCapture, updateCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { deleteCaptureFiles } from './deleteCapture';

/** Erases everything read from the capture, and moves its image out of backed-up storage. */
export function blockCapture(
  context: WorkflowContext,
  captureId: string,
  sensitivity: Extract<Sensitivity, 'certain' | 'unsure'>,
): Promise<void> {
  const { fileStore } = context.services;
  return context.locks.files.runExclusive(async () => {
    const capture = await findCapture(context.database, captureId);
    if (capture?.status !== 'pending') return;

    // The row changes first: if the app is killed before the move, launch deletes the orphan.
    const imagePath = `${BLOCKED_DIRECTORY}/${captureId}.jpg`;
    await updateCapture(context.database, captureId, () => ({
      status: 'blockedSensitive',
      pendingReason: null,
      sensitivity,
      imagePath,
      tileSourcePath: null,
      cutoutPath: null,
      textLines: [],
      translation: null,
    }));
    if (await fileStore.hasFile(capture.imagePath)) {
      await fileStore.moveFile(capture.imagePath, imagePath);
    }
    await deleteCaptureFiles(fileStore, capture);
  });
}
