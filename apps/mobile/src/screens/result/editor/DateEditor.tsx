import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDateTime } from '../../../api/generated';
import { InputBox } from '../../../components/InputBox';
import { Pill } from '../../../components/Pill';
import { DEFAULT_EVENT_DURATION_MS } from '../../../domain/calendarEvent';
import { getFieldDescriptor } from '../../../domain/fields/descriptors';
import { getDraftText, hasTimeOfDay } from '../../../domain/fields/drafts';
import type { FieldPath } from '../../../domain/fields/fieldPath';
import { addWallClockDuration, getDatePart, toLocalDateTime } from '../../../domain/localTime';
import { useServices } from '../../../services/ServicesContext';
import { useCard } from '../card/CardContext';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { EditorButtons } from './EditorPanel';
import { useDraft } from './useDraft';

export function DateEditor({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, clock } = useServices();
  const { label, error } = useFieldDisplay(path);
  const [draft, changeDraft] = useDraft(path);
  const start = useCard((capture) => getDraftText(capture, { fieldId: 'start' }));
  const showsTime = useCard((capture) => hasTimeOfDay(capture, path.fieldId));
  const isDateField = getFieldDescriptor(path.fieldId).type === 'date';

  /** A picker cannot be empty, so for an empty field it proposes a value. */
  function getPickerValue(): LocalDateTime {
    if (draft) return isDateField ? `${draft}T12:00:00` : draft;
    if (path.fieldId === 'end' && start)
      return addWallClockDuration(start, DEFAULT_EVENT_DURATION_MS);
    const now = clock.getNow();
    return toLocalDateTime(showsTime ? addHours(startOfHour(now), 1) : now);
  }

  function changeValue(value: LocalDateTime): void {
    changeDraft(isDateField ? getDatePart(value) : value);
  }

  return (
    <>
      <InputBox label={label} isFocused error={error}>
        <DatePicker
          label={label}
          mode={showsTime ? 'dateTime' : 'date'}
          value={getPickerValue()}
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
            onPress={() => changeValue(getPickerValue())}
          />
        )}
      </EditorButtons>
    </>
  );
}
