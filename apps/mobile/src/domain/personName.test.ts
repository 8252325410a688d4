import { splitPersonName } from './personName';

test.each([
  ['Dr. Lotte van den Akker DDS', 'Lotte', 'van den Akker'],
  ['Mary Anne Okafor', 'Mary Anne', 'Okafor'],
  ['Okafor, Nia', 'Nia', 'Okafor'],
  ['Nia Okafor, Ph.D.', 'Nia', 'Okafor'],
  ['João da Silva', 'João', 'da Silva'],
  ['Jane Smith, JD, P.E.', 'Jane', 'Smith'],
  ['Dr. med. Hans Müller', 'Hans', 'Müller'],
  ['Lin Ma', 'Lin', 'Ma'],
  ['Zoë', 'Zoë', ''],
  ['山田 太郎', '太郎', '山田'],
  ['', '', ''],
])('%j has the given name %j and the family name %j', (fullName, givenName, familyName) => {
  expect(splitPersonName(fullName)).toEqual({ givenName, familyName });
});
