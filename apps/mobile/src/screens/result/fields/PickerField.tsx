import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import { type FieldPath, isSamePath } from '@/domain/fields/fieldPath';
import { getOptionLabel } from '@/i18n/fieldText';
import { iconSizes } from '@/theme/metrics';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';
import { AlternativeChips } from '../editor/AlternativeChips';
import { TimeZoneSheet } from '../editor/TimeZoneSheet';
import { FieldRow, type FieldRowProps } from './FieldRow';
import { useFieldName } from './useFieldDisplay';

export function PickerSheet({ path }: { path: FieldPath }): ReactNode {
  const descriptor = getFieldDescriptor(path.fieldId);
  const { setActivePath, saveChanges } = useCardEditor();

  function selectValue(value: string): void {
    setActivePath(null);
    saveChanges((capture) => setDraftText(capture, path, value));
  }

  const sheetProps = {
    title: useFieldName(path),
    shortcuts: <AlternativeChips path={path} onSelect={selectValue} />,
    selectedValue: useCard((capture) => getDraftText(capture, path)),
    onSelect: selectValue,
    onClose: () => setActivePath(null),
  };
  if (descriptor.type === 'timeZone') return <TimeZoneSheet {...sheetProps} />;
  if (descriptor.type !== 'choice') return <CurrencySheet {...sheetProps} />;
  const options = descriptor.options.map((value) => ({ value, label: getOptionLabel(value) }));
  return <OptionSheet {...sheetProps} options={options} />;
}

/** A choice, a currency or a time zone: a row that opens a sheet. */
export function PickerField({ path, ...rowProps }: FieldRowProps): ReactNode {
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  // In a split row, the placeholder needs the chevron's width.
  const hasValue = useCard((capture) => getDraftText(capture, path) !== '');
  const chevron = hasValue && (
    <Icon name="navArrowDown" size={iconSizes.pill} color="textSecondary" />
  );
  return (
    <>
      <FieldRow path={path} accessory={chevron} {...rowProps} />
      {isActive && <PickerSheet path={path} />}
    </>
  );
}
