import ICAL from 'ical.js';

import type { ContactDetails, ContactEntry } from './contact';
import { formatPersonName } from './personName';
import { toWebUrl } from './webAddress';

/** A property as in RFC 7095: its name, parameters, value type and value. */
type Property = [string, Record<string, string>, string, string | string[]];

function getParameters({ label }: ContactEntry): Record<string, string> {
  return { type: label === 'mobile' ? 'CELL' : label.toUpperCase() };
}

/** Formats version 3.0, which the contacts apps of both platforms import. */
export function formatVCard(contact: ContactDetails, note: string): string {
  const { prefix, givenName, familyName, suffix, company, jobTitle } = contact;
  const { phones, emails, websites, addresses, nicknames } = contact;
  const properties: Property[] = [
    ['version', {}, 'text', '3.0'],
    ['n', {}, 'text', [familyName, givenName, '', prefix, suffix]],
    ['fn', {}, 'text', formatPersonName(contact) || company],
  ];
  for (const { value } of nicknames) properties.push(['nickname', {}, 'text', value]);
  if (company) properties.push(['org', {}, 'text', [company]]);
  if (jobTitle) properties.push(['title', {}, 'text', jobTitle]);
  for (const phone of phones) {
    properties.push(['tel', getParameters(phone), 'phone-number', phone.value]);
  }
  for (const email of emails) properties.push(['email', getParameters(email), 'text', email.value]);
  for (const { value } of websites) properties.push(['url', {}, 'uri', toWebUrl(value) ?? value]);
  for (const address of addresses) {
    // The third of the seven components is the street.
    const components = ['', '', address.value, '', '', '', ''];
    properties.push(['adr', getParameters(address), 'text', components]);
  }
  if (note) properties.push(['note', {}, 'text', note]);
  return ICAL.stringify(['vcard', properties, []]);
}
