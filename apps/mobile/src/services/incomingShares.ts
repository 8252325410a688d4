import type { SourcePhoto } from './imaging';
import type { Unsubscribe } from './system';

/** Its file stays, under the same `captureId`, until `deleteTemporaryFile` deletes it. */
export type SharedPhoto = SourcePhoto & { captureId: string };

type CollectedShares = {
  /** Oldest first, with those that a killed app did not import. */
  photos: SharedPhoto[];
  /** The items of a new share that are no images. */
  unsupportedCount: number;
  /** The images of a new share that the other app did not hand over, or that a killed app lost. */
  unreadableCount: number;
};

/** What other apps send to this one through the system's share sheet. */
export type IncomingShares = {
  collectShares: () => Promise<CollectedShares>;
  /** Calls `listener` whenever a share may have arrived while the app is running. */
  subscribe: (listener: () => void) => Unsubscribe;
};
