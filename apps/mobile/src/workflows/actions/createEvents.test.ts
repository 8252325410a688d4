import { zScheduleFields } from '@/api/generated/zod.gen';
import { buildChatRequest } from '@/domain/chatRequest';
import { setItemTicked } from '@/domain/checklist/checklistItem';
import { setEntryStart } from '@/domain/checklist/scheduleEditing';
import { getDerivedColumns } from '@/storage/derivedColumns';
import { findNote } from '@/storage/notes';
import { startCard } from '@dev/testing/card';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { flushPromises } from '@dev/testing/runtime';
import { getActionState, runAction } from './runAction';
import { shareCard } from './shareCard';

const type = 'createEvents';
const TITLES = ['Opening talk', 'Welcome dinner', 'Colour workshop'];
const FIRST_TITLE_CELL = { entryKey: '0', column: 'title' };
const SESSION = { title: 'Workshop', start: '2027-01-21T09:30:00', end: null, allDay: false };
const PAST_SESSION = { ...SESSION, title: 'Rehearsal', start: '2027-01-02T15:00:00' };

function listEventTitles({ device }) {
  return Object.values(device.getState().events).map(({ title }) => title);
}

async function startAddedSchedule() {
  const card = await startCard('schedule');
  await card.pressAction(type);
  return card;
}

test('only the ticked entries are added', async () => {
  const card = await startCard('schedule');
  await card.saveChanges((capture) => setItemTicked(capture, '1', false));

  const outcome = await card.pressAction(type);

  expect(outcome.message).toBe('Added 2 events to your calendar.');
  expect(listEventTitles(card)).toEqual(['Opening talk', 'Colour workshop']);
});

test('an entry that was over before the photo is left out by default', async () => {
  const card = await startCard('schedule', { events: [PAST_SESSION, SESSION] });

  await card.pressAction(type);

  expect(listEventTitles(card)).toEqual(['Workshop']);
});

test('a past entry that the user ticked is added', async () => {
  const card = await startCard('schedule', { events: [PAST_SESSION, SESSION] });
  await card.saveChanges((capture) => setItemTicked(capture, '0', true));

  await card.pressAction(type);

  expect(listEventTitles(card)).toEqual(['Rehearsal', 'Workshop']);
});

test('a double tap and a later tap add no duplicate', async () => {
  const card = await startCard('schedule');

  await Promise.all([card.pressAction(type), card.pressAction(type)]);
  await card.pressAction(type);

  expect(listEventTitles(card)).toEqual(TITLES);
});

test('a restart between a write and its record adds no duplicate', async () => {
  const card = await startCard('schedule');
  const { saveEvent } = card.services.calendar;
  jest
    .spyOn(card.runtime.services.calendar, 'saveEvent')
    .mockImplementationOnce(saveEvent)
    .mockImplementationOnce((event) => saveEvent(event, null).then(() => new Promise(jest.fn())));
  void card.pressAction(type);
  await flushPromises();
  expect(listEventTitles(card)).toHaveLength(2);

  const { runtime } = await card.restartRuntime();
  await runAction(runtime, { captureId: card.captureId, type });

  expect(listEventTitles(card)).toEqual(TITLES);
});

test('a second photo of the page adds nothing', async () => {
  const card = await startAddedSchedule();
  const { id: captureId } = await card.processPhoto();

  const outcome = await runAction(card.runtime, { captureId, type });

  expect(outcome.message).toBe('3 events were already in your calendar.');
  expect(listEventTitles(card)).toEqual(TITLES);
});

test('parallel sessions with one title are both added', async () => {
  const events = ['Room 1', 'Room 2'].map((location) => ({ ...SESSION, location }));
  const card = await startCard('schedule', { events });

  await card.pressAction(type);

  expect(listEventTitles(card)).toEqual(['Workshop', 'Workshop']);
});

test('a moved entry updates its event and keeps its duration', async () => {
  const card = await startAddedSchedule();
  await card.saveChanges((capture) => setEntryStart(capture, '0', '2027-01-21T11:00:00'));

  const outcome = await card.pressAction(type);

  expect(outcome.message).toBe('Updated 1 event.');
  expect(card.device.getState().events['entry-1'].end).toBe('2027-01-21T12:00:00');
});

test("an edit never overwrites the user's own copy of an event", async () => {
  const card = await startCard('schedule');
  const ownEvent = { ...SESSION, title: 'Opening talk', notes: 'Bring the slides' };
  card.device.setState({ events: { own: ownEvent } });
  await card.pressAction(type);
  await card.editText('events', 'Hall B', { entryKey: '0', column: 'location' });

  await card.pressAction(type);

  expect(card.device.getState().events.own).toEqual(ownEvent);
});

test('unticking an entry that was added leaves the action done', async () => {
  const card = await startAddedSchedule();

  const capture = await card.saveChanges((stored) => setItemTicked(stored, '1', false));

  expect(getActionState(capture, type, card.runtime.settings.getState())).toBe('done');
});

test('an event that was deleted in the calendar can be added again', async () => {
  const card = await startAddedSchedule();
  delete card.device.getState().events['entry-2'];

  expect((await card.pressAction(type)).status).toBe('entryDeleted');
  expect((await card.pressAction(type)).message).toBe('Added 1 event to your calendar.');
});

describe('when one write fails', () => {
  let card, outcome;

  beforeEach(async () => {
    card = await startCard('schedule');
    spyOnErrorReports(card.services);
    card.device.setState({ rejectedEventTitles: ['Welcome dinner'] });
    outcome = await card.pressAction(type);
  });

  test('the message says which entries were added', () => {
    expect(outcome).toEqual({
      status: 'failed',
      message: "Added “Opening talk”, “Colour workshop”. Couldn't add “Welcome dinner”. Try again.",
    });
  });

  test('a retry adds only the missing entry', async () => {
    card.device.setState({ rejectedEventTitles: [] });

    expect((await card.pressAction(type)).message).toBe('Added 1 event to your calendar.');
  });
});

test.each([
  ['an end before its start', '0', 'end', '2027-01-21T08:00:00', 'end'],
  ['no start', 'new', 'title', 'Harbour walk', 'start'],
])(
  'an entry with %s stops the action',
  async (_description, entryKey, column, text, invalidColumn) => {
    const card = await startCard('schedule');
    await card.editText('events', text, { entryKey, column });

    expect(await card.pressAction(type)).toEqual({
      status: 'needsValue',
      path: { fieldId: 'events', cell: { entryKey, column: invalidColumn } },
    });
  },
);

describe('an edited entry', () => {
  let card, capture;

  beforeEach(async () => {
    card = await startCard('schedule');
    capture = await card.editText('events', 'Keynote', FIRST_TITLE_CELL);
  });

  test('is in the note', async () => {
    const { targetId } = await card.pressAction('saveNote');

    expect((await findNote(card.runtime.database, targetId)).body).toContain(
      '## Events\n\n- Keynote · Thu 21 Jan 2027, 09:30–10:30 · Main hall\n',
    );
  });

  test('is in the shared calendar file, with the others', async () => {
    await shareCard(card.runtime, card.captureId, 'iCalendar');

    const [{ content }] = card.device.getState().sharedItems;
    expect(content.match(/(?<=SUMMARY:).+/g)).toEqual(['Keynote', ...TITLES.slice(1)]);
  });

  test('can be searched for', () => {
    expect(getDerivedColumns(capture).searchText).toContain('keynote');
  });

  test("is sent to chat in the API's format", () => {
    const { fields } = buildChatRequest(capture, 'When is it?', []);

    expect(zScheduleFields.parse(fields).events[0].title).toBe('Keynote');
  });
});
