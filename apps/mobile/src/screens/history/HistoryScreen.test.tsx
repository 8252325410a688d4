import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PHOTOS } from '@dev/fakes/photos';
import { renderApp } from '@dev/testing/renderApp';

const SEARCH_LABEL = 'Search captures and notes';

const getRow = (name) => screen.getByRole('button', { name });
const queryRow = (name) => screen.queryByRole('button', { name });

/** Captures one card for each [kind, action label] pair, then opens History. */
async function renderHistory(...cards) {
  const app = await renderApp();
  for (const [kind, actionLabel] of cards) {
    await app.captureCard(kind);
    if (actionLabel) await app.pressButton(actionLabel);
    await app.pressButton('Back');
  }
  await app.openTab('History');
  return app;
}

function runDeleteAction(name) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('the empty state leads to the camera', async () => {
  const { pressButton } = await renderHistory();
  expect(screen.getByText('No captures yet — snap something.')).toBeOnTheScreen();

  await pressButton('Open camera');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a row shows the title, key value, kind, time and outcome', async () => {
  await renderHistory(['receipt', 'Log expense']);

  expect(getRow(/Caffè Lumina/)).toHaveTextContent('Caffè Lumina23.40 EURReceipt · 12:00Logged');
});

test('a row opens its result card', async () => {
  const { pressButton } = await renderHistory(['receipt']);

  await pressButton(/Caffè Lumina/);

  expect(screen.getByRole('button', { name: 'Log expense' })).toBeOnTheScreen();
});

test('an offline capture waits for a connection, then shows its title', async () => {
  const { pressButton, openTab, setDeviceState } = await renderApp({ device: { isOnline: false } });
  await pressButton('Take photo');
  await pressButton('Back');
  await openTab('History');
  expect(getRow(/New capture/)).toHaveTextContent(/Waiting for connection/);

  await setDeviceState({ isOnline: true });

  expect(getRow(/Caffè Lumina/)).toBeOnTheScreen();
});

test('a blocked capture is listed without its photo', async () => {
  const { pressButton, openTab, photoSources, services } = await renderApp();
  photoSources.camera = PHOTOS.paymentCard;
  await pressButton('Take photo');
  await pressButton('Retake');
  const getUri = jest.spyOn(services.fileStore, 'getUri');

  await openTab('History');

  expect(getRow(/Possible card or ID/)).toHaveTextContent(/Not uploaded/);
  expect(getUri).not.toHaveBeenCalled();
});

test('a kind chip hides the other kinds', async () => {
  const { pressElement } = await renderHistory(['receipt'], ['poster']);

  await pressElement('radio', 'Poster');

  expect(getRow(/Blue Hour Jazz/)).toBeOnTheScreen();
  expect(queryRow(/Caffè Lumina/)).toBeNull();
});

test('the "To do" chip counts and lists the cards whose main action has not run', async () => {
  const { pressElement } = await renderHistory(['receipt', 'Log expense'], ['booking']);

  await pressElement('radio', 'To do, 1');

  expect(getRow(/Hotel Nordlykt/)).toHaveTextContent(
    'Hotel Nordlykt14–17 FebBooking · 4,470.00 NOKTo do',
  );
  expect(queryRow(/Caffè Lumina/)).toBeNull();
});

test('"Coming up" follows the clock, and is hidden once it is empty', async () => {
  const { setDeviceState } = await renderHistory(['chatScreenshot']);
  expect(getRow(/^Tomorrow/)).toHaveTextContent('TomorrowDinner with Sofia Marin19:30');

  await setDeviceState({ fixedTime: '2027-01-10T00:00:00' });
  expect(await screen.findByRole('button', { name: /^Tonight/ })).toBeOnTheScreen();

  await setDeviceState({ fixedTime: '2027-01-10T20:30:00' });
  await waitFor(() => expect(screen.queryByText('Coming up')).toBeNull());
});

test('"Clear filters" leaves a search without matches', async () => {
  const { typeText, pressButton } = await renderHistory(['receipt']);
  await typeText(SEARCH_LABEL, 'zz');
  expect(queryRow(/Caffè Lumina/)).toBeNull();

  await pressButton('Clear filters');

  expect(getRow(/Caffè Lumina/)).toBeOnTheScreen();
});

test('the Notes chip has its own empty state', async () => {
  const { pressElement } = await renderHistory(['receipt']);

  await pressElement('radio', 'Notes');

  expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
});

test('the accessibility action deletes a capture after a confirmation', async () => {
  const { pressButton } = await renderHistory(['receipt']);

  runDeleteAction(/Caffè Lumina/);
  await pressButton('Delete capture');

  expect(screen.getByText('No captures yet — snap something.')).toBeOnTheScreen();
});

test('deleting a logged capture warns that its expense loses the receipt', async () => {
  await renderHistory(['receipt', 'Log expense']);

  runDeleteAction(/Caffè Lumina/);

  expect(await screen.findByText(/your reports will have no receipt/)).toBeOnTheScreen();
});

test('a note replaces its deleted capture', async () => {
  const { pressButton } = await renderHistory(['whiteboard', 'Save note']);
  runDeleteAction(/Spring launch plan/);

  await pressButton('Delete capture');

  expect(getRow(/Spring launch plan/)).toHaveTextContent(/Note · 12:00 · This week/);
});

test("the notes list does not show a Wi-Fi note's password", async () => {
  const { captureCard, pressButton, pressElement, openTab } = await renderApp();
  await captureCard('wifi');
  await pressButton('Save note');
  await pressButton('Back');
  await openTab('History');

  await pressElement('radio', 'Notes');

  expect(screen.getByRole('button', { name: 'CasaLimone_5G' })).not.toHaveTextContent(/lago-sole/);
});
