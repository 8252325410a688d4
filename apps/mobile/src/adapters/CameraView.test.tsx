import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { CameraView } from './CameraView';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) },
}));

const takePictureAsync = jest
  .spyOn(ExpoCameraView.prototype, 'takePictureAsync')
  .mockResolvedValue({ uri: 'file:///Camera/a.jpg', width: 3024, height: 4032 });

function renderCamera(props) {
  const ref = createRef();
  render(<CameraView ref={ref} mode="photo" isTorchOn={false} zoom={0} {...props} />);
  return ref.current;
}

test('the torch and the zoom reach the back camera', () => {
  renderCamera({ isTorchOn: true, zoom: 0.25 });

  expect(screen.root.props).toMatchObject({ facing: 'back', enableTorch: true, zoom: 0.25 });
});

test('a photo is taken at the full resolution', async () => {
  const camera = renderCamera({ mode: 'photo' });

  expect(await camera.takePhoto()).toEqual({ uri: 'file:///Camera/a.jpg' });
  expect(takePictureAsync).toHaveBeenLastCalledWith({ quality: 0.9 });
  expect(screen.root.props.pictureSize).toBeUndefined();
});

test('a live frame is small, silent and not animated', async () => {
  await renderCamera({ mode: 'frames' }).takePhoto();

  expect(takePictureAsync).toHaveBeenLastCalledWith({ quality: 0.7, shutterSound: false });
  expect(screen.root.props).toMatchObject({ pictureSize: '1920x1080', animateShutter: false });
});

test.each([
  { edge: 'left', x: { ios: -1, android: 1 }, expected: 90 },
  { edge: 'right', x: { ios: 1, android: -1 }, expected: -90 },
])('a frame with the $edge edge down has the rotation $expected', async ({ x, expected }) => {
  const camera = renderCamera({ mode: 'frames' });

  Accelerometer.addListener.mock.lastCall[0]({ x: x[Platform.OS] });

  expect(await camera.takePhoto()).toMatchObject({ landscapeRotationDegrees: expected });
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('the native %s event calls %s', (eventName, propName) => {
  const listener = jest.fn();
  renderCamera({ [propName]: listener });

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});
