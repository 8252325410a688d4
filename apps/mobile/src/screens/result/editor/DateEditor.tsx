import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InputBox } from '@/components/InputBox';
import { Pill } from '@/components/Pill';
import { getDraftText, hasTimeOfDay } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getPickerValue, setPickerValue } from '@/domain/fields/pickerValue';
import { useServices } from '@/services/ServicesContext';
import { useCard, useCardEditor } from '../card/CardContext';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { AlternativeChips } from './AlternativeChips';
import { EditorButtons } from './EditorPanel';

/** Shows a picker only for a value that the card has, so what the picker shows is that value. */
export function DateEditor({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { saveChanges, setActivePath } = useCardEditor();
  const { label, placeholder, error } = useFieldDisplay(path);
  const value = useCard((capture) => getPickerValue(capture, path));
  const isAssumed = useCard((capture) => getDraftText(capture, path) === '');
  const showsTime = useCard((capture) => hasTimeOfDay(capture, path.fieldId));
  const saveText = (text: string): void =>
    saveChanges((capture) => setDraftText(capture, path, text));
  const chips = <AlternativeChips path={path} onSelect={saveText} />;

  if (!value) {
    return (
      <>
        <Pill icon="plus" label={placeholder} onPress={() => setActivePath(path)} />
        {chips}
      </>
    );
  }
  return (
    <>
      <InputBox label={label} isFocused error={error}>
        <DatePicker
          label={label}
          mode={showsTime ? 'dateTime' : 'date'}
          value={value}
          onChange={(pickedValue) =>
            saveChanges((capture) => setPickerValue(capture, path, pickedValue))
          }
        />
      </InputBox>
      {chips}
      {!isAssumed && (
        <EditorButtons>
          <Pill
            size="chip"
            icon="xmark"
            label={t('result.editor.clear')}
            onPress={() => saveText('')}
          />
        </EditorButtons>
      )}
    </>
  );
}
