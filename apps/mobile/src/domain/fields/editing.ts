/** The changes that each editing gesture makes to a capture. */
import type { Airport } from '@/api/generated';
import type { Capture } from '../capture';
import { isInvalidIban } from '../iban';
import type { FieldDraft, FieldId, ListEntry } from './descriptors';
import { getDraftText, getListEntries } from './drafts';
import { isEndAssumed, isTimeZoneMissing } from './eventTimes';
import { type Cell, type FieldPath, getValueKey } from './fieldPath';
import { isAirportField, TIME_ZONE_FIELD_IDS } from './flight';

export type EditChanges = Partial<Pick<Capture, 'edits' | 'confirmedFields'>>;

export function setFieldDraft(capture: Capture, fieldId: FieldId, draft: FieldDraft): EditChanges {
  return { edits: { ...capture.edits, [fieldId]: draft } };
}

export function confirmValue(capture: Capture, path: FieldPath): EditChanges {
  return { confirmedFields: [...new Set([...capture.confirmedFields, getValueKey(path)])] };
}

function setCellText(entries: ListEntry[], { entryKey, column }: Cell, text: string): ListEntry[] {
  if (!entries.some(({ key }) => key === entryKey)) {
    return [...entries, { key: entryKey, values: { [column]: text } }];
  }
  return entries.map((entry) =>
    entry.key === entryKey ? { ...entry, values: { ...entry.values, [column]: text } } : entry,
  );
}

/** A cell of an entry that does not exist yet appends that entry. */
export function setDraftText(capture: Capture, path: FieldPath, text: string): EditChanges {
  const { fieldId, cell } = path;
  const draft = cell ? setCellText(getListEntries(capture, fieldId), cell, text) : text;
  const edits = { ...capture.edits, [fieldId]: draft };
  // A zone that was picked for the previous airport does not apply to the new one.
  if (isAirportField(fieldId)) delete edits[TIME_ZONE_FIELD_IDS[fieldId]];
  return { edits, ...confirmValue(capture, path) };
}

export function removeListEntry(capture: Capture, fieldId: FieldId, key: string): EditChanges {
  const entries = getListEntries(capture, fieldId).filter((entry) => entry.key !== key);
  return setFieldDraft(capture, fieldId, entries);
}

export function addAirports({ edits }: Capture, airports: Record<string, Airport>): EditChanges {
  return { edits: { ...edits, airports: { ...edits.airports, ...airports } } };
}

/** A wrong IBAN stays flagged after an edit, but blocks no action: a reminder does not need it. */
export function hasInvalidIban(capture: Capture, path: FieldPath): boolean {
  return path.fieldId === 'account' && isInvalidIban(getDraftText(capture, path));
}

/** Whether the value at `path` is flagged, and the user has neither edited nor confirmed it. */
export function isValueUncertain(capture: Capture, path: FieldPath): boolean {
  if (isTimeZoneMissing(capture, path.fieldId) || hasInvalidIban(capture, path)) return true;
  const valueKey = getValueKey(path);
  const isFlagged =
    capture.uncertainFields.includes(valueKey) || (path.fieldId === 'end' && isEndAssumed(capture));
  return isFlagged && !capture.confirmedFields.includes(valueKey);
}
