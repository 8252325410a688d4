import { toPendingState, type Translation } from '@/domain/capture';
import type { SourcePhoto } from '@/services/imaging';
import { findCapture, updateCapture } from '@/storage/captures';
import { hasRemainingQuota } from '../quota';
import type { AppRuntime } from '../runtime';
import { checkCapture, hasWifiCode } from './checkCapture';
import { storePhoto } from './storePhoto';

export type CaptureOutcome = {
  captureId: string;
  status: 'accepted' | 'blocked' | 'needsConsent' | 'needsQuota';
};

/** Makes a new capture wait if it needs quota and there is none. Returns whether it waits. */
async function deferIfOverQuota(runtime: AppRuntime, captureId: string): Promise<boolean> {
  if ((await hasRemainingQuota(runtime)) || (await hasWifiCode(runtime, captureId))) return false;
  await updateCapture(runtime.database, captureId, ({ status }) =>
    status === 'pending' ? toPendingState('quota') : {},
  );
  return true;
}

async function checkNewCapture(
  runtime: AppRuntime,
  captureId: string,
): Promise<CaptureOutcome['status']> {
  // Upgrade opens at once. The queue still checks the photo, so that a payment card is blocked.
  if (await deferIfOverQuota(runtime, captureId)) return 'needsQuota';
  await checkCapture(runtime, captureId);
  const capture = await findCapture(runtime.database, captureId);
  if (capture?.status === 'blockedSensitive') return 'blocked';
  return capture?.pendingReason === 'consent' ? 'needsConsent' : 'accepted';
}

/** Stores `photo`, checks it on the phone and queues it for extraction. */
export async function createCapture(
  runtime: AppRuntime,
  photo: SourcePhoto,
  translation?: Translation,
): Promise<CaptureOutcome> {
  const captureId = await storePhoto(runtime, photo, translation);
  try {
    return { captureId, status: await checkNewCapture(runtime, captureId) };
  } finally {
    void runtime.queue.processCaptures();
  }
}

/** Stores all `photos`, then leaves their checks and extraction to the queue. */
export async function importPhotos(
  runtime: AppRuntime,
  photos: SourcePhoto[],
  onProgress: (processedCount: number) => void,
): Promise<{ failedCount: number; needsQuota: boolean }> {
  let failedCount = 0;
  let needsQuota = false;
  for (const [index, photo] of photos.entries()) {
    onProgress(index);
    const captureId = await storePhoto(runtime, photo).catch(() => null);
    if (captureId === null) failedCount += 1;
    else if (await deferIfOverQuota(runtime, captureId)) needsQuota = true;
  }
  void runtime.queue.processCaptures();
  return { failedCount, needsQuota };
}
