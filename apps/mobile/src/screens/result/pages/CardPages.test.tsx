import { screen } from '@testing-library/react-native';

import { PHOTOS } from '@dev/fakes/photos';
import { renderCard } from '@dev/testing/renderApp';

test('Add back adds the details of the back, and Remove page takes them away', async () => {
  const { pressButton, apiStub } = await renderCard('businessCard', { fields: { website: null } });
  apiStub.setState({ overrides: {} });

  await pressButton('Add back');
  await pressButton('Take a photo');
  expect(screen.getByText('fernhill.example.com')).toBeOnTheScreen();

  await pressButton('Page 2');
  await pressButton('Remove page');
  await pressButton('Remove');
  expect(screen.queryByText('fernhill.example.com')).toBeNull();
});

test('a payment card as a page is announced, and the card stays', async () => {
  const { pressButton, photoSources } = await renderCard('receipt');
  photoSources.camera = PHOTOS.paymentCard;

  await pressButton('Add page');
  await pressButton('Take a photo');
  expect(screen.getByText('Looks like a payment card or ID. Not uploaded.')).toBeOnTheScreen();

  await pressButton('Discard');
  expect(screen.getByText('Caffè Lumina')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Page 2' })).toBeNull();
});

test('with camera access off, Add page offers the settings', async () => {
  const { pressButton, setDeviceState, device } = await renderCard('menu');
  await setDeviceState({ permissions: { ...device.getState().permissions, camera: 'denied' } });

  await pressButton('Add page');
  await pressButton('Take a photo');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a back that is taken while Android kills the app joins its card at launch', async () => {
  const app = await renderCard('businessCard', { fields: { website: null } });
  const { imagePicker } = app.services;
  app.apiStub.setState({ overrides: {} });
  jest.spyOn(imagePicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
  await app.pressButton('Add back');
  await app.pressButton('Take a photo');
  const photo = { uri: app.imaging.createPhoto(PHOTOS.receipt) };
  jest.spyOn(imagePicker, 'getPendingPhoto').mockResolvedValueOnce(photo);

  await app.restartApp();

  expect(await screen.findByText('fernhill.example.com')).toBeOnTheScreen();
});
