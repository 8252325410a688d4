import type { ReactNode } from 'react';

import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { ValueRowProps } from '@/components/ValueRow';
import { type FieldId, getFieldDescriptor } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import { isSamePath } from '@/domain/fields/fieldPath';
import { getFieldLabel, getOptionLabel } from '@/i18n/fieldText';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';
import { FieldRow } from './FieldRow';

type PickerFieldProps = Partial<ValueRowProps> & { fieldId: FieldId };

/** A choice or a currency: a row that opens a sheet. */
export function PickerField({ fieldId, ...rowProps }: PickerFieldProps): ReactNode {
  const path = { fieldId };
  const descriptor = getFieldDescriptor(fieldId);
  const { setActivePath, saveChanges } = useCardEditor();
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const sheetProps = {
    title: getFieldLabel(path),
    selectedValue: useCard((capture) => getDraftText(capture, path)),
    onSelect: (value: string) => saveChanges((capture) => setDraftText(capture, path, value)),
    onClose: () => setActivePath(null),
  };

  function renderSheet(): ReactNode {
    if (descriptor.type !== 'choice') return <CurrencySheet {...sheetProps} />;
    const options = descriptor.options.map((value) => ({ value, label: getOptionLabel(value) }));
    return <OptionSheet {...sheetProps} options={options} />;
  }

  return (
    <>
      <FieldRow path={path} indicatorIcon="navArrowDown" {...rowProps} />
      {isActive && renderSheet()}
    </>
  );
}
