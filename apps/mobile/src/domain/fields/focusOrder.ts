/** Which rows a card shows for its lists, and the order in which Previous and Next visit values. */
import { listShownFieldIds } from '../kinds/cardLayout';
import { type ColumnName, type FieldId, getFieldDescriptor } from './descriptors';
import { getListEntries } from './drafts';
import type { FieldPath } from './fieldPath';
import type { CardSource } from './storedDrafts';

/** The key of the row that an empty list shows. Typing in it creates the entry. */
const FIRST_ENTRY_KEY = 'first';

/** Few numbers have an extension, and a switch takes no focus. */
const SKIPPED_COLUMNS: ColumnName[] = ['extension', 'allDay'];

/** Includes the entry at `activePath`, which is not stored until something is typed in it. */
export function listEntryKeys(
  source: CardSource,
  fieldId: FieldId,
  activePath: FieldPath | null,
): string[] {
  const keys = new Set(getListEntries(source, fieldId).map(({ key }) => key));
  if (activePath?.fieldId === fieldId && activePath.cell) keys.add(activePath.cell.entryKey);
  return keys.size > 0 ? [...keys] : [FIRST_ENTRY_KEY];
}

/** False for a field that is changed in a sheet or by a switch. */
export function isEditedInCard(fieldId: FieldId): boolean {
  return !['choice', 'currency', 'timeZone', 'switch'].includes(getFieldDescriptor(fieldId).type);
}

export function listFocusablePaths(source: CardSource, activePath: FieldPath | null): FieldPath[] {
  const paths = listShownFieldIds(source).flatMap((fieldId): FieldPath[] => {
    const descriptor = getFieldDescriptor(fieldId);
    if (!('columns' in descriptor)) {
      return isEditedInCard(fieldId) ? [{ fieldId }] : [];
    }
    const columns = descriptor.columns.filter(({ name }) => !SKIPPED_COLUMNS.includes(name));
    return listEntryKeys(source, fieldId, activePath).flatMap((entryKey) =>
      columns.map(({ name }) => ({ fieldId, cell: { entryKey, column: name } })),
    );
  });
  // The reminder time is not read from the photo, so Next does not lead to it.
  return activePath?.fieldId === 'dueAt' ? [...paths, activePath] : paths;
}
