import { createCard } from '@dev/testing/createCard';
import { findLabelledLine, getPickedText } from './pickedText';

const FIRST_ENTRY = { entryKey: '0', column: 'value' };

function pickLines(fieldId, lines, cell) {
  return getPickedText(createCard('receipt'), { fieldId, cell }, lines);
}

test.each([
  [['TOTALE EUR 23,40'], '23.40'],
  [['Total', '$1,204.50'], '1204.50'],
  [['IVA 10% 2,13'], '2.13'],
  [['VAT 3.90 (20.00 %)'], '3.90'],
  [['2 Cappuccino 7,00 1'], '7.00'],
  [['Summe: 1 204,50 €'], '1204.50'],
  [['ИТОГ =1 338.90'], '1338.90'],
  [['Celkem 1 249 Kč'], '1249.00'],
  [['Articles 3', '125.00'], '125.00'],
  [['Formule midi 12€50'], '12.50'],
  [['Thank you'], ''],
])('the amount in %j is "%s"', (lines, expectedText) => {
  expect(pickLines('total', lines)).toBe(expectedText);
});

test("a quantity is not part of an item's amount", () => {
  const cell = { entryKey: '0', column: 'amount' };

  expect(pickLines('items', ['Desk lamp 2 125.00'], cell)).toBe('125.00');
});

test.each([
  ['Office 202 555 0101 x204', '202 555 0101 ext. 204'],
  ['Tél. 01 99 00 12 34 (poste 12)', '01 99 00 12 34 ext. 12'],
  ['T 202 555 0101 Fax 202 555 0102', '202 555 0101'],
  ['Tel: +1 (202) 555-0142', '+1 (202) 555-0142'],
  ['M. 07700 900123', '07700 900123'],
  ['Telefon 030/23125 456', '030 23125 456'],
  ['202 555 0101 / 202 555 0102', '202 555 0101'],
  ['電話：０３－５５５５－０１４２', '03-5555-0142'],
])('the phone number in "%s" is "%s"', (line, expectedText) => {
  expect(pickLines('phones', [line], FIRST_ENTRY)).toBe(expectedText);
});

test.each([[['E-mail: ines@example.com.']], [['E ines@example.com']], [['ines@', 'example.com']]])(
  'the email address is found in %j',
  (lines) => {
    expect(pickLines('emails', lines, FIRST_ENTRY)).toBe('ines@example.com');
  },
);

test.each([
  ['website', ['Web:www.example.com | ines@example.com'], 'www.example.com'],
  ['website', ['https://example.com/shop'], 'https://example.com/shop'],
  ['name', ['Name: Inés Carvalho'], 'Inés Carvalho'],
  ['seat', ['SEAT 17C'], '17C'],
  ['seat', ['SEAT', '17C'], '17C'],
  ['ssid', ['Wi-Fi: Harbour Guest'], 'Harbour Guest'],
  ['password', ['Key (WPA2): tide-pool'], 'tide-pool'],
  ['password', ['Wi-Fi password tide:pool 7'], 'tide:pool 7'],
])('the %s in %j has no label', (fieldId, lines, expectedText) => {
  expect(pickLines(fieldId, lines)).toBe(expectedText);
});

test.each([
  ['title', 'Night Tide: The Return'],
  ['instructions', 'Adults: take 1 tablet'],
  ['company', 'Company of Potters'],
  ['password', 'tide:pool7'],
])('the %s "%s" is kept whole', (fieldId, line) => {
  expect(pickLines(fieldId, [line])).toBe(line);
});

test('the lines of an address are joined with commas in the order picked', () => {
  const lines = ['Address: 42 Kiln Yard,', 'Oakland, CA 94607'];

  expect(pickLines('address', lines)).toBe('42 Kiln Yard, Oakland, CA 94607');
});

test.each([
  ['ssid', ['NetBox 7200', 'SSID: Harbour', 'Password: tide-92'], 1],
  ['ssid', ['SSID: Harbour', 'SSID: Harbour-5G'], null],
  ['password', ['Password: admin', 'WLAN-Schlüssel 4471 0032'], null],
  ['password', ['Password:', 'tide-92'], null],
  ['name', ['Contact us today'], null],
])('the labelled line of the %s in %j is %s', (fieldId, lines, expectedIndex) => {
  expect(findLabelledLine(fieldId, lines)).toBe(expectedIndex);
});
