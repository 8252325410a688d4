import type { Translation } from '@/domain/capture';
import type { SourcePhoto } from '@/services/imaging';
import { findCapture } from '@/storage/captures';
import type { AppRuntime } from '../appRuntime';
import { confirmActivePlan } from '../plan';
import { checkCapture } from './checkCapture';
import { storePhoto } from './storePhoto';

export type CaptureOutcome = {
  captureId: string;
  status: 'accepted' | 'blocked' | 'needsConsent' | 'needsQuota';
};

async function checkNewCapture(runtime: AppRuntime, captureId: string): Promise<CaptureOutcome> {
  await checkCapture(runtime, captureId);
  const state = (await findCapture(runtime.database, captureId))?.state;
  if (state?.status === 'blockedSensitive') return { captureId, status: 'blocked' };
  if (state?.status === 'undecided') return { captureId, status: 'needsConsent' };
  const needsQuota = state?.status === 'pending' && state.pendingReason === 'quota';
  return { captureId, status: needsQuota ? 'needsQuota' : 'accepted' };
}

/** Stores `photo`, checks it on the phone and queues it for extraction. */
export async function createCapture(
  runtime: AppRuntime,
  photo: SourcePhoto,
  translation: Translation | null = null,
): Promise<CaptureOutcome> {
  const captureId = await storePhoto(runtime, photo, { translation });
  try {
    const outcome = await checkNewCapture(runtime, captureId);
    const isPlanRenewed = outcome.status === 'needsQuota' && (await confirmActivePlan(runtime));
    return isPlanRenewed ? { captureId, status: 'accepted' } : outcome;
  } finally {
    runtime.queue.processNewCaptures();
  }
}
