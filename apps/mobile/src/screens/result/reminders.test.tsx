import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test("a chip sets the time at which a bill's reminder rings", async () => {
  const { user, captureCard, pressButton } = await renderApp();
  await captureCard('bill');

  await user.press(screen.getByRole('radio', { name: 'On the day' }));
  await pressButton('Remind me to pay');

  expect(screen.getByText('Added to Reminders. Rings Thu 21 Jan at 09:00.')).toBeOnTheScreen();
});

test("a schedule's button is disabled while nothing is ticked", async () => {
  const { user, captureCard } = await renderApp();
  await captureCard('schedule');

  for (const checkbox of screen.getAllByRole('checkbox')) await user.press(checkbox);

  expect(await screen.findByRole('button', { name: 'Add events' })).toBeDisabled();
});
