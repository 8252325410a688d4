import { screen } from '@testing-library/react-native';

import { spyOnErrorReports } from '@dev/testing/errorReports';
import { renderApp } from '@dev/testing/renderApp';

function silenceReports({ services }) {
  spyOnErrorReports(services);
}

test('a database that fails to open can be retried', async () => {
  const { pressButton } = await renderApp({
    prepareFakes(fakes) {
      silenceReports(fakes);
      jest.spyOn(fakes.services, 'openSqlConnection').mockRejectedValueOnce(new Error('locked'));
    },
  });

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the database of a later release asks for an update', async () => {
  await renderApp({
    async prepareFakes(fakes) {
      silenceReports(fakes);
      const connection = await fakes.services.openSqlConnection();
      await connection.executeStatement('PRAGMA user_version = 999', []);
    },
  });

  expect(screen.getByText('Update Inkhop to continue')).toBeOnTheScreen();
});

test('a screen that throws is reported, and offers a way back', async () => {
  // React logs an error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  const { captureCard, pressButton, services } = await renderApp({ prepareFakes: silenceReports });
  const renderError = new Error('render failed');
  services.DatePicker = () => {
    throw renderError;
  };
  await captureCard('poster');
  await pressButton('Starts');

  await pressButton('Back to Inkhop');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
