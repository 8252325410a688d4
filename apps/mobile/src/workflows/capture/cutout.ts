import type { Capture } from '@/domain/capture';
import { isFlagged } from '@/domain/captureState';
import { CAPTURES_DIRECTORY } from '@/services/persistence';
import { updateCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';

async function addCutout(context: WorkflowContext, capture: Capture): Promise<void> {
  const { fileStore, subjectCutout } = context.services;
  const cutoutUri = await subjectCutout.cutOutSubject(fileStore.getUri(capture.imagePath));
  if (!cutoutUri) return;

  const cutoutPath = `${CAPTURES_DIRECTORY}/${capture.id}-cutout.png`;
  await context.locks.files.runExclusive(async () => {
    await fileStore.storeTemporaryFile(cutoutUri, cutoutPath);
    // The capture may have been deleted, or flagged by its reply, in the meantime.
    const updatedCapture = await updateCapture(context.database, capture.id, ({ state }) =>
      isFlagged(state) || state.sensitivity === 'certain' ? {} : { cutoutPath },
    );
    if (!updatedCapture?.cutoutPath) await fileStore.deleteFile(cutoutPath);
  });
}

/** The cutout is decoration: it never delays a capture, and without it the photo is shown. */
export function addCutoutInBackground(context: WorkflowContext, capture: Capture): void {
  addCutout(context, capture).catch(context.reportError);
}
