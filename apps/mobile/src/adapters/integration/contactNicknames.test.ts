/** From the two sides of a card down to the calls of expo-contacts and the shared vCard. */
import { Contact } from 'expo-contacts';

import { shareCard } from '@/workflows/actions/shareCard';
import { addPage } from '@/workflows/capture/addPage';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { startCard } from '@dev/testing/card';
import { mockStoredContact } from '@dev/testing/nativeContacts';
import { describePlatform } from '@dev/testing/nativeModules';
import { flushPromises } from '@dev/testing/runtime';
import { contacts } from '../contacts';

jest.mock('expo-contacts', () =>
  jest.requireActual('@dev/testing/nativeContacts').createContactsModuleMock(),
);

beforeEach(() => {
  jest.clearAllMocks();
  Contact.create.mockResolvedValue({ id: '7' });
  Contact.getAllDetails.mockResolvedValue([]);
});

async function startFront(name = '佐藤 花子') {
  const context = await startCard('businessCard', { name }, { contacts });
  const { runtime, captureId, apiStub, imaging } = context;
  async function addBack(backName = 'Hanako Sato', uncertainFields = []) {
    apiStub.setState({ overrides: { fields: { name: backName }, uncertainFields } });
    const page = await addPage(runtime, captureId, { uri: imaging.createPhoto({}) });
    await flushPromises();
    return page.id;
  }
  return { ...context, addBack };
}

test("the vCard has the back's name as a nickname", async () => {
  const { runtime, captureId, addBack, device } = await startFront();
  await addBack();

  await shareCard(runtime, captureId, 'vCard');

  expect(device.getState().sharedItems[0].content).toContain('NICKNAME:Hanako Sato');
});

describePlatform('ios', () => {
  test("the back's name is the nickname", async () => {
    const { addBack, pressAction } = await startFront();
    await addBack();

    await pressAction('addContact');

    expect(Contact.create.mock.lastCall[0].nickname).toBe('Hanako Sato');
  });

  test("if the back's name is chosen, the front's is the nickname", async () => {
    const { addBack, editText, pressAction } = await startFront();
    await addBack();
    await editText('name', 'Hanako Sato');

    await pressAction('addContact');

    expect(Contact.create.mock.lastCall[0].nickname).toBe('佐藤 花子');
  });

  test.each([
    ['Anneke de Vries', 'Showroom Rotterdam', []],
    ['佐藤 花子', 'Hanako Sato', ['name']],
  ])('%s gets no nickname from %s with the flags %j', async (name, backName, uncertainFields) => {
    const { addBack, pressAction } = await startFront(name);
    await addBack(backName, uncertainFields);

    await pressAction('addContact');

    expect(Contact.create.mock.lastCall[0]).not.toHaveProperty('nickname');
  });

  test("an update keeps the user's own nickname", async () => {
    const { addBack, pressAction } = await startFront();
    await pressAction('addContact');
    const writes = mockStoredContact({ nickname: 'Hana' });
    await addBack();

    await pressAction('addContact');

    expect(writes).toEqual([['setNickname', 'Hana / Hanako Sato']]);
  });
});

describePlatform('android', () => {
  test("the back's name is an extra name", async () => {
    const { addBack, pressAction } = await startFront();
    await addBack();

    await pressAction('addContact');

    expect(Contact.create.mock.lastCall[0].extraNames).toEqual([
      { label: 'otherName', name: 'Hanako Sato' },
    ]);
  });

  test('after the back is removed, an update deletes only its name', async () => {
    const { runtime, addBack, pressAction } = await startFront();
    const pageId = await addBack();
    await pressAction('addContact');
    const backName = { id: 'n2', name: 'Hanako Sato' };
    const writes = mockStoredContact({ extraNames: [{ id: 'n1', name: 'Hana' }, backName] });
    await deleteCapture(runtime, pageId);

    await pressAction('addContact');

    expect(writes).toEqual([['deleteExtraName', backName]]);
  });
});
