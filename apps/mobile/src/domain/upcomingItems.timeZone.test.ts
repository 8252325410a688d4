import { createCard, editCard } from '@dev/testing/createCard';
import { listAgendaItems } from './agenda';
import { toLocalDateTime } from './localTime';
import { listUpcomingItems } from './upcomingItems';

const CAPTURE_DEFAULTS = { capturedAt: '2027-01-09T12:00:00', completedActions: {} };
const DOSE_SCHEDULE = {
  times: ['08:00', '23:00'],
  firstDose: { date: '2027-01-09', timeIndex: 0 },
  dayCount: 2,
  directions: '',
};

function listItemsAt(time, ...cards) {
  const agendas = cards.map((card, index) => ({
    captureId: String(index),
    kind: card.kind,
    items: listAgendaItems({ ...CAPTURE_DEFAULTS, ...card }),
  }));
  return listUpcomingItems(agendas, new Date(time));
}

function listTitlesAt(time, ...cards) {
  return listItemsAt(time, ...cards).map(({ title }) => title);
}

test('events, schedule entries and bills are listed in order of time', () => {
  const cards = ['poster', 'schedule', 'bill', 'receipt'].map((kind) => createCard(kind));

  expect(listTitlesAt('2027-01-09T12:00', ...cards)).toEqual([
    'Thornbury Water',
    'Opening talk',
    'Welcome dinner',
    'Colour workshop',
    'Blue Hour Jazz',
  ]);
});

test.each([
  ['poster', '2027-01-08T23:59', 0],
  ['poster', '2027-01-09T00:00', 1],
  ['poster', '2027-01-23T20:29', 1],
  ['poster', '2027-01-23T20:30', 0],
  ['bill', '2027-01-21T23:59', 1],
  ['bill', '2027-01-22T00:00', 0],
  ['booking', '2027-02-15T14:59', 1],
  ['booking', '2027-02-15T15:00', 0],
])('a %s at %s gives %i items', (kind, time, expectedCount) => {
  expect(listItemsAt(time, createCard(kind))).toHaveLength(expectedCount);
});

test("a flight starts at the phone's time, and keeps the time of its airport", () => {
  expect(listItemsAt('2027-02-10T12:00', createCard('boardingPass'))).toMatchObject([
    {
      startsAt: toLocalDateTime(new Date('2027-02-14T09:40:00Z')),
      zonedStart: { start: '2027-02-14T09:40:00', timeZone: 'Europe/Lisbon' },
    },
  ]);
});

test('an all-day event keeps its date in every time zone', () => {
  const card = createCard('poster', { fields: { allDay: true, timeZone: 'Pacific/Auckland' } });

  expect(listItemsAt('2027-01-23T23:00', card)).toMatchObject([
    { date: '2027-01-23', startsAt: null },
  ]);
});

test('an edited date replaces the extracted one', () => {
  const card = editCard(createCard('bill'), 'dueDate', '2027-01-12');

  expect(listItemsAt('2027-01-09T12:00', card)).toMatchObject([{ date: '2027-01-12' }]);
});

test('an unticked schedule entry is left out', () => {
  const card = { ...createCard('schedule'), edits: { ticks: { 0: false, 2: false } } };

  expect(listTitlesAt('2027-01-09T12:00', card)).toEqual(['Welcome dinner']);
});

test('two photos of one poster give one item', () => {
  expect(listItemsAt('2027-01-20T12:00', createCard('poster'), createCard('poster'))).toHaveLength(
    1,
  );
});

test.each([
  ['2027-01-09T12:00', ['2027-01-09T23:00:00']],
  ['2027-01-09T23:00', ['2027-01-10T08:00:00']],
  ['2027-01-10T23:00', []],
])('at %s the next dose is %j', (time, expectedTimes) => {
  const completedActions = { createDoseReminders: { input: { schedule: DOSE_SCHEDULE } } };

  const items = listItemsAt(time, { ...createCard('medicine'), completedActions });

  expect(items.map(({ startsAt }) => startsAt)).toEqual(expectedTimes);
});
