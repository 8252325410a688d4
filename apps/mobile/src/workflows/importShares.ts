/** Imports the images that other apps have shared, each once, wherever the app is killed. */
import { z } from 'zod';

import type { SharedPhoto } from '@/services/incomingShares';
import { findCapture } from '@/storage/captures';
import { openPersistedStore } from '@/storage/persistedStore';
import type { AppRuntime } from './appRuntime';
import { addPhotosToBatch } from './batch/openBatch';
import { storePhoto } from './capture/storePhoto';

const MAX_ATTEMPT_COUNT = 3;

export type ShareDestination = { type: 'capture'; captureId: string } | { type: 'batch' };

export type ShareProblems = { unsupportedCount: number; failedCount: number };

/** An app that is killed after it has inserted a capture leaves that capture's shared file. */
async function dropImportedPhotos(
  { database, services }: AppRuntime,
  photos: SharedPhoto[],
): Promise<SharedPhoto[]> {
  const newPhotos: SharedPhoto[] = [];
  for (const photo of photos) {
    if (await findCapture(database, photo.captureId)) {
      await services.fileStore.deleteTemporaryFile(photo.uri);
    } else {
      newPhotos.push(photo);
    }
  }
  return newPhotos;
}

/** Counts the imports that start at the same photo, so that it cannot crash every launch. */
async function dropCrashingPhoto(
  { services }: AppRuntime,
  photos: SharedPhoto[],
): Promise<SharedPhoto[]> {
  const [firstPhoto, ...laterPhotos] = photos;
  if (!firstPhoto) return photos;
  const attempts = await openPersistedStore(services.keyValueStore, {
    key: 'shareAttempts',
    schema: z.object({ captureId: z.string(), count: z.number() }),
    defaults: { captureId: '', count: 0 },
  });
  const { captureId, count } = attempts.getState();
  const attemptCount = captureId === firstPhoto.captureId ? count + 1 : 1;
  await attempts.saveState({ captureId: firstPhoto.captureId, count: attemptCount });
  if (attemptCount <= MAX_ATTEMPT_COUNT) return photos;
  await services.fileStore.deleteTemporaryFile(firstPhoto.uri);
  return laterPhotos;
}

/** Returns the number of photos that could not be stored. */
async function importPhotos(
  runtime: AppRuntime,
  photos: SharedPhoto[],
  openDestination: (destination: ShareDestination) => void,
): Promise<number> {
  const [firstPhoto] = photos;
  if (!firstPhoto) return 0;
  const continuesBatch = runtime.batch.getState().captureIds.includes(firstPhoto.captureId);
  if (photos.length > 1 || continuesBatch) {
    // The review opens once it has a row, and shows each further photo as it is stored.
    const openingIndex = Math.min(1, photos.length - 1);
    const { failedCount } = await addPhotosToBatch(runtime, photos, (index) => {
      if (index === openingIndex) openDestination({ type: 'batch' });
    });
    return failedCount;
  }
  try {
    openDestination({ type: 'capture', captureId: await storePhoto(runtime, firstPhoto) });
    runtime.queue.processNewCaptures();
    return 0;
  } catch (error) {
    runtime.reportError(error);
    return 1;
  }
}

/** The queue then takes each photo through the card and ID check, the quota and the upload. */
export function importShares(
  runtime: AppRuntime,
  openDestination: (destination: ShareDestination) => void,
): Promise<ShareProblems> {
  return runtime.locks.shares.runExclusive(async () => {
    const shares = await runtime.services.incomingShares.collectShares();
    const newPhotos = await dropImportedPhotos(runtime, shares.photos);
    const photos = await dropCrashingPhoto(runtime, newPhotos);
    const unstoredCount = await importPhotos(runtime, photos, openDestination);
    return {
      unsupportedCount: shares.unsupportedCount,
      failedCount: shares.unreadableCount + newPhotos.length - photos.length + unstoredCount,
    };
  });
}
