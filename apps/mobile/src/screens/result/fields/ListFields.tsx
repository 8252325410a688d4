import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/Card';
import type { Column, FieldId } from '@/domain/fields/descriptors';
import { getListEntries } from '@/domain/fields/drafts';
import { listEntryKeys } from '@/domain/fields/focusOrder';
import { spacing } from '@/theme/metrics';
import { useActivePath, useCard } from '../card/CardContext';
import { FIELD_ICONS } from './fieldIcons';
import { SummaryRow } from './SummaryRow';
import { TableEntry } from './TableEntry';
import { ValueField } from './ValueField';

function useEntryKeys(fieldId: FieldId): string[] {
  const activePath = useActivePath((path) => (path?.fieldId === fieldId ? path : null));
  return useCard((capture) => listEntryKeys(capture, fieldId, activePath)) ?? [];
}

/** Phones, emails or warnings: one row for each entry. */
export function ListField({ fieldId }: { fieldId: FieldId }): ReactNode {
  return (
    <DividedList>
      {useEntryKeys(fieldId).map((entryKey) => (
        <ValueField key={entryKey} path={{ fieldId, cell: { entryKey, column: 'value' } }} />
      ))}
    </DividedList>
  );
}

type TableSummaryProps = { fieldId: FieldId; isExpanded: boolean; onPress: () => void };

function TableSummary({ fieldId, ...rowProps }: TableSummaryProps): ReactNode {
  const { t } = useTranslation();
  const names =
    useCard((capture) => getListEntries(capture, fieldId).map(({ values }) => values.name ?? '')) ??
    [];
  return (
    <SummaryRow
      icon={FIELD_ICONS[fieldId]}
      label={t('result.itemCount', { count: names.length })}
      values={names.filter(Boolean)}
      {...rowProps}
    />
  );
}

type TableFieldProps = { fieldId: FieldId; columns: readonly Column[] };

/** A menu's dishes, or a receipt's items, which are secondary and so start collapsed. */
export function TableField({ fieldId, columns }: TableFieldProps): ReactNode {
  const entryKeys = useEntryKeys(fieldId);
  const isEditing = useActivePath((activePath) => activePath?.fieldId === fieldId);
  const hasEntries = useCard((capture) => getListEntries(capture, fieldId).length > 0);
  const [isExpanded, setIsExpanded] = useState(!hasEntries);
  const hasSummary = fieldId === 'items' && hasEntries && !isEditing;

  return (
    <DividedList inset={spacing.lg}>
      {hasSummary && (
        <TableSummary
          fieldId={fieldId}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !hasSummary) &&
        entryKeys.map((entryKey) => (
          <TableEntry key={entryKey} fieldId={fieldId} entryKey={entryKey} columns={columns} />
        ))}
    </DividedList>
  );
}
