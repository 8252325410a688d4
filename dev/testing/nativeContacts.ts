/** A mock of expo-contacts' native Contact class, which jest-expo does not provide. */

const TEXT_NAMES = [
  'Prefix',
  'GivenName',
  'MiddleName',
  'FamilyName',
  'Suffix',
  'Company',
  'JobTitle',
  'Nickname',
  'Note',
];
const ENTRY_NAMES = ['Phone', 'Email', 'UrlAddress', 'Address', 'Date', 'ExtraName'];
const WRITE_METHOD_NAMES = [
  ...TEXT_NAMES.map((name) => `set${name}`),
  ...ENTRY_NAMES.flatMap((name) => [`add${name}`, `delete${name}`]),
];

/** The factory for `jest.mock('expo-contacts')`. */
export function createContactsModuleMock() {
  globalThis.expo.modules.ExpoContactsNext = { Contact: jest.fn() };
  const Contact = Object.assign(jest.fn(), { create: jest.fn(), getAllDetails: jest.fn() });
  return { ...jest.requireActual('expo-contacts'), Contact };
}

/** Makes `details` the phone's only contact. Returns a list of each write as [method, argument]. */
export function mockStoredContact(details) {
  const { Contact } = jest.requireMock('expo-contacts');
  const storedDetails = {
    id: '7',
    phones: [],
    emails: [],
    urlAddresses: [],
    addresses: [],
    ...details,
  };
  const writes = [];
  const nativeContact = {
    getDetails: async () => storedDetails,
    getDates: async () => storedDetails.dates ?? [],
    getNickname: async () => storedDetails.nickname ?? null,
    getExtraNames: async () => storedDetails.extraNames ?? [],
    getNote: async () => storedDetails.note ?? null,
  };
  for (const name of WRITE_METHOD_NAMES) {
    nativeContact[name] = async (argument) => {
      writes.push([name, argument]);
      return true;
    };
  }
  Contact.mockImplementation(() => nativeContact);
  Contact.getAllDetails.mockResolvedValue([storedDetails]);
  return writes;
}
