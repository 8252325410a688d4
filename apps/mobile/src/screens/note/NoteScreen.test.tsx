import { screen } from '@testing-library/react-native';

import { spyOnErrorReports } from '@dev/testing/errorReports';
import { renderApp } from '@dev/testing/renderApp';

async function renderNote() {
  const app = await renderApp();
  await app.captureCard('whiteboard');
  await app.pressButton('Save note');
  await app.pressButton('Open in app');
  return app;
}

test('a note shows its headings and list items without their markers', async () => {
  await renderNote();

  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  expect(screen.getByText('Book the photo shoot')).toBeOnTheScreen();
});

test('"From capture" opens the result card', async () => {
  const { pressButton } = await renderNote();

  await pressButton(/From capture/);

  expect(screen.getByRole('button', { name: 'Note saved' })).toBeOnTheScreen();
});

test('the note of an illegible photo links to its card if the image is missing', async () => {
  const { captureCard, pressButton, services } = await renderApp();
  await captureCard('whiteboard', { readingProblem: 'illegible' });
  await pressButton(/^Save/);
  for (const path of await services.fileStore.listFiles())
    await services.fileStore.deleteFile(path);

  await pressButton('Open in app');

  expect(screen.getByRole('button', { name: /From capture/ })).toBeOnTheScreen();
});

test('Share sends the note as plain text', async () => {
  const { pressButton, device } = await renderNote();

  await pressButton('Share');

  expect(device.getState().sharedItems).toEqual([
    {
      name: 'Spring launch plan',
      content:
        'Spring launch plan\n\nThis week\n\n• Finish the landing page\n• Book the photo shoot',
    },
  ]);
});

test('the error of a failed Share goes when a retry succeeds', async () => {
  const { pressButton, services } = await renderNote();
  spyOnErrorReports(services);
  jest.spyOn(services.sharing, 'shareText').mockRejectedValueOnce(new Error('no activity'));
  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/share/);

  await pressButton('Share');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed Share from the toast of a saved note shows an error', async () => {
  const { captureCard, pressButton, services, user } = await renderApp();
  spyOnErrorReports(services);
  jest.spyOn(services.sharing, 'shareText').mockRejectedValueOnce(new Error('no activity'));
  await captureCard('whiteboard');
  await pressButton('Save note');

  // The header's button has the same name, but no text.
  await user.press(screen.getByText('Share'));

  expect(await screen.findByText("Couldn't share this note. Try again.")).toBeOnTheScreen();
});

test('a saved edit is shown with its time', async () => {
  const { pressButton, typeText, setDeviceState } = await renderNote();
  await setDeviceState({ fixedTime: '2027-01-10T08:30:00' });
  await pressButton('Edit');
  await typeText('Text', '# Goal');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Goal' })).toBeOnTheScreen();
  expect(screen.getByText('Edited Sun 10 Jan 2027, 08:30')).toBeOnTheScreen();
});

test('a note whose title is cleared is called untitled', async () => {
  const { pressButton, typeText } = await renderNote();
  await pressButton('Edit');
  await typeText('Title', ' ');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Untitled note' })).toBeOnTheScreen();
});

test('Cancel asks before it discards typed text', async () => {
  const { pressButton, typeText } = await renderNote();
  await pressButton('Edit');
  await typeText('Title', 'Plan');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a note returns to its card, which offers to save it again', async () => {
  const { pressButton } = await renderNote();

  await pressButton('Delete');
  await pressButton('Delete note');

  expect(await screen.findByRole('button', { name: 'Save note' })).toBeOnTheScreen();
});
