import { getPaperSize, paginateSections, wrapText } from './pagination';

const createBlock = (content) => ({ height: 10, content });
const createSection = (header, ...rows) => ({
  header: createBlock(header),
  rows: rows.map(createBlock),
});

test.each([
  ['Casa Limone e Mare', ['Casa', 'Limone e', 'Mare']],
  ['株式会社はるかぜ', ['株式会社は', 'るかぜ']],
  ['one\n\ntwo', ['one', 'two']],
  ['', []],
])('%j wraps at five ems', (text, expectedLines) => {
  expect(wrapText(text, 5)).toEqual(expectedLines);
});

test('a header is repeated on the next page', () => {
  const pages = paginateSections([createSection('A', 'a1', 'a2', 'a3')], 30);

  expect(pages).toEqual([
    ['A', 'a1', 'a2'],
    ['A', 'a3'],
  ]);
});

test('a header moves to the page of its first row', () => {
  const pages = paginateSections([createSection('A', 'a1'), createSection('B', 'b1')], 30);

  expect(pages).toEqual([
    ['A', 'a1'],
    ['B', 'b1'],
  ]);
});

test.each([
  ['US', 612],
  ['JP', 595],
])('paper in %s is %d points wide', (regionCode, expectedWidth) => {
  expect(getPaperSize(regionCode).width).toBe(expectedWidth);
});
