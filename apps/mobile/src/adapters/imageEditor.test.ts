import { ImageManipulator } from 'expo-image-manipulator';

import { imageEditor } from './imageEditor';

const PHOTO_URI = 'file:///photo.heic';
const SAVED_FILE = { uri: 'file:///output.jpg', width: 1200, height: 1600 };

function mockSourceImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(async () => SAVED_FILE), release: jest.fn() };
  const context = {
    crop: jest.fn(),
    rotate: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('a photo is saved as a JPEG at quality 0.8', async () => {
  const { image } = mockSourceImage(3024, 4032);

  const file = await imageEditor.renderJpeg(PHOTO_URI, { maxLongEdge: 1600 });

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(file).toEqual({ ...SAVED_FILE, sourceSize: { width: 3024, height: 4032 } });
});

test.each([
  [3024, 4032, { height: 1600 }],
  [4032, 3024, { width: 1600 }],
])('a %i by %i photo is resized by its long edge', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await imageEditor.renderJpeg(PHOTO_URI, { maxLongEdge: 1600 });

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('a small photo is not upscaled', async () => {
  const { context } = mockSourceImage(640, 480);

  await imageEditor.renderJpeg(PHOTO_URI, { maxLongEdge: 1600 });

  expect(context.resize).not.toHaveBeenCalled();
});

test('a crop and a rotation reach the native context', async () => {
  const { context } = mockSourceImage(1080, 12000);
  const crop = { x: 0, y: 1360, width: 1080, height: 1600 };

  await imageEditor.renderJpeg(PHOTO_URI, { crop, rotationDegrees: 90 });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 1360,
    width: 1080,
    height: 1600,
  });
  expect(context.rotate).toHaveBeenCalledWith(90);
});

test('the bitmaps are released when saving fails', async () => {
  const { context, image } = mockSourceImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(imageEditor.renderJpeg(PHOTO_URI, {})).rejects.toThrow('disk full');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('measureImage returns the size without writing a file', async () => {
  const { image } = mockSourceImage(1080, 12000);

  expect(await imageEditor.measureImage(PHOTO_URI)).toEqual({ width: 1080, height: 12000 });
  expect(image.saveAsync).not.toHaveBeenCalled();
});
