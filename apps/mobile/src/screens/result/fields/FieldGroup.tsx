import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
import { SummaryRow } from './SummaryRow';
import { ValueField } from './ValueField';

/** The field that shares a row with each key, in a kind that lists it next. */
const ROW_PARTNERS: Partial<Record<FieldId, FieldId>> = {
  company: 'jobTitle',
  price: 'currency',
  total: 'currency',
};

const RARE_SWITCH_IDS: FieldId[] = ['isHidden', 'isWpa3', 'isEnterprise'];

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

/** Switches that few cards need, behind one row that names those that are on. */
function RareSwitches({ fieldIds }: { fieldIds: FieldId[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const enabledIds = useCard((capture) => fieldIds.filter((id) => isSwitchOn(capture, id))) ?? [];
  return (
    <DividedList>
      <SummaryRow
        icon="settings"
        label={t('result.moreOptions')}
        values={enabledIds.map((fieldId) => getFieldLabel({ fieldId }))}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && fieldIds.map((fieldId) => <SwitchField key={fieldId} fieldId={fieldId} />)}
    </DividedList>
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
  const rareIds = fieldIds.filter((id) => RARE_SWITCH_IDS.includes(id));

  function renderRow(fieldId: FieldId, index: number): ReactNode {
    const previousId = fieldIds[index - 1];
    const nextId = fieldIds[index + 1];
    if (rareIds.includes(fieldId)) return null;
    if (previousId && ROW_PARTNERS[previousId] === fieldId) return null;
    if (nextId && ROW_PARTNERS[fieldId] === nextId)
      return <SplitRow key={fieldId} fieldIds={[fieldId, nextId]} />;
    return <Field key={fieldId} fieldId={fieldId} />;
  }

  return (
    <FieldCard>
      <DividedList>
        {fieldIds.map(renderRow)}
        {rareIds.length > 0 && <RareSwitches fieldIds={rareIds} />}
      </DividedList>
    </FieldCard>
  );
}
