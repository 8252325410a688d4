/** The user's decisions that put a capture into the queue or take it out. */
import { listPendingCaptureIds, transitionCapture } from '@/storage/captures';
import type { AppRuntime } from '../appRuntime';
import { applyQuarantineEvent } from './quarantine';
import { abortUpload } from './uploadCapture';

/** Queues a waiting or failed capture for an attempt without delay. */
export async function resumeCapture(runtime: AppRuntime, captureId: string): Promise<void> {
  await transitionCapture(runtime.database, captureId, { type: 'resume' });
  runtime.queue.skipDelay(captureId);
}

export async function resumeCapturesWaitingForQuota(runtime: AppRuntime): Promise<void> {
  for (const captureId of await listPendingCaptureIds(runtime.database, 'quota')) {
    await resumeCapture(runtime, captureId);
  }
}

/** Stops the extraction, and keeps the photo until the user resumes or deletes the capture. */
export async function cancelExtraction(runtime: AppRuntime, captureId: string): Promise<void> {
  const event = { type: 'wait', reason: 'cancelled' } as const;
  if (await transitionCapture(runtime.database, captureId, event)) abortUpload(runtime, captureId);
}

/** Records the user's consent to upload a capture that the check was unsure about. */
export async function allowUpload(runtime: AppRuntime, captureId: string): Promise<void> {
  await applyQuarantineEvent(runtime, captureId, { type: 'giveConsent' });
  runtime.queue.processNewCaptures();
}

export function refuseUpload(runtime: AppRuntime, captureId: string): Promise<void> {
  return applyQuarantineEvent(runtime, captureId, { type: 'refuseConsent' });
}
