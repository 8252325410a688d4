import { ApiError } from '@/api/apiError';
import type { CaptureKind } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { carryOverValues, changeKindLocally } from '@/domain/kinds/carryOver';
import { findCapture, transitionCapture, updateCapture } from '@/storage/captures';
import type { AppRuntime } from '../appRuntime';
import { assertOnline } from '../assertOnline';
import type { WorkflowContext } from '../workflowContext';
import { hasImage } from './captureFiles';
import { abortUpload, uploadCapture, type UploadRefusal } from './uploadCapture';

/**
 * Turns a failed or waiting capture into a card of `kind`, without using the quota. A capture that
 * is in the queue stays there, to be read as `kind`. Returns false if it already has a card.
 */
export async function enterDetailsByHand(
  context: WorkflowContext,
  captureId: string,
  kind: CaptureKind,
): Promise<boolean> {
  const capture = await transitionCapture(
    context.database,
    captureId,
    { type: 'enterDetails' },
    (current) => changeKindLocally(current, kind),
  );
  if (capture) abortUpload(context, captureId);
  return capture !== null;
}

/** Clears `alternativeKinds`, which marks the card's kind as uncertain. */
export async function confirmKind({ database }: WorkflowContext, captureId: string): Promise<void> {
  await updateCapture(database, captureId, () => ({ alternativeKinds: [] }));
}

async function canUploadAgain(context: WorkflowContext, capture: Capture): Promise<boolean> {
  return capture.state.sensitivity !== 'certain' && hasImage(context, capture);
}

/**
 * Extracts a ready capture again as `kind`. Its fields stay until the new ones replace them.
 * If its image is missing or blocked, the card takes the kind with the values that it has.
 */
export async function changeKind(
  context: AppRuntime,
  captureId: string,
  kind: CaptureKind,
): Promise<UploadRefusal | null> {
  const storedCapture = await findCapture(context.database, captureId);
  if (storedCapture && !(await canUploadAgain(context, storedCapture))) {
    await updateCapture(context.database, captureId, (current) => changeKindLocally(current, kind));
    return null;
  }

  // A card that is filled in by hand has no extracted fields to replace, so it changes at once
  // and keeps the new kind if its photo is still unreadable.
  const capture = await updateCapture(context.database, captureId, (current) =>
    current.fields === null ? { kind, ...carryOverValues(current, kind) } : {},
  );
  try {
    assertOnline(context.services);
    return await uploadCapture(context, captureId, kind);
  } catch (error) {
    if (error instanceof ApiError && capture?.kind === kind) return null;
    throw error;
  } finally {
    // The reply returns the card's later pages to the queue.
    context.queue.processNewCaptures();
  }
}
