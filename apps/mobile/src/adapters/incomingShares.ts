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
  inbox.create({ idempotent: true });
  for (const [index, file] of files.entries()) {
    const position = `${arrivalTime}-${String(index).padStart(INDEX_DIGIT_COUNT, '0')}`;
    await file.move(new File(inbox, `${position}_${randomUUID()}${file.extension}`));
  }
  return files.length;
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
    // Clearing also deletes the library's copies. A failed share must not fail again at each launch.
    const movedCount =
      payloads.length > 0 ? await moveImages(payloads, inbox).finally(clearSharedPayloads) : 0;
    const imageCount = payloads.filter(isImage).length;
    return {
      photos: await listPhotos(inbox),
      unsupportedCount: payloads.length - imageCount,
      unreadableCount: imageCount - movedCount,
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
