import { type ColumnName, type FieldId, getFieldDescriptor, type TextFormat } from './descriptors';

export type Cell = { entryKey: string; column: ColumnName };

/** Addresses one editable value: a field, or one cell of a list or table field. */
export type FieldPath = { fieldId: FieldId; cell?: Cell };

/** Whether both paths address one field, or one entry of a list or table. */
export function isSameRow(first: FieldPath | null, second: FieldPath): boolean {
  return first?.fieldId === second.fieldId && first.cell?.entryKey === second.cell?.entryKey;
}

export function isSamePath(first: FieldPath | null, second: FieldPath): boolean {
  return isSameRow(first, second) && first?.cell?.column === second.cell?.column;
}

/** Returns the path of another cell in the entry of `path`. */
export function withColumn({ fieldId, cell }: FieldPath, column: ColumnName): FieldPath {
  return { fieldId, cell: cell && { ...cell, column } };
}

/** False for a cell that adds a detail to its entry, such as a price or an extension. */
export function isMainColumn({ cell }: FieldPath): boolean {
  return !cell || cell.column === 'value' || cell.column === 'name';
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
