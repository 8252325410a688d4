import { fireEvent, screen } from '@testing-library/react-native';

import { spyOnErrorReports } from '@dev/testing/errorReports';
import { renderCard, settleApp } from '@dev/testing/renderApp';

const textLines = ['Oakland, CA 94607', 'Studio Manager', '42 Kiln Yard', 'M 202 555 0188'].map(
  (text, index) => ({
    text,
    confidence: 0.9,
    boundingBox: { x: 0.1, y: 0.2 * (index + 1), width: 0.5, height: 0.05 },
  }),
);

function getRow(name) {
  return screen.getByRole('button', { name });
}

function layOutPhoto() {
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId('photoViewport'), 'layout', { nativeEvent: { layout } });
}

test('an alternative reading replaces the value in one tap', async () => {
  const { pressButton } = await renderCard('receipt', { alternatives: { total: ['28.40'] } });
  await pressButton(/^Total/);

  await pressButton('Use 28.40');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('28.40');
});

test('the lines that stay selected on the photo fill the field in the order tapped', async () => {
  const { pressButton, pressElement } = await renderCard('businessCard', { textLines });
  await pressButton(/^Address/);
  await pressButton('Pick from photo');
  layOutPhoto();
  for (const line of ['Studio Manager', '42 Kiln Yard', 'Oakland, CA 94607', 'Studio Manager']) {
    await pressElement('checkbox', line);
  }

  await pressButton('Use');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('42 Kiln Yard, Oakland, CA 94607');
});

test('a picked phone number does not keep the extension of the previous one', async () => {
  const { pressButton, pressElement, typeText } = await renderCard('businessCard', { textLines });
  await pressButton(/^Phone/);
  await typeText('Extension', '12');
  fireEvent(screen.getByLabelText('Phone'), 'focus');
  await pressButton('Pick from photo');
  layOutPhoto();
  await pressElement('checkbox', 'M 202 555 0188');

  await pressButton('Use');

  expect(screen.getByLabelText('Extension')).toHaveDisplayValue('');
});

test('a card of uncertain kind offers the alternative kinds', async () => {
  const { pressButton } = await renderCard('document', { alternativeKinds: ['poster'] });

  await pressButton('Poster');

  expect(getRow('Kind: Poster')).toBeOnTheScreen();
});

test('editing hides the actions and the toast of the last one', async () => {
  const { pressButton } = await renderCard('poster');
  await pressButton('Create event');

  await pressButton(/^Location/);

  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Cancel restores the value and its Check tag', async () => {
  const { pressButton, typeText } = await renderCard('businessCard', {
    uncertainFields: ['company'],
  });
  await pressButton(/^Company/);
  await typeText('Company', 'Mo');

  await pressButton('Cancel');

  expect(getRow(/^Company/)).toHaveTextContent(/Fernhill StudioCheck/);
});

test('the time that a picker shows is stored without Done being pressed', async () => {
  const { pressButton, restartApp, openTab, setDeviceState } = await renderCard('businessCard');
  await setDeviceState({ fixedTime: '2027-01-09T13:14' });
  await pressButton('Add reminder time');

  await restartApp();
  await openTab('History');
  await pressButton(/Maya Lindqvist/);

  expect(getRow(/^Reminder/)).toHaveTextContent(/Today, 14:00/);
});

test('passing an empty date with Next leaves it empty', async () => {
  const { pressButton } = await renderCard('receipt', { fields: { date: null } });
  await pressButton(/^Total/);

  await pressButton('Next');
  await pressButton('Next');

  expect(getRow('Add date')).toBeOnTheScreen();
});

test('the first time zone found for "BST" is London', async () => {
  const { pressButton, typeText } = await renderCard('poster');
  await pressButton('Add time zone');

  await typeText('Search by city, country or abbreviation', 'BST');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^London/);
});

test('a typed airport is looked up when the connection returns', async () => {
  const { pressButton, typeText, setDeviceState } = await renderCard('boardingPass');
  await setDeviceState({ isOnline: false });
  await pressButton(/^Origin/);
  await typeText('Origin', 'JFK');
  await pressButton('Done');

  await setDeviceState({ isOnline: true });

  expect(getRow(/^Departure time zone/)).toHaveTextContent(/New York, United States/);
});

test("a phone's label and extension are edited beside its number", async () => {
  const { pressButton, pressElement, typeText } = await renderCard('businessCard');
  await pressButton(/^Phone/);
  await typeText('Extension', '12');
  await pressElement('radio', 'Work');

  await pressButton('Done');

  expect(getRow(/^Phone/)).toHaveTextContent('Phone · Work+1 415-555-0142 ext. 12');
});

test("a row's button calls its number", async () => {
  const { pressButton, device } = await renderCard('businessCard');

  await pressButton('Call +1 415-555-0142');

  expect(device.getState().openedTarget).toEqual({ id: 'tel:+14155550142' });
});

test('a long press copies a value', async () => {
  const { user, device } = await renderCard('businessCard');

  await user.longPress(getRow(/^Company/));
  await settleApp();

  expect(device.getState().clipboardText).toBe('Fernhill Studio');
});

test('a long press that fails to copy shows an error', async () => {
  const { user, services } = await renderCard('businessCard');
  spyOnErrorReports(services);
  jest.spyOn(services.clipboard, 'copyText').mockRejectedValue(new Error('no clipboard'));

  await user.longPress(getRow(/^Company/));
  await settleApp();

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't copy that.");
});

test('the card says that text may be missing from a dense page', async () => {
  await renderCard('document', { readingProblem: 'incomplete' });

  expect(screen.getByText('Some text may be missing.')).toBeOnTheScreen();
});

test('the note of illegible writing is not titled with the misread text', async () => {
  const { pressButton } = await renderCard('whiteboard', {
    readingProblem: 'illegible',
    uncertainFields: ['title'],
  });
  await pressButton('Save note');

  await pressButton('Open in app');

  expect(screen.getByRole('heading', { name: 'Whiteboard' })).toBeOnTheScreen();
});

test('the note of illegible writing leads with the photo', async () => {
  const { pressButton } = await renderCard('whiteboard', { readingProblem: 'illegible' });
  await pressButton('Save note');

  await pressButton('Open in app');

  expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  expect(screen.queryByText('From capture')).toBeNull();
});
