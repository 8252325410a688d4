import { createFakeIncomingShares } from '@dev/fakes/incomingShares';
import { deletedTemporaryUris } from './fileStore';

export const incomingShares = createFakeIncomingShares(
  () => crypto.randomUUID(),
  (uri) => !deletedTemporaryUris.has(uri),
);

export function shareFiles(files: File[]): void {
  incomingShares.shareItems(
    files.map((file) => (file.type.startsWith('image/') ? URL.createObjectURL(file) : null)),
  );
}
