import { analyzePage, unwrapLines } from './textBlocks';

const SIZE = { width: 1000, height: 1000 };

/** Returns the line as a recognizer reports it on a page that is tilted about its center. */
function createLine([text, x, y, width, height], tiltDegrees = 0) {
  const radians = (tiltDegrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  const [offsetX, offsetY] = [x + width / 2 - 500, y + height / 2 - 500];
  const boxWidth = width * cos + height * Math.abs(sin);
  const boxHeight = height * cos + width * Math.abs(sin);
  const boundingBox = {
    x: (500 + offsetX * cos - offsetY * sin - boxWidth / 2) / 1000,
    y: (500 + offsetX * sin + offsetY * cos - boxHeight / 2) / 1000,
    width: boxWidth / 1000,
    height: boxHeight / 1000,
  };
  return { text, boundingBox };
}

function listBlockTexts(...rows) {
  const lines = rows.map((row) => createLine(row));
  return analyzePage(lines, SIZE).blocks.map(({ text }) => text);
}

test('wrapped lines form one block', () => {
  expect(
    listBlockTexts(
      ['INTERDIT', 380, 300, 240, 34],
      ['DE NOURRIR', 340, 378, 320, 32],
      ['LES CANARDS', 320, 456, 360, 32],
    ),
  ).toEqual(['INTERDIT\nDE NOURRIR\nLES CANARDS']);
});

test('a single large word belongs to the smaller line below it', () => {
  expect(
    listBlockTexts(['NO', 400, 200, 200, 110], ['USAR EL ASCENSOR', 300, 350, 400, 30]),
  ).toEqual(['NO\nUSAR EL ASCENSOR']);
});

test('columns of Japanese are joined from right to left', () => {
  expect(
    listBlockTexts(['ないでください', 440, 200, 40, 280], ['芝生に入ら', 500, 200, 40, 200]),
  ).toEqual(['芝生に入ら\nないでください']);
});

test('a full stop ends a block', () => {
  expect(
    listBlockTexts(
      ['Heute geschlossen.', 100, 100, 300, 28],
      ['Morgen geöffnet', 100, 140, 260, 28],
    ),
  ).toHaveLength(2);
});

test('each dish with a price is a block of its own', () => {
  expect(
    listBlockTexts(
      ['Zuppa di pesce', 100, 100, 240, 28],
      ['9,50', 700, 100, 60, 28],
      ['Torta di mele', 100, 140, 220, 28],
      ['5,00', 700, 140, 60, 28],
    ),
  ).toEqual(['Zuppa di pesce', '9,50', 'Torta di mele', '5,00']);
});

test('a single amount does not end a block', () => {
  expect(
    listBlockTexts(['No se admiten', 100, 100, 230, 28], ['billetes de 200 €', 100, 140, 260, 28]),
  ).toHaveLength(1);
});

describe.each([-8, 0, 3.5])('on a page tilted by %d degrees', (tiltDegrees) => {
  const lines = [
    ['Zuppa di pesce', 200, 300, 240, 28],
    ['Insalata di mare con patate', 200, 420, 430, 28],
    ['Torta di mele', 200, 540, 220, 28],
  ].map((row) => createLine(row, tiltDegrees));

  test('the tilt is recovered', () => {
    expect(analyzePage(lines, SIZE).tiltDegrees).toBe(tiltDegrees);
  });

  test('a block has the height of its print', () => {
    expect(analyzePage(lines, SIZE).blocks[1].box.height).toBeCloseTo(28);
  });
});

test.each([
  ['Ne pas\ntoucher', 'Ne pas toucher'],
  ['入ら\nないで', '入らないで'],
])('%j is unwrapped to %j', (text, expected) => {
  expect(unwrapLines(text)).toBe(expected);
});
