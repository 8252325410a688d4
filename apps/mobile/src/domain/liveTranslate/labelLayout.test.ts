import * as fc from 'fast-check';

import { layOutLabels } from './labelLayout';

const VIEW_SIZE = { width: 400, height: 800 };

/** The box is in pixels of the frame. */
function createLine(text, target, [x, y, width, height]) {
  return { text, target, box: { x, y, width, height }, isVertical: height > 2 * width };
}

function layOutLines(blocks, frameSize = VIEW_SIZE, angles = {}) {
  return layOutLabels(
    { frameSize, blocks, rotationDegrees: 0, tiltDegrees: 0, ...angles },
    VIEW_SIZE,
  );
}

function getOverlapArea(first, second) {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

test('a label covers its printed line', () => {
  const { labels } = layOutLines([createLine('Torta al limone', 'Lemon cake', [50, 300, 140, 20])]);

  const lineBox = { x: 50, y: 300, width: 140, height: 20 };
  expect(getOverlapArea(labels[0].bounds, lineBox)).toBeCloseTo(2800);
});

test('a label follows its line when the preview crops the sides of the frame', () => {
  const line = createLine('Uscita', 'Exit', [300, 800, 240, 32]);

  const { labels } = layOutLines([line], { width: 1200, height: 1600 });

  expect(labels[0].bounds).toMatchObject({ x: 44, width: 132 });
});

test('a line outside the cropped preview gets no label', () => {
  const line = createLine('Uscita', 'Exit', [12, 800, 144, 32]);

  const layout = layOutLines([line], { width: 1200, height: 1600 });

  expect(layout).toMatchObject({ labels: [], omittedCount: 0 });
});

test('the labels of a tilted landscape frame lie in a layer that is rotated by both angles', () => {
  const line = createLine('Uscita', 'Exit', [1200, 400, 240, 32]);

  const layout = layOutLines(
    [line],
    { width: 1600, height: 800 },
    { rotationDegrees: -90, tiltDegrees: 4 },
  );

  expect(layout).toMatchObject({
    size: { width: 800, height: 400 },
    rotationDegrees: -86,
    labels: [{ bounds: { x: 594 } }],
  });
});

test('a long translation leaves the price beside it visible', () => {
  const { labels } = layOutLines([
    createLine('親子丼', 'Chicken and egg rice bowl', [40, 300, 72, 24]),
    createLine('900', null, [200, 300, 50, 24]),
  ]);

  expect(labels[0].bounds.x + labels[0].bounds.width).toBeLessThan(200);
});

test('adjacent columns of vertical text each get a vertical label', () => {
  const { labels } = layOutLines([
    createLine('焼き鳥定食', 'Grilled chicken set', [200, 200, 26, 130]),
    createLine('天ぷらそば', 'Tempura soba', [160, 200, 26, 130]),
  ]);

  expect(labels.map(({ isVertical }) => isVertical)).toEqual([true, true]);
});

test('translations of print that is too dense are counted as omitted', () => {
  const lines = [300, 306, 312].map((y) => createLine('Uscita', 'Exit', [50, y, 30, 5]));

  expect(layOutLines(lines).omittedCount).toBe(3);
});

describe('for any lines', () => {
  const text = fc.string({ minLength: 1, maxLength: 60, size: 'max' });
  const box = fc.tuple(
    fc.nat(400),
    fc.nat(800),
    fc.integer({ min: 5, max: 400 }),
    fc.integer({ min: 5, max: 90 }),
  );
  const line = fc.tuple(text, text, box).map((parameters) => createLine(...parameters));
  const labelLists = fc
    .array(line, { maxLength: 30, size: 'max' })
    .map((lines) => layOutLines(lines).labels);

  test('no label hides another', () => {
    const hasNoOverlaps = (labels) =>
      labels.every((label) =>
        labels.every(
          (other) => other === label || getOverlapArea(label.bounds, other.bounds) === 0,
        ),
      );

    fc.assert(fc.property(labelLists, hasNoOverlaps));
  });

  test('no horizontal label extends beyond the sides of the view', () => {
    const isInsideView = ({ bounds, isVertical }) =>
      isVertical || (bounds.x >= 0 && bounds.x + bounds.width <= 400.001);

    fc.assert(fc.property(labelLists, (labels) => labels.every(isInsideView)));
  });
});
