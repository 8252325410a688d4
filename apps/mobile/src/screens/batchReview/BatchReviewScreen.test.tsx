import { screen } from '@testing-library/react-native';

import { createUsedQuota } from '@dev/testing/quota';
import { renderApp } from '@dev/testing/renderApp';

async function renderBatch(names, options?) {
  const app = await renderApp(options);
  await app.pressElement('radio', 'Batch');
  for (const name of names) {
    const fields = { name, phones: [], phoneDetails: [], emails: [] };
    app.apiStub.setState({ kind: 'businessCard', overrides: { uncertainFields: [], fields } });
    await app.pressButton('Take photo');
  }
  return app;
}

test('clean cards take two taps after the last photo', async () => {
  const { pressButton, device } = await renderBatch(['Ravi Thandel', 'June Abernell']);

  await pressButton('Review 2');
  await pressButton('Add 2 contacts');

  expect(Object.keys(device.getState().contacts)).toHaveLength(2);
  expect(screen.getByText('2 contacts saved.')).toBeOnTheScreen();
});

test('a duplicate is named, and is decided on its card', async () => {
  const { pressButton } = await renderBatch(['Ravi Thandel', 'Ravi Thandel']);
  await pressButton('Review 2');
  await pressButton('Add 2 contacts');
  expect(screen.getByText('Not saved: Ravi Thandel.')).toBeOnTheScreen();

  await pressButton(/already in your contacts/);
  await pressButton('Add contact');
  await pressButton('Keep that contact');
  await pressButton('Back to review');

  expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
});

test('the open batch is on the camera after a restart', async () => {
  const { restartApp } = await renderBatch(['Ravi Thandel']);

  await restartApp();

  expect(screen.getByRole('button', { name: 'Review 1' })).toBeEnabled();
});

test('the shutter stops when the photos in flight use up the quota', async () => {
  const { pressButton } = await renderBatch(['Ravi Thandel'], {
    device: { isOnline: false },
    prepareFakes: ({ storedItems }) =>
      void storedItems.set('quota', JSON.stringify(createUsedQuota(14))),
  });

  await pressButton('Take photo');
  expect(screen.getByText(/Your last free capture goes to/)).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Review 1' })).toBeOnTheScreen();
});
