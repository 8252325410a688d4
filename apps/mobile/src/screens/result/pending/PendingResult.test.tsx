import { screen } from '@testing-library/react-native';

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

test('with the phone online and the server down, Retry and Enter details are offered', async () => {
  const { pressButton, apiStub } = await renderApp();
  apiStub.setState({ mode: 'offline' });

  await pressButton('Take photo');

  expect(screen.getByText("Can't reach Inkhop")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter details' })).toBeOnTheScreen();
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
