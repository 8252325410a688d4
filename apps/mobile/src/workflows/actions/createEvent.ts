import type { CalendarEvent } from '@/domain/calendarEvent';
import { getCardFields } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';
import { getEntryTitle, listLabelledLines } from './cardText';

/** A calendar has no fields for these, so they are appended to the event's notes. */
const FLIGHT_FIELD_IDS = [
  'flightNumber',
  'origin',
  'destination',
  'seat',
  'gate',
  'bookingReference',
] as const;

export const createEventAction: ActionDefinition<CalendarEvent> = {
  validatedFieldIds: ['end', 'timeZone'],

  readInput(capture) {
    const { start, end, allDay, timeZone, location, notes } = getCardFields(capture);
    if (!start) return { missingFieldId: 'start' };
    const flightFieldIds = FLIGHT_FIELD_IDS.filter((id) => hasField(capture.kind, id));
    return {
      input: {
        title: getEntryTitle(capture),
        start,
        end: end ?? null,
        allDay: allDay ?? false,
        timeZone: timeZone ?? null,
        location: location ?? '',
        notes: [notes, ...listLabelledLines(capture, flightFieldIds)].filter(Boolean).join('\n'),
      },
    };
  },

  getPermission: () => 'calendar',

  hasEntry: ({ services }, id) => services.calendar.hasEvent(id),

  async writeEntry({ services }, { input, previous }) {
    const targetId = await services.calendar.saveEvent(input, previous?.targetId ?? null);
    const message = i18n.t(`actions.createEvent.${previous ? 'updated' : 'created'}`);
    return { status: 'written', message, targetId };
  },
};
