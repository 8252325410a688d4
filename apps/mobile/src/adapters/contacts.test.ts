import { Contact } from 'expo-contacts';
import { Linking } from 'react-native';

import { EMPTY_CONTACT, toContactEntry } from '@/domain/contact';
import { mockStoredContact } from '@dev/testing/nativeContacts';
import { createNativeError, describePlatform } from '@dev/testing/nativeModules';
import { contacts } from './contacts';

jest.mock('expo-contacts', () =>
  jest.requireActual('@dev/testing/nativeContacts').createContactsModuleMock(),
);

const STORED_DETAILS = {
  givenName: 'Nia',
  middleName: 'Adaeze',
  familyName: null,
  company: 'Fernhill',
  jobTitle: null,
  phones: [
    { id: 'p1', label: 'home', number: '555 0100' },
    { id: 'p2', label: 'work', number: '555 0199' },
  ],
  emails: [{ id: 'e1', address: 'nia@example.com' }],
  urlAddresses: [{ id: 'u1', url: 'example.com' }],
  addresses: [{ id: 'a1', street: '8 Quay St', city: 'Cork', region: '', postcode: null }],
};
const STORED_CONTACT = {
  ...EMPTY_CONTACT,
  givenName: 'Nia Adaeze',
  company: 'Fernhill',
  phones: [
    { value: '555 0100', label: 'home' },
    { value: '555 0199', label: 'work' },
  ],
  emails: [{ value: 'nia@example.com', label: '' }],
  websites: [{ value: 'example.com', label: '' }],
  addresses: [{ value: '8 Quay St, Cork', label: '' }],
};

/** Returns the native writes that `changes` to the stored contact cause. */
async function updateStoredContact(changes) {
  const writes = mockStoredContact(STORED_DETAILS);
  await contacts.updateContact('7', STORED_CONTACT, { ...STORED_CONTACT, ...changes });
  return writes;
}

beforeEach(() => {
  jest.clearAllMocks();
  Contact.create.mockResolvedValue({ id: '7' });
});

test('createContact omits the texts that the card lacks', async () => {
  await contacts.createContact({ ...EMPTY_CONTACT, company: 'Fernhill' });

  expect(Contact.create).toHaveBeenCalledWith({
    company: 'Fernhill',
    phones: [],
    emails: [],
    urlAddresses: [],
    addresses: [],
  });
});

test('listContacts reads only what identifies a contact', async () => {
  mockStoredContact(STORED_DETAILS);
  const { company, phones, emails } = STORED_CONTACT;

  expect(await contacts.listContacts()).toEqual([
    { id: '7', fullName: '', company, phones, emails },
  ]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones', 'emails']);
});

test('getContact returns each value as a string', async () => {
  mockStoredContact(STORED_DETAILS);

  expect(await contacts.getContact('7')).toEqual(STORED_CONTACT);
});

test('getContact returns null for a deleted contact', async () => {
  const getDetails = jest.fn().mockRejectedValue(createNativeError('ERR_CONTACT_NOT_FOUND'));
  Contact.mockImplementation(() => ({ getDetails }));

  expect(await contacts.getContact('7')).toBeNull();
});

test('updateContact sets only the changed texts, and clears an empty one', async () => {
  const writes = await updateStoredContact({ prefix: 'Dr.', familyName: 'Okafor', company: '' });

  expect(Contact).toHaveBeenCalledWith('7');
  expect(writes).toEqual([
    ['setPrefix', 'Dr.'],
    ['setFamilyName', 'Okafor'],
    ['setCompany', null],
  ]);
});

test('a new given name also replaces the middle name', async () => {
  expect(await updateStoredContact({ givenName: 'Nia Ada' })).toEqual([
    ['setGivenName', 'Nia Ada'],
    ['setMiddleName', null],
  ]);
});

test('updateContact rejects if the phone updates no row', async () => {
  Contact.mockImplementation(() => ({ setCompany: async () => false }));

  const update = contacts.updateContact('7', STORED_CONTACT, {
    ...STORED_CONTACT,
    company: 'Moss',
  });

  await expect(update).rejects.toThrow('setCompany updated no row');
});

test('updateContact adds the new entries, then deletes only the removed ones', async () => {
  const writes = await updateStoredContact({
    phones: [STORED_CONTACT.phones[0], toContactEntry('555 0199', 'mobile')],
    emails: [toContactEntry('nia@akker.example')],
    websites: [toContactEntry('akker.example')],
    addresses: [toContactEntry('18 Alder Lane')],
  });

  expect(writes).toEqual([
    ['addPhone', { label: 'mobile', number: '555 0199' }],
    ['addEmail', { label: 'work', address: 'nia@akker.example' }],
    ['addUrlAddress', { label: 'work', url: 'akker.example' }],
    ['addAddress', { label: 'work', street: '18 Alder Lane' }],
    ['deletePhone', STORED_DETAILS.phones[1]],
    ['deleteEmail', STORED_DETAILS.emails[0]],
    ['deleteUrlAddress', STORED_DETAILS.urlAddresses[0]],
    ['deleteAddress', STORED_DETAILS.addresses[0]],
  ]);
});

describePlatform('ios', () => {
  test("openContact shows the system's contact card with a Done button", async () => {
    const editWithForm = jest.fn();
    Contact.mockImplementation(() => ({ editWithForm }));

    await contacts.openContact('7');

    expect(Contact).toHaveBeenCalledWith('7');
    expect(editWithForm).toHaveBeenCalledWith({ cancelButtonTitle: 'Done' });
  });
});

describePlatform('android', () => {
  test('openContact opens the contact in the contacts app', async () => {
    await contacts.openContact('7');

    expect(Linking.openURL).toHaveBeenCalledWith('content://com.android.contacts/contacts/7');
  });
});
