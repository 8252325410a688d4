/** Relates a card's start and end, which a flight has in two time zones. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { LocalDateTime } from '@/api/generated';
import { DEFAULT_EVENT_DURATION_MS, toInstant, toZonedDateTime } from '../calendarEvent';
import { hasField } from '../kinds/kindDefinitions';
import { addWallClockDuration, countDaysBetween, getDatePart } from '../localTime';
import { parseTimeZone } from '../timeZones';
import type { FieldId } from './descriptors';
import { getDraftText, isSwitchOn } from './drafts';
import type { CardSource } from './storedDrafts';

function getPickedTimeZone(source: CardSource, fieldId: FieldId): string | null {
  if (!hasField(source.kind, fieldId)) return null;
  return parseTimeZone(getDraftText(source, { fieldId })).value || null;
}

/** Returns the zone in which the time in `fieldId` is shown and typed, or null for the phone's. */
export function getFieldTimeZone(source: CardSource, fieldId: FieldId): string | null {
  const arrivalZone = fieldId === 'end' ? getPickedTimeZone(source, 'destinationTimeZone') : null;
  return arrivalZone ?? getPickedTimeZone(source, 'timeZone');
}

/** Returns the start as a clock in the end's zone shows it. The card must have a start. */
function getStartInEndZone(source: CardSource): LocalDateTime {
  const start = getDraftText(source, { fieldId: 'start' });
  const startZone = getFieldTimeZone(source, 'start');
  const endZone = getFieldTimeZone(source, 'end');
  if (!endZone || endZone === startZone) return start;
  return toZonedDateTime(toInstant(start, startZone), endZone);
}

export function isEndBeforeStart(source: CardSource, end: string): boolean {
  const start = getDraftText(source, { fieldId: 'start' });
  if (!start || !end) return false;
  if (isSwitchOn(source, 'allDay')) return getDatePart(end) < getDatePart(start);
  return end < getStartInEndZone(source);
}

export function hasTime(source: CardSource, fieldId: 'start' | 'end'): boolean {
  return getDraftText(source, { fieldId }) !== '' && !isSwitchOn(source, 'allDay');
}

/** Whether the card shows start + 1 h because it has no end. */
export function isEndAssumed(source: CardSource): boolean {
  return hasTime(source, 'start') && !hasTime(source, 'end');
}

/** Returns the end that a card without one shows. The card must have a start. */
export function getAssumedEnd(source: CardSource): LocalDateTime {
  return addWallClockDuration(getStartInEndZone(source), DEFAULT_EVENT_DURATION_MS);
}

/** Whether `fieldId` is the empty zone of a flight's departure or arrival time. */
export function isTimeZoneMissing(source: CardSource, fieldId: FieldId): boolean {
  if (fieldId !== 'timeZone' && fieldId !== 'destinationTimeZone') return false;
  return (
    hasField(source.kind, 'origin') &&
    hasTime(source, fieldId === 'timeZone' ? 'start' : 'end') &&
    getDraftText(source, { fieldId }) === '' &&
    // An empty edit is the user's choice of the phone's zone.
    source.edits[fieldId] === undefined &&
    // Release 1.0.0 stored no arrival zone, and had converted the arrival to the departure's zone.
    (source.fields === null || fieldId in source.fields)
  );
}

/** Returns null unless the card has both times. */
export function getDurationMinutes(source: CardSource): number | null {
  if (!hasTime(source, 'start') || !hasTime(source, 'end')) return null;
  const getInstant = (fieldId: FieldId): Date =>
    toInstant(getDraftText(source, { fieldId }), getFieldTimeZone(source, fieldId));
  return differenceInMinutes(getInstant('end'), getInstant('start'));
}

/** Returns null unless the card has both days. */
export function getNightCount(source: CardSource): number | null {
  const start = getDraftText(source, { fieldId: 'start' });
  const end = getDraftText(source, { fieldId: 'end' });
  return start && end ? countDaysBetween(start, end) : null;
}
