/** Reads a card's values as the user sees them: the edits laid over the extracted fields. */
import { getKindDescriptors } from '../kinds/kindDefinitions';
import { VALUE_DERIVATIONS } from './derivedValues';
import { type FieldId, getFieldDescriptor, type ListEntry } from './descriptors';
import type { FieldPath } from './fieldPath';
import { type CardSource, getStoredDraft, getStoredText } from './storedDrafts';

export function isSwitchOn(source: CardSource, fieldId: FieldId): boolean {
  return getStoredDraft(source, fieldId) === true;
}

export function hasTimeOfDay(source: CardSource, fieldId: FieldId): boolean {
  if (fieldId === 'start' || fieldId === 'end') return !isSwitchOn(source, 'allDay');
  return getFieldDescriptor(fieldId).type === 'dateTime';
}

export function getListEntries(source: CardSource, fieldId: FieldId): ListEntry[] {
  const draft = getStoredDraft(source, fieldId);
  return Array.isArray(draft) ? draft : [];
}

export function getDraftText(source: CardSource, { fieldId, cell }: FieldPath): string {
  if (cell) {
    const entry = getListEntries(source, fieldId).find(({ key }) => key === cell.entryKey);
    return entry?.values[cell.column] ?? '';
  }
  const deriveValue = source.edits[fieldId] === undefined && VALUE_DERIVATIONS[fieldId];
  return deriveValue ? deriveValue(source) : getStoredText(source, fieldId);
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
