import { getCardFields } from '@/domain/fields/cardValues';
import { enterDetailsByHand } from '@/workflows/capture/changeKind';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { allowUpload, resumeCapture } from '@/workflows/capture/userDecisions';
import { PHOTOS } from '@dev/fakes/photos';
import { startCard } from '@dev/testing/card';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { FIRST_HISTORY_CURSOR, listHistoryPage } from './history';

/** Returns a spy on the crash reports. */
async function corruptCell({ services }, captureId, column, text) {
  const connection = await services.openSqlConnection();
  await connection.executeStatement(`UPDATE captures SET ${column} = ? WHERE id = ?`, [
    text,
    captureId,
  ]);
  return spyOnErrorReports(services);
}

async function startCorruptCard(column, text = '{"tru') {
  const context = await startCard('receipt');
  await context.editText('merchant', 'Corner Bakery');
  const errorReports = await corruptCell(context, context.captureId, column, text);
  return { ...context, errorReports };
}

test.each([
  ['alternativeKinds', '["receipt"'],
  ['alternatives', '{"total": "1.00"}'],
  ['completedActions', 'null'],
  ['confirmedFields', ''],
  ['edits', '{"items": [null]}'],
  ['fieldRegions', '{"total": {}}'],
  ['fields', '{"merch'],
  ['fields', '{"items": [null]}'],
  ['suggestedActions', '{}'],
  ['textLines', '[{"text": 7}]'],
  ['translation', '{"blocks"'],
  ['uncertainFields', '7'],
  ['status', 'reddy'],
])('a card whose %s is %j reads as corrupt', async (column, text) => {
  const { readCard } = await startCorruptCard(column, text);

  expect((await readCard()).state).toMatchObject({ status: 'failed', failureReason: 'corrupt' });
});

test.each(['fields', 'status'])('a corrupt %s cell is reported when read', async (column) => {
  const { readCard, errorReports } = await startCorruptCard(column);

  await readCard();

  expect(errorReports).toHaveBeenCalledTimes(1);
});

test.each(['', 'bakery'])('History lists a corrupt capture for the query %j', async (query) => {
  const { runtime } = await startCorruptCard('completedActions');

  const page = await listHistoryPage(
    runtime.database,
    { scope: 'all', query },
    '2027-01-09',
    FIRST_HISTORY_CURSOR,
  );

  expect(page.rows.map(({ title }) => title)).toEqual(['Corner Bakery']);
});

test('a corrupt capture can be deleted', async () => {
  const { runtime, services, captureId, readCard } = await startCorruptCard('fields');

  await deleteCapture(runtime, captureId);

  expect(await readCard()).toBeNull();
  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('Retry restores a corrupt card with its edits, without counting it again', async () => {
  const { runtime, device, captureId, readCard } = await startCorruptCard('fields');
  device.setState({ fixedTime: '2027-02-01T08:00:00' });

  await resumeCapture(runtime, captureId);

  expect(await readCard()).toMatchObject({
    state: { status: 'ready' },
    fields: { total: '23.40' },
    edits: { merchant: 'Corner Bakery' },
    countedMonthKey: '2027-01',
  });
});

test('Retry on a corrupt card keeps the consent to upload its photo', async () => {
  const context = await startRuntime();
  const { id } = await context.processPhoto(PHOTOS.membershipCard);
  await allowUpload(context.runtime, id);
  await flushPromises();
  await corruptCell(context, id, 'fields', '{"tru');

  await resumeCapture(context.runtime, id);

  expect((await context.readCapture(id)).state.status).toBe('ready');
});

test('"Enter details" on a corrupt card starts from its intact values', async () => {
  const { runtime, captureId, readCard } = await startCorruptCard('textLines');

  await enterDetailsByHand(runtime, captureId, 'receipt');

  expect(getCardFields(await readCard())).toMatchObject({
    merchant: 'Corner Bakery',
    total: '23.40',
  });
});

test('a corrupt cell in a waiting capture does not stop the queue', async () => {
  const context = await startRuntime({ isOnline: false });
  const captureIds = [(await context.processPhoto()).id, (await context.processPhoto()).id];
  await corruptCell(context, captureIds[0], 'textLines', '[{"te');

  context.device.setState({ isOnline: true });

  const captures = await Promise.all(captureIds.map(context.readCapture));
  expect(captures.map(({ state }) => state.status)).toEqual(['ready', 'ready']);
});
