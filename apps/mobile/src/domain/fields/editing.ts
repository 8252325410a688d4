/** The changes that each editing gesture makes to a capture. */
import type { Capture, CaptureChanges } from '../capture';
import type { FieldDraft, FieldId, ListEntry } from './descriptors';
import { getDraftText, getListEntries, isSwitchOn, listFieldPaths } from './drafts';
import { type Cell, type FieldPath, getValueKey } from './fieldPath';

export function setFieldDraft(
  capture: Capture,
  fieldId: FieldId,
  draft: FieldDraft,
): CaptureChanges {
  return { edits: { ...capture.edits, [fieldId]: draft } };
}

export function confirmValue(capture: Capture, path: FieldPath): CaptureChanges {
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
export function setDraftText(capture: Capture, path: FieldPath, text: string): CaptureChanges {
  const { fieldId, cell } = path;
  const draft = cell ? setCellText(getListEntries(capture, fieldId), cell, text) : text;
  return { ...setFieldDraft(capture, fieldId, draft), ...confirmValue(capture, path) };
}

export function removeListEntry(capture: Capture, fieldId: FieldId, key: string): CaptureChanges {
  const entries = getListEntries(capture, fieldId).filter((entry) => entry.key !== key);
  return setFieldDraft(capture, fieldId, entries);
}

/** Returns the confirmations that outlive a new extraction: those of the user's own input. */
export function listEditedValueKeys(capture: Capture): string[] {
  return listFieldPaths(capture)
    .filter(({ fieldId }) => fieldId in capture.edits)
    .map(getValueKey)
    .filter((valueKey) => capture.confirmedFields.includes(valueKey));
}

/** Whether the card shows start + 1 h because it has no end. */
export function isEndAssumed(capture: Capture): boolean {
  return (
    getDraftText(capture, { fieldId: 'start' }) !== '' &&
    getDraftText(capture, { fieldId: 'end' }) === '' &&
    !isSwitchOn(capture, 'allDay')
  );
}

/** Whether the value at `path` is a guess that the user has neither edited nor confirmed. */
export function isUnconfirmedGuess(capture: Capture, path: FieldPath): boolean {
  const valueKey = getValueKey(path);
  const isGuess =
    capture.uncertainFields.includes(valueKey) || (path.fieldId === 'end' && isEndAssumed(capture));
  return isGuess && !capture.confirmedFields.includes(valueKey);
}
