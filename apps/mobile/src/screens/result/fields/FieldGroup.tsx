import type { ReactNode } from 'react';

import { DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { type FieldId, getFieldDescriptor } from '@/domain/fields/descriptors';
import { isSwitchOn } from '@/domain/fields/drafts';
import { setFieldDraft } from '@/domain/fields/editing';
import { getFieldLabel } from '@/i18n/fieldText';
import { useCard, useCardEditor, useCardTone } from '../card/CardContext';
import { FieldCard } from './FieldCard';
import { FIELD_ICONS } from './fieldIcons';
import { ListField, TableField } from './ListFields';
import { PickerField } from './PickerField';
import { SplitRow } from './SplitRow';
import { ValueField } from './ValueField';

/** The field that shares a row with each key, in a kind that lists it next. */
const ROW_PARTNERS: Partial<Record<FieldId, FieldId>> = {
  company: 'jobTitle',
  price: 'currency',
  total: 'currency',
};

function SwitchField({ fieldId }: { fieldId: FieldId }): ReactNode {
  const tone = useCardTone();
  const { saveChanges } = useCardEditor();
  return (
    <SwitchRow
      leading={<Icon name={FIELD_ICONS[fieldId]} color={tone} />}
      label={getFieldLabel({ fieldId })}
      isOn={useCard((capture) => isSwitchOn(capture, fieldId)) ?? false}
      onChange={(isOn) => saveChanges((capture) => setFieldDraft(capture, fieldId, isOn))}
    />
  );
}

function Field({ fieldId }: { fieldId: FieldId }): ReactNode {
  const descriptor = getFieldDescriptor(fieldId);
  switch (descriptor.type) {
    case 'text':
    case 'date':
    case 'dateTime':
      return <ValueField path={{ fieldId }} />;
    case 'choice':
    case 'currency':
    case 'timeZone':
      return <PickerField path={{ fieldId }} />;
    case 'switch':
      return <SwitchField fieldId={fieldId} />;
    case 'list':
    case 'phoneList':
      return <ListField fieldId={fieldId} />;
    case 'table':
      return <TableField fieldId={fieldId} columns={descriptor.columns} />;
  }
}

/** A card with the rows of `fieldIds`. */
export function FieldGroup({ fieldIds }: { fieldIds: FieldId[] }): ReactNode {
  if (fieldIds.length === 0) return null;

  function renderRow(fieldId: FieldId, index: number): ReactNode {
    const previousId = fieldIds[index - 1];
    const nextId = fieldIds[index + 1];
    if (previousId && ROW_PARTNERS[previousId] === fieldId) return null;
    if (nextId && ROW_PARTNERS[fieldId] === nextId)
      return <SplitRow key={fieldId} fieldIds={[fieldId, nextId]} />;
    return <Field key={fieldId} fieldId={fieldId} />;
  }

  return (
    <FieldCard>
      <DividedList>{fieldIds.map(renderRow)}</DividedList>
    </FieldCard>
  );
}
