import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { LocalDateTime } from '@/api/generated';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InputBox } from '@/components/InputBox';
import { SwitchRow } from '@/components/SwitchRow';
import { ValueRow } from '@/components/ValueRow';
import { fillEntryStart, setEntryStart } from '@/domain/checklist/scheduleEditing';
import {
  findScheduleEvent,
  getEffectiveEnd,
  getEntryPath,
} from '@/domain/checklist/scheduleEntries';
import { getDraftText } from '@/domain/fields/drafts';
import { setDraftText } from '@/domain/fields/editing';
import { isSamePath } from '@/domain/fields/fieldPath';
import { formatDate, formatDateTime } from '@/i18n/formatters';
import { useServices } from '@/services/ServicesContext';
import { radii } from '@/theme/metrics';
import { useActivePath, useCard, useCardEditor, useCardTone } from '../card/CardContext';
import { EditorPanel } from '../editor/EditorPanel';
import { TextEditor } from '../editor/TextEditor';
import { FIELD_ICONS } from '../fields/fieldIcons';
import { useFieldDisplay } from '../fields/useFieldDisplay';

type EntryProps = { entryKey: string };

/** A row that turns into a picker while it is the active value. */
function TimeField({ entryKey, column }: EntryProps & { column: 'start' | 'end' }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, clock } = useServices();
  const { saveChanges, setActivePath } = useCardEditor();
  const tone = useCardTone();
  const path = getEntryPath(entryKey, column);
  const { label, error } = useFieldDisplay(path);
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const event = useCard((capture) => findScheduleEvent(capture, entryKey));
  const value = event && (column === 'start' ? event.start : getEffectiveEnd(event));
  const formatValue = event?.allDay ? formatDate : formatDateTime;

  useEffect(() => {
    if (isActive) Keyboard.dismiss();
  }, [isActive]);

  function openPicker(): void {
    saveChanges((capture) => fillEntryStart(capture, entryKey, clock.getNow()));
    setActivePath(path);
  }

  function saveValue(pickedValue: LocalDateTime): void {
    saveChanges((capture) =>
      column === 'start'
        ? setEntryStart(capture, entryKey, pickedValue)
        : setDraftText(capture, path, pickedValue),
    );
  }

  if (isActive && value) {
    const mode = event.allDay ? 'date' : 'dateTime';
    return (
      <InputBox label={label} isFocused isInCard error={error}>
        <DatePicker label={label} mode={mode} value={value} onChange={saveValue} />
      </InputBox>
    );
  }
  return (
    <ValueRow
      icon={FIELD_ICONS[column]}
      iconColor={tone}
      label={label}
      placeholder={t(`fields.${column}.add`)}
      value={value ? formatValue(value) : ''}
      // A new entry's empty start is not a mistake while its title is being typed.
      error={value || isActive ? error : undefined}
      onPress={openPicker}
    />
  );
}

function AllDaySwitch({ entryKey }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { saveChanges } = useCardEditor();
  const path = getEntryPath(entryKey, 'allDay');
  return (
    <SwitchRow
      leading={<Icon name={FIELD_ICONS.allDay} color={useCardTone()} />}
      label={t('result.columns.allDay')}
      isOn={useCard((capture) => getDraftText(capture, path) !== '') ?? false}
      onChange={(isOn) => saveChanges((capture) => setDraftText(capture, path, isOn ? 'true' : ''))}
    />
  );
}

export function ScheduleEntryEditor({ entryKey }: EntryProps): ReactNode {
  const titlePath = getEntryPath(entryKey, 'title');
  return (
    <EditorPanel path={titlePath}>
      <TextEditor path={titlePath} format="sentence" />
      <Card style={styles.times}>
        <DividedList>
          <TimeField entryKey={entryKey} column="start" />
          <TimeField entryKey={entryKey} column="end" />
          <AllDaySwitch entryKey={entryKey} />
        </DividedList>
      </Card>
      <TextEditor path={getEntryPath(entryKey, 'location')} format="name" />
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  times: { borderRadius: radii.toast, boxShadow: 'none' },
});
