import { confirmValue } from '@/domain/fields/editing';
import { updateCapture } from '@/storage/captures';
import { findExpense } from '@/storage/expenses';
import { setPermission } from '@dev/fakes/device';
import { PHOTOS } from '@dev/fakes/photos';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { confirmKind } from '../capture/changeKind';
import { deleteCapture } from '../capture/deleteCapture';
import { tagCaptures } from '../capture/tagCaptures';
import { listBatchItems } from './batchItems';
import { addPhotosToBatch, addPhotoToBatch, setBatchTag, toggleBatchItem } from './openBatch';
import { runBatch } from './runBatch';

const createPerson = (name) => ({ fields: { name, phones: [], phoneDetails: [], emails: [] } });

async function startBatch(deviceState?) {
  const app = await startRuntime(deviceState);
  const { runtime, apiStub, imaging } = app;

  /** Returns the id of the capture, whose reply is the canned card of `kind` without flags. */
  async function addPhoto(kind, overrides = {}, photo = PHOTOS.receipt) {
    apiStub.setState({ kind, overrides: { uncertainFields: [], ...overrides } });
    await addPhotoToBatch(runtime, { uri: imaging.createPhoto(photo) });
    await flushPromises();
    return runtime.batch.getState().captureIds.at(-1);
  }

  return {
    ...app,
    addPhoto,
    addCard: (name) => addPhoto('businessCard', createPerson(name)),
    runAll: () => runBatch(runtime, runtime.batch.getState().captureIds),
    listContactNames: () =>
      Object.values(app.device.getState().contacts).map(({ givenName }) => givenName),
  };
}

async function listStates(runtime) {
  return (await listBatchItems(runtime)).map(({ group, reason }) => [group, reason]);
}

