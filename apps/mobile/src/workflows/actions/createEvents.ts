/** Adds the ticked entries of a schedule to the calendar. */
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import type { ChecklistItem } from '@/domain/checklist/checklistItem';
import {
  isEntryTicked,
  listScheduleEntries,
  type ScheduleEntry,
} from '@/domain/checklist/scheduleEntries';
import { getCardTitle } from '@/domain/fields/cardValues';
import { getFieldTimeZone } from '@/domain/fields/eventTimes';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';
import { type ChecklistInput, isChecklistWritten, writeChecklist } from './writeChecklist';

/** The notes name the schedule, and an entry without a title takes the schedule's. */
export function toEventItem(capture: Capture, entry: ScheduleEntry): ChecklistItem<CalendarEvent> {
  const { key, title, start, end, allDay, location } = entry;
  const scheduleTitle = getCardTitle(capture);
  return {
    key,
    input: {
      title: title ?? scheduleTitle,
      start,
      end,
      allDay,
      timeZone: getFieldTimeZone(capture, 'events'),
      endTimeZone: null,
      location: location ?? '',
      notes: scheduleTitle,
    },
  };
}

export function listEventItems(capture: Capture): ChecklistItem<CalendarEvent>[] {
  if (!hasField(capture.kind, 'events')) return [];
  return listScheduleEntries(capture).map((entry) => toEventItem(capture, entry));
}

export function listTickedEventItems(capture: Capture): ChecklistItem<CalendarEvent>[] {
  return listEventItems(capture).filter(({ key, input }) => isEntryTicked(capture, key, input));
}

export function fillEventTitle(event: CalendarEvent): CalendarEvent {
  return { ...event, title: event.title || i18n.t('checklist.schedule.untitled') };
}

export const createEventsAction: ActionDefinition<ChecklistInput<CalendarEvent>> = {
  readInput: (capture) =>
    hasField(capture.kind, 'events')
      ? { input: { items: listTickedEventItems(capture) } }
      : { missingFieldId: 'events' },

  isWritten: isChecklistWritten,

  getPermission: () => 'calendar',

  hasEntry: ({ services }, id) => services.calendar.hasEvent(id),

  writeEntry(context, request) {
    const { calendar } = context.services;
    return writeChecklist(context, request, {
      type: 'createEvents',
      listCandidates: (event) => calendar.listEventsWithSameStart(event),
      saveEntry: (event, existingId) => calendar.saveEvent(fillEventTitle(event), existingId),
    });
  },
};
