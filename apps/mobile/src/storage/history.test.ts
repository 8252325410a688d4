import { PHOTOS } from '@dev/fakes/photos';
import { startRuntime } from '@dev/testing/runtime';
import { insertCapture, saveCardEdits } from './captures';
import { FIRST_HISTORY_CURSOR, listHistoryPage, readHistoryOverview } from './history';
import { saveNote, updateNote } from './notes';

async function startHistory() {
  const context = await startRuntime();
  const { database, services } = context.runtime;

  /** Returns the titles of each page. */
  async function listPages(filter) {
    const pages = [];
    for (let cursor = FIRST_HISTORY_CURSOR; cursor !== null;) {
      const page = await listHistoryPage(database, { scope: 'all', query: '', ...filter }, cursor);
      pages.push(page.rows.map(({ title }) => title));
      cursor = page.nextCursor;
    }
    return pages;
  }

  return {
    ...context,
    database,
    listPages,
    listTitles: async (filter) => (await listPages(filter)).flat(),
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

test('captures are listed newest first, without notes', async () => {
  const { addCard, addNote, listTitles } = await startHistory();
  await addCard('receipt');
  await addCard('poster');
  await addNote('Groceries', '- Milk');

  expect(await listTitles()).toEqual(['Blue Hour Jazz', 'Caffè Lumina']);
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

  expect((await readHistoryOverview(database)).kinds).toEqual(['menu', 'receipt']);
});

test('search finds an edit that was being typed when the app was killed', async () => {
  const { addCard, database, restartRuntime } = await startHistory();
  const capture = await addCard('receipt');
  await saveCardEdits(database, { ...capture, edits: { merchant: 'Quayside Deli' } }, {});

  const { runtime } = await restartRuntime();

  const filter = { scope: 'all', query: 'quayside' } as const;
  const page = await listHistoryPage(runtime.database, filter, FIRST_HISTORY_CURSOR);
  expect(page.rows).toHaveLength(1);
});
