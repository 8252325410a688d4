/** Reads one field from a capture's `edits` or, failing that, from its extracted `fields`. */
import type { Capture } from '../capture';
import { type FieldDraft, type FieldId, getFieldDescriptor, type ListEntry } from './descriptors';

export type CardSource = Pick<Capture, 'kind' | 'fields' | 'edits'>;
type DraftSource = Pick<Capture, 'fields' | 'edits'>;
type ExtractedEntry = string | Record<string, string | boolean | null>;
type ExtractedFields = Partial<Record<string, string | boolean | null | ExtractedEntry[]>>;

/** The fields that the API never leaves null, for a card that is filled in by hand. */
const DEFAULT_DRAFTS: Partial<Record<FieldId, string>> = {
  bookingType: 'event',
  category: 'other',
  security: 'WPA',
};

/** Every cell is text. A switch is "true" or empty. */
function toListEntry(entry: ExtractedEntry, index: number): ListEntry {
  const cells = Object.entries(typeof entry === 'string' ? { value: entry } : entry);
  return {
    key: String(index),
    values: Object.fromEntries(cells.map(([column, cell]) => [column, cell ? String(cell) : ''])),
  };
}

/** Each cell is read through its list, so converting the list each time would be quadratic. */
const listEntryCache = new WeakMap<ExtractedEntry[], ListEntry[]>();

function toListEntries(extractedEntries: ExtractedEntry[]): ListEntry[] {
  const entries = listEntryCache.get(extractedEntries) ?? extractedEntries.map(toListEntry);
  listEntryCache.set(extractedEntries, entries);
  return entries;
}

/** A capture that release 1.0.0 stored has no `phoneDetails`. */
function listExtractedPhones({ fields }: DraftSource): ExtractedEntry[] {
  const { phones = [], phoneDetails = [] } = fields && 'phones' in fields ? fields : {};
  return phones.map((value) => {
    const details = phoneDetails.find(({ number }) => number === value);
    return { value, label: details?.label ?? null, extension: details?.extension ?? null };
  });
}

function getExtractedDraft(source: DraftSource, fieldId: FieldId): FieldDraft | undefined {
  const { type, apiName } = getFieldDescriptor(fieldId);
  const extractedFields: ExtractedFields = source.fields ?? {};
  const extracted = type === 'phoneList' ? listExtractedPhones(source) : extractedFields[apiName];
  return Array.isArray(extracted)
    ? toListEntries(extracted)
    : (extracted ?? DEFAULT_DRAFTS[fieldId]);
}

export function getStoredDraft(source: DraftSource, fieldId: FieldId): FieldDraft | undefined {
  return source.edits[fieldId] ?? getExtractedDraft(source, fieldId);
}

export function getStoredText(source: DraftSource, fieldId: FieldId): string {
  const draft = getStoredDraft(source, fieldId);
  return typeof draft === 'string' ? draft : '';
}

export function getExtractedText({ fields }: DraftSource, fieldId: FieldId): string {
  return getStoredText({ fields, edits: {} }, fieldId);
}
