import { screen } from '@testing-library/react-native';

import { renderApp, renderCard } from '@dev/testing/renderApp';

async function renderPartlyTranslatedMenu() {
  const app = await renderApp();
  app.apiStub.setState({ declinedTexts: ['capperi e limone'] });
  await app.captureCard('menu');
  await screen.findByText('In English');
  return app;
}

test('a foreign menu opens translated', async () => {
  await renderCard('menu');

  expect(await screen.findByText('[en] Risotto ai funghi')).toBeOnTheScreen();
});

test('an untranslated block is marked and counted, and the card is not called translated', async () => {
  await renderPartlyTranslatedMenu();

  expect(screen.getByText('Not translated')).toBeOnTheScreen();
  expect(screen.getByText("1 of 3 parts isn't translated")).toBeOnTheScreen();
  expect(await screen.findByText('Partly translated')).toBeOnTheScreen();
});

test("a dish's untranslated text is shown only in the dish's row", async () => {
  await renderPartlyTranslatedMenu();

  expect(screen.getAllByText(/capperi e limone/)).toHaveLength(1);
});

test('the untranslated text can be handed to a translator app', async () => {
  const { device, pressButton } = await renderPartlyTranslatedMenu();

  await pressButton('Open in a translator app');

  expect(device.getState().sharedItems).toEqual([
    { name: 'Translator app', content: 'capperi e limone' },
  ]);
});
