import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test("the preferences start from the phone's locale", async () => {
  const locale = {
    languageTag: 'ja-JP',
    languageCode: 'ja',
    regionCode: 'JP',
    currencyCode: 'JPY',
  };
  const { openTab } = await renderApp({
    prepareFakes: ({ services }) => void Object.assign(services, { locale }),
  });

  await openTab('Settings');

  expect(screen.getByText('Japanese')).toBeOnTheScreen();
  expect(screen.getByText('JPY')).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const { openTab, pressButton, pressElement, restartApp } = await renderApp();
  await openTab('Settings');
  await pressButton('Translate to');
  await pressElement('radio', 'German');

  await restartApp();
  await openTab('Settings');

  expect(screen.getByText('German')).toBeOnTheScreen();
});

test('with crash reports turned off, reporting stops and does not start at launch', async () => {
  const { openTab, pressElement, restartApp, services } = await renderApp();
  const startSpy = jest.spyOn(services.crashReporter, 'startReporting');
  const stopSpy = jest.spyOn(services.crashReporter, 'stopReporting');
  await openTab('Settings');

  await pressElement('switch', 'Crash reports');
  expect(stopSpy).toHaveBeenCalledTimes(1);
  await restartApp();

  expect(startSpy).not.toHaveBeenCalled();
});

test('clearing all data empties History after a confirmation', async () => {
  const { captureCard, openTab, pressButton } = await renderApp();
  await captureCard('receipt');
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Clear all data');
  await pressButton('Clear everything');
  await openTab('History');

  expect(screen.getByText('No captures yet — snap something.')).toBeOnTheScreen();
});

test('the second tap of a double tap on "Clear all data" does not confirm it', async () => {
  const { openTab, user } = await renderApp();
  await openTab('Settings');

  await user.press(screen.getByRole('button', { name: 'Clear all data' }));
  await user.press(screen.getByRole('button', { name: 'Clear everything' }));

  expect(screen.getByText('Clear all data?')).toBeOnTheScreen();
});
