import ICAL from 'ical.js';

import { type CalendarEvent, DEFAULT_EVENT_DURATION_MS, getEventInstants } from './calendarEvent';
import { addWallClockDuration, getDatePart } from './localTime';

/** A calendar that imports the same `uid` again updates its event instead of adding a copy. */
export type SharedEvent = { uid: string; event: CalendarEvent };

const PRODUCT_ID = '-//Inkhop//Inkhop//EN';

function toUtcTime(instant: Date): ICAL.Time {
  return ICAL.Time.fromJSDate(instant, true);
}

function getTimeRange(event: CalendarEvent): [ICAL.Time, ICAL.Time] {
  if (event.allDay) {
    const lastDay = ICAL.Time.fromDateString(getDatePart(event.end ?? event.start));
    // The end is exclusive.
    return [ICAL.Time.fromDateString(getDatePart(event.start)), lastDay.adjust(1, 0, 0, 0)];
  }
  if (event.timeZone ?? event.endTimeZone) {
    const { startDate, endDate } = getEventInstants(event);
    return [toUtcTime(startDate), toUtcTime(endDate)];
  }
  // Floating times: the recipient's calendar shows the printed time, whatever its zone.
  const end = event.end ?? addWallClockDuration(event.start, DEFAULT_EVENT_DURATION_MS);
  return [ICAL.Time.fromDateTimeString(event.start), ICAL.Time.fromDateTimeString(end)];
}

function toEventComponent({ event, uid }: SharedEvent, now: Date): ICAL.Component {
  const [start, end] = getTimeRange(event);
  const properties = {
    uid,
    dtstamp: toUtcTime(now),
    dtstart: start,
    dtend: end,
    summary: event.title,
    location: event.location,
    description: event.notes.replace(/\r\n?/g, '\n'),
  };
  const eventComponent = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries(properties)) {
    if (value) eventComponent.addPropertyWithValue(name, value);
  }
  return eventComponent;
}

export function formatICalendar(events: SharedEvent[], now: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', PRODUCT_ID);
  for (const event of events) calendar.addSubcomponent(toEventComponent(event, now));
  return ICAL.stringify(calendar.toJSON());
}
