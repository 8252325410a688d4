import type { IncomingShares, SharedPhoto } from '@/services/incomingShares';

export type FakeIncomingShares = IncomingShares & {
  /** Shares from another app. A null stands for an item that is no image. */
  shareItems: (imageUris: (string | null)[]) => void;
};

/** `hasFile` tells whether the app has yet to delete a shared file. */
export function createFakeIncomingShares(
  createUuid: () => string,
  hasFile: (uri: string) => boolean,
): FakeIncomingShares {
  const listeners = new Set<() => void>();
  const photos: SharedPhoto[] = [];
  let unsupportedCount = 0;
  return {
    shareItems(imageUris) {
      for (const uri of imageUris) {
        if (uri === null) unsupportedCount += 1;
        else photos.push({ uri, captureId: createUuid() });
      }
      listeners.forEach((listener) => listener());
    },
    async collectShares() {
      const shares = {
        photos: photos.filter(({ uri }) => hasFile(uri)),
        unsupportedCount,
        unreadableCount: 0,
      };
      unsupportedCount = 0;
      return shares;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
