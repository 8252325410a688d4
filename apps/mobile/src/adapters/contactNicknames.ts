/** Stores nicknames, which both Contacts apps search: as one text on iOS, and as rows on Android. */
import type { Contact, CreateContactRecord, NewExtraName } from 'expo-contacts';
import { Platform } from 'react-native';

type NicknameChanges = { added: string[]; removed: string[] };

type NicknameStore = {
  toRecord: (nicknames: string[]) => Pick<CreateContactRecord, 'nickname' | 'extraNames'>;
  readNicknames: (contact: Contact) => Promise<string[]>;
  /** Keeps every other nickname. */
  updateNicknames: (contact: Contact, changes: NicknameChanges) => Promise<void>;
};

const NICKNAME_SEPARATOR = ' / ';

async function readNicknameParts(contact: Contact): Promise<string[]> {
  const nickname = await contact.getNickname();
  return nickname ? nickname.split(NICKNAME_SEPARATOR) : [];
}

const textStore: NicknameStore = {
  toRecord: (nicknames) => ({ nickname: nicknames.join(NICKNAME_SEPARATOR) }),

  readNicknames: readNicknameParts,

  async updateNicknames(contact, { added, removed }) {
    const keptParts = (await readNicknameParts(contact)).filter((part) => !removed.includes(part));
    await contact.setNickname([...keptParts, ...added].join(NICKNAME_SEPARATOR) || null);
  },
};

function toExtraName(name: string): NewExtraName {
  return { label: 'otherName', name };
}

const rowStore: NicknameStore = {
  toRecord: (nicknames) => ({ extraNames: nicknames.map(toExtraName) }),

  readNicknames: async (contact) =>
    (await contact.getExtraNames()).flatMap(({ name }) => name ?? []),

  async updateNicknames(contact, { added, removed }) {
    for (const name of added) await contact.addExtraName(toExtraName(name));
    for (const extraName of await contact.getExtraNames()) {
      if (removed.includes(extraName.name ?? '')) await contact.deleteExtraName(extraName);
    }
  },
};

export function getNicknameStore(): NicknameStore {
  return Platform.OS === 'android' ? rowStore : textStore;
}
