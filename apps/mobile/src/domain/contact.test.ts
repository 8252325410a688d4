import { createEmptyContact, findDuplicateContact } from './contact';

test.each([
  [{ phones: ['+1 202-555-0142'] }, { phones: ['202 555 0142'] }, true],
  [{ phones: ['020 7946 0018'] }, { phones: ['+44 20 7946 0018'] }, true],
  [{ phones: ['0044 20 7946 0018'] }, { phones: ['+44 20 7946 0018'] }, true],
  [{ emails: ['Maya@Example.com'] }, { emails: ['maya@example.com'] }, true],
  [{ phones: ['+1 202-555-0142'] }, { phones: ['+1 415-555-0142'] }, false],
  [{ phones: ['0142'] }, { phones: ['555 0142'] }, false],
])('a contact with %j duplicates a card with %j: %s', (contactValues, cardValues, expected) => {
  const contact = { id: 'existing', fullName: '', phones: [], emails: [], ...contactValues };

  const duplicate = findDuplicateContact([contact], { ...createEmptyContact(), ...cardValues });

  expect(duplicate === contact).toBe(expected);
});
