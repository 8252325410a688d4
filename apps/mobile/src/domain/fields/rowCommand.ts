/** The links that a row's button opens. A value from a photo cannot change their scheme or parameters. */
import { toWebUrl } from '../webAddress';
import { getPhoneDetails, parseValue } from './cardValues';
import { getFieldDescriptor, type RowAction } from './descriptors';
import type { FieldPath } from './fieldPath';
import type { CardSource } from './storedDrafts';

/** `target` is an address for `directions`, the text for `copy`, and otherwise a URL. */
export type RowCommand = { action: RowAction; target: string };

/** A comma makes the dialler pause before the extension. */
export function toPhoneUrl(number: string, extension?: string | null): string {
  return `tel:${number.replace(/[^+\d]/g, '')}${extension ? `,${extension}` : ''}`;
}

export function toMailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns null if the field has no button, or if its value is empty or invalid. */
export function getRowCommand(source: CardSource, path: FieldPath): RowCommand | null {
  const action = getFieldDescriptor(path.fieldId).rowAction;
  const value = action && parseValue(source, path).value;
  if (!action || !value) return null;

  switch (action) {
    case 'call': {
      const details = path.cell && getPhoneDetails(source, path.cell.entryKey);
      return { action, target: toPhoneUrl(value, details?.extension) };
    }
    case 'email':
      return { action, target: toMailUrl(value) };
    case 'website': {
      const url = toWebUrl(value);
      return url ? { action, target: url } : null;
    }
    case 'directions':
    case 'copy':
      return { action, target: value };
  }
}
