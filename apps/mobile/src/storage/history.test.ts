import { runAction } from '@/workflows/actions/runAction';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { PHOTOS } from '@dev/fakes/photos';
import { startRuntime } from '@dev/testing/runtime';
import { insertCapture, saveCardEdits, updateCapture } from './captures';
import { FIRST_HISTORY_CURSOR, listHistoryPage, readHistoryOverview } from './history';
import { saveNote, updateNote } from './notes';

async function startHistory() {
  const context = await startRuntime();
  const { database, services } = context.runtime;

  /** Returns the titles of each page. */
  async function listPages(filter, today = '2027-01-09') {
    const pages = [];
    for (let cursor = FIRST_HISTORY_CURSOR; cursor !== null;) {
      const page = await listHistoryPage(
        database,
        { scope: 'all', query: '', ...filter },
        today,
        cursor,
      );
      pages.push(page.rows.map(({ title }) => title));
      cursor = page.nextCursor;
    }
    return pages;
  }

  return {
    ...context,
    database,
    listPages,
    listTitles: async (filter, today?) => (await listPages(filter, today)).flat(),
    addCard(kind, overrides = {}) {
      context.apiStub.setState({ kind, overrides });
      return context.processPhoto();
    },
    addNote: (title, body, createdAt = services.clock.getNow()) =>
      saveNote(database, {
        id: title,
        captureId: null,
        imagePath: null,
        title,
        body,
        createdAt,
        updatedAt: createdAt,
      }),
  };
}

test('captures are listed newest first', async () => {
  const { addCard, listTitles } = await startHistory();
  await addCard('receipt');
  await addCard('poster');

  expect(await listTitles()).toEqual(['Blue Hour Jazz', 'Caffè Lumina']);
});

test('a note is not listed beside its capture', async () => {
  const { runtime, addCard, listTitles } = await startHistory();
  const { id } = await addCard('whiteboard');

  await runAction(runtime, { captureId: id, type: 'saveNote' });

  expect(await listTitles()).toEqual(['Spring launch plan']);
});

test('a note is listed once its capture is deleted', async () => {
  const { runtime, addCard, listTitles } = await startHistory();
  const { id } = await addCard('whiteboard');
  await runAction(runtime, { captureId: id, type: 'saveNote' });

  await deleteCapture(runtime, id);

  expect(await listTitles()).toEqual(['Spring launch plan']);
});

test("a business card without a person's name is listed under its company", async () => {
  const { addCard, listTitles } = await startHistory();
  await addCard('businessCard', { fields: { name: null } });

  expect(await listTitles()).toEqual(['Fernhill Studio']);
});

test.each([
  ['a title without its case and accents', 'CAFFE'],
  ['a title despite added accents', 'lúmina'],
  ['a field', 'focaccia'],
  ['recognized text that is in no field', 'arrivederci'],
  ['words in any order', '  grazie   lumina '],
])('search finds %s', async (_, query) => {
  const { addCard, listTitles } = await startHistory();
  await addCard('receipt', { recognizedText: 'Grazie e arrivederci' });
  await addCard('poster');

  expect(await listTitles({ query })).toEqual(['Caffè Lumina']);
});

test.each([
  ['%', '100% Juice'],
  ['_', 'Pop_Up'],
  ["'", 'Ada’s'],
  ['“', 'The "Nook"'],
  ['\\', 'Up\\Down'],
  ['ｶﾞｰﾃﾞﾝ', '森のガーデン'],
])('the query %s is plain text that finds only %s', async (query, merchant) => {
  const { addCard, listTitles } = await startHistory();
  await addCard('receipt', { fields: { merchant } });
  await addCard('receipt');

  expect(await listTitles({ query })).toEqual([merchant]);
});

test.each([
  ['1,204.50', 'receipt', { total: '1204.50' }],
  ['1204.50', 'receipt', { total: '1204.50' }],
  ['1204,50', 'receipt', { total: '1204.50' }],
  ['22 Feb', 'poster', { start: '2027-02-22T19:30:00' }],
  ['Monday February 22', 'bill', { dueDate: '2027-02-22' }],
  ['22 Jan', 'schedule', {}],
  ['3125550142', 'businessCard', { phones: ['+1 312-555-0142'] }],
  ['(312) 555-0142', 'businessCard', { phones: ['+1 312 555 0142'] }],
  ['55779911', 'bill', { account: '5577 9911' }],
  ['boarding pass', 'boardingPass', {}],
  ['wifi', 'wifi', {}],
])('the query %j finds a %s with %j', async (query, kind, fields) => {
  const { addCard, listTitles } = await startHistory();
  await addCard(kind, { fields });

  expect(await listTitles({ query })).toHaveLength(1);
});

test('the day in a query does not match a part of a longer number', async () => {
  const { addCard, listTitles } = await startHistory();
  await addCard('poster', { fields: { title: 'Early', start: '2027-02-02T19:30:00' } });
  await addCard('poster', { fields: { title: 'Late', start: '2027-02-22T19:30:00' } });

  expect(await listTitles({ query: '2 Feb' })).toEqual(['Early']);
});

test("search finds a capture's tag", async () => {
  const { database, addCard, listTitles } = await startHistory();
  const { id } = await addCard('businessCard');

  await updateCapture(database, id, () => ({ tag: 'Oslo Expo' }));

  expect(await listTitles({ query: 'expo' })).toEqual(['Maya Lindqvist']);
});

