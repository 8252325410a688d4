/** Opens the data that release 1.0.0 stored. Every later release must pass these tests. */
import { listExchanges } from '@/domain/chatMessage';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { getRemainingCaptureCount } from '@/domain/quota';
import { getActionState } from '@/workflows/actions/runAction';
import { openRelease } from '@dev/testing/openRelease';
import { findCapture } from '../captures';
import { listChatMessages } from '../chatMessages';
import { findExpense } from '../expenses';
import { FIRST_HISTORY_CURSOR, listHistoryPage, readHistoryOverview } from '../history';
import { findNote } from '../notes';

const UNDECIDED_ID = 'f7fe5739-6be0-42b9-8787-93f4986e6c2f';

const openFirstRelease = () => openRelease('1.0.0', [`captures/${UNDECIDED_ID}.jpg`]);

test('every capture has its title, or its status', async () => {
  const { rows } = await openFirstRelease();

  expect(
    rows.map((row) => getCardTitle(row) || row.state.pendingReason || row.state.status),
  ).toEqual([
    'Caffè Lumina',
    'Maya Lindqvist',
    'Blue Hour Jazz',
    'Dinner with Sofia Marin',
    'Flight ZT482 to Oslo',
    'Nonna Ada',
    'Prohibido aparcar',
    'Calmivera',
    'Your plot renewal for 2027',
    'Spring launch plan',
    'CasaLimone_5G',
    'Linen table runner',
    'blockedSensitive',
    'undecided',
    'failed',
    'connection',
  ]);
});

test('the undecided photo leaves the backups, with its text', async () => {
  const { database, services } = await openFirstRelease();

  expect(await services.fileStore.listFiles()).toEqual([`blocked/${UNDECIDED_ID}.jpg`]);
  expect((await findCapture(database, UNDECIDED_ID)).textLines).toEqual([]);
});

test('the edits apply', async () => {
  const { findCard } = await openFirstRelease();

  expect(getCardFields(findCard('receipt')).total).toBe('25.40');
  expect(getCardFields(findCard('businessCard')).phones).toEqual([
    '+1 415-555-0142',
    '202 555-0142',
  ]);
});

test('each of the seven actions is still done', async () => {
  const { rows, settings } = await openFirstRelease();

  const states = rows.flatMap((row) =>
    Object.keys(row.completedActions).map((type) => getActionState(row, type, settings.getState())),
  );

  expect(states).toEqual(Array(7).fill('done'));
});

test('the expense is linked to its receipt', async () => {
  const { database, findCard } = await openFirstRelease();
  const { id, completedActions } = findCard('receipt');

  expect(await findExpense(database, completedActions.logExpense.targetId)).toMatchObject({
    captureId: id,
    date: '2027-01-09',
    amount: '25.40',
    tax: '2.13',
    currency: 'EUR',
  });
});

test('History finds a card by the name of its kind, and shows its key value', async () => {
  const { database } = await openFirstRelease();

  const filter = { scope: 'all', query: 'receipt' } as const;
  const { rows } = await listHistoryPage(database, filter, '2027-01-09', FIRST_HISTORY_CURSOR);

  expect(rows).toMatchObject([{ keyValues: [{ amount: '25.40', currency: 'EUR' }] }]);
});

test('History has the agendas of the events', async () => {
  const { database } = await openFirstRelease();

  const { agendas } = await readHistoryOverview(database, '2027-01-09');

  expect(agendas.map(({ kind }) => kind)).toEqual(['chatScreenshot', 'poster', 'boardingPass']);
});

test('the note has its body', async () => {
  const { database, findCard } = await openFirstRelease();

  const note = await findNote(database, findCard('whiteboard').completedActions.saveNote.targetId);

  expect(note.body).toBe('## This week\n\n- Finish the landing page\n- Book the photo shoot');
});

test('the menu has its translation and its chat', async () => {
  const { database, findCard } = await openFirstRelease();
  const { id, translation } = findCard('menu');

  expect(translation.blocks[0]).toEqual({
    source: 'Vitello tonnato',
    target: '[en] Vitello tonnato',
  });
  expect(listExchanges(await listChatMessages(database, id))).toMatchObject([
    { question: { isSpoken: true }, answer: { role: 'assistant', details: { isAnswered: true } } },
  ]);
});

test('the settings, the quota and the plan are kept', async () => {
  const { settings, quota, entitlement, services } = await openFirstRelease();

  expect(settings.getState()).toMatchObject({
    installId: '0b0f6d1c-6a51-4c0e-9d0a-3f1e5b7c2a90',
    homeCurrency: 'CHF',
    crashReports: false,
    speakAnswers: false,
  });
  expect(getRemainingCaptureCount(quota.getState(), services.clock.getNow())).toBe(3);
  expect(entitlement.getState()).toMatchObject({ active: true, productId: 'inkhop.yearly' });
});
