import { type CalendarEvent, isSameEventTitle } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { type RawValues, readRawValues } from '@/domain/fields/rawValues';
import { i18n } from '@/i18n/i18n';
import { type CreatedEvent, listCreatedEvents } from '@/storage/createdEvents';
import type { WorkflowContext } from '../workflowContext';
import type { ActionDefinition, WriteRequest, WriteResult } from './actionDefinition';
import { getEntryTitle, listLabelledLines } from './cardText';

type EventInput = Omit<CalendarEvent, 'notes'> & { details: RawValues };

/** A calendar has no fields for these, so they are appended to the event's notes. */
const APPENDED_FIELD_IDS = [
  'flightNumber',
  'origin',
  'destination',
  'destinationName',
  'boardingTime',
  'seat',
  'seatOrRoom',
  'gate',
  'bookingReference',
] as const;

/** Returns null for a card without a start. */
export function readEventInput(capture: Capture): EventInput | null {
  const { start, end, allDay, timeZone, destinationTimeZone, location } = getCardFields(capture);
  if (!start) return null;
  return {
    title: getCardTitle(capture),
    start,
    end: end ?? null,
    allDay: allDay ?? false,
    timeZone: timeZone ?? null,
    endTimeZone: (end && destinationTimeZone) ?? null,
    location: location ?? '',
    details: readRawValues(capture, ['notes', ...APPENDED_FIELD_IDS]),
  };
}

export function buildEvent(capture: Capture, { details, ...values }: EventInput): CalendarEvent {
  const fieldIds = APPENDED_FIELD_IDS.filter((id) => id in details);
  const notes = [...(details.notes ?? []), ...listLabelledLines(capture, fieldIds)].join('\n');
  return { ...values, title: getEntryTitle(capture), notes };
}

/**
 * Two cards of one poster start at different instants if only one was given a time zone. iOS
 * reports no IANA zone for a stored event, so such a copy is found through the cards' records.
 */
async function findDuplicateEvent(
  { database, services: { calendar } }: WorkflowContext,
  event: CalendarEvent,
): Promise<CreatedEvent | null> {
  const candidates = [
    ...(await calendar.listEventsWithSameStart(event)),
    ...(await listCreatedEvents(database, event.start)),
  ];
  for (const { id, title } of candidates) {
    if (isSameEventTitle(title, event.title) && (await calendar.hasEvent(id))) return { id, title };
  }
  return null;
}

export async function writeEvent(
  context: WorkflowContext,
  event: CalendarEvent,
  {
    previous,
    duplicateChoice,
  }: Pick<WriteRequest<EventInput, unknown>, 'previous' | 'duplicateChoice'>,
): Promise<WriteResult> {
  if (!previous && !duplicateChoice) {
    const duplicate = await findDuplicateEvent(context, event);
    if (duplicate) {
      const message = i18n.t('actions.createEvent.duplicate', { title: duplicate.title });
      return { status: 'duplicate', message, targetId: duplicate.id };
    }
  }

  const targetId = await context.services.calendar.saveEvent(event, previous?.targetId ?? null);
  const message = i18n.t(`actions.createEvent.${previous ? 'updated' : 'created'}`);
  return { status: 'written', message, targetId };
}

export const createEventAction: ActionDefinition<EventInput> = {
  readInput(capture) {
    const input = readEventInput(capture);
    return input ? { input } : { missingFieldId: 'start' };
  },

  getPermission: () => 'calendar',

  hasEntry: ({ services }, id) => services.calendar.hasEvent(id),

  writeEntry: (context, request) =>
    writeEvent(context, buildEvent(request.capture, request.input), request),
};
