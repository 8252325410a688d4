import { type ColumnName, type FieldId, getFieldDescriptor, type TextFormat } from './descriptors';

export type Cell = { entryKey: string; column: ColumnName };

/** Addresses one editable value: a field, or one cell of a list or table field. */
export type FieldPath = { fieldId: FieldId; cell?: Cell };

export function isSamePath(first: FieldPath | null, second: FieldPath): boolean {
  return (
    first?.fieldId === second.fieldId &&
    first.cell?.entryKey === second.cell?.entryKey &&
    first.cell?.column === second.cell?.column
  );
}

/** Returns the key of `path` in `uncertainFields` and `fieldRegions`, such as "emails.0". */
export function getValueKey({ fieldId, cell }: FieldPath): string {
  const { apiName } = getFieldDescriptor(fieldId);
  return cell ? `${apiName}.${cell.entryKey}` : apiName;
}

/** Returns null for a value that is picked instead of typed. */
export function getTextFormat({ fieldId, cell }: FieldPath): TextFormat | null {
  const descriptor = getFieldDescriptor(fieldId);
  if ('columns' in descriptor) {
    return descriptor.columns.find(({ name }) => name === cell?.column)?.format ?? null;
  }
  return descriptor.type === 'text' ? descriptor.format : null;
}
