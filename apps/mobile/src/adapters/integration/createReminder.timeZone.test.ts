/** From the values on a card down to the calls of expo-calendar's native module. */
import { Share } from 'react-native';

import { setPermission } from '@dev/fakes/device';
import { startCard } from '@dev/testing/card';
import { describePlatform, mockNativeCalendar } from '@dev/testing/nativeModules';
import { androidReminders } from '../calendar/androidReminders';
import { iosReminders } from '../calendar/iosReminders';

const TOKYO_DINNER = { start: '2027-01-20T19:30:00', timeZone: 'Asia/Tokyo' };
const DUE_INSTANT = '2027-01-20T09:30:00.000Z';
const DINNER_TEXTS = {
  title: 'Dinner with Sofia Marin',
  notes: expect.stringContaining('Starts: Wed 20 Jan 2027, 19:30'),
};
const UNDATED_CARD = { title: 'Plot renewal', body: 'Pay by Friday.' };

let nativeCalendar;

beforeEach(() => {
  nativeCalendar = mockNativeCalendar();
});

describePlatform('ios', () => {
  const services = { reminders: iosReminders };

  test("a reminder alerts an hour before the card's time, in the card's zone", async () => {
    const { pressAction } = await startCard('chatScreenshot', TOKYO_DINNER, services);

    await pressAction('createReminder');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ ...DINNER_TEXTS, dueDate: DUE_INSTANT, alarms: [{ absoluteDate: DUE_INSTANT }] }],
    ]);
  });

  test('a card without a time gives a reminder without a date', async () => {
    const { pressAction } = await startCard('document', UNDATED_CARD, services);

    await pressAction('createReminder');

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [{ title: 'Review Plot renewal', notes: 'Text: Pay by Friday.' }],
    ]);
  });
});

describePlatform('android', () => {
  const services = { reminders: androidReminders };
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  test("a reminder alerts an hour before the card's time, in the card's zone", async () => {
    const { pressAction } = await startCard('chatScreenshot', TOKYO_DINNER, services);

    await pressAction('createReminder');

    const expectedEvent = {
      ...DINNER_TEXTS,
      calendarId: '1',
      location: '',
      allDay: false,
      startDate: DUE_INSTANT,
      endDate: '2027-01-20T10:30:00.000Z',
      timeZone: 'Asia/Tokyo',
      endTimeZone: 'Asia/Tokyo',
      availability: 'free',
      alarms: [{ relativeOffset: 0, method: 'alert' }],
    };
    expect(nativeCalendar.saveEventAsync.mock.calls).toEqual([[expectedEvent, {}]]);
  });

  test.each([
    ['document', 'undetermined'],
    ['poster', 'granted'],
  ])("after a %s's reminder, the calendar permission is %s", async (kind, expectedStatus) => {
    const { pressAction, device } = await startCard(kind, {}, services);

    await pressAction('createReminder');

    expect(device.getState().permissions.calendar).toBe(expectedStatus);
  });

  test('removing the time of a reminder needs the calendar permission', async () => {
    const { pressAction, editText, device } = await startCard('poster', {}, services);
    await pressAction('createReminder');
    await editText('dueAt', '');
    setPermission(device, 'calendar', 'denied');

    expect((await pressAction('createReminder')).status).toBe('permissionDenied');
  });

  test('a card without a time goes to the share sheet', async () => {
    const { pressAction } = await startCard('document', UNDATED_CARD, services);

    await pressAction('createReminder');

    expect(Share.share.mock.calls).toEqual([
      [
        { title: 'Review Plot renewal', message: 'Review Plot renewal\nText: Pay by Friday.' },
        { subject: 'Review Plot renewal' },
      ],
    ]);
  });
});
