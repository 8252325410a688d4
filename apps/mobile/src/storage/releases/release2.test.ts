/** Opens the data that release 2.0.0 stored. Every later release must pass these tests. */
import { listExchanges } from '@/domain/chatMessage';
import { getWrittenDoseSchedule } from '@/domain/doses/doseDraft';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { getUsedCaptureCount } from '@/domain/quota';
import { getActionState } from '@/workflows/actions/runAction';
import { listBatchItems } from '@/workflows/batch/batchItems';
import { listFormDrafts } from '@/workflows/formDrafts';
import { openRelease } from '@dev/testing/openRelease';
import { listChatMessages } from '../chatMessages';
import { findExpense } from '../expenses';
import { FIRST_HISTORY_CURSOR, listHistoryPage } from '../history';
import { findNote } from '../notes';
import { listLaterPages } from '../pages';

const openSecondRelease = () => openRelease('2.0.0');

test('every capture has its title, or its status', async () => {
  const { rows } = await openSecondRelease();

  expect(rows.map((row) => getCardTitle(row) || row.state.status)).toEqual([
    'Maya Lindqvist',
    'マヤ',
    'Caffè Lumina',
    'Thornbury Water',
    'Blue Hour Jazz',
    'Harbour Design Days',
    'Dinner with Sofia Marin',
    'Flight ZT482 to Oslo',
    'Hotel Nordlykt',
    'Nonna Ada',
    'Prohibido aparcar',
    'Velmorin',
    'Your plot renewal for 2027',
    'To do',
    'CasaLimone_5G',
    'Linen table runner',
    'blockedSensitive',
    'pending',
  ]);
});

test('each of the fourteen actions is still done', async () => {
  const { rows, settings } = await openSecondRelease();

  const states = rows.flatMap((row) =>
    Object.keys(row.completedActions).map((type) => getActionState(row, type, settings.getState())),
  );

  expect(states).toEqual(Array(14).fill('done'));
});

test('the business card has its back and its tag', async () => {
  const { database, findCard } = await openSecondRelease();
  const card = findCard('businessCard');

  expect(await listLaterPages(database, card.id)).toHaveLength(1);
  expect(getCardFields(card).website).toContain('fernhill.example.jp');
  expect(card.tag).toBe('Winter Makers’ Fair');
});

test('the expense has its receipt, edited amount, tax and tag', async () => {
  const { database, findCard } = await openSecondRelease();
  const { id, completedActions } = findCard('receipt');

  expect(await findExpense(database, completedActions.logExpense.targetId)).toMatchObject({
    captureId: id,
    amount: '25.40',
    tax: '2.13',
    currency: 'EUR',
    tag: 'Como trip',
  });
});

test('the medicine has its dose schedule', async () => {
  const { findCard } = await openSecondRelease();

  expect(getWrittenDoseSchedule(findCard('medicine'))).toMatchObject({ dayCount: 7 });
});

test.each([
  [{ scope: 'toDo', query: '' }, 'Hotel Nordlykt'],
  [{ scope: 'all', query: 'マヤ' }, 'Maya Lindqvist'],
])('History lists one card for %j', async (filter, expectedTitle) => {
  const { database } = await openSecondRelease();

  const { rows } = await listHistoryPage(database, filter, '2027-01-09', FIRST_HISTORY_CURSOR);

  expect(rows).toMatchObject([{ title: expectedTitle }]);
});

test('the note has its body', async () => {
  const { database, findCard } = await openSecondRelease();

  const note = await findNote(database, findCard('document').completedActions.saveNote.targetId);

  expect(note.body).toBe('The garden reopens on 6 March.');
});

test('the menu has its chat', async () => {
  const { database, findCard } = await openSecondRelease();

  expect(listExchanges(await listChatMessages(database, findCard('menu').id))).toMatchObject([
    { question: { text: 'Which dishes are vegetarian?' }, answer: { role: 'assistant' } },
  ]);
});

test('the open batch has its waiting photo and its tag', async () => {
  const release = await openSecondRelease();

  expect(await listBatchItems(release)).toMatchObject([{ capture: { tag: 'Studio' } }]);
});

test("the expense form's draft is kept", async () => {
  expect(listFormDrafts(await openSecondRelease())).toMatchObject([{ changes: { amount: '12,' } }]);
});

test('the settings, the quota and the plan are kept', async () => {
  const { settings, quota, entitlement, services } = await openSecondRelease();

  expect(settings.getState()).toMatchObject({ homeCurrency: 'CHF', crashReports: false });
  expect(getUsedCaptureCount(quota.getState(), services.clock.getNow())).toBe(15);
  expect(entitlement.getState()).toMatchObject({ active: true, productId: 'inkhop.yearly' });
});
