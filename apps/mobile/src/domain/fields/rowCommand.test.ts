import { createCard } from '@dev/testing/createCard';
import { getRowCommand } from './rowCommand';

const FIRST_ENTRY = { entryKey: '0', column: 'value' };

function getTarget(fields, fieldId, cell) {
  return getRowCommand(createCard('businessCard', { fields }), { fieldId, cell })?.target;
}

test('a call dials the extension after a pause', () => {
  const phoneDetails = [{ number: '+1 415-555-0142', label: 'work', extension: '204' }];

  expect(getTarget({ phoneDetails }, 'phones', FIRST_ENTRY)).toBe('tel:+14155550142,204');
});

test('the symbols of an email address stay text in its link', () => {
  const target = getTarget({ emails: ['r&d=lab@example.com'] }, 'emails', FIRST_ENTRY);

  expect(target).toBe('mailto:r%26d%3Dlab@example.com');
});

test('a website opens over https', () => {
  expect(getTarget({}, 'website')).toBe('https://fernhill.example.com');
});

test('a website with another scheme has no button', () => {
  expect(getTarget({ website: 'shortcuts://run.example.com' }, 'website')).toBeUndefined();
});

test("a dialler's service code has no button", () => {
  expect(getTarget({ phones: ['*#06#'] }, 'phones', FIRST_ENTRY)).toBeUndefined();
});
