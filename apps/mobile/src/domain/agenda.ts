/** The dated items of a card, stored independently of the clock and the phone's time zone. */
import { z } from 'zod';

import type { LocalDate } from '@/api/generated';
import type { Capture } from './capture';
import { getEntryPath, isEntryTicked, listScheduleEntries } from './checklist/scheduleEntries';
import { getWrittenDoseSchedule } from './doses/doseDraft';
import { doseScheduleSchema, getLastDoseTime } from './doses/doseSchedule';
import { type CardFields, getCardFields, getCardTitle } from './fields/cardValues';
import { isValueUncertain } from './fields/editing';
import { amountValueSchema, findAmount } from './keyValues';
import { getDatePart } from './localTime';

/** The last date of a course of doses that has no end. */
const MAX_DATE = '9999-12-31';

/** `isUncertain`: the card flags the item's date. */
const itemSchema = z.object({ title: z.string(), isUncertain: z.boolean() });

const eventSchema = itemSchema.extend({
  type: z.literal('event'),
  start: z.string(),
  end: z.string().nullable(),
  allDay: z.boolean(),
  timeZone: z.string().nullable(),
  endTimeZone: z.string().nullable(),
});

export const agendaSchema = z.array(
  z.discriminatedUnion('type', [
    eventSchema,
    itemSchema.extend({
      type: z.literal('bill'),
      dueDate: z.string(),
      amountDue: amountValueSchema.nullable(),
    }),
    itemSchema.extend({ type: z.literal('doses'), schedule: doseScheduleSchema }),
  ]),
);

export type AgendaEvent = z.infer<typeof eventSchema>;
export type AgendaItem = z.infer<typeof agendaSchema>[number];

function listCardEvents(capture: Capture, fields: CardFields): AgendaItem[] {
  const { start, end = null, allDay = false, timeZone = null, destinationTimeZone } = fields;
  if (!start) return [];
  const times = { start, end, allDay, timeZone, endTimeZone: destinationTimeZone ?? null };
  const isUncertain =
    isValueUncertain(capture, { fieldId: 'start' }) ||
    isValueUncertain(capture, { fieldId: 'timeZone' });
  return [{ type: 'event', title: getCardTitle(capture), isUncertain, ...times }];
}

function listTickedEntries(
  capture: Capture,
  { events, timeZone = null }: CardFields,
): AgendaItem[] {
  return (events ? listScheduleEntries(capture) : [])
    .filter((entry) => isEntryTicked(capture, entry.key, entry))
    .map(({ key, title, start, end, allDay }) => ({
      type: 'event',
      title: title ?? getCardTitle(capture),
      isUncertain: isValueUncertain(capture, getEntryPath(key, 'start')),
      start,
      end,
      allDay,
      timeZone,
      endTimeZone: null,
    }));
}

function listBills(capture: Capture, fields: CardFields): AgendaItem[] {
  const { dueDate } = fields;
  if (!dueDate) return [];
  const amountDue = findAmount(capture, fields);
  const isUncertain = isValueUncertain(capture, { fieldId: 'dueDate' });
  return [{ type: 'bill', title: getCardTitle(capture), isUncertain, dueDate, amountDue }];
}

/** Only the user confirms a schedule, so directions without reminders give no doses. */
function listDoseCourses(capture: Capture): AgendaItem[] {
  const schedule = getWrittenDoseSchedule(capture);
  if (!schedule) return [];
  return [{ type: 'doses', title: getCardTitle(capture), isUncertain: false, schedule }];
}

export function listAgendaItems(capture: Capture): AgendaItem[] {
  const fields = getCardFields(capture);
  return [listCardEvents, listTickedEntries, listBills, listDoseCourses].flatMap((listItems) =>
    listItems(capture, fields),
  );
}

function getLastDate(item: AgendaItem): LocalDate {
  switch (item.type) {
    case 'event':
      return getDatePart(item.start);
    case 'bill':
      return item.dueDate;
    case 'doses':
      return getDatePart(getLastDoseTime(item.schedule) ?? MAX_DATE);
  }
}

/** Returns the last date on which an item starts or is due, in the item's own time zone. */
export function getLastAgendaDate(items: AgendaItem[]): LocalDate | null {
  return items.map(getLastDate).sort().at(-1) ?? null;
}
