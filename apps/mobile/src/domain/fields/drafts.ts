/** Reads a card's values as the user sees them: the edits laid over the extracted fields. */
import type { Capture } from '../capture';
import { getKindDescriptors, hasField } from '../kinds/kindDefinitions';
import { addWallClockDuration, getDatePart, getWallClockDurationMs } from '../localTime';
import { type FieldDraft, type FieldId, getFieldDescriptor, type ListEntry } from './descriptors';
import type { FieldPath } from './fieldPath';

export type CardSource = Pick<Capture, 'kind' | 'fields' | 'edits'>;

type ExtractedEntry = string | Record<string, string | null>;
type ExtractedFields = Partial<Record<string, string | boolean | null | ExtractedEntry[]>>;

/** The fields that the API never leaves null, for a card that is filled in by hand. */
const DEFAULT_DRAFTS: Partial<Record<FieldId, string>> = { category: 'other', security: 'WPA' };
const ALL_DAY_REMINDER_TIME = '09:00:00';

function toListEntry(entry: ExtractedEntry, index: number): ListEntry {
  const cells = Object.entries(typeof entry === 'string' ? { value: entry } : entry);
  return {
    key: String(index),
    values: Object.fromEntries(cells.map(([column, text]) => [column, text ?? ''])),
  };
}

/** A capture that release 1.0.0 stored has no `phoneDetails`. */
function listExtractedPhones({ fields }: CardSource): ExtractedEntry[] {
  const { phones = [], phoneDetails = [] } = fields && 'phones' in fields ? fields : {};
  return phones.map((value) => {
    const details = phoneDetails.find(({ number }) => number === value);
    return { value, label: details?.label ?? null, extension: details?.extension ?? null };
  });
}

function getExtractedDraft(source: CardSource, fieldId: FieldId): FieldDraft | undefined {
  const { type, apiName } = getFieldDescriptor(fieldId);
  const extractedFields: ExtractedFields = source.fields ?? {};
  const extracted = type === 'phoneList' ? listExtractedPhones(source) : extractedFields[apiName];
  return Array.isArray(extracted)
    ? extracted.map(toListEntry)
    : (extracted ?? DEFAULT_DRAFTS[fieldId]);
}

function getDraft(source: CardSource, fieldId: FieldId): FieldDraft | undefined {
  return source.edits[fieldId] ?? getExtractedDraft(source, fieldId);
}

function getStoredText(source: CardSource, fieldId: FieldId): string {
  const draft = getDraft(source, fieldId);
  return typeof draft === 'string' ? draft : '';
}

export function isSwitchOn(source: CardSource, fieldId: FieldId): boolean {
  return getDraft(source, fieldId) === true;
}

export function hasTimeOfDay(source: CardSource, fieldId: FieldId): boolean {
  if (fieldId === 'start' || fieldId === 'end') return !isSwitchOn(source, 'allDay');
  return getFieldDescriptor(fieldId).type === 'dateTime';
}

export function getListEntries(source: CardSource, fieldId: FieldId): ListEntry[] {
  const draft = getDraft(source, fieldId);
  return Array.isArray(draft) ? draft : [];
}

/** A printed end keeps its distance from the start when the start is edited. */
function getDefaultEnd(source: CardSource): string {
  const unedited = { ...source, edits: {} };
  const printedStart = getStoredText(unedited, 'start');
  const printedEnd = getStoredText(unedited, 'end');
  const start = getStoredText(source, 'start');
  if (!printedStart || !printedEnd || !start) return printedEnd;
  return addWallClockDuration(start, getWallClockDurationMs(printedStart, printedEnd));
}

function getDefaultDueAt(source: CardSource): string {
  const start = hasField(source.kind, 'start') ? getStoredText(source, 'start') : '';
  const isAllDay = start !== '' && isSwitchOn(source, 'allDay');
  return isAllDay ? `${getDatePart(start)}T${ALL_DAY_REMINDER_TIME}` : start;
}

/** A typed password shows that a network which was read as open is not. */
function getDefaultSecurity(source: CardSource): string {
  const security = getStoredText(source, 'security');
  return security === 'nopass' && getStoredText(source, 'password').trim() ? 'WPA' : security;
}

export function getDraftText(source: CardSource, { fieldId, cell }: FieldPath): string {
  if (cell) {
    const entry = getListEntries(source, fieldId).find(({ key }) => key === cell.entryKey);
    return entry?.values[cell.column] ?? '';
  }
  if (fieldId === 'end' && source.edits.end === undefined) return getDefaultEnd(source);
  if (fieldId === 'dueAt' && source.edits.dueAt === undefined) return getDefaultDueAt(source);
  if (fieldId === 'security' && !source.edits.security) return getDefaultSecurity(source);
  return getStoredText(source, fieldId);
}

/** Returns the path of every value of the card's kind, in display order. */
export function listFieldPaths(source: CardSource): FieldPath[] {
  return getKindDescriptors(source.kind).flatMap((descriptor): FieldPath[] => {
    const fieldId = descriptor.id;
    if (!('columns' in descriptor)) return [{ fieldId }];
    return getListEntries(source, fieldId).flatMap(({ key }) =>
      descriptor.columns.map(({ name }) => ({ fieldId, cell: { entryKey: key, column: name } })),
    );
  });
}
