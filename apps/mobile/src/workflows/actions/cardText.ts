/** A card's values as text, for the entries that have no field of their own for them. */
import type { Capture } from '@/domain/capture';
import { getCardTitle, getDisplayValue } from '@/domain/fields/cardValues';
import { type FieldId, getFieldDescriptor } from '@/domain/fields/descriptors';
import { getListEntries } from '@/domain/fields/drafts';
import { getKindDescriptors } from '@/domain/kinds/kindDefinitions';
import { formatFieldValue } from '@/i18n/fieldText';
import { i18n } from '@/i18n/i18n';

export function getEntryTitle(capture: Capture): string {
  return getCardTitle(capture) || i18n.t(`kinds.${capture.kind}.name`);
}

/** Returns the ids of the fields below the card's title. */
export function listDetailFieldIds({ kind }: Capture): FieldId[] {
  return getKindDescriptors(kind)
    .slice(1)
    .map(({ id }) => id);
}

/** Returns one text for a filled field, and one for each entry of a list or table. */
export function listFieldTexts(capture: Capture, fieldId: FieldId): string[] {
  const descriptor = getFieldDescriptor(fieldId);
  if (!('columns' in descriptor)) return [formatFieldValue(capture, { fieldId })].filter(Boolean);

  const formatEntry = (entryKey: string): string =>
    descriptor.columns
      .map(({ name }) => getDisplayValue(capture, { fieldId, cell: { entryKey, column: name } }))
      .filter(Boolean)
      .join(' · ');
  return getListEntries(capture, fieldId)
    .map(({ key }) => formatEntry(key))
    .filter(Boolean);
}

/** Returns lines such as "Seat: 17C". */
export function listLabelledLines(capture: Capture, fieldIds: readonly FieldId[]): string[] {
  return fieldIds.flatMap((fieldId) =>
    listFieldTexts(capture, fieldId).map((text) => `${i18n.t(`fields.${fieldId}.label`)}: ${text}`),
  );
}
