import { setDraftText } from '@/domain/fields/editing';
import { saveCardEdits } from '@/storage/captures';
import { FIRST_HISTORY_CURSOR, listHistoryPage } from '@/storage/history';
import { listLaterPages } from '@/storage/pages';
import { PHOTOS } from '@dev/fakes/photos';
import { startCard } from '@dev/testing/card';
import { createUsedQuota } from '@dev/testing/quota';
import { createReplyText } from '@dev/testing/replyText';
import { flushPromises } from '@dev/testing/runtime';
import { clearAllData } from '../clearAllData';
import { addPage } from './addPage';
import { changeKind } from './changeKind';
import { deleteCapture, deleteExpiredCaptures } from './deleteCapture';
import { allowUpload, resumeCapture } from './userDecisions';

const BACK_REPLY = {
  ...createReplyText(['Hanako Sato', 'aoyama.example.jp']),
  fields: { name: 'Hanako Sato', website: 'aoyama.example.jp' },
};

/** Starts a business card without a website. The next reply is that of its back. */
async function startFront() {
  const context = await startCard('businessCard', { name: '佐藤 花子', website: null });
  const { runtime, captureId, imaging, apiStub } = context;
  apiStub.setState({ kind: 'sign', overrides: BACK_REPLY });
  return {
    ...context,
    async addPhoto(photo = { texts: ['Hanako Sato'] }) {
      const page = await addPage(runtime, captureId, { uri: imaging.createPhoto(photo) });
      return page && context.readCapture(page.id);
    },
    async searchHistory(query) {
      const filter = { scope: 'all', query };
      const { rows } = await listHistoryPage(
        runtime.database,
        filter,
        '2027-01-09',
        FIRST_HISTORY_CURSOR,
      );
      return rows.map(({ id }) => id);
    },
  };
}

test("a page is read as its card's kind, and fills the card", async () => {
  const { addPhoto, readCard, apiStub } = await startFront();

  await addPhoto();

  expect(apiStub.requests[1].body.kindHint).toBe('businessCard');
  expect((await readCard()).fields).toMatchObject({
    name: '佐藤 花子',
    website: 'aoyama.example.jp',
  });
});

test.each(['', '佐藤', 'hanako'])('History finds one capture for "%s"', async (query) => {
  const { addPhoto, searchHistory, captureId } = await startFront();

  await addPhoto();

  expect(await searchHistory(query)).toEqual([captureId]);
});

test("an edit of a card that predates a page's reply keeps that page's entries", async () => {
  const { addPhoto, readCard, runtime, apiStub } = await startFront();
  const staleCard = await readCard();
  apiStub.setState({ overrides: { fields: { emails: ['studio@example.com'] } } });
  await addPhoto();
  const path = { fieldId: 'emails', cell: { entryKey: '0', column: 'value' } };

  const changes = setDraftText(staleCard, path, 'maya@example.com');
  await saveCardEdits(runtime.database, { ...staleCard, ...changes }, staleCard.edits);

  expect((await readCard()).edits.emails.map(({ values }) => values.value)).toEqual([
    'maya@example.com',
    'studio@example.com',
  ]);
});

test('a page uses no capture', async () => {
  const { addPhoto, runtime, captureId } = await startFront();

  await addPhoto();

  expect(runtime.quota.getState().countedCaptureIds).toEqual([captureId]);
});

test('a page is read although no capture is left', async () => {
  const { addPhoto, runtime } = await startFront();
  await runtime.quota.saveState(createUsedQuota(15));

  expect((await addPhoto()).state.status).toBe('ready');
});

test('a sixth photo is refused', async () => {
  const { addPhoto, runtime, captureId, imaging } = await startFront();
  for (let index = 0; index < 4; index += 1) await addPhoto();

  expect(await addPhoto()).toBeNull();
  expect(await listLaterPages(runtime.database, captureId)).toHaveLength(4);
  expect(imaging.listTemporaryFiles()).toEqual([]);
});

