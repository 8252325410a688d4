import { screen } from '@testing-library/react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { renderApp } from '@dev/testing/renderApp';

async function renderAddedContact() {
  const app = await renderApp();
  await app.captureCard('businessCard');
  await app.pressButton('Add contact');
  return app;
}

test.each(['Open in app', 'Contact added'])('%s opens the new entry', async (buttonName) => {
  const { pressButton, device } = await renderAddedContact();

  await pressButton(buttonName);

  expect(device.getState().openedTarget).toEqual({ id: 'entry-1' });
});

test('after the main action, the main button returns to the camera', async () => {
  const { pressButton } = await renderAddedContact();

  await pressButton('Next card');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test("a colleague's card is offered as a new contact, not as an update", async () => {
  const { pressButton, captureCard } = await renderAddedContact();
  await pressButton('Next card');
  await captureCard('businessCard', { fields: { name: 'Ben Ortiz', emails: [] } });

  await pressButton('Add contact');

  expect(screen.getByRole('button', { name: 'Add a new contact' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Update that contact' })).toBeNull();
});

test('a merge writes the changes that are ticked', async () => {
  const { pressButton, pressElement, captureCard, device } = await renderAddedContact();
  await pressButton('Next card');
  await captureCard('businessCard', { fields: { company: 'Moss', title: 'Partner' } });
  await pressButton('Add contact');
  await pressElement('checkbox', /Moss/);

  await pressButton('Update that contact');

  expect(Object.values(device.getState().contacts)).toMatchObject([
    { company: 'Fernhill Studio', jobTitle: 'Partner' },
  ]);
});

test('a rejoin that needs the system settings offers to open them', async () => {
  const { captureCard, pressButton, setDeviceState, device } = await renderApp();
  await captureCard('wifi');
  await pressButton('Join Wi-Fi');
  await setDeviceState({ wifiJoinResult: 'unsupported' });
  await pressButton('Join again');

  await pressButton('Open Wi-Fi settings');

  expect(device.getState()).toMatchObject({
    clipboardText: 'lago-sole-48',
    openedTarget: { id: 'wifiSettings' },
  });
});

test('an action is still done after a restart', async () => {
  const { pressButton, restartApp, openTab } = await renderAddedContact();

  await restartApp();
  await openTab('History');
  await pressButton(/Maya Lindqvist/);

  expect(screen.getByRole('button', { name: 'Contact added' })).toBeOnTheScreen();
});

test('after an edit, the button offers to update the entry', async () => {
  const { pressButton, typeText } = await renderAddedContact();

  await pressButton(/^Company/);
  await typeText('Company', 'Moss');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Update contact' })).toBeOnTheScreen();
});

test('a denied permission shows a prompt that opens the system settings', async () => {
  const permissions = { ...INITIAL_DEVICE_STATE.permissions, calendar: 'denied' };
  const { captureCard, pressButton, device } = await renderApp({ device: { permissions } });
  await captureCard('poster');
  await pressButton('Create event');

  await pressButton('Open settings');

  expect(device.getState().openedTarget).toEqual({ id: 'appSettings' });
  expect(screen.getByRole('button', { name: 'Create event' })).toBeOnTheScreen();
});

test('a write that throws shows an error', async () => {
  const { captureCard, pressButton, services } = await renderApp();
  const errorReports = spyOnErrorReports(services);
  jest.spyOn(services.calendar, 'saveEvent').mockRejectedValue(new Error('no writable calendar'));
  await captureCard('poster');

  await pressButton('Create event');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save the event. Try again.");
  expect(errorReports).toHaveBeenCalledTimes(1);
});

test('a failed Wi-Fi join offers to copy the password', async () => {
  const { captureCard, pressButton, user, device } = await renderApp({
    device: { wifiJoinResult: 'failed' },
  });
  await captureCard('wifi');
  await pressButton('Join Wi-Fi');
  const [, toastButton] = screen.getAllByRole('button', { name: 'Copy password' });

  await user.press(toastButton);

  expect(await screen.findByText('Password copied.')).toBeOnTheScreen();
  expect(device.getState().clipboardText).toBe('lago-sole-48');
});

test('without a start, Create event opens its picker, and Done accepts the time shown', async () => {
  const { captureCard, pressButton } = await renderApp();
  await captureCard('poster', { fields: { start: null } });
  await pressButton('Create event');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Starts' })).toHaveTextContent(/9 Jan 2027, 13:00/);
});
