import { startCard } from '@dev/testing/card';
import { listShareFormats, shareCard } from './shareCard';

test.each([
  ['businessCard', {}, ['vCard', 'text', 'photo']],
  ['boardingPass', {}, ['iCalendar', 'text', 'photo']],
  ['poster', { start: null }, ['text', 'photo']],
  ['medicine', {}, ['text', 'photo']],
])('a %s with %j has the formats %j', async (kind, fields, expected) => {
  const { readCard } = await startCard(kind, fields);

  expect(listShareFormats(await readCard())).toEqual(expected);
});

test.each([
  ['../../AC/DC: Live?', 'AC DC Live.ics'],
  ['???', 'Inkhop.ics'],
])('the title %j gives the file name %j', async (title, expected) => {
  const { runtime, captureId, device } = await startCard('poster', { title });

  await shareCard(runtime, captureId, 'iCalendar');

  expect(device.getState().sharedItems).toMatchObject([{ name: expected }]);
});

test('an invalid value stops the share at its field', async () => {
  const { runtime, captureId, editText } = await startCard('receipt');
  await editText('total', '12abc');

  expect(await shareCard(runtime, captureId, 'text')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'total' },
  });
});
