import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { BLOCKED_DIRECTORY, CAPTURES_DIRECTORY, type FileStore } from '@/services/persistence';

/** The cache subdirectory for the files that the app hands to the share sheet. */
export const EXPORT_DIRECTORY = 'Export';

/** The cache subdirectories that hold temporary files. Each library chooses its own name. */
const TEMPORARY_DIRECTORIES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'Print',
  'ExpoAudio', // iOS
  'Audio', // Android
  EXPORT_DIRECTORY,
];

/** Both platforms back up the document directory, and neither backs up the cache directory. */
function getRootDirectory(path: string): Directory {
  return path.startsWith(BLOCKED_DIRECTORY) ? Paths.cache : Paths.document;
}

function getFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveFileToPath(file: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ idempotent: true });
  await file.move(destination, { overwrite: true });
}

/** `Directory.list` would block the JavaScript thread while it creates an object for each file. */
export async function listNames(directory: Directory): Promise<string[]> {
  return directory.exists ? readDirectoryAsync(directory.uri) : [];
}

async function listPaths(directoryName: string): Promise<string[]> {
  const names = await listNames(new Directory(getRootDirectory(directoryName), directoryName));
  return names.map((name) => `${directoryName}/${name}`);
}

/** On Android the cutout library writes its output to the top of the document directory. */
async function listTemporaryCutouts(): Promise<File[]> {
  const names = await listNames(Paths.document);
  return names
    .filter((name) => name.endsWith('.png'))
    .map((name) => new File(Paths.document, name));
}

export const fileStore: FileStore = {
  storeTemporaryFile: async (uri, path) => moveFileToPath(new File(uri), path),
  moveFile: async (sourcePath, destinationPath) =>
    moveFileToPath(getFile(sourcePath), destinationPath),
  hasFile: async (path) => getFile(path).exists,
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  listFiles: async () => [
    ...(await listPaths(CAPTURES_DIRECTORY)),
    ...(await listPaths(BLOCKED_DIRECTORY)),
  ],
  getUri: (path) => getFile(path).uri,
  readBase64: async (uri) => new File(uri).base64(),
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  async deleteAllTemporaryFiles() {
    const directories = TEMPORARY_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
    directories.forEach(deleteIfPresent);
    (await listTemporaryCutouts()).forEach(deleteIfPresent);
  },
  // React Native's FormData streams a file from its URI.
  createUploadPart: async (file) => file,
};
