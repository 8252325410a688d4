import { Contact } from 'expo-contacts';
import { Linking } from 'react-native';

import { createEmptyContact } from '@/domain/contact';
import { createNativeError, describePlatform } from '@dev/testing/nativeModules';
import { contacts } from './contacts';

// jest-expo has no mock of the native Contact class.
jest.mock('expo-contacts', () => {
  globalThis.expo.modules.ExpoContactsNext = { Contact: jest.fn() };
  const Contact = Object.assign(jest.fn(), { create: jest.fn(), getAllDetails: jest.fn() });
  return { ...jest.requireActual('expo-contacts'), Contact };
});

const NO_ENTRIES = { phones: [], emails: [], websites: [], addresses: [] };
const CARD_ENTRIES = {
  phones: ['+1 202-555-0142', '+1 202-555-0177'],
  emails: ['lotte@example.com'],
  websites: ['akker.example.com'],
  addresses: ['18 Alder Lane, Oakland'],
};
const STORED_DETAILS = {
  givenName: 'Nia',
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

/** Mocks `new Contact()`. Returns the list that records each write as [method, argument]. */
function mockStoredContact() {
  const writes = [];
  const nativeContact = { getDetails: async () => STORED_DETAILS };
  const methodNames = [
    ...['GivenName', 'FamilyName', 'Company', 'JobTitle'].map((name) => `set${name}`),
    ...['Phone', 'Email', 'UrlAddress', 'Address'].flatMap((name) => [
      `add${name}`,
      `delete${name}`,
    ]),
  ];
  for (const name of methodNames) {
    nativeContact[name] = async (argument) => writes.push([name, argument]);
  }
  Contact.mockImplementation(() => nativeContact);
  return writes;
}

beforeEach(() => {
  jest.clearAllMocks();
  Contact.create.mockResolvedValue({ id: '7' });
});

test('createContact writes every detail of the card', async () => {
  const texts = {
    givenName: 'Lotte',
    familyName: 'van den Akker',
    company: 'Akker Dental',
    jobTitle: 'Dentist',
  };

  const id = await contacts.createContact({ ...texts, ...CARD_ENTRIES });

  expect(Contact.create).toHaveBeenCalledWith({
    ...texts,
    phones: [
      { label: 'work', number: '+1 202-555-0142' },
      { label: 'work', number: '+1 202-555-0177' },
    ],
    emails: [{ label: 'work', address: 'lotte@example.com' }],
    urlAddresses: [{ label: 'work', url: 'akker.example.com' }],
    addresses: [{ label: 'work', street: '18 Alder Lane, Oakland' }],
  });
  expect(id).toBe('7');
});

test('createContact omits the texts that the card lacks', async () => {
  await contacts.createContact({ ...createEmptyContact(), company: 'Fernhill' });

  expect(Contact.create).toHaveBeenCalledWith({
    company: 'Fernhill',
    phones: [],
    emails: [],
    urlAddresses: [],
    addresses: [],
  });
});

test('listContacts reads only names, phones and emails', async () => {
  const { phones, emails } = STORED_DETAILS;
  Contact.getAllDetails.mockResolvedValue([{ id: '7', fullName: null, phones, emails }]);

  expect(await contacts.listContacts()).toEqual([
    { id: '7', fullName: '', phones: ['555 0100', '555 0199'], emails: ['nia@example.com'] },
  ]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'phones', 'emails']);
});

test('getContact returns each value as a string', async () => {
  mockStoredContact();

  expect(await contacts.getContact('7')).toEqual({
    givenName: 'Nia',
    familyName: '',
    company: 'Fernhill',
    jobTitle: '',
    phones: ['555 0100', '555 0199'],
    emails: ['nia@example.com'],
    websites: ['example.com'],
    addresses: ['8 Quay St, Cork'],
  });
});

test('getContact returns null for a deleted contact', async () => {
  const getDetails = jest.fn().mockRejectedValue(createNativeError('ERR_CONTACT_NOT_FOUND'));
  Contact.mockImplementation(() => ({ getDetails }));

  expect(await contacts.getContact('7')).toBeNull();
});

test('updateContact sets only the changed texts, and clears an empty one', async () => {
  const writes = mockStoredContact();
  const texts = { familyName: 'Okafor', company: '' };

  await contacts.updateContact('7', { texts, added: NO_ENTRIES, removed: NO_ENTRIES });

  expect(Contact).toHaveBeenCalledWith('7');
  expect(writes).toEqual([
    ['setFamilyName', 'Okafor'],
    ['setCompany', null],
  ]);
});

test('updateContact adds entries without touching the stored ones', async () => {
  const writes = mockStoredContact();

  await contacts.updateContact('7', { texts: {}, added: CARD_ENTRIES, removed: NO_ENTRIES });

  expect(writes).toEqual([
    ['addPhone', { label: 'work', number: '+1 202-555-0142' }],
    ['addPhone', { label: 'work', number: '+1 202-555-0177' }],
    ['addEmail', { label: 'work', address: 'lotte@example.com' }],
    ['addUrlAddress', { label: 'work', url: 'akker.example.com' }],
    ['addAddress', { label: 'work', street: '18 Alder Lane, Oakland' }],
  ]);
});

test('updateContact deletes only the removed entries', async () => {
  const writes = mockStoredContact();
  const removed = {
    phones: ['555 0199'],
    emails: ['nia@example.com'],
    websites: ['example.com'],
    addresses: ['8 Quay St, Cork'],
  };

  await contacts.updateContact('7', { texts: {}, added: NO_ENTRIES, removed });

  expect(writes).toEqual([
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
