/** From the directions on a card down to the calls of expo-calendar's native module. */
import { startCard } from '@dev/testing/card';
import { ANTIBIOTIC, confirmDoses } from '@dev/testing/doses';
import { describePlatform, mockNativeCalendar } from '@dev/testing/nativeModules';
import { androidReminders } from '../calendar/androidReminders';
import { iosReminders } from '../calendar/iosReminders';

const FIELDS = { ...ANTIBIOTIC, instructions: 'Take one twice a day for 5 days.' };
const TEXTS = { title: 'Take Velmorin 250 mg', notes: `Directions: ${FIELDS.instructions}` };

let nativeCalendar;

beforeEach(() => {
  nativeCalendar = mockNativeCalendar();
});

/** A dose is due at a time on the phone's clock. */
function toIsoString(localTime) {
  return new Date(localTime).toISOString();
}

describePlatform('ios', () => {
  const services = { reminders: iosReminders };

  function createExpectedReminder(firstDoseAt, lastDay) {
    return {
      ...TEXTS,
      dueDate: toIsoString(firstDoseAt),
      alarms: [{ absoluteDate: toIsoString(firstDoseAt) }],
      recurrenceRule: { frequency: 'daily', endDate: toIsoString(`${lastDay}T23:59:59.999`) },
    };
  }

  test('each time of day repeats until the day of its last dose', async () => {
    await confirmDoses(await startCard('medicine', FIELDS, services));

    expect(nativeCalendar.saveReminderAsync.mock.calls).toEqual([
      [createExpectedReminder('2027-01-09T20:00', '2027-01-13')],
      [createExpectedReminder('2027-01-10T08:00', '2027-01-14')],
    ]);
  });

  test('the reminder from an earlier photo of the label is replaced', async () => {
    const storedReminder = { ...createExpectedReminder('2027-01-08T20:00', '2027-01-12'), id: '9' };
    nativeCalendar.getRemindersAsync.mockResolvedValue([storedReminder]);

    await confirmDoses(await startCard('medicine', FIELDS, services));

    expect(nativeCalendar.deleteReminderAsync.mock.calls).toEqual([['9']]);
  });
});

describePlatform('android', () => {
  const services = { reminders: androidReminders };
  const settings = { availability: 'free', alarms: [{ relativeOffset: 0, method: 'alert' }] };

  function listExpectedWrites(start, end) {
    const startDate = toIsoString(start);
    const event = {
      ...TEXTS,
      calendarId: '1',
      location: '',
      allDay: false,
      endDate: toIsoString(end),
    };
    return [
      { ...event, ...settings, startDate, recurrenceRule: { frequency: 'daily' } },
      { id: '42', ...settings, startDate, recurrenceRule: { frequency: 'daily', occurrence: 5 } },
    ];
  }

  test('each time of day is a daily event that then gets its count', async () => {
    await confirmDoses(await startCard('medicine', FIELDS, services));

    expect(nativeCalendar.saveEventAsync.mock.calls.map(([event]) => event)).toEqual([
      ...listExpectedWrites('2027-01-09T20:00', '2027-01-09T21:00'),
      ...listExpectedWrites('2027-01-10T08:00', '2027-01-10T09:00'),
    ]);
  });

  test('an event whose count cannot be written is deleted, so that it does not ring forever', async () => {
    nativeCalendar.saveEventAsync
      .mockResolvedValueOnce('7')
      .mockRejectedValueOnce(new Error('full'));

    await expect(confirmDoses(await startCard('medicine', FIELDS, services))).rejects.toThrow(
      'full',
    );

    expect(nativeCalendar.deleteEventAsync.mock.calls[0][0]).toMatchObject({ id: '7' });
  });
});
