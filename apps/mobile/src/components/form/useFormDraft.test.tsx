import { screen } from '@testing-library/react-native';

import { storeExpenses } from '@dev/testing/expenses';
import { renderApp } from '@dev/testing/renderApp';

async function restartWithNewExpenseDraft() {
  const app = await renderApp();
  await app.openTab('Expenses');
  await app.pressButton('Add expense');
  await app.typeText('Amount', '8');
  await app.restartApp();
  return app;
}

test('a restart reopens Edit note with the typed text', async () => {
  const { captureCard, pressButton, typeText, restartApp } = await renderApp();
  await captureCard('whiteboard');
  await pressButton('Save note');
  await pressButton('Open in app');
  await pressButton('Edit');
  await typeText('Text', 'Goal');

  await restartApp();

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Goal');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring launch plan');
});

test('a restart reopens Edit expense with the changes of every earlier run', async () => {
  const { openTab, pressButton, typeText, restartApp } = await renderApp({
    prepareFakes: (fakes) => storeExpenses(fakes, [{}]),
  });
  await openTab('Expenses');
  await pressButton(/Caffè Lumina/);
  await typeText('Amount', '8,');
  await restartApp();
  await typeText('Merchant', 'Bar');

  await restartApp();

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('8,');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Bar');
});

test('a restored new expense can be saved', async () => {
  const { pressButton } = await restartWithNewExpenseDraft();

  await pressButton('Save');

  expect(screen.getByLabelText('This month: 8.00 EUR')).toBeOnTheScreen();
});

test.each([[['Save']], [['Cancel', 'Discard changes']]])(
  'after %j the app starts on the camera again',
  async (buttonNames) => {
    const { pressButton, restartApp } = await restartWithNewExpenseDraft();
    for (const name of buttonNames) await pressButton(name);

    await restartApp();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  },
);
