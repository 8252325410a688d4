import { toPendingState, type Translation } from '../../domain/capture';
import type { SourcePhoto } from '../../services/imaging';
import { findCapture, updateCapture } from '../../storage/captures';
import { hasRemainingQuota } from '../quota';
import type { AppRuntime } from '../runtime';
import { checkCapture, hasWifiCode } from './checkCapture';
import { storePhoto } from './storePhoto';

export type CaptureOutcome = {
  captureId: string;
  status: 'accepted' | 'blocked' | 'needsConsent' | 'needsQuota';
};

/** Stores `photo`, checks it on the phone and queues it for extraction. */
export async function createCapture(
  runtime: AppRuntime,
  photo: SourcePhoto,
  translation?: Translation,
): Promise<CaptureOutcome> {
  const captureId = await storePhoto(runtime, photo, translation);

  if (!hasRemainingQuota(runtime) && !(await hasWifiCode(runtime, captureId))) {
    await updateCapture(runtime.database, captureId, ({ status }) =>
      status === 'pending' ? toPendingState('quota') : {},
    );
    // Not awaited, so that Upgrade opens at once. A payment card is still blocked and deleted.
    checkCapture(runtime, captureId).catch(runtime.services.crashReporter.reportError);
    return { captureId, status: 'needsQuota' };
  }

  await checkCapture(runtime, captureId);
  const capture = await findCapture(runtime.database, captureId);
  if (capture?.status === 'blockedSensitive') return { captureId, status: 'blocked' };
  if (capture?.pendingReason === 'consent') return { captureId, status: 'needsConsent' };
  void runtime.queue.processCaptures();
  return { captureId, status: 'accepted' };
}

/** Stores all `photos`, then leaves their checks and extraction to the queue. */
export async function importPhotos(
  runtime: AppRuntime,
  photos: SourcePhoto[],
  onProgress: (processedCount: number) => void,
): Promise<{ failedCount: number }> {
  let failedCount = 0;
  for (const [index, photo] of photos.entries()) {
    onProgress(index);
    try {
      await storePhoto(runtime, photo);
    } catch {
      failedCount += 1;
    }
  }
  void runtime.queue.processCaptures();
  return { failedCount };
}
