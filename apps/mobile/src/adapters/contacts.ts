import {
  Contact,
  ContactField,
  type CreateContactRecord,
  type NewAddress,
  type NewEmail,
  type NewPhone,
  type NewUrlAddress,
} from 'expo-contacts';
import { Linking, Platform } from 'react-native';

import {
  CONTACT_TEXT_KEYS,
  type ContactDetails,
  type ContactEntry,
  type ContactLists,
  type ContactTextKey,
  includesEntry,
  subtractLists,
} from '@/domain/contact';
import { i18n } from '@/i18n/i18n';
import type { Contacts } from '@/services/nativeApps';
import { getMeetingStore } from './contactMeetings';
import { getNicknameStore } from './contactNicknames';
import { catchErrorCode } from './nativeErrors';

const ANDROID_CONTACTS_URI = 'content://com.android.contacts/contacts';

const SUMMARY_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;
// Without a field list the library also reads the note, which needs an entitlement on iOS.
const DETAIL_FIELDS = [
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.URL_ADDRESSES,
  ContactField.ADDRESSES,
] as const;

type NativeEntries = Required<
  Pick<CreateContactRecord, 'phones' | 'emails' | 'urlAddresses' | 'addresses'>
>;

const TEXT_SETTERS = {
  prefix: 'setPrefix',
  givenName: 'setGivenName',
  familyName: 'setFamilyName',
  suffix: 'setSuffix',
  company: 'setCompany',
  jobTitle: 'setJobTitle',
} as const satisfies Record<ContactTextKey, keyof Contact>;

function toNativeEntries({ phones, emails, websites, addresses }: ContactLists): NativeEntries {
  return {
    phones: phones.map(({ label, value }) => ({ label, number: value })),
    emails: emails.map(({ label, value }) => ({ label, address: value })),
    urlAddresses: websites.map(({ label, value }) => ({ label, url: value })),
    addresses: addresses.map(({ label, value }) => ({ label, street: value })),
  };
}

function readPhone({ number, label }: NewPhone): ContactEntry {
  return { value: number ?? '', label: label ?? '' };
}

function readEmail({ address, label }: NewEmail): ContactEntry {
  return { value: address ?? '', label: label ?? '' };
}

function readWebsite({ url, label }: NewUrlAddress): ContactEntry {
  return { value: url ?? '', label: label ?? '' };
}

function readAddress({ street, city, region, postcode, country, label }: NewAddress): ContactEntry {
  const value = [street, city, region, postcode, country].filter(Boolean).join(', ');
  return { value, label: label ?? '' };
}

function listNicknames({ nicknames }: ContactLists): string[] {
  return nicknames.map(({ value }) => value);
}

async function readContact(contact: Contact): Promise<ContactDetails> {
  const details = await contact.getDetails(DETAIL_FIELDS);
  const nicknames = await getNicknameStore().readNicknames(contact);
  return {
    prefix: details.prefix ?? '',
    givenName: [details.givenName, details.middleName].filter(Boolean).join(' '),
    familyName: details.familyName ?? '',
    suffix: details.suffix ?? '',
    company: details.company ?? '',
    jobTitle: details.jobTitle ?? '',
    phones: details.phones.map(readPhone),
    emails: details.emails.map(readEmail),
    websites: details.urlAddresses.map(readWebsite),
    addresses: details.addresses.map(readAddress),
    nicknames: nicknames.map((value) => ({ value, label: '' })),
    meetings: await getMeetingStore().readMeetings(contact),
  };
}

// The three functions below write one value at a time. `Contact.update` erases the fields that it
// is not given, and `Contact.patch` the entries. On iOS each call saves the whole contact, so the
// calls must not overlap.

async function setTexts(
  contact: Contact,
  before: ContactDetails,
  after: ContactDetails,
): Promise<void> {
  for (const key of CONTACT_TEXT_KEYS) {
    if (after[key] === before[key]) continue;
    // Android resolves to false if it updated no row. iOS resolves to nothing, or rejects.
    const isWritten = await contact[TEXT_SETTERS[key]](after[key] || null);
    if (isWritten === false) throw new Error(`${TEXT_SETTERS[key]} updated no row`);
  }
  // `givenName` includes the middle name.
  if (after.givenName !== before.givenName) await contact.setMiddleName(null);
}

async function addEntries(contact: Contact, added: ContactLists): Promise<void> {
  const { phones, emails, urlAddresses, addresses } = toNativeEntries(added);
  for (const phone of phones) await contact.addPhone(phone);
  for (const email of emails) await contact.addEmail(email);
  for (const urlAddress of urlAddresses) await contact.addUrlAddress(urlAddress);
  for (const address of addresses) await contact.addAddress(address);
}

async function deleteEntries(contact: Contact, removed: ContactLists): Promise<void> {
  const { phones, emails, urlAddresses, addresses } = await contact.getDetails(DETAIL_FIELDS);
  for (const phone of phones) {
    if (includesEntry(removed.phones, readPhone(phone))) await contact.deletePhone(phone);
  }
  for (const email of emails) {
    if (includesEntry(removed.emails, readEmail(email))) await contact.deleteEmail(email);
  }
  for (const url of urlAddresses) {
    if (includesEntry(removed.websites, readWebsite(url))) await contact.deleteUrlAddress(url);
  }
  for (const address of addresses) {
    if (includesEntry(removed.addresses, readAddress(address))) {
      await contact.deleteAddress(address);
    }
  }
}

export const contacts: Contacts = {
  async listContacts() {
    const allDetails = await Contact.getAllDetails(SUMMARY_FIELDS);
    return allDetails.map(({ id, fullName, company, phones, emails }) => ({
      id,
      fullName: fullName ?? '',
      company: company ?? '',
      phones: phones.map(readPhone),
      emails: emails.map(readEmail),
    }));
  },

  getContact: (id) => catchErrorCode(readContact(new Contact(id)), 'ERR_CONTACT_NOT_FOUND'),

  async createContact(details) {
    const filledKeys = CONTACT_TEXT_KEYS.filter((key) => details[key] !== '');
    const texts = Object.fromEntries(filledKeys.map((key) => [key, details[key]]));
    const meetings = details.meetings.length > 0 && getMeetingStore().toRecord(details.meetings);
    const nicknames =
      details.nicknames.length > 0 && getNicknameStore().toRecord(listNicknames(details));
    const contact = await Contact.create({
      ...texts,
      ...toNativeEntries(details),
      ...nicknames,
      ...meetings,
    });
    return contact.id;
  },

  async updateContact(id, before, after) {
    const contact = new Contact(id);
    const added = subtractLists(after, before);
    const removed = subtractLists(before, after);
    await setTexts(contact, before, after);
    await addEntries(contact, added);
    await deleteEntries(contact, removed);
    if (added.nicknames.length + removed.nicknames.length > 0) {
      await getNicknameStore().updateNicknames(contact, {
        added: listNicknames(added),
        removed: listNicknames(removed),
      });
    }
    if (added.meetings.length + removed.meetings.length > 0) {
      await getMeetingStore().updateMeetings(contact, {
        added: added.meetings,
        removed: removed.meetings,
      });
    }
  },

  async openContact(id) {
    if (Platform.OS === 'android') {
      await Linking.openURL(`${ANDROID_CONTACTS_URI}/${id}`);
    } else {
      // iOS has no link into Contacts. This shows the system's contact card over the app.
      await new Contact(id).editWithForm({ cancelButtonTitle: i18n.t('common.done') });
    }
  },
};
