import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, renderCard, settleApp } from '@dev/testing/renderApp';
import * as fieldDisplay from './fields/useFieldDisplay';

const REGION = { x: 0.1, y: 0.5, width: 0.4, height: 0.03 };

test('an edit survives a restart without Done being pressed', async () => {
  const { pressButton, typeText, restartApp, openTab } = await renderCard('businessCard');
  await pressButton(/^Company/);
  await typeText('Company', 'Moss');

  await restartApp();
  await openTab('History');
  await pressButton(/Maya Lindqvist/);

  expect(screen.getByText('Moss')).toBeOnTheScreen();
});

test('a keystroke re-renders its input, and no row', async () => {
  const { pressButton, typeText } = await renderCard('businessCard');
  await pressButton(/^Company/);
  await typeText('Company', 'M');
  // Every row calls this hook once in each of its renders.
  const renderSpy = jest.spyOn(fieldDisplay, 'useFieldDisplay');

  fireEvent.changeText(screen.getByLabelText('Company'), 'Mo');
  await settleApp();

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Mo');
  expect(renderSpy).not.toHaveBeenCalled();
});

test('an edit is shown while the database is busy', async () => {
  const { pressButton, typeText, services } = await renderCard('businessCard');
  const connection = await services.openSqlConnection();
  jest.spyOn(connection, 'executeStatement').mockReturnValue(new Promise(() => undefined));
  await pressButton(/^Company/);

  await typeText('Company', 'Mo');
  await pressButton('Done');

  expect(connection.executeStatement).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Mo')).toBeOnTheScreen();
});

test('a typed value can be searched for after a pause', async () => {
  const { pressButton, typeText, openTab, user } = await renderCard('businessCard');
  await pressButton(/^Company/);
  await typeText('Company', 'Yew');
  await pressButton('Done');
  await pressButton('Back');
  await openTab('History');

  await user.type(screen.getByRole('searchbox'), 'yew');
  await advanceTime(1000);
  await settleApp();

  expect(screen.getByRole('button', { name: /Maya Lindqvist/ })).toBeOnTheScreen();
});

test('a typed amount is shown normalized', async () => {
  const { pressButton, typeText } = await renderCard('receipt');
  await pressButton(/^Tax/);
  await typeText('Tax included', '3,5');

  await pressButton('Done');

  expect(screen.getByText('3.50')).toBeOnTheScreen();
});

test('an invalid value is kept, with the reason under it', async () => {
  const { pressButton, typeText } = await renderCard('businessCard');
  await pressButton(/^Email/);
  await typeText('Email', 'maya@');

  await pressButton('Done');

  expect(screen.getByText('maya@')).toBeOnTheScreen();
  expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

test.each([
  ['Next', 'Phone'],
  ['Previous', 'Company'],
])('%s moves from the job title to the input %s', async (buttonName, expectedLabel) => {
  const { pressButton } = await renderCard('businessCard');
  await pressButton(/^Job title/);

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a guess carries the Check tag until it is confirmed', async () => {
  const { pressButton } = await renderCard('businessCard', { uncertainFields: ['emails.0'] });
  await pressButton('Check');

  await pressButton('Done');

  expect(screen.queryByText('Check')).toBeNull();
});

test('the Check tag stays with its entry when an earlier entry is removed', async () => {
  const { pressButton } = await renderCard('businessCard', {
    fields: { phones: ['202 555 0101', '202 555 0102'] },
    uncertainFields: ['phones.1'],
  });
  await pressButton('202 555 0101');

  await pressButton('Remove');

  expect(screen.getByRole('button', { name: /^Phone/ })).toHaveTextContent(/0102Check/);
});

test('a second phone number can be added', async () => {
  const { pressButton, typeText } = await renderCard('businessCard');
  await pressButton(/^Phone/);
  await pressButton('Add phone');
  await typeText('Phone', '(202) 555');

  await pressButton('Done');

  expect(screen.getAllByRole('button', { name: /^Phone/ })).toHaveLength(2);
  expect(screen.getByText('202 555')).toBeOnTheScreen();
});

test('editing shows the part of the photo that the value was read from', async () => {
  const { pressButton } = await renderCard('receipt', { fieldRegions: { total: REGION } });

  await pressButton(/^Total/);

  expect(screen.getByRole('button', { name: 'From your photo' })).toBeOnTheScreen();
});

test('the currency is picked from a searchable sheet', async () => {
  const { pressButton, pressElement, typeText } = await renderCard('receipt');
  await pressButton(/^Currency/);
  await typeText('Search currencies', 'swiss');

  await pressElement('radio', /^CHF/);

  expect(screen.getByRole('button', { name: /^Currency/ })).toHaveTextContent(/CHF/);
});

test('the all-day switch hides the time of the start', async () => {
  const { pressElement } = await renderCard('poster');

  await pressElement('switch', 'All day');

  expect(screen.getByRole('button', { name: /^Starts/ })).toHaveTextContent(/Sat 23 Jan 2027$/);
});

test('the kind chip changes the fields', async () => {
  const { pressButton, pressElement } = await renderCard('receipt');
  await pressButton('Kind: Receipt');

  await pressElement('radio', 'Medicine');

  expect(screen.getByText('Check against the label.')).toBeOnTheScreen();
});

test('a failed capture can be filled in by hand', async () => {
  const { pressButton, pressElement, typeText, apiStub, device } = await renderApp();
  apiStub.setState({ mode: 'serverError' });
  await pressButton('Take photo');
  await pressButton('Enter details');
  await pressElement('radio', 'Business card');
  await pressButton('Add email');
  await typeText('Email', 'a@b.example');
  await pressButton('Done');

  await pressButton('Add contact');

  expect(device.getState().contacts['entry-1'].emails).toMatchObject([{ value: 'a@b.example' }]);
});
