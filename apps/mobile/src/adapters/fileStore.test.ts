import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { fileStore } from './fileStore';

// expo-file-system supplies an in-memory mock of its native module, but not of the legacy one.

function writeFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true });
  file.write('pixels');
  return file;
}

beforeEach(() => {
  jest
    .mocked(readDirectoryAsync)
    .mockImplementation(async (uri) => new Directory(uri).list().map(({ name }) => name));
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('a temporary file is moved into the document directory', async () => {
  const photo = writeFile(Paths.cache, 'Camera/photo.jpg');

  await fileStore.storeTemporaryFile(photo.uri, 'captures/a.jpg');

  expect(await new File(Paths.document, 'captures/a.jpg').text()).toBe('pixels');
  expect(photo.exists).toBe(false);
});

test('a blocked image is moved to the cache directory, which is not backed up', async () => {
  writeFile(Paths.document, 'captures/a.jpg');

  await fileStore.moveFile('captures/a.jpg', 'blocked/a.jpg');

  expect(new File(Paths.cache, 'blocked/a.jpg').exists).toBe(true);
  expect(await fileStore.hasFile('captures/a.jpg')).toBe(false);
});

test('getUri resolves a path against its current root directory', () => {
  expect(fileStore.getUri('captures/a.jpg')).toBe('file:///mock/document/captures/a.jpg');
});

test('listFiles is empty on a fresh install', async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test('listFiles returns the relative paths in both directories', async () => {
  writeFile(Paths.document, 'captures/a.jpg');
  writeFile(Paths.cache, 'blocked/b.jpg');

  expect(await fileStore.listFiles()).toEqual(['captures/a.jpg', 'blocked/b.jpg']);
});

test('deleteFile deletes a stored file', async () => {
  const image = writeFile(Paths.document, 'captures/a.jpg');

  await fileStore.deleteFile('captures/a.jpg');

  expect(image.exists).toBe(false);
});

test('deleting a missing file does not reject', async () => {
  await expect(fileStore.deleteFile('captures/missing.jpg')).resolves.toBeUndefined();
  await expect(fileStore.deleteTemporaryFile('file:///missing.jpg')).resolves.toBeUndefined();
});

test.each([
  ['cache', 'Camera/a.jpg'],
  ['cache', 'ImagePicker/a.heic'],
  ['cache', 'ImageManipulator/a.jpg'],
  ['cache', 'ExpoAudio/a.m4a'],
  ['cache', 'Audio/a.m4a'],
  ['cache', 'Print/a.pdf'],
  ['cache', 'Export/a.csv'],
  ['document', 'a.png'],
])('deleteAllTemporaryFiles deletes %s/%s', async (rootName, path) => {
  const file = writeFile(Paths[rootName], path);

  await fileStore.deleteAllTemporaryFiles();

  expect(file.exists).toBe(false);
});

test.each([
  ['cache', 'blocked/a.jpg'],
  ['document', 'captures/a.png'],
  ['document', 'SQLite/inkhop.db'],
])('deleteAllTemporaryFiles keeps %s/%s', async (rootName, path) => {
  const file = writeFile(Paths[rootName], path);

  await fileStore.deleteAllTemporaryFiles();

  expect(file.exists).toBe(true);
});
