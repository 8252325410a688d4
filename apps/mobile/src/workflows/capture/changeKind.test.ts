import { getCardFields } from '@/domain/fields/cardValues';
import { confirmValue, isValueUncertain } from '@/domain/fields/editing';
import { updateCapture } from '@/storage/captures';
import { PHOTOS } from '@dev/fakes/photos';
import { startCard } from '@dev/testing/card';
import { startRuntime } from '@dev/testing/runtime';
import { changeKind, enterDetailsByHand } from './changeKind';

test('changing the kind extracts again with a hint', async () => {
  const { runtime, captureId, readCard, apiStub } = await startCard('receipt');

  await changeKind(runtime, captureId, 'menu');

  expect(apiStub.requests[1].body.kindHint).toBe('menu');
  expect(await readCard()).toMatchObject({ kind: 'menu', fields: { title: 'Nonna Ada' } });
});

test('an edit to a field that both kinds have is kept', async () => {
  const { runtime, captureId, readCard, editText } = await startCard('poster');
  await editText('location', 'Pier 4');

  await changeKind(runtime, captureId, 'chatScreenshot');

  expect(getCardFields(await readCard())).toMatchObject({
    title: 'Dinner with Sofia Marin',
    location: 'Pier 4',
  });
});

test('an edited job title does not become the title of an event', async () => {
  const { runtime, captureId, readCard, editText } = await startCard('businessCard');
  await editText('jobTitle', 'Founder');

  await changeKind(runtime, captureId, 'poster');

  expect(getCardFields(await readCard()).title).toBe('Blue Hour Jazz');
});

test('an edit made while the request runs survives the late reply', async () => {
  const { runtime, captureId, readCard, editText, apiStub } = await startCard('poster');
  apiStub.setState({ mode: 'noReply' });
  const change = changeKind(runtime, captureId, 'document');
  expect(await readCard()).toMatchObject({ state: { status: 'ready' }, kind: 'poster' });

  await editText('title', 'Programme');
  apiStub.setState({ mode: 'normal' });
  await change;

  expect(await readCard()).toMatchObject({ kind: 'document', title: 'Programme' });
});

test('a done action stays done', async () => {
  const { runtime, captureId, readCard, pressAction } = await startCard('poster');
  await pressAction('createEvent');

  await changeKind(runtime, captureId, 'document');

  expect(Object.keys((await readCard()).completedActions)).toEqual(['createEvent']);
  expect(await pressAction('createEvent')).toMatchObject({ status: 'alreadyDone' });
});

test('a failed change leaves the card as it was', async () => {
  const { runtime, captureId, readCard, apiStub } = await startCard('receipt');
  apiStub.setState({ mode: 'serverError' });

  await expect(changeKind(runtime, captureId, 'menu')).rejects.toMatchObject({ kind: 'rejected' });

  expect(await readCard()).toMatchObject({ state: { status: 'ready' }, kind: 'receipt' });
});

test('a never-uploaded capture is counted when its kind changes', async () => {
  const { runtime, processPhoto } = await startRuntime();
  const { id } = await processPhoto(PHOTOS.wifiCode);

  await changeKind(runtime, id, 'sign');

  expect(runtime.quota.getState().countedCaptureIds).toEqual([id]);
});

test('a Wi-Fi card that release 1.0.0 stored as unsure needs consent', async () => {
  const { runtime, processPhoto, apiStub, services } = await startRuntime();
  const { id } = await processPhoto(PHOTOS.wifiCode);
  const connection = await services.openSqlConnection();
  await connection.executeStatement("UPDATE captures SET sensitivity = 'unsure'", []);

  expect(await changeKind(runtime, id, 'sign')).toBe('needsConsent');
  expect(apiStub.requests).toEqual([]);
});

test('a card that is filled in by hand changes its kind although the photo stays unreadable', async () => {
  const { runtime, processPhoto, readCapture, apiStub } = await startRuntime();
  apiStub.setState({ mode: 'serverError' });
  const { id } = await processPhoto();
  await enterDetailsByHand(runtime, id, 'receipt');

  await changeKind(runtime, id, 'businessCard');

  expect(await readCapture(id)).toMatchObject({
    state: { status: 'ready' },
    kind: 'businessCard',
    countedMonthKey: null,
  });
});

describe('a restored card without its image', () => {
  async function startRestoredCard(kind) {
    const context = await startCard(kind);
    await context.services.fileStore.deleteFile((await context.readCard()).imagePath);
    return context;
  }

  test('changes its kind and keeps the values that both kinds have', async () => {
    const { runtime, captureId, readCard } = await startRestoredCard('poster');

    await changeKind(runtime, captureId, 'document');

    expect(await readCard()).toMatchObject({ kind: 'document', title: 'Blue Hour Jazz' });
  });

  test('has all its values again when the kind is changed back', async () => {
    const { runtime, captureId, readCard } = await startRestoredCard('businessCard');
    const originalFields = getCardFields(await readCard());

    await changeKind(runtime, captureId, 'poster');
    await changeKind(runtime, captureId, 'businessCard');

    expect(getCardFields(await readCard())).toEqual(originalFields);
  });
});

test.each([
  ['poster', 'title', 'receipt', 'merchant', 'Harbour Café'],
  ['receipt', 'merchant', 'businessCard', 'name', 'Inés Carvalho'],
  ['receipt', 'total', 'other', 'price', '19.90'],
])('the edited %s %s becomes the %s %s', async (kind, fieldId, newKind, newFieldId, text) => {
  const { runtime, captureId, readCard, editText } = await startCard(kind);
  await editText(fieldId, text);

  await changeKind(runtime, captureId, newKind);

  expect(getCardFields(await readCard())[newFieldId]).toBe(text);
});

test('a confirmed value is kept, and is not flagged again', async () => {
  const { runtime, captureId, readCard, apiStub } = await startCard('poster');
  const path = { fieldId: 'start' };
  await updateCapture(runtime.database, captureId, (capture) => confirmValue(capture, path));
  apiStub.setState({ overrides: { uncertainFields: ['start'] } });

  await changeKind(runtime, captureId, 'chatScreenshot');

  const card = await readCard();
  expect(getCardFields(card).start).toBe('2027-01-23T19:30:00');
  expect(isValueUncertain(card, path)).toBe(false);
});

test("an edited job title does not confirm an event's guessed title", async () => {
  const { runtime, captureId, readCard, editText, apiStub } = await startCard('businessCard');
  await editText('jobTitle', 'Founder');
  apiStub.setState({ overrides: { uncertainFields: ['title'] } });

  await changeKind(runtime, captureId, 'poster');

  expect(isValueUncertain(await readCard(), { fieldId: 'title' })).toBe(true);
});

test("a Wi-Fi code's network survives a change to another kind and back", async () => {
  const { runtime, processPhoto, readCapture, apiStub } = await startRuntime();
  const { id } = await processPhoto(PHOTOS.wifiCode);
  const expectedFields = getCardFields(await readCapture(id));
  apiStub.setState({ overrides: { fields: { ssid: null, password: null, security: 'nopass' } } });

  await changeKind(runtime, id, 'sign');
  await changeKind(runtime, id, 'wifi');

  expect(getCardFields(await readCapture(id))).toEqual(expectedFields);
});
