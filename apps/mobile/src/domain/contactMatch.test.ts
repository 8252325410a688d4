import { EMPTY_CONTACT, toContactEntry } from './contact';
import { findContactMatch } from './contactMatch';
import { splitPersonName } from './personName';

const OFFICE_PHONE = '+1 202-555-0142';

function createDetails({ name = '', company = '', phone, email }) {
  return {
    ...EMPTY_CONTACT,
    ...splitPersonName(name),
    id: name,
    fullName: name,
    company,
    phones: phone ? [toContactEntry(phone)] : [],
    emails: email ? [toContactEntry(email)] : [],
  };
}

function findMatch(contacts, card) {
  return findContactMatch(contacts.map(createDetails), createDetails(card));
}

test.each([
  [{ phone: OFFICE_PHONE }, { phone: '202 555 0142' }, 'phone'],
  [{ email: 'Maya@Example.com' }, { email: 'maya@example.com' }, 'email'],
  [{ name: 'Inés Carvalho' }, { name: 'Dr. INES M. CARVALHO' }, 'name'],
  [{ name: 'Nia Okafor' }, { name: 'Nia Adaeze Okafor' }, 'name'],
  [{ name: '山田太郎' }, { name: '山田 太郎' }, 'name'],
  [{ company: 'Fernhill Studio' }, { company: 'FERNHILL STUDIO' }, 'name'],
])('the contact %j and the card %j are one person by their %s', (contact, card, sharedValue) => {
  expect(findMatch([contact], card)).toMatchObject({ sharedValue, hasDifferentName: false });
});

test.each([
  [{ name: 'Nia' }, { name: 'Nia Okafor' }],
  [
    { name: 'Anna Weber', company: 'Fernhill' },
    { name: 'Ben Weber', company: 'Fernhill' },
  ],
  [{ name: 'Anna Weber', company: 'Fernhill' }, { company: 'Fernhill' }],
  [{ phone: `${OFFICE_PHONE},12` }, { phone: `${OFFICE_PHONE},14` }],
  [{ email: 'anna@example.com' }, { email: 'ben@example.com' }],
])('the contact %j does not match the card %j', (contact, card) => {
  expect(findMatch([contact], card)).toBeNull();
});

test('a colleague with the same office number has a different name', () => {
  const match = findMatch([{ name: 'Anna Weber', phone: OFFICE_PHONE }], {
    name: 'Ben Ortiz',
    phone: OFFICE_PHONE,
  });

  expect(match.hasDifferentName).toBe(true);
});

test('the contact with the same name is preferred to a colleague', () => {
  const contacts = [{ name: 'Anna Weber', phone: OFFICE_PHONE }, { name: 'Ben Ortiz' }];

  expect(findMatch(contacts, { name: 'Ben Ortiz', phone: OFFICE_PHONE }).contactId).toBe(
    'Ben Ortiz',
  );
});
