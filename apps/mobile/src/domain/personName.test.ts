import * as fc from 'fast-check';

import { formatPersonName, splitPersonName } from './personName';

test.each([
  ['Dr. Lotte van den Akker DDS', ['Dr.', 'Lotte', 'van den Akker', 'DDS']],
  ['Mary Anne Okafor', ['', 'Mary Anne', 'Okafor', '']],
  ['Okafor, Nia', ['', 'Nia', 'Okafor', '']],
  ['Okafor, Dr. Nia, MBA', ['Dr.', 'Nia', 'Okafor', 'MBA']],
  ['García López, María', ['', 'María', 'García López', '']],
  ['VAN DIJK, JAN', ['', 'JAN', 'VAN DIJK', '']],
  ['Nia Okafor, Ph.D.', ['', 'Nia', 'Okafor', 'Ph.D.']],
  ['Laura Bennett, PharmD', ['', 'Laura', 'Bennett', 'PharmD']],
  ['Tom Reyes Jr.', ['', 'Tom', 'Reyes', 'Jr.']],
  ['Tom Reyes, Jr., CEng MICE', ['', 'Tom', 'Reyes', 'Jr., CEng MICE']],
  ['Jane Smith, JD, P.E.', ['', 'Jane', 'Smith', 'JD, P.E.']],
  ['João da Silva', ['', 'João', 'da Silva', '']],
  ['Prof. Dr. med. Hans Müller', ['Prof. Dr. med.', 'Hans', 'Müller', '']],
  ['Dipl.-Ing. Eva Brandt', ['Dipl.-Ing.', 'Eva', 'Brandt', '']],
  ['Med Ali Trabelsi', ['', 'Med Ali', 'Trabelsi', '']],
  ['Lin Ma', ['', 'Lin', 'Ma', '']],
  ['Zoë', ['', 'Zoë', '', '']],
  ['山田 太郎', ['', '太郎', '山田', '']],
  ['', ['', '', '', '']],
])('%j has the parts %j', (fullName, [prefix, givenName, familyName, suffix]) => {
  expect(splitPersonName(fullName)).toEqual({ prefix, givenName, familyName, suffix });
});

test('no token of a name is lost or repeated', () => {
  const token = fc.constantFrom('Dr.', 'med.', 'Med', 'Nia', 'van', 'Jr.', 'JD', '山田', ',');
  const listTokens = (text) => (text.match(/[^\s,]+/g) ?? []).sort();

  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const parts = Object.values(splitPersonName(tokens.join(' ')));

      expect(listTokens(parts.join(' '))).toEqual(listTokens(tokens.join(' ')));
    }),
  );
});

test.each(['Dr. Laura Bennett, PharmD', '山田 太郎'])('%j is formatted as it was typed', (name) => {
  expect(formatPersonName(splitPersonName(name))).toBe(name);
});
