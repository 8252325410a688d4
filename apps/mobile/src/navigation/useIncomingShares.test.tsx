import { screen } from '@testing-library/react-native';

import { PHOTOS } from '@dev/fakes/photos';
import { renderApp, settleApp } from '@dev/testing/renderApp';

test('a share that launches the app opens its card', async () => {
  await renderApp({ prepareFakes: ({ shareItems }) => shareItems([PHOTOS.receipt]) });

  expect(await screen.findByRole('button', { name: 'Ask' })).toBeOnTheScreen();
});

test('a share without an image says what Inkhop reads', async () => {
  const { shareItems } = await renderApp();

  shareItems([null]);
  await settleApp();

  expect(screen.getByRole('alert')).toHaveTextContent(/Inkhop reads only images/);
});
