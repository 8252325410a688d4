/**
 * Groups printed lines into the blocks that are translated as a whole, since the second line of
 * "DO NOT / USE THE LIFT" alone says the opposite. A block keeps its line breaks: the server knows
 * from the words which of them end a statement.
 */
import type { TextLine } from '@/api/generated';
import {
  getEnclosingBox,
  hasHorizontalOverlap,
  projectRegion,
  type Rectangle,
  type Size,
} from '../imageGeometry';
import { estimateTilt, removeTilt } from './pageTilt';
import { estimateTextWidth, isVerticalLine, type PrintedText } from './textMetrics';

const MAX_LINE_PITCH_EMS = 2.1;
const MAX_SIZE_RATIO = 1.4;
const SENTENCE_END_PATTERN = /[.!?。！？]$/;
const PRICE_PATTERN = /([€$£¥￥]\s?[\d.,]*\d|\d\s?[€$£円元]|\d[.,](\d\d|-))$/;
/** A single amount may be a fine or a fee in a sentence. */
const MIN_MENU_PRICE_COUNT = 2;
const LIST_MARKER_PATTERN = /^([-–•*·]|\d+[.)])\s/;

export type TextBlock = PrintedText & { isVertical: boolean };

/** The boxes of `blocks` are those in the image once it is rotated to undo `tiltDegrees`. */
export type Page = { size: Size; tiltDegrees: number; blocks: TextBlock[] };

type Line = TextBlock & {
  /** `box`, rotated for a vertical line so that the next column lies below it. */
  readingBox: Rectangle;
  emSize: number;
};

function measureLine({ text, box }: PrintedText): Line {
  const isVertical = text.length > 1 && isVerticalLine(box);
  const readingBox = isVertical
    ? { x: box.y, y: -box.x - box.width, width: box.height, height: box.width }
    : box;
  // Letter spacing inflates the width, and a line without descenders has a low box.
  const { width, height } = readingBox;
  const emSize = Math.min(Math.max(width / estimateTextWidth(text), 0.85 * height), 1.5 * height);
  return { text, box, isVertical, readingBox, emSize };
}

function getCenterY({ readingBox }: Line): number {
  return readingBox.y + readingBox.height / 2;
}

function isDirectlyBelow(upper: Line, lower: Line): boolean {
  const pitchEms = (getCenterY(lower) - getCenterY(upper)) / Math.max(upper.emSize, lower.emSize);
  const sharesColumn = hasHorizontalOverlap(upper.readingBox, lower.readingBox);
  return upper.isVertical === lower.isVertical && sharesColumn && pitchEms <= MAX_LINE_PITCH_EMS;
}

function continuesBlock(block: Line[], lower: Line): boolean {
  const upper = block.at(-1);
  if (!upper || !isDirectlyBelow(upper, lower)) return false;
  // A heading such as "Prohibited:" governs each item below it.
  if (block.some(({ text }) => text.endsWith(':'))) return true;
  if (SENTENCE_END_PATTERN.test(upper.text) || LIST_MARKER_PATTERN.test(lower.text)) return false;

  const sizeRatio = Math.max(upper.emSize / lower.emSize, lower.emSize / upper.emSize);
  // A sign often prints its "NO" or "VERBOTEN" larger than the rest.
  const hasSingleWord = [upper, lower].some(({ text }) => !text.includes(' '));
  return sizeRatio <= MAX_SIZE_RATIO || hasSingleWord || /^\p{Ll}/u.test(lower.text);
}

function groupLines(lines: Line[]): Line[][] {
  const prices = lines.filter(({ text }) => PRICE_PATTERN.test(text));
  const hasPrice = (line: Line): boolean =>
    prices.length >= MIN_MENU_PRICE_COUNT &&
    prices.some((price) => Math.abs(getCenterY(price) - getCenterY(line)) < 0.6 * line.emSize);

  const blocks: Line[][] = [];
  // A line with a price is a dish, which no other line continues.
  const openBlocks: Line[][] = [];
  for (const line of [...lines].sort((first, second) => getCenterY(first) - getCenterY(second))) {
    const isDish = hasPrice(line);
    const block = isDish ? undefined : openBlocks.findLast((open) => continuesBlock(open, line));
    if (block) {
      block.push(line);
      continue;
    }
    const newBlock = [line];
    blocks.push(newBlock);
    if (!isDish) openBlocks.push(newBlock);
  }
  return blocks;
}

export function analyzePage(textLines: TextLine[], size: Size): Page {
  const tiltedLines = textLines.map(({ text, boundingBox }) => ({
    text: text.trim(),
    box: projectRegion(boundingBox, { x: 0, y: 0, ...size }),
  }));
  const tiltDegrees = estimateTilt(tiltedLines, size);
  const lines = tiltedLines.map(({ text, box }) =>
    measureLine({ text, box: removeTilt(box, tiltDegrees, size) }),
  );
  const blocks = groupLines(lines).map((block) => ({
    text: block.map(({ text }) => text).join('\n'),
    box: getEnclosingBox(block.map(({ box }) => box)),
    isVertical: block.some(({ isVertical }) => isVertical),
  }));
  return { size, tiltDegrees, blocks };
}

/** Returns a block as one line. Japanese and Chinese need no space at a line break. */
export function unwrapLines(text: string): string {
  return text.replace(/([\u3000-\u9fff])\n/g, '$1').replaceAll('\n', ' ');
}
