import * as indexedDb from 'idb-keyval';
import type { FileStore } from '@/services/persistence';

/** An image that fails to load without a network request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB. Stored and temporary files are addressed by object URLs. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const storedBlobs = await indexedDb.entries<string, Blob>();
  const urisByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));
  const getUri = (path: string): string => urisByPath.get(path) ?? MISSING_FILE_URI;

  async function storeTemporaryFile(uri: string, path: string): Promise<void> {
    const blob = await readBlob(uri);
    await indexedDb.set(path, blob);
    urisByPath.set(path, URL.createObjectURL(blob));
    URL.revokeObjectURL(uri);
  }

  async function deleteFile(path: string): Promise<void> {
    await indexedDb.del(path);
    urisByPath.delete(path);
  }

  return {
    storeTemporaryFile,
    async moveFile(sourcePath, destinationPath) {
      await storeTemporaryFile(getUri(sourcePath), destinationPath);
      await deleteFile(sourcePath);
    },
    hasFile: async (path) => urisByPath.has(path),
    deleteFile,
    listFiles: async () => [...urisByPath.keys()],
    getUri,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    deleteAllTemporaryFiles: async () => undefined,
    createUploadPart: ({ uri }) => readBlob(uri),
  };
}
