import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import type { IncomingShares, SharedPhoto } from '@/services/incomingShares';
import { listNames } from './fileStore';

/**
 * Holds shared images until they are imported, because the library keeps only the latest share,
 * and on Android only in memory. It is in the cache, which is not backed up, but is not swept.
 */
const INBOX_DIRECTORY = 'Incoming';
/** Holds the number of images that are being copied, so that the next launch can report them. */
const COPY_MARKER_NAME = 'copying';
const INDEX_DIGIT_COUNT = 4;
/** "<arrival time>-<index>_<capture id><extension>", which sorts in the order of arrival. */
const FILE_NAME_PATTERN = /^\d+-\d+_([\w-]+)/;

function isImage({ shareType }: SharePayload): boolean {
  return shareType === 'image';
}

/** Returns the library's copy of each image in `payloads`. */
async function listImageFiles(payloads: SharePayload[]): Promise<File[]> {
  const images = payloads.filter(isImage);
  // Resolving would request each shared web address. On Android, one never comes with an image.
  if (Platform.OS === 'ios' || images.length === 0) {
    return images.map(({ value }) => new File(value));
  }
  const resolvedImages = (await getResolvedSharedPayloadsAsync()).filter(isImage);
  return resolvedImages.flatMap(({ contentUri }) => (contentUri ? new File(contentUri) : []));
}

/** Returns how many of the images in `payloads` have reached `inbox`. */
async function moveImages(payloads: SharePayload[], inbox: Directory): Promise<number> {
  const files = (await listImageFiles(payloads)).filter(({ exists }) => exists);
  const arrivalTime = Date.now();
  for (const [index, file] of files.entries()) {
    const position = `${arrivalTime}-${String(index).padStart(INDEX_DIGIT_COUNT, '0')}`;
    await file.move(new File(inbox, `${position}_${randomUUID()}${file.extension}`));
  }
  return files.length;
}

/** Returns how many of the images in `payloads` could not be copied to `inbox`. */
async function receivePayloads(payloads: SharePayload[], inbox: Directory): Promise<number> {
  const imageCount = payloads.filter(isImage).length;
  const marker = new File(inbox, COPY_MARKER_NAME);
  try {
    marker.create({ intermediates: true, overwrite: true });
    marker.write(String(imageCount));
    return imageCount - (await moveImages(payloads, inbox));
  } finally {
    // This also deletes the library's copies. A failed share must not fail again at each launch.
    clearSharedPayloads();
    marker.delete();
  }
}

/** Returns the number of images in a share that a killed app was copying, once. */
async function takeInterruptedCount(inbox: Directory): Promise<number> {
  const marker = new File(inbox, COPY_MARKER_NAME);
  if (!marker.exists) return 0;
  const imageCount = Number(await marker.text());
  marker.delete();
  return imageCount;
}

async function listPhotos(inbox: Directory): Promise<SharedPhoto[]> {
  return (await listNames(inbox)).sort().flatMap((name) => {
    const captureId = FILE_NAME_PATTERN.exec(name)?.[1];
    return captureId ? { uri: new File(inbox, name).uri, captureId } : [];
  });
}

export const incomingShares: IncomingShares = {
  async collectShares() {
    const inbox = new Directory(Paths.cache, INBOX_DIRECTORY);
    const payloads = getSharedPayloads();
    // On iOS an interrupted share is still in `payloads`.
    const unreadableCount =
      payloads.length > 0
        ? await receivePayloads(payloads, inbox)
        : await takeInterruptedCount(inbox);
    return {
      photos: await listPhotos(inbox),
      unsupportedCount: payloads.filter((payload) => !isImage(payload)).length,
      unreadableCount,
    };
  },

  subscribe(listener) {
    const subscriptions = [
      // The library announces a share by opening a URL of the app.
      Linking.addEventListener('url', listener),
      // If iOS refuses to open that URL, the share waits for the user to return.
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
