/** A page whose reply arrives while the user edits the list or the text that it extends. */
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderCard, settleApp } from '@dev/testing/renderApp';

const BACK_FIELDS = { emails: ['studio@example.com'] };

/** Renders a card of `kind` with a second page that waits for a connection. */
async function renderWaitingPage(kind, fields) {
  const app = await renderCard(kind);
  app.apiStub.setState({ overrides: { fields } });
  await app.setDeviceState({ isOnline: false });
  await app.pressButton(/^Add (back|page)/);
  await app.pressButton('Take a photo');
  return { ...app, readPage: () => app.setDeviceState({ isOnline: true }) };
}

async function typeAndFinish(app, input, text) {
  fireEvent.changeText(input, text);
  await app.pressButton('Done');
  await advanceTime(1000);
  await settleApp();
}

test('a page between two keystrokes adds its email', async () => {
  const app = await renderWaitingPage('businessCard', BACK_FIELDS);
  await app.pressButton(/^Email/);
  fireEvent.changeText(screen.getByDisplayValue('maya.lind@example.com'), 'maya@example.co');
  await app.readPage();

  await typeAndFinish(app, screen.getByDisplayValue('maya@example.co'), 'maya@example.com');

  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  expect(screen.getByText('studio@example.com')).toBeOnTheScreen();
});

test('Cancel undoes the typing, and keeps the email of a page that arrived meanwhile', async () => {
  const app = await renderWaitingPage('businessCard', BACK_FIELDS);
  await app.pressButton(/^Email/);
  await typeAndFinish(app, screen.getByDisplayValue('maya.lind@example.com'), 'maya@example.com');
  await app.pressButton(/^Email/);
  fireEvent.changeText(screen.getByDisplayValue('maya@example.com'), 'typo');
  await app.readPage();

  await app.pressButton('Cancel');

  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  expect(screen.getByText('studio@example.com')).toBeOnTheScreen();
});

test("a page's text is appended to the text that is being typed", async () => {
  const app = await renderWaitingPage('document', { body: 'Pay by 1 March.' });
  await app.pressButton(/The garden reopens/);
  fireEvent.changeText(screen.getByDisplayValue(/The garden reopens/), 'Reopens in March.');

  await app.readPage();

  expect(screen.getByDisplayValue('Reopens in March.\n\nPay by 1 March.')).toBeOnTheScreen();
});
