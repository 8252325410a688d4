import { selectReading } from './textReading';

function createReading(text: string, confidence = 0.8) {
  return [{ text, confidence, boundingBox: { x: 0, y: 0, width: 1, height: 0.05 } }];
}

test('a Japanese sign gets the reading of the Japanese model', () => {
  const japanese = createReading('ここに入らないでください');
  const readings = [createReading('CCICASTLT'), japanese, createReading('二二仁入', 0.4)];

  expect(selectReading(readings, [])).toBe(japanese);
});

test('dashes that a CJK model reads as characters do not displace the Latin reading', () => {
  const items = 'Crème brûlée 7,50 '.repeat(20);
  const latin = createReading(`${items} ---`);

  expect(selectReading([latin, createReading(`${items} 一一一`)], [])).toBe(latin);
});

test('lines with a low confidence are kept', () => {
  const upright = createReading('Blue Hour Jazz', 0.3);

  expect(selectReading([upright], [createReading('zz ef', 0.3)])).toBe(upright);
});

test('lines are kept if the recognizer reads them in every rotation', () => {
  const upright = createReading('Blue Hour Jazz', 0.5);

  expect(selectReading([upright], [createReading('Blue Hour Jazz', 1)])).toBe(upright);
});

test('the fragments of rotated text are dropped', () => {
  expect(selectReading([createReading('zz ef')], [createReading('Blue Hour Jazz')])).toEqual([]);
});
