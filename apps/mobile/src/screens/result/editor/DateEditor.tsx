import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDateTime } from '@/api/generated';
import { InputBox } from '@/components/InputBox';
import { Pill } from '@/components/Pill';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { hasTimeOfDay } from '@/domain/fields/drafts';
import { setFieldDraft } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getPickerValue } from '@/domain/fields/pickerValue';
import { getDatePart } from '@/domain/localTime';
import { useServices } from '@/services/ServicesContext';
import { useCard } from '../card/CardContext';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { EditorButtons } from './EditorPanel';
import { useDraft } from './useDraft';

export function DateEditor({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, clock } = useServices();
  const { label, error } = useFieldDisplay(path);
  const [draft, changeDraft] = useDraft(path);
  const pickerValue = useCard((capture) =>
    getPickerValue(
      { ...capture, ...setFieldDraft(capture, path.fieldId, draft) },
      path,
      clock.getNow(),
    ),
  );
  const showsTime = useCard((capture) => hasTimeOfDay(capture, path.fieldId));
  const isDateField = getFieldDescriptor(path.fieldId).type === 'date';
  if (!pickerValue) return null;

  function changeValue(value: LocalDateTime): void {
    changeDraft(isDateField ? getDatePart(value) : value);
  }

  return (
    <>
      <InputBox label={label} isFocused error={error}>
        <DatePicker
          label={label}
          mode={showsTime ? 'dateTime' : 'date'}
          value={pickerValue}
          onChange={changeValue}
        />
      </InputBox>
      <EditorButtons>
        {draft ? (
          <Pill
            size="chip"
            icon="xmark"
            label={t('result.editor.clear')}
            onPress={() => changeDraft('')}
          />
        ) : (
          <Pill
            size="chip"
            variant="primary"
            icon="check"
            label={t('result.editor.useDate')}
            onPress={() => changeValue(pickerValue)}
          />
        )}
      </EditorButtons>
    </>
  );
}
