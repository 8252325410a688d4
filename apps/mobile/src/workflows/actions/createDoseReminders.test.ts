import { listCardActions } from '@/domain/cardActions';
import { createDoseDraft, getWrittenDoseSchedule } from '@/domain/doses/doseDraft';
import { getLastDoseTime } from '@/domain/doses/doseSchedule';
import { startCard } from '@dev/testing/card';
import { ANTIBIOTIC, confirmDoses } from '@dev/testing/doses';

let card;

beforeEach(async () => {
  card = await startCard('medicine', ANTIBIOTIC);
});

function listSeries() {
  const reminders = Object.values(card.device.getState().reminders);
  return reminders.map(({ dueAt, dailyRecurrence }) => [dueAt, dailyRecurrence?.count]);
}

test('clear directions make the dose schedule the main action', async () => {
  expect(listCardActions(await card.readCard(), 'en')[0]).toBe('createDoseReminders');
});

test('flagged directions prefill nothing', async () => {
  const capture = { ...(await card.readCard()), uncertainFields: ['instructions'] };

  expect(createDoseDraft(capture, new Date())).toMatchObject({ times: [], dayCount: null });
});

test('a course that begins in the afternoon still has all 21 doses', async () => {
  const outcome = await confirmDoses(card);

  expect(outcome.message).toBe('3 daily reminders set. The first rings today at 15:00.');
  expect(listSeries()).toEqual([
    ['2027-01-09T15:00:00', 7],
    ['2027-01-09T23:00:00', 7],
    ['2027-01-10T07:00:00', 7],
  ]);
});

test('the confirmed schedule is stored', async () => {
  await confirmDoses(card);

  const schedule = getWrittenDoseSchedule(await card.readCard());

  expect(getLastDoseTime(schedule)).toBe('2027-01-16T07:00:00');
});

test('a time that changes during the course replaces only the remaining doses', async () => {
  await confirmDoses(card);
  card.device.setState({ fixedTime: '2027-01-14T16:00:00' });

  await confirmDoses(card, { times: ['07:00', '15:00', '22:00'] });

  expect(listSeries()).toEqual([
    ['2027-01-14T22:00:00', 2],
    ['2027-01-15T07:00:00', 2],
    ['2027-01-15T15:00:00', undefined],
  ]);
});

test('reminders for the same label that the card has no record of are replaced', async () => {
  await confirmDoses(card);
  await card.saveChanges(() => ({ completedActions: {} }));

  await confirmDoses(card);

  expect(listSeries()).toHaveLength(3);
});

test('a failed write leaves no part of the schedule', async () => {
  const { saveReminder } = card.services.reminders;
  jest
    .spyOn(card.services.reminders, 'saveReminder')
    .mockImplementationOnce(saveReminder)
    .mockRejectedValueOnce(new Error('the store is full'));

  await expect(confirmDoses(card)).rejects.toThrow('the store is full');

  expect(listSeries()).toEqual([]);
});
