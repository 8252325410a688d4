import type { ReactNode } from 'react';

import type { CaptureKind } from '@/api/generated';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import type { FieldDescriptor, FieldId } from '@/domain/fields/descriptors';
import { isSwitchOn } from '@/domain/fields/drafts';
import { setFieldDraft } from '@/domain/fields/editing';
import { getKindDescriptors, hasField } from '@/domain/kinds/kindDefinitions';
import { getFieldLabel } from '@/i18n/fieldText';
import { useCard, useCardEditor, useCardTone } from '../card/CardContext';
import { FIELD_ICONS } from './fieldIcons';
import { ListField, TableField } from './ListFields';
import { MoneyField } from './MoneyField';
import { PickerField } from './PickerField';
import { ValueField } from './ValueField';

/** These share a row with the currency. */
const MONEY_FIELD_IDS: FieldId[] = ['total', 'price'];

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

function Field({ descriptor }: { descriptor: FieldDescriptor }): ReactNode {
  const fieldId = descriptor.id;
  if (MONEY_FIELD_IDS.includes(fieldId)) return <MoneyField fieldId={fieldId} />;
  switch (descriptor.type) {
    case 'text':
    case 'date':
    case 'dateTime':
      return <ValueField path={{ fieldId }} />;
    case 'choice':
    case 'currency':
      return <PickerField fieldId={fieldId} />;
    case 'switch':
      return <SwitchField fieldId={fieldId} />;
    case 'list':
    case 'phoneList':
      return <ListField fieldId={fieldId} />;
    case 'table':
      return <TableField fieldId={fieldId} columns={descriptor.columns} />;
  }
}

/** The fields below the card's title. */
export function FieldGroup({ kind }: { kind: CaptureKind }): ReactNode {
  const hasMoneyField = MONEY_FIELD_IDS.some((fieldId) => hasField(kind, fieldId));
  const descriptors = getKindDescriptors(kind)
    .slice(1)
    .filter(({ id }) => !(hasMoneyField && id === 'currency'));
  return (
    <Card>
      <DividedList>
        {descriptors.map((descriptor) => (
          <Field key={descriptor.id} descriptor={descriptor} />
        ))}
      </DividedList>
    </Card>
  );
}
