import { startCard } from '@dev/testing/card';
import { runAction } from './runAction';

test('the event holds the values of the card', async () => {
  const { pressAction, device } = await startCard('poster');

  await pressAction('createEvent');

  expect(device.getState().events['entry-1']).toEqual({
    title: 'Blue Hour Jazz',
    start: '2027-01-23T19:30:00',
    end: null,
    allDay: false,
    timeZone: null,
    endTimeZone: null,
    location: 'The Lantern Room, 8 Quay St',
    notes: 'Nora Vale Quartet. Free entry.',
  });
});

test('a flight has its time zone, and its details in the notes', async () => {
  const { pressAction, device } = await startCard('boardingPass');

  await pressAction('createEvent');

  expect(device.getState().events['entry-1']).toMatchObject({
    timeZone: 'Europe/Lisbon',
    notes:
      'Flight: ZT482\nOrigin: LIS\nDestination: OSL\nBoarding: Sun 14 Feb 2027, 09:10\nSeat: 17C\nGate: B12\nBooking reference: K7RM4P',
  });
});

test('without a start, the action asks for that field', async () => {
  const { pressAction } = await startCard('poster', { start: null });

  expect(await pressAction('createEvent')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'start' },
  });
});

test('an end before the start stops the action at the end', async () => {
  const { pressAction, editText } = await startCard('poster');
  await editText('end', '2027-01-23T18:00:00');

  expect(await pressAction('createEvent')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'end' },
  });
});

test('after an edit, the action updates the same event', async () => {
  const { pressAction, editText, device } = await startCard('poster');
  await pressAction('createEvent');
  await editText('title', 'Jazz with Sofia');

  await pressAction('createEvent');

  expect(Object.values(device.getState().events)).toMatchObject([{ title: 'Jazz with Sofia' }]);
});

test('an edit whose write has not finished is included', async () => {
  const { pressAction, editText, device } = await startCard('poster');

  void editText('location', 'Pier 4');
  await pressAction('createEvent');

  expect(device.getState().events['entry-1'].location).toBe('Pier 4');
});

test.each([
  ['Blue Hour Jazz', undefined, 'duplicate'],
  ['Blue hour jazz – live', undefined, 'duplicate'],
  ['Happy Hour', undefined, 'written'],
  ['Blue Hour Jazz', { type: 'addNew' }, 'written'],
])(
  'with %j at the same time and the choice %j, the result is %s',
  async (title, choice, expected) => {
    const { pressAction, device } = await startCard('poster');
    device.setState({ events: { existing: { title, start: '2027-01-23T19:30:00' } } });

    expect((await pressAction('createEvent', choice)).status).toBe(expected);
  },
);

describe('a second card of a poster whose event was created in another time zone', () => {
  async function startSecondCard() {
    const { runtime, device, editText, pressAction, processPhoto } = await startCard('poster');
    await editText('timeZone', 'Atlantic/Azores');
    await pressAction('createEvent');
    const { id: captureId } = await processPhoto();
    return { device, createEvent: () => runAction(runtime, { captureId, type: 'createEvent' }) };
  }

  test('reports that event as a duplicate', async () => {
    const { createEvent } = await startSecondCard();

    expect(await createEvent()).toMatchObject({ status: 'duplicate', targetId: 'entry-1' });
  });

  test('creates an event if the user has deleted the first one', async () => {
    const { device, createEvent } = await startSecondCard();
    device.setState({ events: {} });

    expect((await createEvent()).status).toBe('written');
  });
});
