import { hasField } from '../kinds/kindDefinitions';
import { getDatePart } from '../localTime';
import { getDisplayValue } from './cardValues';
import { type FieldId, getFieldDescriptor } from './descriptors';
import { getListEntries, hasTimeOfDay, isSwitchOn } from './drafts';
import type { CardSource } from './storedDrafts';

/** Values without labels or display formats, so they are equal in every language and release. */
export type RawValues = Partial<Record<FieldId, string[]>>;

/** Returns one text for a filled field, and one for each entry of a list or table. */
export function listRawValues(source: CardSource, fieldId: FieldId): string[] {
  const descriptor = getFieldDescriptor(fieldId);
  if (descriptor.type === 'switch') return isSwitchOn(source, fieldId) ? ['true'] : [];
  if (!('columns' in descriptor)) {
    const value = getDisplayValue(source, { fieldId });
    const isDay = descriptor.type === 'dateTime' && !hasTimeOfDay(source, fieldId);
    return value ? [isDay ? getDatePart(value) : value] : [];
  }

  return getListEntries(source, fieldId).flatMap(({ key: entryKey, values }) => {
    const cells = descriptor.columns
      .map(({ name }) => getDisplayValue(source, { fieldId, cell: { entryKey, column: name } }))
      .filter(Boolean);
    return cells.length > 0 ? [...cells, values.label].filter(Boolean).join(' · ') : [];
  });
}

/** Skips the `fieldIds` that the card's kind does not have. */
export function readRawValues(source: CardSource, fieldIds: readonly FieldId[]): RawValues {
  return Object.fromEntries(
    fieldIds.filter((id) => hasField(source.kind, id)).map((id) => [id, listRawValues(source, id)]),
  );
}
