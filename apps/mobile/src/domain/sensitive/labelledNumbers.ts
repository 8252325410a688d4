/** Removes the numbers that the photo itself identifies as something other than a card's. */
import type { TextLine } from '@/api/generated';
import { normalizeSearchText } from '../searchText';
import { doBoxesIntersect } from './cardRegions';
import { nouns, suffixes } from './keywords/numberLabels.json';

const NOUN = normalizeSearchText(nouns.join('|'));
const SUFFIX = normalizeSearchText(suffixes.join('|'));
const LABEL = `(?<![a-z])(?:${NOUN})[ .-]{0,2}(?:${SUFFIX})?[ .:#]{0,4}`;
/** The country and the check digits, which a recognizer may return as a line of their own. */
const IBAN_PREFIX = '\\b[a-z]{2}\\d\\d';
const IBAN = `${IBAN_PREFIX} [a-z\\d]{4}(?: \\d{4}){2,}`;
const LABELLED_NUMBER = new RegExp(`${IBAN}|${LABEL}\\d[\\d -]*`, 'g');
const LABEL_LINE = new RegExp(`(?:${LABEL}|^(?:iban:? ?)?${IBAN_PREFIX})$`);
const NUMBER_LINE = /^\d[\d -]{3,}$/;
const MAX_LABEL_LENGTH = 50;
/** A label's greatest distance above its number, in heights of the number. */
const MAX_LABEL_GAP_RATIO = 1.5;

/** True if `label` is directly above `number`, or to its left in the same row. */
function isLabelOf(label: TextLine, number: TextLine): boolean {
  const { x, y, width, height } = number.boundingBox;
  const gap = height * MAX_LABEL_GAP_RATIO;
  const areaAbove = { x, y: y - gap, width, height: gap };
  const areaLeft = { x: 0, y: y + height / 2, width: x, height: 0 };
  return [areaAbove, areaLeft].some((area) => doBoxesIntersect(area, label.boundingBox));
}

export function removeLabelledNumbers(lines: TextLine[]): TextLine[] {
  const labels = lines.filter(
    ({ text }) => text.length <= MAX_LABEL_LENGTH && LABEL_LINE.test(text),
  );
  return lines.map((line, index) => {
    const hasLabelLine =
      NUMBER_LINE.test(line.text) &&
      labels.some((label) => label === lines[index - 1] || isLabelOf(label, line));
    return { ...line, text: hasLabelLine ? '' : line.text.replace(LABELLED_NUMBER, '') };
  });
}
