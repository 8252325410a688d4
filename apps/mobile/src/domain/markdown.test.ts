import { listPlainLines, parseMarkdown, toPlainText } from './markdown';

const createSpans = (text) => [{ text, isBold: false }];

test.each([
  ['## Goal', { type: 'heading', spans: createSpans('Goal') }],
  ['- Milk', { type: 'listItem', spans: createSpans('Milk'), number: null, detail: '' }],
  ['• Milk', { type: 'listItem', spans: createSpans('Milk'), number: null, detail: '' }],
  ['2) Stir', { type: 'listItem', spans: createSpans('Stir'), number: '2', detail: '' }],
])('%j is parsed as one block', (markdown, expectedBlock) => {
  expect(parseMarkdown(markdown)).toEqual([expectedBlock]);
});

test.each([
  '#1 seller',
  '-5 °C',
  'VISA ****4242',
  'Casa_Limone_5G',
  '2 * 3 * 4',
  '<b>x</b>',
  '2027. A good year',
])('%j stays literal text', (text) => {
  expect(parseMarkdown(text)).toEqual([{ type: 'paragraph', spans: createSpans(text) }]);
});

test('double asterisks mark bold text', () => {
  expect(parseMarkdown('Due **Friday** noon')[0].spans).toEqual([
    { text: 'Due ', isBold: false },
    { text: 'Friday', isBold: true },
    { text: ' noon', isBold: false },
  ]);
});

test('an indented line is the detail of the list item above it', () => {
  expect(parseMarkdown('- Lemon cake\r\n  Torta al limone')).toMatchObject([
    { detail: 'Torta al limone' },
  ]);
});

test('a blank line separates paragraphs, and a line break does not', () => {
  const blocks = parseMarkdown('Dear Maya,\n \nThe garden reopens\non 6 March.');

  expect(blocks.map(({ followsBlankLine }) => followsBlankLine)).toEqual([
    undefined,
    true,
    undefined,
  ]);
});

test('plain lines have no markers and no blank lines', () => {
  expect(listPlainLines('# Plan\n\n- **Fri:** samples')).toEqual(['Plan', 'Fri: samples']);
});

test('plain text keeps blank lines and bullets', () => {
  expect(toPlainText('# Plan\n\n- **Fri:** samples')).toBe('Plan\n\n• Fri: samples');
});
