import { getCardFields } from '@/domain/fields/cardValues';
import { setDraftText } from '@/domain/fields/editing';
import { getPageStatus } from '@/domain/pages/pageStatus';
import { countCapturesWaitingForQuota, updateCapture } from '@/storage/captures';
import { findNote } from '@/storage/notes';
import { PHOTOS } from '@dev/fakes/photos';
import { createUsedQuota } from '@dev/testing/quota';
import { createReplyText } from '@dev/testing/replyText';
import { startRuntime } from '@dev/testing/runtime';
import { runAction } from '../actions/runAction';
import { savePhoneText } from '../actions/savePhoneText';
import { addPage } from './addPage';
import { changeKind, enterDetailsByHand } from './changeKind';
import { resumeCapture } from './userDecisions';

/** Starts offline, with a photo that the user has filled in as a business card with a name. */
async function startFilledInCard() {
  const context = await startRuntime({ isOnline: false });
  const { runtime, device, readCapture } = context;
  const { id: captureId } = await context.processPhoto();
  await enterDetailsByHand(runtime, captureId, 'businessCard');
  const editText = (path, text) =>
    updateCapture(runtime.database, captureId, (card) => setDraftText(card, path, text));
  await editText({ fieldId: 'name' }, 'Maya L.');
  return {
    ...context,
    captureId,
    editText,
    reconnect() {
      device.setState({ isOnline: true });
      return readCapture(captureId);
    },
  };
}

test('a card that is filled in offline uses no capture', async () => {
  const { readCapture, captureId, runtime } = await startFilledInCard();

  expect(getPageStatus(await readCapture(captureId))).toBe('connection');
  expect(runtime.quota.getState().countedCaptureIds).toEqual([]);
});

test('on reconnect it is read as the chosen kind, keeps the typed value and counts', async () => {
  const { reconnect, runtime, captureId } = await startFilledInCard();

  const card = await reconnect();

  expect(card.state).toEqual({ status: 'ready', sensitivity: 'clear' });
  expect(getCardFields(card)).toMatchObject({ name: 'Maya L.', company: 'Fernhill Studio' });
  expect(runtime.quota.getState().countedCaptureIds).toEqual([captureId]);
});

test('it is read after a restart', async () => {
  const { restartRuntime, device, captureId } = await startFilledInCard();

  const { readCapture } = await restartRuntime();
  device.setState({ isOnline: true });

  expect((await readCapture(captureId)).fields.company).toBe('Fernhill Studio');
});

test("the reply's other phone numbers follow the typed one", async () => {
  const { reconnect, editText, apiStub } = await startFilledInCard();
  await editText({ fieldId: 'phones', cell: { entryKey: 'new', column: 'value' } }, '415 555 0142');
  apiStub.setState({ overrides: { fields: { phones: ['+1 415-555-0142', '+1 415-555-0177'] } } });

  expect(getCardFields(await reconnect()).phones).toEqual(['415 555 0142', '+1 415-555-0177']);
});

test('a reply for a kind that the user has since changed is dropped', async () => {
  const { reconnect, runtime, captureId, apiStub, device, readCapture } = await startFilledInCard();
  apiStub.setState({ mode: 'noReply' });
  await reconnect();
  device.setState({ isOnline: false });
  await changeKind(runtime, captureId, 'wifi');

  apiStub.setState({ mode: 'normal' });

  expect(await readCapture(captureId)).toMatchObject({ kind: 'wifi', fields: null });
});

test('filling in during a request starts it again as the chosen kind', async () => {
  const { runtime, apiStub, processPhoto, readCapture } = await startRuntime();
  apiStub.setState({ mode: 'noReply' });
  const { id } = await processPhoto();

  await enterDetailsByHand(runtime, id, 'menu');
  await readCapture(id);
  apiStub.setState({ mode: 'normal' });

  expect(await readCapture(id)).toMatchObject({ kind: 'menu', countedMonthKey: '2027-01' });
});

test('a failed extraction leaves the card, which Retry completes', async () => {
  const { reconnect, runtime, captureId, apiStub, readCapture } = await startFilledInCard();
  apiStub.setState({ mode: 'serverError' });
  expect((await reconnect()).state).toMatchObject({ status: 'ready', failureReason: 'unreadable' });
  apiStub.setState({ mode: 'normal' });

  await resumeCapture(runtime, captureId);

  expect((await readCapture(captureId)).fields.company).toBe('Fernhill Studio');
});

test('without a capture left, the card waits for the quota and nothing is uploaded', async () => {
  const { reconnect, runtime, apiStub } = await startFilledInCard();
  await runtime.quota.saveState(createUsedQuota(15));

  expect(getPageStatus(await reconnect())).toBe('quota');
  expect(apiStub.requests).toEqual([]);
});

test.each(['paymentCard', 'membershipCard'])(
  'a %s in the reply erases the text, and keeps the typed value',
  async (photoName) => {
    const { reconnect, apiStub } = await startFilledInCard();
    apiStub.setState({ overrides: createReplyText(PHOTOS[photoName].texts) });

    const card = await reconnect();

    expect(getPageStatus(card)).toBe('flaggedReply');
    expect(card).toMatchObject({
      edits: { name: 'Maya L.' },
      textLines: [],
      countedMonthKey: null,
    });
    expect(apiStub.requests).toHaveLength(1);
  },
);

test('a filled-in card and its back count once', async () => {
  const { reconnect, runtime, captureId, imaging, apiStub } = await startFilledInCard();
  await addPage(runtime, captureId, { uri: imaging.createPhoto(PHOTOS.receipt) });

  await reconnect();

  expect(apiStub.requests).toHaveLength(2);
  expect(runtime.quota.getState().countedCaptureIds).toEqual([captureId]);
});

test("the card updates the note that was saved from the phone's text", async () => {
  const { runtime, device, processPhoto, readCapture } = await startRuntime({ isOnline: false });
  const { id: captureId } = await processPhoto();
  const { targetId } = await savePhoneText(runtime, captureId);
  expect((await findNote(runtime.database, targetId)).body).toBe(
    '2 Cappuccino 7,00\nTOTALE EUR 23,40',
  );
  device.setState({ isOnline: true });
  await readCapture(captureId);

  const outcome = await runAction(runtime, { captureId, type: 'saveNote' });

  expect(outcome).toMatchObject({ targetId, message: 'Note updated.' });
});

test('the text of a flagged photo is not saved', async () => {
  const { runtime, processPhoto } = await startRuntime({ isOnline: false });
  const { id } = await processPhoto(PHOTOS.membershipCard);

  expect(await savePhoneText(runtime, id)).toEqual({ status: 'cancelled' });
});

test('a card and its page count as one capture that waits for the quota', async () => {
  const { runtime, captureId, imaging, reconnect } = await startFilledInCard();
  await addPage(runtime, captureId, { uri: imaging.createPhoto(PHOTOS.receipt) });
  await runtime.quota.saveState(createUsedQuota(15));

  await reconnect();

  expect(await countCapturesWaitingForQuota(runtime.database)).toBe(1);
});
