import * as indexedDb from 'idb-keyval';
import type { FileStore } from '@/services/persistence';

/** An image that fails to load without a network request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

/** A browser cannot tell whether an object URL has been revoked. */
export const deletedTemporaryUris = new Set<string>();

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBase64(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result).split(',')[1] ?? '';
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
    readBase64,
    async deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      deletedTemporaryUris.add(uri);
    },
    // Object URLs do not outlive the page.
    deleteAllTemporaryFiles: async () => undefined,
    createUploadPart: ({ uri }) => readBlob(uri),
  };
}
