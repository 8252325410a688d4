/** A card's normalized, validated values: what actions, chat and search work with. */
import type {
  BoardingPassFields,
  BusinessCardFields,
  LabelFields,
  MedicineFields,
  MenuItem,
  ReceiptFields,
  ReceiptItem,
  WifiFields,
} from '@/api/generated';
import { getDatePart } from '../localTime';
import type { ParseResult } from '../parseResult';
import {
  type ColumnName,
  type FieldDescriptor,
  type FieldId,
  getKindDescriptors,
  getTitleFieldId,
} from './descriptors';
import {
  type CardSource,
  getDraftText,
  getListEntries,
  isSwitchOn,
  listFieldPaths,
} from './drafts';
import { type FieldPath, getTextFormat } from './fieldPath';
import { parseText } from './textFormats';

/** The API's `fields` object of any kind. Only the keys of the card's own kind are present. */
export type CardFields = Partial<
  BusinessCardFields &
    Omit<ReceiptFields, 'items'> &
    BoardingPassFields &
    MedicineFields &
    WifiFields &
    LabelFields & { items: Partial<ReceiptItem & MenuItem>[] }
>;

function isEndBeforeStart(source: CardSource, end: string): boolean {
  const start = getDraftText(source, { fieldId: 'start' });
  if (!start || !end) return false;
  return isSwitchOn(source, 'allDay') ? getDatePart(end) < getDatePart(start) : end < start;
}

export function parseValue(source: CardSource, path: FieldPath): ParseResult {
  const text = getDraftText(source, path);
  if (path.fieldId === 'end' && isEndBeforeStart(source, text)) return { error: 'endBeforeStart' };
  const format = getTextFormat(path);
  return format ? parseText(format, text) : { value: text };
}

/** Returns the normalized value at `path`, or the text as it was typed if it is invalid. */
export function getDisplayValue(source: CardSource, path: FieldPath): string {
  return parseValue(source, path).value ?? getDraftText(source, path);
}

/** A business card without a person's name goes by its company. */
export function getCardTitle(source: CardSource): string {
  const title = getDisplayValue(source, { fieldId: getTitleFieldId(source.kind) });
  if (title || source.kind !== 'businessCard') return title;
  return getDisplayValue(source, { fieldId: 'company' });
}

export function findInvalidPath(
  source: CardSource,
  fieldIds: readonly FieldId[],
): FieldPath | undefined {
  return listFieldPaths(source).find(
    (path) => fieldIds.includes(path.fieldId) && parseValue(source, path).error,
  );
}

function getFieldValue(source: CardSource, descriptor: FieldDescriptor): unknown {
  const fieldId = descriptor.id;
  const getCellValue = (entryKey: string, column: ColumnName): string | null =>
    parseValue(source, { fieldId, cell: { entryKey, column } }).value || null;

  switch (descriptor.type) {
    case 'switch':
      return isSwitchOn(source, fieldId);
    case 'list':
      return getListEntries(source, fieldId).flatMap(({ key }) => getCellValue(key, 'value') ?? []);
    case 'table':
      return getListEntries(source, fieldId)
        .filter(({ key }) => getCellValue(key, 'name'))
        .map(({ key }) =>
          Object.fromEntries(descriptor.columns.map(({ name }) => [name, getCellValue(key, name)])),
        );
    default:
      return parseValue(source, { fieldId }).value || null;
  }
}

/** An empty or invalid value is null, and is left out of a list. */
export function getCardFields(source: CardSource): CardFields {
  return Object.fromEntries(
    getKindDescriptors(source.kind).map((descriptor) => [
      descriptor.apiName,
      getFieldValue(source, descriptor),
    ]),
  );
}
