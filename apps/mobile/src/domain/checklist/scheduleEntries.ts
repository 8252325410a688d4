/** Reads the entries of a schedule's `events` field. */
import type { LocalDateTime, ScheduleEvent } from '@/api/generated';
import { DEFAULT_EVENT_DURATION_MS } from '../calendarEvent';
import type { Capture } from '../capture';
import type { ColumnName, ListEntry } from '../fields/descriptors';
import { getListEntries } from '../fields/drafts';
import type { Cell, FieldPath } from '../fields/fieldPath';
import type { CardSource } from '../fields/storedDrafts';
import { parseText } from '../fields/textFormats';
import { addWallClockDuration, getDatePart } from '../localTime';
import { isItemTicked } from './checklistItem';

export type ScheduleEntry = ScheduleEvent & { key: string };

export function getEntryPath(entryKey: string, column: ColumnName): FieldPath {
  return { fieldId: 'events', cell: { entryKey, column } };
}

/** Returns null for an entry that has no start yet. */
function toScheduleEvent({ values }: ListEntry): ScheduleEvent | null {
  if (!values.start) return null;
  return {
    title: parseText('sentence', values.title ?? '').value || null,
    start: values.start,
    end: values.end || null,
    allDay: Boolean(values.allDay),
    location: parseText('name', values.location ?? '').value || null,
  };
}

function findListEntry(source: CardSource, entryKey: string): ListEntry {
  const entry = getListEntries(source, 'events').find(({ key }) => key === entryKey);
  return entry ?? { key: entryKey, values: {} };
}

export function findScheduleEvent(source: CardSource, entryKey: string): ScheduleEvent | null {
  return toScheduleEvent(findListEntry(source, entryKey));
}

export function listScheduleEvents(source: CardSource): ScheduleEvent[] {
  return getListEntries(source, 'events').flatMap((entry) => toScheduleEvent(entry) ?? []);
}

/** Returns the entries that have a start, the earliest first. */
export function listScheduleEntries(source: CardSource): ScheduleEntry[] {
  return getListEntries(source, 'events')
    .flatMap((entry) => {
      const event = toScheduleEvent(entry);
      return event ? { ...event, key: entry.key } : [];
    })
    .sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns the end that the calendar gets: an entry without one lasts an hour, or its day. */
export function getEffectiveEnd({ start, end, allDay }: ScheduleEvent): LocalDateTime {
  return end ?? (allDay ? start : addWallClockDuration(start, DEFAULT_EVENT_DURATION_MS));
}

/** Compares with `capturedAt` and not the clock, so that no tick changes as time passes. */
export function isPastEntry({ capturedAt }: Capture, event: ScheduleEvent): boolean {
  return getDatePart(getEffectiveEnd(event)) < getDatePart(capturedAt);
}

/** A past entry is unticked by default. `event` is null for an entry without a start. */
export function isEntryTicked(
  capture: Capture,
  entryKey: string,
  event: ScheduleEvent | null,
): boolean {
  return isItemTicked(capture, entryKey, !event || !isPastEntry(capture, event));
}

export function getEntryError(
  source: CardSource,
  { entryKey, column }: Cell,
): 'missingStart' | 'endBeforeStart' | null {
  const { title, start, end, allDay, location } = findListEntry(source, entryKey).values;
  if (!start) {
    return column === 'start' && (title?.trim() || location?.trim()) ? 'missingStart' : null;
  }
  if (column !== 'end' || !end) return null;
  return end < (allDay ? getDatePart(start) : start) ? 'endBeforeStart' : null;
}
