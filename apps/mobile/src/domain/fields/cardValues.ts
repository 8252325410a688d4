/** A card's normalized, validated values: what actions, chat and search work with. */
import type {
  BillFields,
  BoardingPassFields,
  BookingFields,
  BusinessCardFields,
  LabelFields,
  MedicineFields,
  MenuItem,
  PhoneDetails,
  ReceiptFields,
  ReceiptItem,
  ScheduleFields,
  WifiFields,
} from '@/api/generated';
import { zPhoneLabel } from '@/api/generated/zod.gen';
import { getEntryError, listScheduleEvents } from '../checklist/scheduleEntries';
import { getKindDefinition, getKindDescriptors, hasField } from '../kinds/kindDefinitions';
import type { ParseResult } from '../parseResult';
import { splitPhoneExtension } from '../phoneNumber';
import { parseTimeZone } from '../timeZones';
import {
  type ColumnName,
  type FieldDescriptor,
  type FieldId,
  getFieldDescriptor,
} from './descriptors';
import { getDraftText, getListEntries, isSwitchOn, listFieldPaths } from './drafts';
import { isEndBeforeStart } from './eventTimes';
import { type Cell, type FieldPath, getTextFormat } from './fieldPath';
import type { CardSource } from './storedDrafts';
import { parseText } from './textFormats';

/** The API's `fields` object of any kind. Only the keys of the card's own kind are present. */
export type CardFields = Partial<
  BusinessCardFields &
    Omit<ReceiptFields, 'items'> &
    BillFields &
    BoardingPassFields &
    BookingFields &
    MedicineFields &
    ScheduleFields &
    WifiFields &
    LabelFields & { items: Partial<ReceiptItem & MenuItem>[] }
>;

/** Ignores an edit that is left from a kind that had the field. */
function getOwnFieldText(source: CardSource, fieldId: FieldId): string {
  return hasField(source.kind, fieldId) ? getDraftText(source, { fieldId }) : '';
}

function isPasswordOnOpenNetwork(source: CardSource, password: string): boolean {
  return password.trim() !== '' && getDraftText(source, { fieldId: 'security' }) === 'nopass';
}

/** An extension that is typed after a number fills the entry's empty extension. */
function getPhoneCellText(source: CardSource, { entryKey, column }: Cell): string {
  const values = getListEntries(source, 'phones').find(({ key }) => key === entryKey)?.values ?? {};
  if (values.extension) return values[column] ?? '';
  const { number, extension } = splitPhoneExtension(values.value ?? '');
  return { ...values, value: number, extension }[column] ?? '';
}

export function parseValue(source: CardSource, path: FieldPath): ParseResult {
  const { fieldId, cell } = path;
  const text =
    fieldId === 'phones' && cell ? getPhoneCellText(source, cell) : getDraftText(source, path);
  if (fieldId === 'end' && isEndBeforeStart(source, text)) return { error: 'endBeforeStart' };
  const entryError = fieldId === 'events' && cell && getEntryError(source, cell);
  if (entryError) return { error: entryError };
  if (fieldId === 'password' && isPasswordOnOpenNetwork(source, text)) {
    return { error: 'passwordOnOpenNetwork' };
  }
  if (getFieldDescriptor(path.fieldId).type === 'timeZone') return parseTimeZone(text);
  const format = getTextFormat(path);
  return format ? parseText(format, text, getOwnFieldText(source, 'currency')) : { value: text };
}

/** Returns the normalized value at `path`, or the text as it was typed if it is invalid. */
export function getDisplayValue(source: CardSource, path: FieldPath): string {
  return parseValue(source, path).value ?? getDraftText(source, path);
}

export function getCardTitle(source: CardSource): string {
  const { fieldIds, fallbackTitleFieldId } = getKindDefinition(source.kind);
  const title = getDisplayValue(source, { fieldId: fieldIds[0] });
  if (title || !fallbackTitleFieldId) return title;
  return getDisplayValue(source, { fieldId: fallbackTitleFieldId });
}

export function findInvalidPath(source: CardSource): FieldPath | undefined {
  return listFieldPaths(source).find((path) => parseValue(source, path).error);
}

function getFieldValue(source: CardSource, descriptor: FieldDescriptor): unknown {
  const fieldId = descriptor.id;
  const getCellValue = (entryKey: string, column: ColumnName): string | null =>
    parseValue(source, { fieldId, cell: { entryKey, column } }).value || null;

  switch (descriptor.type) {
    case 'switch':
      return isSwitchOn(source, fieldId);
    case 'list':
    case 'phoneList':
      return getListEntries(source, fieldId).flatMap(({ key }) => getCellValue(key, 'value') ?? []);
    case 'eventList':
      return listScheduleEvents(source);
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

/** Returns null if the number of the entry `entryKey` is empty or invalid. */
export function getPhoneDetails(source: CardSource, entryKey: string): PhoneDetails | null {
  const getCellValue = (column: ColumnName): string | null =>
    parseValue(source, { fieldId: 'phones', cell: { entryKey, column } }).value || null;
  const number = getCellValue('value');
  if (!number) return null;
  const label = zPhoneLabel.safeParse(getCellValue('label')).data ?? null;
  return { number, label, extension: getCellValue('extension') };
}

/**
 * An empty or invalid value is null, and is left out of a list.
 * `phoneDetails` has one entry for each of `phones`, in the same order.
 */
export function getCardFields(source: CardSource): CardFields {
  const fields: CardFields = Object.fromEntries(
    getKindDescriptors(source.kind).map((descriptor) => [
      descriptor.apiName,
      getFieldValue(source, descriptor),
    ]),
  );
  if (!hasField(source.kind, 'phones')) return fields;
  const phoneDetails = getListEntries(source, 'phones').flatMap(
    ({ key }) => getPhoneDetails(source, key) ?? [],
  );
  return { ...fields, phoneDetails };
}
