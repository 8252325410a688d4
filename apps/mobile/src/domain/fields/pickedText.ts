/** Turns the lines that the user picked on the photo into a value, without labels or currency signs. */
import { parseAmount } from '../money';
import { toWebUrl } from '../webAddress';
import { type FieldId, getFieldDescriptor } from './descriptors';
import { getDraftText } from './drafts';
import { type FieldPath, getTextFormat } from './fieldPath';
import { PRINTED_LABELS } from './printedLabels';
import type { CardSource } from './storedDrafts';

/** Matches "12€50", "1,204.50" and "20 %". */
const NUMBER = String.raw`\d+€\d\d\b|\d(?:[.,'’]?\d)*(?: ?%)?`;
const AMOUNT_PATTERN = new RegExp(String.raw`\b\d{1,3}(?: \d{3})+(?:[.,]\d\d)?\b|${NUMBER}`, 'g');
/** On an item's line a space can follow a quantity, so it groups digits only before a decimal comma. */
const ITEM_AMOUNT_PATTERN = new RegExp(String.raw`\b\d{1,3}(?: \d{3})+,\d\d\b|${NUMBER}`, 'g');
const PHONE_PATTERN = /\(?\+? ?\(?\d[\d ().\u2010-\u2015-]{4,}\d/;
const EXTENSION_PATTERN =
  /^[\s,(]*(?:ext(?:ension|n)?|x|dw|durchwahl|poste|int|ramal|доб|内線|内线|分機|내선)[.: ]*(\d{1,6})\b/i;
const AREA_CODE_SLASH_PATTERN = /(?<=^\D*(?:\+\d+ )?[\d()]{2,7}) ?\/ ?/;
const EMAIL_PATTERN = /[\p{L}\p{N}._%+'-]+ ?@ ?[\p{L}\p{N}.-]*[\p{L}\p{N}]/u;
const EMAIL_LABEL_PATTERN = /^(?:e-?mail|e)\.(?= )|^e-?mail[.-]/i;
/** Up to three words and a colon that is not part of a URL's scheme. */
const ANY_LABEL_PATTERN = /^\p{L}[\p{L}.()/-]*(?: [\p{L}.()/-]+){0,2} ?[:：](?!\/\/)\s*/u;

/** Removes a label of `fieldId` that is the whole line, or that `separator` follows. */
function removeLabel(line: string, fieldId: FieldId, separator = '[:：]'): string {
  const labels = PRINTED_LABELS[fieldId];
  if (!labels) return line;
  return line.replace(
    new RegExp(`^(?:${labels})\\.?(?: ?\\([^)]*\\))?\\s*(?:${separator}|$)\\s*`, 'i'),
    '',
  );
}

/** Prefers the last number with decimals, since a quantity or a code may follow the amount. */
function findAmount(lines: string[], pattern: RegExp, currency: string): string {
  const text = lines.join('\n').normalize('NFKC');
  const numbers = (text.match(pattern) ?? []).filter((number) => !number.endsWith('%'));
  const number = numbers.findLast((candidate) => /[.,]\d\d$/.test(candidate)) ?? numbers.at(-1);
  return number ? (parseAmount(number, currency).value ?? number) : '';
}

function findPhoneNumber(line: string): string {
  const text = line.replace(AREA_CODE_SLASH_PATTERN, ' ');
  const match = PHONE_PATTERN.exec(text);
  if (!match) return '';
  const number = match[0].trim();
  const extension = EXTENSION_PATTERN.exec(text.slice(match.index + match[0].length))?.[1];
  return extension ? `${number} ext. ${extension}` : number;
}

/** An address that wraps onto a second line breaks beside one of its punctuation marks. */
function joinWrappedAddress(lines: string[]): string {
  return lines
    .join('\n')
    .normalize('NFKC')
    .replace(/(?<=[@./-])\n|\n(?=[@./])/g, '');
}

function findEmailAddress(lines: string[]): string {
  const text = joinWrappedAddress(lines.map((line) => line.replace(EMAIL_LABEL_PATTERN, '')));
  return EMAIL_PATTERN.exec(text)?.[0].replaceAll(' ', '') ?? '';
}

function findWebAddress(lines: string[]): string {
  const tokens = joinWrappedAddress(lines)
    .replace(ANY_LABEL_PATTERN, '')
    .split(/[.,;]*(?:[\s|]+|$)/);
  return tokens.find(toWebUrl) ?? '';
}

/** Returns the index of the only line that has a value after a label of `fieldId`, or null. */
export function findLabelledLine(fieldId: FieldId, lines: string[]): number | null {
  const [index, ...otherIndices] = lines.flatMap((line, lineIndex) =>
    removeLabel(line, fieldId, '[:：\\s]') === line ? [] : lineIndex,
  );
  if (index === undefined || otherIndices.length > 0) return null;
  // Without a colon, the label may be the first word of a sentence: "Contact us".
  const line = lines[index] ?? '';
  return [line, ''].includes(removeLabel(line, fieldId)) ? null : index;
}

/** `lines` are in the order in which they were picked. Returns "" if they hold no such value. */
export function getPickedText(source: CardSource, path: FieldPath, lines: string[]): string {
  const { fieldId } = path;
  const text = lines.join(' ').normalize('NFKC');
  const joinLines = (getValue: (line: string) => string, separator: string): string =>
    lines.map(getValue).filter(Boolean).join(separator);

  switch (getTextFormat(path)) {
    case 'amount': {
      const pattern = path.cell ? ITEM_AMOUNT_PATTERN : AMOUNT_PATTERN;
      return findAmount(lines, pattern, getDraftText(source, { fieldId: 'currency' }));
    }
    case 'phone':
      return findPhoneNumber(text);
    case 'extension':
      return text.match(/\d+/g)?.at(-1) ?? '';
    case 'email':
      return findEmailAddress(lines);
    case 'url':
      return findWebAddress(lines);
    case 'markdown':
      return lines.join('\n');
    case 'password':
      // A password can contain a colon, so only a known label is removed.
      return joinLines((line) => removeLabel(line, fieldId, '[:：\\s]'), '');
    case 'code':
    case 'reference':
    case 'ssid':
      return joinLines(
        (line) =>
          ANY_LABEL_PATTERN.test(line)
            ? line.replace(ANY_LABEL_PATTERN, '')
            : removeLabel(line, fieldId, '[#\\s]'),
        ' ',
      );
    default:
      // In prose, other words before a colon belong to the value: "Adults: take 1 tablet".
      return getFieldDescriptor(fieldId).rowAction === 'directions'
        ? joinLines((line) => removeLabel(line, fieldId).replace(/,$/, ''), ', ')
        : joinLines((line) => removeLabel(line, fieldId), ' ');
  }
}