test('search does not find the text of a blocked photo', async () => {
  const { processPhoto, listTitles } = await startHistory();
  await processPhoto(PHOTOS.paymentCard);

  expect(await listTitles({ query: '4242' })).toEqual([]);
});

test.each([
  ['all', ['Playlist', 'Blue Hour Jazz']],
  ['notes', ['Playlist']],
  ['poster', ['Blue Hour Jazz']],
  ['receipt', []],
])('a search in the scope %j finds %j', async (scope, expectedTitles) => {
  const { addCard, addNote, listTitles } = await startHistory();
  await addCard('poster');
  await addNote('Playlist', '- Jazz');
  await addNote('Groceries', '- Milk');

  expect(await listTitles({ scope, query: 'jazz' })).toEqual(expectedTitles);
});

test('search finds the edited text of a note', async () => {
  const { database, addNote, listTitles } = await startHistory();
  await addNote('Groceries', '- Milk');

  await updateNote(database, 'Groceries', {
    title: 'Groceries',
    body: '- Crème',
    updatedAt: new Date(),
  });

  expect(await listTitles({ query: 'creme' })).toEqual(['Groceries']);
});

test('pages merge captures and notes by time, each entry once', async () => {
  const { database, addCard, addNote, listPages } = await startHistory();
  const capture = await addCard('receipt');
  const titles = Array.from({ length: 90 }, (_, index) => `Entry ${index}`);
  for (const [index, title] of titles.entries()) {
    const createdAt = new Date(capture.createdAt.getTime() - index * 1000);
    const fields = { ...capture.fields, merchant: title };
    if (index % 3 === 0) await addNote(title, '', createdAt);
    else await insertCapture(database, { ...capture, id: title, createdAt, fields });
  }

  expect(await listPages({ query: 'entry' })).toEqual([
    titles.slice(0, 40),
    titles.slice(40, 80),
    titles.slice(80),
  ]);
});

test('the overview lists the kinds that have a card, the most recent first', async () => {
  const { database, device, addCard, processPhoto } = await startHistory();
  await addCard('receipt');
  device.setState({ fixedTime: '2027-01-09T13:00:00' });
  await addCard('menu');
  await processPhoto(PHOTOS.paymentCard);

  expect((await readHistoryOverview(database, '2027-01-09')).kinds).toEqual(['menu', 'receipt']);
});

test('a card leaves the scope "toDo" when its main action has run', async () => {
  const { runtime, addCard, listTitles } = await startHistory();
  await addCard('poster');
  const { id } = await addCard('receipt');

  await runAction(runtime, { captureId: id, type: 'logExpense' });

  expect(await listTitles({ scope: 'toDo' })).toEqual(['Blue Hour Jazz']);
});

test.each([
  ['2027-01-24', 1],
  ['2027-01-25', 0],
])('on %s, the scope "toDo" has %d event of 23 January', async (today, expectedCount) => {
  const { database, addCard, listTitles } = await startHistory();
  await addCard('poster');

  expect(await listTitles({ scope: 'toDo' }, today)).toHaveLength(expectedCount);
  expect((await readHistoryOverview(database, today)).toDoCount).toBe(expectedCount);
});

test.each([
  ['an overdue bill', 'bill', {}],
  ['a running exhibition', 'poster', { fields: { end: '2027-06-30T18:00:00' } }],
  ['a past event whose date is flagged', 'poster', { uncertainFields: ['start'] }],
])('%s stays in the scope "toDo"', async (_, kind, overrides) => {
  const { addCard, listTitles } = await startHistory();
  await addCard(kind, overrides);

  expect(await listTitles({ scope: 'toDo' }, '2027-06-01')).toHaveLength(1);
});

test('the overview counts the cards that are left to do', async () => {
  const { database, addCard, processPhoto } = await startHistory();
  await addCard('poster');
  await addCard('menu');
  await processPhoto(PHOTOS.paymentCard);

  expect((await readHistoryOverview(database, '2027-01-09')).toDoCount).toBe(1);
});

test('the overview leaves out the agenda of a past event', async () => {
  const { database, addCard } = await startHistory();
  await addCard('poster');
  await addCard('boardingPass');

  const { agendas } = await readHistoryOverview(database, '2027-02-01');

  expect(agendas.map(({ kind }) => kind)).toEqual(['boardingPass']);
});

test('launch rebuilds the stale rows beyond its first batch', async () => {
  const { addCard, database, services, restartRuntime } = await startHistory();
  const capture = await addCard('receipt');
  for (let index = 1; index < 45; index += 1) {
    await insertCapture(database, { ...capture, id: String(index) });
  }
  const connection = await services.openSqlConnection();
  await connection.executeStatement('UPDATE captures SET derivedVersion = 0, isToDo = 0', []);

  jest.useFakeTimers();
  const { runtime } = await restartRuntime();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();

  expect((await readHistoryOverview(runtime.database, '2027-01-09')).toDoCount).toBe(45);
});

test('search finds an edit that was being typed when the app was killed', async () => {
  const { addCard, database, restartRuntime } = await startHistory();
  const capture = await addCard('receipt');
  await saveCardEdits(database, { ...capture, edits: { merchant: 'Quayside Deli' } }, {});

  const { runtime } = await restartRuntime();

  const filter = { scope: 'all', query: 'quayside' } as const;
  const page = await listHistoryPage(runtime.database, filter, '2027-01-09', FIRST_HISTORY_CURSOR);
  expect(page.rows).toHaveLength(1);
});
