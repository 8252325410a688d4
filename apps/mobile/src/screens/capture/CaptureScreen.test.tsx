import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import { PHOTOS } from '@dev/fakes/photos';
import { renderApp, settleApp } from '@dev/testing/renderApp';

const withCameraPermission = (camera) => ({
  device: { permissions: { ...INITIAL_DEVICE_STATE.permissions, camera } },
});

test('the shutter opens the result card', async () => {
  const { pressButton } = await renderApp();

  await pressButton('Take photo');

  expect(await screen.findByText('Caffè Lumina')).toBeOnTheScreen();
});

test('a second shutter press is ignored', async () => {
  const { apiStub } = await renderApp();
  const shutter = screen.getByRole('button', { name: 'Take photo' });

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await settleApp();

  expect(apiStub.requests).toHaveLength(1);
});

test('the camera permission is requested when the user turns the camera on', async () => {
  const { pressButton } = await renderApp(withCameraPermission('undetermined'));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();

  await pressButton('Turn on camera');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a denied camera permission offers the system settings', async () => {
  const { pressButton, device } = await renderApp(withCameraPermission('denied'));

  await pressButton('Open settings');

  expect(device.getState().openedTarget).toEqual({ id: 'appSettings' });
});

test('import works without the camera permission', async () => {
  const { pressButton, photoSources } = await renderApp(withCameraPermission('denied'));
  photoSources.library = [PHOTOS.receipt];

  await pressButton('Import');

  expect(await screen.findByText('Caffè Lumina')).toBeOnTheScreen();
});

test('an import that cannot be converted shows an error and uploads nothing', async () => {
  const { pressButton, photoSources, apiStub } = await renderApp();
  photoSources.library = [{ isCorrupt: true }];

  await pressButton('Import');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't import 1 photo/);
  expect(apiStub.requests).toEqual([]);
});

test('discarding a blocked photo deletes its image', async () => {
  const { pressButton, photoSources, services } = await renderApp();
  photoSources.camera = PHOTOS.paymentCard;
  await pressButton('Take photo');
  expect(screen.getByText('Looks like a payment card or ID. Not uploaded.')).toBeOnTheScreen();

  await pressButton('Discard');

  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('an unsure photo is uploaded after the user agrees', async () => {
  const { pressButton, photoSources, apiStub } = await renderApp();
  photoSources.camera = PHOTOS.membershipCard;
  await pressButton('Take photo');
  expect(apiStub.requests).toEqual([]);

  await pressButton('Upload');

  expect(await screen.findByText('Caffè Lumina')).toBeOnTheScreen();
});

test.each(['Cancel', 'Close'])('%s on the unsure prompt uploads nothing', async (buttonName) => {
  const { pressButton, photoSources, apiStub } = await renderApp();
  photoSources.camera = PHOTOS.membershipCard;
  await pressButton('Take photo');

  await pressButton(buttonName);

  expect(screen.queryByText('This may contain a card or ID. Upload anyway?')).toBeNull();
  expect(apiStub.requests).toEqual([]);
});
