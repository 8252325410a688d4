import { findExpense } from '@/storage/expenses';
import { listStates, startBatch } from '@dev/testing/batch';
import { flushPromises } from '@dev/testing/runtime';
import { deleteCapture } from '../capture/deleteCapture';
import { tagCaptures } from '../capture/tagCaptures';
import { listBatchItems } from './batchItems';
import { setBatchTag, toggleBatchItem } from './openBatch';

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
