import type { ReactNode } from 'react';

import { getDisplayValue } from '@/domain/fields/cardValues';
import { type FieldPath, getTextFormat } from '@/domain/fields/fieldPath';
import { useCard } from '../card/CardContext';
import { RowButton } from './RowButton';
import { useFieldDisplay } from './useFieldDisplay';

/** Copies a value that has no row. As in a row, a guess or an invalid value has no button. */
export function CopyButton({ path }: { path: FieldPath }): ReactNode {
  const { value, isUncertain, error } = useFieldDisplay(path);
  // A bank's amount input rejects a thousands separator.
  const target = useCard((capture) =>
    getTextFormat(path) === 'amount' ? getDisplayValue(capture, path) : value,
  );
  if (!target || isUncertain || error) return null;
  return <RowButton path={path} command={{ action: 'copy', target }} value={value} />;
}
