import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { imagePicker } from './imagePicker';

const { launchCameraAsync, launchImageLibraryAsync } = getNativeModuleMock('ExponentImagePicker');

test('the system picker offers several images and returns them in order', async () => {
  const assets = [{ uri: 'file:///b.heic' }, { uri: 'file:///a.png' }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.pickPhotos()).toEqual(assets);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 30,
    orderedSelection: true,
    exif: true,
  });
});

test('cancelling returns no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickPhotos()).toEqual([]);
});

test('pickPhoto offers a single image', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.png' }],
  });

  expect(await imagePicker.pickPhoto()).toEqual({ uri: 'file:///a.png' });
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'], exif: true });
});

test('takePhoto returns the photo of the system camera', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });

  expect(await imagePicker.takePhoto()).toEqual({ uri: 'file:///a.jpg' });
  expect(launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
});

test('cancelling the system camera returns null', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test.each([
  ['2026:12:18 23:45:07', '2026-12-18T23:45:07'],
  // This time does not exist in Los Angeles.
  ['2027:03:14 02:30:00', '2027-03-14T02:30:00'],
  ['0000:00:00 00:00:00', undefined],
  ['2027:02:30 10:00:00', undefined],
  ['    :  :     :  :  ', undefined],
])('the EXIF time "%s" gives takenAt %s', async (DateTimeOriginal, expectedTakenAt) => {
  const assets = [{ uri: 'file:///a.jpg', exif: { DateTimeOriginal } }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const [photo] = await imagePicker.pickPhotos();

  expect(photo.takenAt).toBe(expectedTakenAt);
});