describe('review', () => {
  test.each([
    ['businessCard', { uncertainFields: ['address'] }, 'Unsure of the address'],
    ['receipt', { uncertainFields: ['total', 'date'] }, 'Unsure of the total and 1 more'],
    ['receipt', { fields: { total: null } }, 'Needs the total'],
    ['receipt', { alternativeKinds: ['bill'] }, 'Unsure what this is'],
    ['document', { readingProblem: 'illegible' }, 'The writing is hard to read'],
    [
      'medicine',
      { fields: { instructions: 'Take 1 tablet twice a day.' } },
      'Confirm the dose times',
    ],
  ])('a %s with %j needs a check: %s', async (kind, overrides, expectedReason) => {
    const { runtime, addPhoto } = await startBatch();

    await addPhoto(kind, overrides);

    expect(await listStates(runtime)).toEqual([['attention', expectedReason]]);
  });

  test.each([
    ['receipt', { uncertainFields: ['items.1'] }],
    ['poster', { fields: { end: null } }],
  ])('a %s with %j is ready', async (kind, overrides) => {
    const { runtime, addPhoto } = await startBatch();

    await addPhoto(kind, overrides);

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('a card whose kind is confirmed is ready', async () => {
    const { runtime, addPhoto } = await startBatch();
    const id = await addPhoto('receipt', { alternativeKinds: ['bill'] });

    await confirmKind(runtime, id);

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('a payment card is listed as blocked and is not uploaded', async () => {
    const { runtime, addPhoto, apiStub } = await startBatch();

    await addPhoto('receipt', {}, PHOTOS.paymentCard);

    expect(await listStates(runtime)).toEqual([['attention', 'Not uploaded']]);
    expect(apiStub.requests).toEqual([]);
  });

  test('a card becomes ready once its flagged value is confirmed', async () => {
    const { runtime, addPhoto } = await startBatch();
    const id = await addPhoto('businessCard', { uncertainFields: ['address'] });

    await updateCapture(runtime.database, id, (card) => confirmValue(card, { fieldId: 'address' }));

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('an import goes on after a photo that cannot be stored', async () => {
    const { runtime, imaging, services } = await startBatch();
    spyOnErrorReports(services);
    const photos = [{ isCorrupt: true }, PHOTOS.receipt].map((photo) => ({
      uri: imaging.createPhoto(photo),
    }));

    expect(await addPhotosToBatch(runtime, photos)).toEqual({ failedCount: 1 });
    expect(await listBatchItems(runtime)).toHaveLength(1);
  });
});

describe('run', () => {
  test('the main action of each kind runs', async () => {
    const { addPhoto, runAll } = await startBatch();
    for (const kind of ['businessCard', 'receipt', 'booking']) await addPhoto(kind);

    const { savedItems } = await runAll();

    const actions = savedItems.map(({ action }) => action);
    expect(actions).toEqual(['addContact', 'logExpense', 'createEvent']);
  });

  test('unticked and flagged cards are left out', async () => {
    const { runtime, addCard, addPhoto, runAll, listContactNames } = await startBatch();
    await toggleBatchItem(runtime, await addCard('Ravi Thandel'));
    await addPhoto('businessCard', { uncertainFields: ['address'] });
    await addCard('June Abernell');

    await runAll();

    expect(listContactNames()).toEqual(['June']);
  });

  test.each([
    ['businessCard', /is in your contacts with the same/],
    ['receipt', /^You already logged/],
    ['booking', /starts at the same time/],
  ])('a second photo of the same %s is left for a decision', async (kind, expectedReason) => {
    const { runtime, addPhoto, runAll } = await startBatch();
    await addPhoto(kind);
    await addPhoto(kind);

    await runAll();

    expect(await listStates(runtime)).toEqual([
      ['done', null],
      ['attention', expect.stringMatching(expectedReason)],
    ]);
  });

  test.each(['undetermined', 'denied'] as const)(
    'a permission that is %s is requested once',
    async (status) => {
      const { addCard, runAll, device, services } = await startBatch();
      setPermission(device, 'contacts', status);
      const requestPermission = jest.spyOn(services.permissions, 'requestPermission');
      await addCard('Ravi Thandel');
      await addCard('June Abernell');

      await runAll();

      expect(requestPermission.mock.calls).toEqual([['contacts']]);
    },
  );

  test('a denied permission leaves the other kinds to run', async () => {
    const { runtime, addCard, addPhoto, runAll, device } = await startBatch();
    setPermission(device, 'contacts', 'denied');
    await addCard('Ravi Thandel');
    await addPhoto('receipt');

    await runAll();

    expect(await listStates(runtime)).toEqual([
      ['failed', 'Contacts access is off'],
      ['done', null],
    ]);
  });

  test('a second run writes only the card that failed', async () => {
    const { addCard, runAll, services, listContactNames } = await startBatch();
    spyOnErrorReports(services);
    jest.spyOn(services.contacts, 'createContact').mockRejectedValueOnce(new Error('disk full'));
    await addCard('Ravi Thandel');
    await addCard('June Abernell');
    await runAll();

    await runAll();

    expect(listContactNames()).toEqual(['June', 'Ravi']);
  });

  test('a double tap runs once', async () => {
    const { runtime, addCard, runAll } = await startBatch();
    await addCard('Ravi Thandel');

    const [, secondResult] = await Promise.all([runAll(), runAll()]);

    expect(secondResult).toBeNull();
    expect(await listStates(runtime)).toEqual([['done', null]]);
  });
});

describe('tag', () => {
  async function listTags(runtime) {
    return (await listBatchItems(runtime)).map(({ capture }) => capture.tag);
  }

  test('it reaches the expenses of a waiting photo and of a later one', async () => {
    const { runtime, addPhoto, runAll, device } = await startBatch({ isOnline: false });
    await addPhoto('receipt');
    await setBatchTag(runtime, 'Como trip');
    device.setState({ isOnline: true });
    await flushPromises();
    await addPhoto('receipt', { fields: { merchant: 'Lario Rail' } });

    await runAll();

    const expenses = await Promise.all(
      (await listBatchItems(runtime)).map(({ capture }) =>
        findExpense(runtime.database, capture.completedActions.logExpense.targetId),
      ),
    );
    expect(expenses.map(({ tag }) => tag)).toEqual(['Como trip', 'Como trip']);
  });

  test('a card keeps a tag of its own', async () => {
    const { runtime, addCard } = await startBatch();
    await setBatchTag(runtime, 'Fair');
    await tagCaptures(runtime, [await addCard('Ravi Thandel')], 'Dinner');
    await addCard('June Abernell');

    await setBatchTag(runtime, 'Winter fair');

    expect(await listTags(runtime)).toEqual(['Dinner', 'Winter fair']);
  });

  test.each(['done', 'deleted'])('a photo after a %s batch starts one without it', async (end) => {
    const { runtime, addCard, runAll } = await startBatch();
    const id = await addCard('Ravi Thandel');
    await setBatchTag(runtime, 'Fair');
    await (end === 'done' ? runAll() : deleteCapture(runtime, id));

    await addCard('June Abernell');

    expect(await listTags(runtime)).toEqual([null]);
  });

  /** Runs a batch with the tag "Fair", of which a flagged card remains. */
  async function runPartialBatch() {
    const context = await startBatch();
    const savedId = await context.addCard('Ravi Thandel');
    await context.addPhoto('businessCard', { uncertainFields: ['name'] });
    await setBatchTag(context.runtime, 'Fair');
    await context.runAll();
    return { ...context, savedId };
  }

  test('the tag of new photos does not reach a contact that was saved before them', async () => {
    const { runtime, addPhoto, readCapture, savedId } = await runPartialBatch();
    await addPhoto('receipt');

    await setBatchTag(runtime, 'Como trip');

    expect((await readCapture(savedId)).tag).toBe('Fair');
  });

  test("a photo on a later day does not get the tag of a run's remaining cards", async () => {
    const { runtime, addCard, device } = await runPartialBatch();
    device.setState({ fixedTime: '2027-01-20T09:00:00' });

    await addCard('June Abernell');

    expect(await listTags(runtime)).toEqual([null]);
  });
});

describe('restart', () => {
  test('the items come back with their ticks and reasons', async () => {
    const { runtime, addCard, runAll, restartRuntime } = await startBatch();
    await addCard('Ravi Thandel');
    await addCard('Ravi Thandel');
    await toggleBatchItem(runtime, await addCard('June Abernell'));
    await runAll();

    const restarted = await restartRuntime();

    expect(await listBatchItems(restarted.runtime)).toMatchObject([
      { group: 'done' },
      { group: 'attention', reason: 'Ravi Thandel is already in your contacts.' },
      { group: 'ready', isTicked: false },
    ]);
  });

  test('a photo that was being read becomes ready in its batch', async () => {
    const { addPhoto, apiStub, restartRuntime } = await startBatch();
    apiStub.setState({ mode: 'noReply' });
    await addPhoto('receipt');

    const restarted = await restartRuntime();
    apiStub.setState({ mode: 'normal' });
    await flushPromises();

    expect(await listStates(restarted.runtime)).toEqual([['ready', null]]);
  });
});
