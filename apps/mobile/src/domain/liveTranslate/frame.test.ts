import { classifyFrame, isTextStable, listTranslatableTexts } from './frame';

const PORTRAIT_SIZE = { width: 900, height: 1600 };

/** The lines are far apart, so each is a block of its own. */
function createFrame(texts, confidence = 0.9) {
  const lines = texts.map((text, index) => ({
    text,
    confidence,
    boundingBox: { x: 0.1, y: 0.1 * (index + 1), width: 0.5, height: 0.03 },
  }));
  return classifyFrame(PORTRAIT_SIZE, lines, []);
}

test('prices, rules and repeated lines are not sent for translation', () => {
  const frame = createFrame(['Dolci', '€ 6,00', '—_', 'Dolci', '鮭', 'Выход']);

  expect(listTranslatableTexts(frame)).toEqual(['Dolci', '鮭', 'Выход']);
});

test('a frame with only low-confidence fragments is empty', () => {
  expect(createFrame(['ee', 'nN'], 0.1)).toEqual({ type: 'empty' });
});

test.each([
  { previousText: 'Risotto ai funghi', text: 'Risotto ai funqhi', expected: true },
  { previousText: '本日のおすすめ', text: '本目のおすすめ', expected: true },
  { previousText: 'Risotto ai funghi', text: 'Torta al limone', expected: false },
])(
  'the stability of $text after $previousText is $expected',
  ({ previousText, text, expected }) => {
    expect(isTextStable(createFrame([previousText]), createFrame([text]))).toBe(expected);
  },
);
