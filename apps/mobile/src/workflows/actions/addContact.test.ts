import { createEmptyContact } from '@/domain/contact';
import { setPermission } from '@dev/fakes/device';
import { startCard } from '@dev/testing/card';

const FIRST_ENTRY = { entryKey: '0', column: 'value' };
const EXISTING_CONTACT = {
  ...createEmptyContact(),
  givenName: 'Maya',
  company: 'Oldfield & Co',
  phones: ['+1 202-555-0142'],
  emails: ['maya@home.example'],
};

async function startCardWithExistingContact() {
  const context = await startCard('businessCard', { phones: ['202 555 0142'] });
  context.device.setState({ contacts: { existing: EXISTING_CONTACT } });
  return context;
}

test('the contact holds every value of the card', async () => {
  const { pressAction, device } = await startCard('businessCard', {
    phones: ['+1 415-555-0142', '415 555 0177'],
  });

  await pressAction('addContact');

  expect(Object.values(device.getState().contacts)).toEqual([
    {
      givenName: 'Maya',
      familyName: 'Lindqvist',
      company: 'Fernhill Studio',
      jobTitle: 'Creative Director',
      phones: ['+1 415-555-0142', '415 555 0177'],
      emails: ['maya.lind@example.com'],
      websites: ['fernhill.example.com'],
      addresses: ['18 Alder Lane, Oakland'],
    },
  ]);
});

test('a double tap writes one contact', async () => {
  const { pressAction, device } = await startCard('businessCard');

  await Promise.all([pressAction('addContact'), pressAction('addContact')]);

  expect(Object.keys(device.getState().contacts)).toHaveLength(1);
});

test('an invalid email stops the action at that field', async () => {
  const { pressAction, editText, device } = await startCard('businessCard');
  await editText('emails', 'maya@', FIRST_ENTRY);

  expect(await pressAction('addContact')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'emails', cell: FIRST_ENTRY },
  });
  expect(device.getState().contacts).toEqual({});
});

test('a denied permission leaves the action not done', async () => {
  const { pressAction, readCard, device } = await startCard('businessCard');
  setPermission(device, 'contacts', 'denied');

  expect(await pressAction('addContact')).toEqual({
    status: 'permissionDenied',
    permission: 'contacts',
  });
  expect((await readCard()).completedActions).toEqual({});
});

test('a contact that was deleted in its own app is created again', async () => {
  const { pressAction, device } = await startCard('businessCard');
  await pressAction('addContact');
  device.setState({ contacts: {} });

  expect(await pressAction('addContact')).toMatchObject({ status: 'written', targetId: 'entry-2' });
});

test('a corrected email replaces the one that was written', async () => {
  const { pressAction, editText, device } = await startCard('businessCard');
  await pressAction('addContact');
  await editText('emails', 'maya@fernhill.example', FIRST_ENTRY);

  await pressAction('addContact');

  expect(Object.values(device.getState().contacts)).toMatchObject([
    { emails: ['maya@fernhill.example'] },
  ]);
});

describe('with a contact that has the same phone number', () => {
  test('the action asks before it writes', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    expect(await pressAction('addContact')).toMatchObject({ status: 'duplicate' });
    expect(device.getState().contacts).toEqual({ existing: EXISTING_CONTACT });
  });

  test('merging adds to that contact and erases nothing', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    await pressAction('addContact', 'merge');

    expect(device.getState().contacts.existing).toMatchObject({
      familyName: 'Lindqvist',
      company: 'Oldfield & Co',
      phones: ['+1 202-555-0142'],
      emails: ['maya@home.example', 'maya.lind@example.com'],
    });
  });

  test('a later edit does not remove a number that the contact had before', async () => {
    const { pressAction, editText, device } = await startCardWithExistingContact();
    await pressAction('addContact', 'merge');
    await editText('phones', '202 555 0199', FIRST_ENTRY);

    await pressAction('addContact');

    expect(device.getState().contacts.existing.phones).toEqual(['+1 202-555-0142', '202 555 0199']);
  });

  test('adding a new contact leaves that one unchanged', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    await pressAction('addContact', 'addNew');

    expect(device.getState().contacts).toMatchObject({
      existing: EXISTING_CONTACT,
      'entry-1': { familyName: 'Lindqvist' },
    });
  });
});
