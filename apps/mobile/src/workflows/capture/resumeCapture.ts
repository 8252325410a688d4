/** The user's decisions that put a waiting or failed capture back into the queue. */
import { type Capture, getNextPendingReason, toPendingState } from '@/domain/capture';
import { listPendingCaptureIds, updateCapture } from '@/storage/captures';
import type { AppRuntime } from '../runtime';
import { addCutoutInBackground } from './cutout';

function getResumedState(capture: Capture): Partial<Capture> {
  if (capture.status !== 'failed' && capture.status !== 'pending') return {};
  return { ...toPendingState(getNextPendingReason(capture.sensitivity)), attemptCount: 0 };
}

export async function resumeCapture(runtime: AppRuntime, captureId: string): Promise<void> {
  await updateCapture(runtime.database, captureId, getResumedState);
  void runtime.queue.processCaptures();
}

export async function resumeCapturesWaitingForQuota(runtime: AppRuntime): Promise<void> {
  for (const captureId of await listPendingCaptureIds(runtime.database, 'quota')) {
    await resumeCapture(runtime, captureId);
  }
}

/** Records the user's consent to upload a capture that the on-device check was unsure about. */
export async function allowUpload(runtime: AppRuntime, captureId: string): Promise<void> {
  const capture = await updateCapture(runtime.database, captureId, (current) =>
    current.status === 'blockedSensitive'
      ? {}
      : { ...getResumedState({ ...current, sensitivity: 'clear' }), sensitivity: 'clear' },
  );
  if (capture?.status === 'pending') addCutoutInBackground(runtime, capture);
  void runtime.queue.processCaptures();
}
