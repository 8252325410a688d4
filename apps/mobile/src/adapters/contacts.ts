import { Contact, ContactField, type CreateContactRecord, type NewAddress } from 'expo-contacts';
import { Linking, Platform } from 'react-native';

import type { ContactDetails, ContactLists, ContactTexts } from '@/domain/contact';
import { i18n } from '@/i18n/i18n';
import type { Contacts } from '@/services/nativeApps';
import { catchNotFound } from './nativeErrors';

const ENTRY_LABEL = 'work';
const ANDROID_CONTACTS_URI = 'content://com.android.contacts/contacts';

const SUMMARY_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;
// Without a field list the library also reads the note, which needs an entitlement on iOS.
const DETAIL_FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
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

function toNativeEntries({ phones, emails, websites, addresses }: ContactLists): NativeEntries {
  return {
    phones: phones.map((number) => ({ label: ENTRY_LABEL, number })),
    emails: emails.map((address) => ({ label: ENTRY_LABEL, address })),
    urlAddresses: websites.map((url) => ({ label: ENTRY_LABEL, url })),
    addresses: addresses.map((street) => ({ label: ENTRY_LABEL, street })),
  };
}

function formatAddress({ street, city, region, postcode, country }: NewAddress): string {
  return [street, city, region, postcode, country].filter(Boolean).join(', ');
}

async function readContact(contact: Contact): Promise<ContactDetails> {
  const details = await contact.getDetails(DETAIL_FIELDS);
  return {
    givenName: details.givenName ?? '',
    familyName: details.familyName ?? '',
    company: details.company ?? '',
    jobTitle: details.jobTitle ?? '',
    phones: details.phones.flatMap(({ number }) => number ?? []),
    emails: details.emails.flatMap(({ address }) => address ?? []),
    websites: details.urlAddresses.flatMap(({ url }) => url ?? []),
    addresses: details.addresses.map(formatAddress),
  };
}

// The three functions below write one value at a time. `Contact.update` erases the fields that it
// is not given, and `Contact.patch` the entries. On iOS each call saves the whole contact, so the
// calls must not overlap.

async function setTexts(contact: Contact, texts: Partial<ContactTexts>): Promise<void> {
  if (texts.givenName !== undefined) await contact.setGivenName(texts.givenName || null);
  if (texts.familyName !== undefined) await contact.setFamilyName(texts.familyName || null);
  if (texts.company !== undefined) await contact.setCompany(texts.company || null);
  if (texts.jobTitle !== undefined) await contact.setJobTitle(texts.jobTitle || null);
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
    if (removed.phones.includes(phone.number ?? '')) await contact.deletePhone(phone);
  }
  for (const email of emails) {
    if (removed.emails.includes(email.address ?? '')) await contact.deleteEmail(email);
  }
  for (const urlAddress of urlAddresses) {
    if (removed.websites.includes(urlAddress.url ?? '')) await contact.deleteUrlAddress(urlAddress);
  }
  for (const address of addresses) {
    if (removed.addresses.includes(formatAddress(address))) await contact.deleteAddress(address);
  }
}

export const contacts: Contacts = {
  async listContacts() {
    const allDetails = await Contact.getAllDetails(SUMMARY_FIELDS);
    return allDetails.map(({ id, fullName, phones, emails }) => ({
      id,
      fullName: fullName ?? '',
      phones: phones.flatMap(({ number }) => number ?? []),
      emails: emails.flatMap(({ address }) => address ?? []),
    }));
  },

  getContact: (id) => catchNotFound(readContact(new Contact(id)), 'ERR_CONTACT_NOT_FOUND'),

  async createContact(details) {
    const contact = await Contact.create({
      givenName: details.givenName || undefined,
      familyName: details.familyName || undefined,
      company: details.company || undefined,
      jobTitle: details.jobTitle || undefined,
      ...toNativeEntries(details),
    });
    return contact.id;
  },

  async updateContact(id, { texts, added, removed }) {
    const contact = new Contact(id);
    await setTexts(contact, texts);
    await addEntries(contact, added);
    await deleteEntries(contact, removed);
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
