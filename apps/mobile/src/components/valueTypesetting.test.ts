import { typesetValue } from './valueTypesetting';

test('an email that fits in a line is unchanged', () => {
  expect(typesetValue('maya@example.com', 22)).toEqual({
    text: 'maya@example.com',
    variant: 'bodyStrong',
  });
});

test('an email that exceeds a line is smaller, and wraps before its separators', () => {
  expect(typesetValue('maya@fernhillstudio.example', 22)).toEqual({
    text: 'maya\u200B@fernhillstudio\u200B.example',
    variant: 'chip',
  });
});

test('Japanese text keeps its size, since it wraps at any character', () => {
  expect(typesetValue('株式会社はるかぜ国際総合デザイン研究所', 12).variant).toBe('bodyStrong');
});

test('long notes are in the regular weight', () => {
  expect(typesetValue('Doors open at seven. '.repeat(6), 22).variant).toBe('longBody');
});
