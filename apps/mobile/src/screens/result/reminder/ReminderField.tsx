import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDateTime } from '@/api/generated';
import { InputBox } from '@/components/InputBox';
import { Pill } from '@/components/Pill';
import { setFieldDraft } from '@/domain/fields/editing';
import { isSamePath } from '@/domain/fields/fieldPath';
import { getReminderTime, isPastTime } from '@/domain/reminders/reminderTime';
import { useServices } from '@/services/ServicesContext';
import { useCurrentMinute } from '@/state/useClock';
import { getWrittenReminderTime } from '@/workflows/actions/createReminder';
import { useCardActionState } from '../actions/useCardActions';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';
import { EditorButtons, EditorPanel } from '../editor/EditorPanel';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { DUE_AT_PATH, ReminderTimeRow } from './ReminderTimeRow';

function ReminderTimeEditor({ dueAt }: { dueAt: LocalDateTime }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { saveChanges, setActivePath } = useCardEditor();
  const { label } = useFieldDisplay(DUE_AT_PATH);
  const now = useCurrentMinute();
  const isPast = useCard((capture) => isPastTime(capture, dueAt, now));

  function saveTime(time: LocalDateTime): void {
    saveChanges((capture) => setFieldDraft(capture, 'dueAt', time));
  }

  function clearTime(): void {
    saveTime('');
    setActivePath(null);
  }

  return (
    <EditorPanel path={DUE_AT_PATH}>
      <InputBox label={label} isFocused error={isPast ? t('reminders.pastTime') : undefined}>
        <DatePicker label={label} mode="dateTime" value={dueAt} onChange={saveTime} />
      </InputBox>
      <EditorButtons>
        <Pill size="chip" icon="xmark" label={t('result.editor.clear')} onPress={clearTime} />
      </EditorButtons>
    </EditorPanel>
  );
}

/** Shows the time of the reminder that is set, or else the time that a new one would get. */
export function ReminderField(): ReactNode {
  const now = useCurrentMinute();
  const isDone = useCardActionState('createReminder') === 'done';
  const areTodosDone = useCardActionState('createTodoReminders') === 'done';
  const isActive = useActivePath((path) => isSamePath(path, DUE_AT_PATH));
  const dueAt = useCard((capture) =>
    isDone ? getWrittenReminderTime(capture) : getReminderTime(capture, now),
  );

  if (isActive && dueAt) return <ReminderTimeEditor dueAt={dueAt} />;
  return <ReminderTimeRow dueAt={dueAt} isWritten={isDone || areTodosDone} />;
}
