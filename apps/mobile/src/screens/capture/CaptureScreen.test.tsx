import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import { PHOTOS } from '@dev/fakes/photos';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { createUsedQuota } from '@dev/testing/quota';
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
  const { pressButton, photoSources, apiStub, services } = await renderApp();
  spyOnErrorReports(services);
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

test.each([
  ['Cancel', 'Not uploaded'],
  ['Close', 'Needs your OK'],
])(
  '%s on the unsure prompt leaves a row that says "%s" and its expiry',
  async (buttonName, tag) => {
    const { pressButton, openTab, photoSources } = await renderApp();
    photoSources.camera = PHOTOS.membershipCard;
    await pressButton('Take photo');

    await pressButton(buttonName);
    await openTab('History');

    expect(screen.getByRole('button', { name: tag })).toHaveTextContent(/Deleted in 24 hours/);
  },
);

test('a flagged photo among several imported ones is asked about from the review', async () => {
  const { pressButton, photoSources, apiStub } = await renderApp();
  photoSources.library = [PHOTOS.paymentCard, PHOTOS.receipt, PHOTOS.membershipCard];
  await pressButton('Import');
  expect(apiStub.requests).toHaveLength(1);
  await pressButton(/Needs your OK/);

  await pressButton('Upload');

  expect(apiStub.requests).toHaveLength(2);
});

test('the second tap of a double tap on a prompt does not change the tab', async () => {
  const { pressButton, photoSources, user } = await renderApp();
  photoSources.camera = PHOTOS.paymentCard;
  await pressButton('Take photo');
  await pressButton('Discard');

  await user.press(screen.getByRole('tab', { name: 'Expenses' }));

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('an import that exceeds the quota offers Upgrade', async () => {
  const { pressButton, photoSources } = await renderApp({
    prepareFakes: ({ storedItems }) =>
      void storedItems.set('quota', JSON.stringify(createUsedQuota(13))),
  });
  photoSources.library = Array(4).fill(PHOTOS.receipt);
  await pressButton('Import');

  await pressButton(/^Upgrade/);

  expect(screen.getByText(/Your 2 waiting photos are saved in History/)).toBeOnTheScreen();
});

test.each([
  ['an ordinary photo', PHOTOS.receipt],
  ['an unsure photo', PHOTOS.membershipCard],
])('the late check of %s does not replace or cover an open card', async (_description, photo) => {
  const { captureCard, pressButton, openTab, photoSources, services, apiStub } = await renderApp();
  await captureCard('poster');
  await pressButton('Back');
  let finishCheck;
  jest
    .spyOn(services.barcodeReader, 'readBarcodes')
    .mockReturnValue(new Promise((resolve) => (finishCheck = resolve)));
  photoSources.camera = photo;
  apiStub.setState({ kind: 'receipt' });
  await pressButton('Take photo');
  await openTab('History');
  await pressButton(/^Poster ·/);

  finishCheck([]);
  await settleApp();

  expect(screen.getByRole('button', { name: 'Kind: Poster' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});
