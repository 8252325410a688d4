/** The values by which a list tells one card from another. */
import { z } from 'zod';

import type { LocalDate, LocalDateTime } from '@/api/generated';
import type { Capture } from './capture';
import { getEntryPath, listScheduleEntries } from './checklist/scheduleEntries';
import { getBookingType } from './fields/booking';
import { type CardFields, getCardFields } from './fields/cardValues';
import type { FieldId } from './fields/descriptors';
import { isValueUncertain } from './fields/editing';
import { addWallClockDays, DAY_MS, getDatePart, getWallClockDurationMs } from './localTime';

/** `isUncertain`: the card flags the value. */
const valueSchema = z.object({ isUncertain: z.boolean() });

export const amountValueSchema = valueSchema.extend({
  type: z.literal('amount'),
  amount: z.string(),
  currency: z.string().nullable(),
});

export const keyValuesSchema = z.array(
  z.discriminatedUnion('type', [
    amountValueSchema,
    valueSchema.extend({ type: z.literal('days'), firstDate: z.string(), lastDate: z.string() }),
    valueSchema.extend({ type: z.literal('dueDate'), date: z.string() }),
    valueSchema.extend({ type: z.literal('company'), name: z.string() }),
  ]),
);

export type AmountValue = z.infer<typeof amountValueSchema>;
export type KeyValue = z.infer<typeof keyValuesSchema>[number];

function isFieldUncertain(capture: Capture, fieldId: FieldId): boolean {
  return isValueUncertain(capture, { fieldId });
}

function toDaysValue(start: LocalDateTime, end: LocalDateTime, isUncertain: boolean): KeyValue {
  return { type: 'days', firstDate: getDatePart(start), lastDate: getDatePart(end), isUncertain };
}

function findEventDays(capture: Capture, { start, end, allDay }: CardFields): KeyValue | null {
  if (!start) return null;
  // A concert or a flight that ends after midnight still has one date.
  const hasSeveralDays =
    end &&
    (allDay || getBookingType(capture) === 'stay' || getWallClockDurationMs(start, end) >= DAY_MS);
  return toDaysValue(start, hasSeveralDays ? end : start, isFieldUncertain(capture, 'start'));
}

function findScheduleDays(capture: Capture, { events }: CardFields): KeyValue | null {
  const entries = events ? listScheduleEntries(capture) : [];
  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  if (!firstEntry || !lastEntry) return null;
  const isUncertain = [firstEntry, lastEntry].some(({ key }) =>
    isValueUncertain(capture, getEntryPath(key, 'start')),
  );
  return toDaysValue(firstEntry.start, lastEntry.start, isUncertain);
}

export function findAmount(
  capture: Capture,
  { total, price, currency = null }: CardFields,
): AmountValue | null {
  const amount = total ?? price;
  if (!amount) return null;
  const isUncertain =
    isFieldUncertain(capture, total ? 'total' : 'price') || isFieldUncertain(capture, 'currency');
  return { type: 'amount', amount, currency, isUncertain };
}

function findDueDate(capture: Capture, { dueDate }: CardFields): KeyValue | null {
  if (!dueDate) return null;
  return { type: 'dueDate', date: dueDate, isUncertain: isFieldUncertain(capture, 'dueDate') };
}

function findCompany(capture: Capture, { name, company }: CardFields): KeyValue | null {
  // Without a name, the company is the card's title.
  if (!name || !company) return null;
  return { type: 'company', name: company, isUncertain: isFieldUncertain(capture, 'company') };
}

/** The most important value comes first: a booking's days precede its price. */
export function listKeyValues(capture: Capture): KeyValue[] {
  const fields = getCardFields(capture);
  return [findEventDays, findScheduleDays, findAmount, findDueDate, findCompany].flatMap(
    (findValue) => findValue(capture, fields) ?? [],
  );
}

/**
 * Returns the day after a card's event, on which the event may still be running in the phone's time
 * zone. Returns null for a card without an event, and for a flagged date, which may be misread.
 */
export function getLastToDoDate(keyValues: KeyValue[]): LocalDate | null {
  const days = keyValues.find((value) => value.type === 'days');
  if (!days || days.isUncertain) return null;
  return getDatePart(addWallClockDays(`${days.lastDate}T00:00:00`, 1));
}
