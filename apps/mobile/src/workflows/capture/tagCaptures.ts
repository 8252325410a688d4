import { updateCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';

/** Works in every state of a capture. A `tag` of null removes it. */
export async function tagCaptures(
  { database }: WorkflowContext,
  captureIds: string[],
  tag: string | null,
): Promise<void> {
  for (const captureId of captureIds) await updateCapture(database, captureId, () => ({ tag }));
}
