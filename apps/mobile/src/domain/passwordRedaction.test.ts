import { createPasswordRedactor } from './passwordRedaction';

function redactText(text, extractedPassword, editedPassword) {
  const fields = { password: extractedPassword };
  const edits = { password: editedPassword };
  return createPasswordRedactor({ kind: 'wifi', fields, edits })(text);
}

test.each([
  { password: 'lago-sole-48', text: 'Key: LAGO - sole-\n48', expected: 'Key: [hidden]' },
  { password: 'a.b*(c)[d]\\+?', text: 'Key a.b*(c)[d]\\+?!', expected: 'Key [hidden]!' },
  { password: 'blue lake 7', text: 'bluelake7, blue lake 7', expected: '[hidden], [hidden]' },
  { password: null, text: 'Open network', expected: 'Open network' },
])('the password $password leaves $expected', ({ password, text, expected }) => {
  expect(redactText(text, password)).toBe(expected);
});

test('an edited password that extends the extracted one is removed whole', () => {
  expect(redactText('lago-sole-48', 'lago-sole', 'lago-sole-48')).toBe('[hidden]');
});

test('a very short password is removed only as a whole word', () => {
  expect(redactText('Is ne the network name?', null, 'ne')).toBe('Is [hidden] the network name?');
});
