import {
  type ContactDetails,
  createEmptyContact,
  findDuplicateContact,
  planContactMerge,
} from '@/domain/contact';
import { getCardFields } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { splitPersonName } from '@/domain/personName';
import { i18n } from '@/i18n/i18n';
import type { Contacts } from '@/services/nativeApps';
import type { ActionDefinition, WriteResult } from './actionDefinition';

async function mergeIntoContact(
  contacts: Contacts,
  contactId: string,
  card: ContactDetails,
  previouslyAdded: ContactDetails = createEmptyContact(),
): Promise<WriteResult<ContactDetails>> {
  const contact = await contacts.getContact(contactId);
  if (!contact) throw new Error('the contact was deleted before it could be updated');
  const { changes, addedDetails } = planContactMerge(contact, card, previouslyAdded);
  await contacts.updateContact(contactId, changes);
  const message = i18n.t('actions.addContact.updated');
  return { status: 'written', message, targetId: contactId, addedInput: addedDetails };
}

export const addContactAction: ActionDefinition<ContactDetails> = {
  validatedFieldIds: ['phones', 'emails', 'website'],

  readInput(capture) {
    const { name, company, title, website, address, ...fields } = getCardFields(capture);
    const { phones = [], emails = [] } = fields;
    const isIdentifiable = Boolean(name ?? company ?? phones[0] ?? emails[0]);
    if (!hasField(capture.kind, 'phones') || !isIdentifiable) return { missingFieldId: 'name' };
    return {
      input: {
        ...splitPersonName(name ?? ''),
        company: company ?? '',
        jobTitle: title ?? '',
        phones: [...new Set(phones)],
        emails: [...new Set(emails)],
        websites: website ? [website] : [],
        addresses: address ? [address] : [],
      },
    };
  },

  getPermission: () => 'contacts',

  hasEntry: async ({ services }, id) => (await services.contacts.getContact(id)) !== null,

  async writeEntry({ services: { contacts } }, { input, previous, duplicateChoice }) {
    if (previous) return mergeIntoContact(contacts, previous.targetId, input, previous.addedInput);

    if (duplicateChoice !== 'addNew') {
      const duplicate = findDuplicateContact(await contacts.listContacts(), input);
      if (duplicate && duplicateChoice === 'merge') {
        return mergeIntoContact(contacts, duplicate.id, input);
      }
      if (duplicate) {
        const name = duplicate.fullName || i18n.t('actions.addContact.unnamedContact');
        return { status: 'duplicate', message: i18n.t('actions.addContact.duplicate', { name }) };
      }
    }

    const targetId = await contacts.createContact(input);
    const message = i18n.t('actions.addContact.created');
    return { status: 'written', message, targetId, addedInput: input };
  },
};
