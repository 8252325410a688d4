import { separateLines } from './imageGeometry';

test('two stacked lines that overlap are cut at the middle of the overlap', () => {
  const lines = [
    { x: 0, y: 0, width: 100, height: 20 },
    { x: 0, y: 16, width: 80, height: 20 },
  ];

  expect(separateLines(lines)).toEqual([
    { x: 0, y: 0, width: 100, height: 18 },
    { x: 0, y: 18, width: 80, height: 18 },
  ]);
});

test('two lines of one row keep their heights', () => {
  const lines = [
    { x: 0, y: 0, width: 22, height: 20 },
    { x: 20, y: 2, width: 80, height: 20 },
  ];

  expect(separateLines(lines)).toEqual(lines);
});
