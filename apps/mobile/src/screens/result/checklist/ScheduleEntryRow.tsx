import type { ReactNode } from 'react';

import type { Capture } from '@/domain/capture';
import { getItemStatus } from '@/domain/checklist/checklistItem';
import {
  findScheduleEvent,
  getEffectiveEnd,
  getEntryError,
  getEntryPath,
  isEntryTicked,
  isPastEntry,
} from '@/domain/checklist/scheduleEntries';
import { getDisplayValue } from '@/domain/fields/cardValues';
import { isValueUncertain } from '@/domain/fields/editing';
import { getValueKey } from '@/domain/fields/fieldPath';
import { i18n } from '@/i18n/i18n';
import { formatEntryTimes } from '@/i18n/scheduleText';
import { fillEventTitle, toEventItem } from '@/workflows/actions/createEvents';
import { useCard, useCardEditor } from '../card/CardContext';
import { ChecklistRow, type ItemDisplay } from './Checklist';

function getEntryDisplay(capture: Capture, entryKey: string): ItemDisplay {
  const path = getEntryPath(entryKey, 'title');
  const event = findScheduleEvent(capture, entryKey);
  const errorCode = getEntryError(capture, { entryKey, column: event ? 'end' : 'start' });
  const display = {
    itemKey: entryKey,
    isTicked: isEntryTicked(capture, entryKey, event),
    error: errorCode ? i18n.t(`inputErrors.${errorCode}`) : undefined,
  };
  if (!event) {
    const title = getDisplayValue(capture, path) || i18n.t('checklist.schedule.untitled');
    return { ...display, title, detail: '', status: 'new' };
  }

  const item = toEventItem(capture, { ...event, key: entryKey });
  const times = formatEntryTimes({ ...event, end: getEffectiveEnd(event) });
  const pastLabel = isPastEntry(capture, event) ? i18n.t('checklist.schedule.past') : '';
  const isConfirmed = capture.confirmedFields.includes(getValueKey(path));
  const isEndAssumed = !event.end && !event.allDay && !isConfirmed;
  return {
    ...display,
    title: fillEventTitle(item.input).title,
    detail: [pastLabel, times, event.location].filter(Boolean).join(' · '),
    status: getItemStatus(item, capture.completedActions.createEvents?.items),
    isUncertain: isValueUncertain(capture, path),
    hint: isEndAssumed ? i18n.t('checklist.schedule.assumedEnd') : undefined,
  };
}

export function ScheduleEntryRow({ entryKey }: { entryKey: string }): ReactNode {
  const { setActivePath } = useCardEditor();
  const item = useCard((capture) => getEntryDisplay(capture, entryKey));
  if (!item) return null;
  return <ChecklistRow item={item} onEdit={() => setActivePath(getEntryPath(entryKey, 'title'))} />;
}
