import { EMPTY_CONTACT, toContactEntry } from '@/domain/contact';
import { setPermission } from '@dev/fakes/device';
import { startCard } from '@dev/testing/card';

const FIRST_ENTRY = { entryKey: '0', column: 'value' };
const MERGE_CHOICE = { type: 'merge', contactId: 'existing', skippedFields: [] };
const EXISTING_CONTACT = {
  ...EMPTY_CONTACT,
  givenName: 'Maya',
  familyName: 'Lindqvist',
  company: 'Oldfield & Co',
  phones: [toContactEntry('+1 202-555-0142')],
  emails: [toContactEntry('maya@home.example', 'home')],
};

/** The card has the contact's name and number, another company, and `fields`. */
async function startCardWithExistingContact(fields = {}) {
  const context = await startCard('businessCard', {
    phones: ['202 555 0142'],
    title: null,
    website: null,
    address: null,
    ...fields,
  });
  context.device.setState({ contacts: { existing: EXISTING_CONTACT } });
  return context;
}

test('an email that the card has twice in different case is written once', async () => {
  const emails = ['maya@example.com', 'Maya@Example.com'];
  const { pressAction, device } = await startCard('businessCard', { emails });

  await pressAction('addContact');

  expect(device.getState().contacts['entry-1'].emails).toMatchObject([
    { value: 'maya@example.com' },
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

test('a corrected email replaces the one that was written', async () => {
  const { pressAction, editText, device } = await startCard('businessCard');
  await pressAction('addContact');
  await editText('emails', 'maya@fernhill.example', FIRST_ENTRY);

  await pressAction('addContact');

  expect(Object.values(device.getState().contacts)).toMatchObject([
    { emails: [{ value: 'maya@fernhill.example' }] },
  ]);
});

test('an update asks before it replaces a value that was edited in Contacts', async () => {
  const { pressAction, editText, device } = await startCard('businessCard');
  await pressAction('addContact');
  const contact = { ...device.getState().contacts['entry-1'], jobTitle: 'Founder' };
  device.setState({ contacts: { 'entry-1': contact } });
  await editText('jobTitle', 'Partner');

  const { preview } = await pressAction('addContact');

  expect(preview.changes).toMatchObject([
    { field: 'jobTitle', removed: [{ value: 'Founder' }], added: [{ value: 'Partner' }] },
  ]);
});

describe('with a contact that has the same phone number', () => {
  test('the action lists the changes before it writes', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    const { preview } = await pressAction('addContact');

    expect(preview.changes).toMatchObject([
      {
        field: 'company',
        removed: [{ value: 'Oldfield & Co' }],
        added: [{ value: 'Fernhill Studio' }],
      },
      { field: 'emails', removed: [], added: [{ value: 'maya.lind@example.com' }] },
    ]);
    expect(device.getState().contacts).toEqual({ existing: EXISTING_CONTACT });
  });

  test('a merge writes the listed changes', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    await pressAction('addContact', MERGE_CHOICE);

    expect(device.getState().contacts.existing).toEqual({
      ...EXISTING_CONTACT,
      company: 'Fernhill Studio',
      emails: [...EXISTING_CONTACT.emails, toContactEntry('maya.lind@example.com')],
    });
  });

  test('a merge leaves a skipped field as it is', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    await pressAction('addContact', { ...MERGE_CHOICE, skippedFields: ['company'] });

    expect(device.getState().contacts.existing.company).toBe('Oldfield & Co');
  });

  test('a merge without changes does not report an update', async () => {
    const { pressAction } = await startCardWithExistingContact({ company: null, emails: [] });

    expect(await pressAction('addContact', MERGE_CHOICE)).toMatchObject({
      message: 'Nothing in the contact needed to change.',
      effect: 'contactUnchanged',
    });
  });

  test('a later edit does not remove a number that the contact had before', async () => {
    const { pressAction, editText, device } = await startCardWithExistingContact();
    await pressAction('addContact', MERGE_CHOICE);
    await editText('phones', '202 555 0199', FIRST_ENTRY);

    await pressAction('addContact');

    expect(device.getState().contacts.existing.phones).toMatchObject([
      { value: '+1 202-555-0142' },
      { value: '202 555 0199' },
    ]);
  });

  test('adding a new contact leaves that one unchanged', async () => {
    const { pressAction, device } = await startCardWithExistingContact();

    await pressAction('addContact', { type: 'addNew' });

    expect(device.getState().contacts).toMatchObject({
      existing: EXISTING_CONTACT,
      'entry-1': { familyName: 'Lindqvist' },
    });
  });
});
