/** Android may kill the app while the system's camera is open, and hands over the photo at launch. */
import { findCapture } from '@/storage/captures';
import { parseJson } from '@/storage/parseJson';
import type { WorkflowContext } from '../workflowContext';
import { storePhoto } from './storePhoto';

const PAGE_TARGET_KEY = 'pageTarget';

/** Stores the card for which a photo is being chosen, or null once the choice has ended. */
export function savePageTarget(
  { services }: WorkflowContext,
  captureId: string | null,
): Promise<void> {
  return services.keyValueStore.setItem(PAGE_TARGET_KEY, JSON.stringify(captureId));
}

/**
 * Stores the pending photo as an unchecked page, and returns the id of its card, or null.
 * Must run before the sweep of temporary files.
 */
export async function recoverInterruptedPage(context: WorkflowContext): Promise<string | null> {
  const { services, database } = context;
  const captureId = parseJson((await services.keyValueStore.getItem(PAGE_TARGET_KEY)) ?? 'null');
  if (typeof captureId !== 'string') return null;
  await savePageTarget(context, null);

  const photo = await services.imagePicker.getPendingPhoto();
  if (!photo || !(await findCapture(database, captureId))) return null;
  await storePhoto(context, photo, { parentId: captureId });
  return captureId;
}