test('a payment card is not uploaded, and leaves the card as it was', async () => {
  const { addPhoto, readCard, apiStub } = await startFront();
  const card = await readCard();

  const page = await addPhoto(PHOTOS.paymentCard);

  expect(page.state.status).toBe('blockedSensitive');
  expect(apiStub.requests).toHaveLength(1);
  expect(await readCard()).toEqual(card);
});

test('a payment card in the reply blocks only the page', async () => {
  const { addPhoto, readCard, apiStub } = await startFront();
  const card = await readCard();
  apiStub.setState({ overrides: createReplyText(PHOTOS.paymentCard.texts) });

  const page = await addPhoto();

  expect(page).toMatchObject({ state: { status: 'blockedSensitive' }, recognizedText: '' });
  expect(await readCard()).toEqual(card);
});

test('a blocked page expires without its card', async () => {
  const { addPhoto, readCard, runtime, captureId, device } = await startFront();
  await addPhoto(PHOTOS.paymentCard);
  device.setState({ fixedTime: '2027-01-10T12:01:00' });

  await deleteExpiredCaptures(runtime);

  expect(await listLaterPages(runtime.database, captureId)).toEqual([]);
  expect((await readCard()).fields.name).toBe('佐藤 花子');
});

test('an unsure page is uploaded only after consent', async () => {
  const { addPhoto, readCard, runtime, apiStub } = await startFront();
  const page = await addPhoto(PHOTOS.membershipCard);
  expect(apiStub.requests).toHaveLength(1);

  await allowUpload(runtime, page.id);

  expect((await readCard()).fields.website).toBe('aoyama.example.jp');
});

test('a page with a Wi-Fi code is not uploaded, and adds nothing', async () => {
  const { addPhoto, readCard, apiStub } = await startFront();
  const card = await readCard();

  await addPhoto(PHOTOS.wifiCode);

  expect(apiStub.requests).toHaveLength(1);
  expect(await readCard()).toEqual(card);
});

test('a page that was added offline is read after a restart', async () => {
  const { addPhoto, device, restartRuntime, captureId, services } = await startFront();
  device.setState({ isOnline: false });
  await addPhoto();

  const { readCapture } = await restartRuntime();
  device.setState({ isOnline: true });

  expect((await readCapture(captureId)).fields.website).toBe('aoyama.example.jp');
  expect(await services.fileStore.listFiles()).toHaveLength(2);
});

test('a failed page that is retried keeps its position in the text', async () => {
  const { addPhoto, readCard, runtime, apiStub } = await startFront();
  apiStub.setState({ mode: 'serverError' });
  const failedPage = await addPhoto();
  apiStub.setState({ mode: 'normal', overrides: createReplyText(['Third']) });
  await addPhoto();
  apiStub.setState({ overrides: createReplyText(['Second']) });

  await resumeCapture(runtime, failedPage.id);

  expect((await readCard()).recognizedText).toMatch(/\nSecond\nThird$/);
});

test('removing a page restores the card, and deletes the photo', async () => {
  const { addPhoto, readCard, runtime, services } = await startFront();
  const card = await readCard();
  const page = await addPhoto();

  await deleteCapture(runtime, page.id);

  expect(await readCard()).toEqual(card);
  expect(await services.fileStore.listFiles()).toEqual([card.imagePath]);
});

test.each([
  ['deleting the capture', deleteCapture],
  ['Clear all data', clearAllData],
])('%s deletes every page', async (_name, deleteData) => {
  const { addPhoto, runtime, captureId, services } = await startFront();
  await addPhoto();
  await addPhoto(PHOTOS.paymentCard);

  await deleteData(runtime, captureId);

  expect(await listLaterPages(runtime.database, captureId)).toEqual([]);
  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('a change of kind reads every page as the new kind', async () => {
  const { addPhoto, readCard, runtime, captureId, apiStub } = await startFront();
  await addPhoto();
  apiStub.setState({ overrides: { fields: { items: [{ name: 'Tea', amount: '3.00' }] } } });

  await changeKind(runtime, captureId, 'receipt');
  await flushPromises();

  expect(apiStub.requests.slice(2).map(({ body }) => body.kindHint)).toEqual([
    'receipt',
    'receipt',
  ]);
  expect((await readCard()).fields.items).toHaveLength(2);
});
