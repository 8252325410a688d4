import { fireEvent, screen } from '@testing-library/react-native';

import { PHOTOS } from '@dev/fakes/photos';
import { renderApp, settleApp } from '@dev/testing/renderApp';
import { createReplyText } from '@dev/testing/replyText';

test('Cancel stops the reading and keeps the photo', async () => {
  const { pressButton, apiStub, services } = await renderApp();
  apiStub.setState({ mode: 'noReply' });
  await pressButton('Take photo');

  await pressButton('Cancel');

  expect(screen.getByText('Reading stopped')).toBeOnTheScreen();
  expect(await services.fileStore.listFiles()).toHaveLength(1);
});

test('the second tap of a double tap on "Read it now" does not cancel', async () => {
  const { pressButton, apiStub, user } = await renderApp();
  apiStub.setState({ mode: 'noReply' });
  await pressButton('Take photo');
  await pressButton('Cancel');

  await pressButton('Read it now');
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await settleApp();

  expect(screen.getByText('Reading your photo')).toBeOnTheScreen();
});

test('with the phone online and the server down, Retry and Fill in now are offered', async () => {
  const { pressButton, apiStub } = await renderApp();
  apiStub.setState({ mode: 'offline' });

  await pressButton('Take photo');

  expect(screen.getByText("Can't reach Inkhop")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fill in now' })).toBeOnTheScreen();
});

test("an offline capture shows the phone's text, and Copy copies it", async () => {
  const { pressButton, device } = await renderApp({ device: { isOnline: false } });
  await pressButton('Take photo');

  await pressButton('Copy');

  expect(screen.getByText(/TOTALE EUR 23,40/)).toBeOnTheScreen();
  expect(device.getState().clipboardText).toBe(PHOTOS.receipt.texts.join('\n'));
});

test('a router sticker is joined offline in five taps', async () => {
  const app = await renderApp({ device: { isOnline: false } });
  app.photoSources.camera = { texts: ['Network: Larkspur-5G', 'Password: maple-4471'] };
  await app.pressButton('Take photo');

  await app.pressButton('Fill in now');
  await app.pressElement('radio', 'Wi-Fi');
  await app.pressButton('Use');
  await app.pressButton('Use');
  await app.pressButton('Join Wi-Fi');

  expect(app.device.getState().joinedNetwork).toMatchObject({
    ssid: 'Larkspur-5G',
    password: 'maple-4471',
  });
});

test('a tapped line replaces the preselected one', async () => {
  const app = await renderApp({ device: { isOnline: false } });
  app.photoSources.camera = { texts: ['Name: NetBox', 'Larkspur-5G'] };
  await app.pressButton('Take photo');
  await app.pressButton('Fill in now');
  await app.pressElement('radio', 'Wi-Fi');
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId('photoViewport'), 'layout', { nativeEvent: { layout } });

  await app.pressElement('checkbox', 'Larkspur-5G');
  await app.pressButton('Use');
  await app.pressButton('Skip');

  expect(screen.getByRole('button', { name: 'Larkspur-5G' })).toBeOnTheScreen();
});

test('a payment card in the reply is announced as uploaded', async () => {
  const { pressButton, apiStub } = await renderApp();
  apiStub.setState({ overrides: createReplyText(PHOTOS.paymentCard.texts) });

  await pressButton('Take photo');

  expect(screen.getByText('Looks like a payment card or ID. It was uploaded.')).toBeOnTheScreen();
  expect(screen.getByText(/Our server kept nothing/)).toBeOnTheScreen();
});

test('Retry reads a failed capture again', async () => {
  const { pressButton, apiStub } = await renderApp();
  apiStub.setState({ mode: 'malformedJson' });
  await pressButton('Take photo');
  expect(screen.getByText("Couldn't read this photo.")).toBeOnTheScreen();
  apiStub.setState({ mode: 'normal' });

  await pressButton('Retry');

  expect(await screen.findByText('Caffè Lumina')).toBeOnTheScreen();
});

test('a capture whose prompt was open when the app was killed asks again', async () => {
  const { pressButton, restartApp, openTab, photoSources } = await renderApp();
  photoSources.camera = PHOTOS.membershipCard;
  await pressButton('Take photo');
  await restartApp();
  await openTab('History');

  await pressButton('Needs your OK');

  expect(screen.getByText('This may contain a card or ID. Upload anyway?')).toBeOnTheScreen();
});
