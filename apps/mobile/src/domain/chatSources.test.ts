import { findQuoteBoxes, listAnswerParts } from './chatSources';

const LINES = [
  'Keep dry. Do not use',
  'for chil-',
  'dren under 12.',
  'Shake well.',
  'Avoid:',
  '• heat',
  '• alcohol',
];
const TEXT_LINES = LINES.map((text, y) => ({ text, boundingBox: { y } }));
const CAPTURE = { recognizedText: LINES.join('\n') };

test.each([
  ['Do not use for children under 12.', [0, 1, 2]],
  ['Shake well.', [3]],
  ['Avoid alcohol', [4, 6]],
  ['Shake well before use.', []],
])('the quote "%s" is on the lines %j', (quote, expected) => {
  expect(findQuoteBoxes(TEXT_LINES, quote).map(({ y }) => y)).toEqual(expected);
});

test('an answer is split at its quote', () => {
  const text = 'The label says:\n\n“Shake well.”\n\nAsk:\n- a pharmacist';

  expect(listAnswerParts(CAPTURE, { text, details: { quotes: ['Shake well.'] } })).toEqual([
    { type: 'markdown', text: 'The label says:' },
    { type: 'quote', text: 'Shake well.' },
    { type: 'markdown', text: 'Ask:\n- a pharmacist' },
  ]);
});

test('a quote that the photo does not print is not attributed to it', () => {
  const message = { text: '“Take two.”', details: { quotes: ['Take two.'] } };

  expect(listAnswerParts(CAPTURE, message)).toEqual([{ type: 'markdown', text: '“Take two.”' }]);
});
