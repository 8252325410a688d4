import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { type DayGroup, groupEntriesByDay } from '@/domain/checklist/scheduleEditing';
import { getEntryPath } from '@/domain/checklist/scheduleEntries';
import { isSameYear, toLocalDate } from '@/domain/localTime';
import { formatDate } from '@/i18n/formatters';
import { useServices } from '@/services/ServicesContext';
import { useClock } from '@/state/useClock';
import { useActivePath, useCard, useCardEditor } from '../card/CardContext';
import { ChecklistGroup } from './Checklist';
import { ScheduleEntryEditor } from './ScheduleEntryEditor';
import { ScheduleEntryRow } from './ScheduleEntryRow';

/** Keeps the order from when the editor of `activeKey` opened, so that a new date does not move it. */
function useDayGroups(activeKey: string | null): DayGroup[] {
  const groups = useCard((capture) => groupEntriesByDay(capture, activeKey)) ?? [];
  const [snapshot, setSnapshot] = useState({ activeKey, groups });
  if (snapshot.activeKey !== activeKey) setSnapshot({ activeKey, groups });
  return activeKey === null ? groups : snapshot.groups;
}

export function ScheduleChecklist(): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { setActivePath } = useCardEditor();
  const today = useClock(toLocalDate);
  const activeKey = useActivePath((path) =>
    path?.fieldId === 'events' && path.cell ? path.cell.entryKey : null,
  );
  const groups = useDayGroups(activeKey);

  function formatHeading(date: LocalDate | null): string {
    if (!date) return t('checklist.schedule.undated');
    return formatDate(date, isSameYear(date, today) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
  }

  return (
    <>
      {groups.length === 0 && (
        <Notice
          icon="calendarPlus"
          title={t('checklist.schedule.emptyTitle')}
          message={t('checklist.schedule.emptyMessage')}
        />
      )}
      {groups.map(({ date, entryKeys }) => (
        <ChecklistGroup key={date ?? 'undated'} heading={formatHeading(date)}>
          {entryKeys.map((key) =>
            key === activeKey ? (
              <ScheduleEntryEditor key={key} entryKey={key} />
            ) : (
              <ScheduleEntryRow key={key} entryKey={key} />
            ),
          )}
        </ChecklistGroup>
      ))}
      {activeKey === null && (
        <Pill
          icon="plus"
          variant="muted"
          label={t('fields.events.add')}
          onPress={() => setActivePath(getEntryPath(createUuid(), 'title'))}
        />
      )}
    </>
  );
}
