import type { Capture } from '@/domain/capture';
import {
  type ContactDetails,
  EMPTY_CONTACT,
  removeRepeatedEntries,
  toContactEntry,
  toPhoneEntry,
} from '@/domain/contact';
import { type ContactMatch, findContactMatch } from '@/domain/contactMatch';
import {
  type ContactField,
  getOwnDetails,
  hasMergeConflict,
  listContactChanges,
  type MergeBase,
  mergeContact,
} from '@/domain/contactMerge';
import { getCardFields } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { getDatePart } from '@/domain/localTime';
import { findNameInOtherScript } from '@/domain/pages/cardPages';
import { formatPersonName, splitPersonName } from '@/domain/personName';
import { i18n } from '@/i18n/i18n';
import type { Contacts } from '@/services/nativeApps';
import type { ActionDefinition, WriteRequest, WriteResult } from './actionDefinition';

// The output of this action is the `ownDetails` of its next merge.
type ContactRequest = WriteRequest<ContactDetails, ContactDetails>;
type ContactResult = WriteResult<ContactDetails>;

type MergePlan = {
  contactId: string;
  base: MergeBase;
  before: ContactDetails;
  after: ContactDetails;
};

/** Returns null for a card that has nothing to identify a contact by. */
export function readContact(capture: Capture): ContactDetails | null {
  const { name, company, title, website, address, ...fields } = getCardFields(capture);
  const { phoneDetails, emails = [] } = fields;
  if (!phoneDetails || !(name ?? company ?? phoneDetails[0] ?? emails[0])) return null;
  const nickname = name && findNameInOtherScript(capture, name);
  return {
    ...splitPersonName(name ?? ''),
    company: company ?? '',
    jobTitle: title ?? '',
    ...removeRepeatedEntries({
      phones: phoneDetails.map(toPhoneEntry),
      emails: emails.map((email) => toContactEntry(email)),
      websites: website ? [toContactEntry(website)] : [],
      addresses: address ? [toContactEntry(address)] : [],
      nicknames: nickname ? [{ value: nickname, label: '' }] : [],
      meetings: capture.tag ? [{ value: capture.tag, label: getDatePart(capture.capturedAt) }] : [],
    }),
  };
}

async function planMerge(
  contacts: Contacts,
  contactId: string,
  { input, previous }: ContactRequest,
  skippedFields?: ContactField[],
): Promise<MergePlan> {
  const before = await contacts.getContact(contactId);
  if (!before) throw new Error('the contact was deleted before it could be updated');
  // A record can be older than some of a contact's lists.
  const base = {
    card: { ...EMPTY_CONTACT, ...previous?.input },
    ownDetails: { ...EMPTY_CONTACT, ...previous?.output },
  };
  return { contactId, base, before, after: mergeContact(before, input, base, skippedFields) };
}

async function applyMerge(contacts: Contacts, plan: MergePlan): Promise<ContactResult> {
  const { contactId, base, before, after } = plan;
  const hasChanges = listContactChanges(before, after).length > 0;
  if (hasChanges) await contacts.updateContact(contactId, before, after);
  return {
    status: 'written',
    message: i18n.t(`actions.addContact.${hasChanges ? 'updated' : 'unchanged'}`),
    effect: hasChanges ? 'contactUpdated' : 'contactUnchanged',
    targetId: contactId,
    output: getOwnDetails(before, after, base),
  };
}

/** Without `match`, the contact is the one that this card was written to before. */
function requestReview(
  { contactId, before, after }: MergePlan,
  match?: ContactMatch,
): ContactResult {
  const name =
    formatPersonName(before) || before.company || i18n.t('actions.addContact.unnamedContact');
  const changes = listContactChanges(before, after);
  return {
    status: 'needsMergeReview',
    message: i18n.t(`actions.addContact.reasons.${match?.sharedValue ?? 'conflict'}`, { name }),
    preview: { contactId, changes, hasDifferentName: match?.hasDifferentName ?? false },
  };
}

async function createContact(contacts: Contacts, card: ContactDetails): Promise<ContactResult> {
  const targetId = await contacts.createContact(card);
  const message = i18n.t('actions.addContact.created');
  return { status: 'written', message, targetId, output: card };
}

export const addContactAction: ActionDefinition<ContactDetails, ContactDetails> = {
  readInput(capture) {
    const input = readContact(capture);
    if (input) return { input };
    return { missingFieldId: hasField(capture.kind, 'phones') ? 'name' : 'phones' };
  },

  getPermission: () => 'contacts',

  hasEntry: async ({ services }, id) => (await services.contacts.getContact(id)) !== null,

  async writeEntry({ services: { contacts } }, request) {
    const { input, previous, duplicateChoice } = request;
    if (duplicateChoice?.type === 'addNew') return createContact(contacts, input);
    if (duplicateChoice) {
      const { contactId, skippedFields } = duplicateChoice;
      return applyMerge(contacts, await planMerge(contacts, contactId, request, skippedFields));
    }

    if (previous) {
      const plan = await planMerge(contacts, previous.targetId, request);
      const needsReview = hasMergeConflict(plan.before, plan.after, plan.base);
      return needsReview ? requestReview(plan) : applyMerge(contacts, plan);
    }

    const match = findContactMatch(await contacts.listContacts(), input);
    if (!match) return createContact(contacts, input);
    return requestReview(await planMerge(contacts, match.contactId, request), match);
  },
};
