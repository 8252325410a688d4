import type { Translation } from '@/domain/capture';
import type { SourcePhoto } from '@/services/imaging';
import { findCapture } from '@/storage/captures';
import type { AppRuntime } from '../appRuntime';
import { confirmActivePlan } from '../plan';
import { listOverQuotaCaptureIds } from '../quota';
import { checkCapture } from './checkCapture';
import { storePhoto } from './storePhoto';

export type CaptureOutcome = {
  captureId: string;
  status: 'accepted' | 'blocked' | 'needsConsent' | 'needsQuota';
};

export type ImportProgress = { step: 'storing' | 'checking'; index: number; total: number };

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
  translation?: Translation,
): Promise<CaptureOutcome> {
  const captureId = await storePhoto(runtime, photo, translation);
  try {
    const outcome = await checkNewCapture(runtime, captureId);
    const isPlanRenewed = outcome.status === 'needsQuota' && (await confirmActivePlan(runtime));
    return isPlanRenewed ? { captureId, status: 'accepted' } : outcome;
  } finally {
    runtime.queue.processNewCaptures();
  }
}

/**
 * Stores all `photos` before it checks the first, so that a killed app loses as few as possible.
 * A photo that cannot be stored has no outcome.
 */
export async function importPhotos(
  runtime: AppRuntime,
  photos: SourcePhoto[],
  onProgress: (progress: ImportProgress) => void,
): Promise<CaptureOutcome[]> {
  const captureIds: string[] = [];
  for (const [index, photo] of photos.entries()) {
    onProgress({ step: 'storing', index, total: photos.length });
    try {
      captureIds.push(await storePhoto(runtime, photo));
    } catch (error) {
      runtime.reportError(error);
    }
  }

  runtime.queue.processNewCaptures();
  const outcomes: CaptureOutcome[] = [];
  for (const [index, captureId] of captureIds.entries()) {
    onProgress({ step: 'checking', index, total: captureIds.length });
    outcomes.push(await checkNewCapture(runtime, captureId));
  }
  return outcomes;
}

/** Returns how many of `captureIds` wait for the quota, or will when the queue reaches them. */
export async function countOverQuotaCaptures(
  runtime: AppRuntime,
  captureIds: string[],
): Promise<number> {
  // A capture that has just received consent is in its second check.
  for (const captureId of captureIds) await checkCapture(runtime, captureId);
  const overQuotaIds = await listOverQuotaCaptureIds(runtime);
  const overQuotaCount = captureIds.filter((id) => overQuotaIds.includes(id)).length;
  return overQuotaCount > 0 && (await confirmActivePlan(runtime)) ? 0 : overQuotaCount;
}
