import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { removeBackground } from '@six33/react-native-bg-removal';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockPlatformVersion } from '@dev/testing/nativeModules';
import { createSubjectCutout } from './subjectCutout';

jest.mock('@six33/react-native-bg-removal', () => ({ removeBackground: jest.fn() }));

const PHOTO_URI = 'file:///captures/a.jpg';
const CUTOUT_URI = 'file:///a.png';

/** Each call creates a new adapter, as a launch of the app does. */
function cutOutAfterLaunch() {
  return createSubjectCutout(AsyncStorage).cutOutSubject(PHOTO_URI);
}

/** Resolves once an attempt has entered a native call that never returns. */
function simulateNativeCrash() {
  return new Promise((resolve) => {
    removeBackground.mockImplementationOnce(() => new Promise(() => resolve()));
    cutOutAfterLaunch();
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  removeBackground.mockReset().mockResolvedValue(CUTOUT_URI);
  mockPlatformVersion(Platform.select({ ios: '17.0', android: 34 }));
});

test('the subject is cut out and trimmed', async () => {
  expect(await cutOutAfterLaunch()).toBe(CUTOUT_URI);
  expect(removeBackground).toHaveBeenCalledWith(PHOTO_URI, { trim: true });
});

test('an unsupported system version makes no native call', async () => {
  mockPlatformVersion(Platform.select({ ios: '16.7.1', android: 36 }));

  expect(await cutOutAfterLaunch()).toBeNull();
  expect(removeBackground).not.toHaveBeenCalled();
});

test('the photo itself is never returned as its cutout', async () => {
  removeBackground.mockResolvedValue(PHOTO_URI);

  expect(await cutOutAfterLaunch()).toBeNull();
});

test('photos without a subject give null and do not disable the cutout', async () => {
  const error = new Error('No foreground detected');
  removeBackground.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  expect(await cutOutAfterLaunch()).toBeNull();
  expect(await cutOutAfterLaunch()).toBeNull();
  expect(await cutOutAfterLaunch()).toBe(CUTOUT_URI);
});

test('a model that is not downloaded yet gives null', async () => {
  removeBackground.mockRejectedValueOnce(
    new Error('Waiting for the subject segmentation optional module to be downloaded.'),
  );

  expect(await cutOutAfterLaunch()).toBeNull();
});

test('any other error of the segmenter reaches the caller', async () => {
  removeBackground.mockRejectedValueOnce(new Error('Unable to load image'));

  await expect(cutOutAfterLaunch()).rejects.toThrow('Unable to load image');
});

test('a second photo waits for the first', async () => {
  removeBackground.mockReturnValue(new Promise(() => {}));
  const subjectCutout = createSubjectCutout(AsyncStorage);

  subjectCutout.cutOutSubject(PHOTO_URI);
  subjectCutout.cutOutSubject('file:///captures/b.jpg');
  await waitFor(() => expect(removeBackground).toHaveBeenCalled());

  expect(removeBackground).toHaveBeenCalledTimes(1);
});

test('one unfinished attempt does not disable the cutout', async () => {
  await simulateNativeCrash();

  expect(await cutOutAfterLaunch()).toBe(CUTOUT_URI);
});

test('two unfinished attempts in a row disable the cutout', async () => {
  await simulateNativeCrash();
  await simulateNativeCrash();

  expect(await cutOutAfterLaunch()).toBeNull();
});

test('a system update enables a disabled cutout', async () => {
  await simulateNativeCrash();
  await simulateNativeCrash();
  mockPlatformVersion(Platform.select({ ios: '17.1', android: 35 }));

  expect(await cutOutAfterLaunch()).toBe(CUTOUT_URI);
});
