import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { describePlatform } from '@dev/testing/nativeModules';
import { fileStore } from './fileStore';
import { incomingShares } from './incomingShares';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const WEB_ADDRESS = { shareType: 'url', value: 'https://example.com/booking' };

/** On iOS the payload names the library's copy. On Android only the resolved payload does. */
function createImagePayload(name) {
  const copy = new File(Paths.cache, 'expo-sharing', name);
  copy.create({ intermediates: true, overwrite: true });
  copy.write(name);
  const value = Platform.OS === 'ios' ? copy.uri : `content://media/${name}`;
  return { shareType: 'image', value, contentUri: copy.uri };
}

function receiveShare(payloads) {
  getSharedPayloads.mockReturnValue(payloads.map(({ shareType, value }) => ({ shareType, value })));
  getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);
}

beforeEach(() => {
  jest.clearAllMocks();
  readDirectoryAsync.mockImplementation(async (uri) =>
    new Directory(uri).list().map(({ name }) => name),
  );
  clearSharedPayloads.mockImplementation(() => receiveShare([]));
  const inbox = new Directory(Paths.cache, 'Incoming');
  if (inbox.exists) inbox.delete();
});

test('shared images are returned in their order', async () => {
  receiveShare(['b.png', 'c.heic', 'a.jpg'].map(createImagePayload));

  const { photos } = await incomingShares.collectShares();

  const contents = await Promise.all(photos.map(({ uri }) => new File(uri).text()));
  expect(contents).toEqual(['b.png', 'c.heic', 'a.jpg']);
});

test("the library's share and its copy are removed", async () => {
  const payload = createImagePayload('a.jpg');
  receiveShare([payload]);

  await incomingShares.collectShares();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  expect(new File(payload.contentUri).exists).toBe(false);
});

test("a photo keeps its capture id through the launch's sweep of temporary files", async () => {
  receiveShare([createImagePayload('a.jpg')]);
  const [photo] = (await incomingShares.collectShares()).photos;

  await fileStore.deleteAllTemporaryFiles();

  expect((await incomingShares.collectShares()).photos).toEqual([photo]);
});

test('a deleted photo is not returned again', async () => {
  receiveShare([createImagePayload('a.jpg')]);
  const [photo] = (await incomingShares.collectShares()).photos;

  await fileStore.deleteTemporaryFile(photo.uri);

  expect((await incomingShares.collectShares()).photos).toEqual([]);
});

test('a web address is counted as unsupported, and is not requested', async () => {
  receiveShare([WEB_ADDRESS]);

  const shares = await incomingShares.collectShares();

  expect(shares).toEqual({ photos: [], unsupportedCount: 1, unreadableCount: 0 });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('an image without a copy is counted as unreadable', async () => {
  const payload = createImagePayload('a.jpg');
  new File(payload.contentUri).delete();
  receiveShare([payload]);

  expect(await incomingShares.collectShares()).toMatchObject({ photos: [], unreadableCount: 1 });
});

describePlatform('android', () => {
  test('the images that a killed app was copying are counted as unreadable, once', async () => {
    receiveShare(['a.jpg', 'b.jpg'].map(createImagePayload));
    getResolvedSharedPayloadsAsync.mockReturnValue(new Promise(() => undefined));
    void incomingShares.collectShares();
    receiveShare([]);

    const firstLaunch = await incomingShares.collectShares();
    const secondLaunch = await incomingShares.collectShares();

    expect([firstLaunch.unreadableCount, secondLaunch.unreadableCount]).toEqual([2, 0]);
  });

  test('a share that the other app refuses to open is cleared', async () => {
    receiveShare([createImagePayload('a.jpg')]);
    getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('permission denial'));

    await expect(incomingShares.collectShares()).rejects.toThrow('permission denial');

    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });
});
