import { setPermission } from '@dev/fakes/device';
import { listStates, startBatch } from '@dev/testing/batch';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { toggleBatchItem } from './openBatch';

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
