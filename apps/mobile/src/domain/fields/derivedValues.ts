/** The values that follow other fields until the user edits them. */
import { hasField } from '../kinds/kindDefinitions';
import { addWallClockDuration, getDatePart, getWallClockDurationMs, HOUR_MS } from '../localTime';
import type { FieldId } from './descriptors';
import { deriveCity, deriveFlightLocation, deriveFlightTitle, deriveTimeZone } from './flight';
import { type CardSource, getExtractedText, getStoredDraft, getStoredText } from './storedDrafts';

const DAY_MS = 24 * HOUR_MS;
const ALL_DAY_REMINDER_TIME = '09:00:00';

/** An event shorter than a day keeps its duration. A longer one keeps its printed last day. */
function deriveEnd(source: CardSource): string {
  const printedStart = getExtractedText(source, 'start');
  const printedEnd = getExtractedText(source, 'end');
  const start = getStoredText(source, 'start');
  if (!printedStart || !printedEnd || !start) return printedEnd;
  const durationMs = getWallClockDurationMs(printedStart, printedEnd);
  return durationMs < DAY_MS ? addWallClockDuration(start, durationMs) : printedEnd;
}

/** Keeps the printed time of day, and moves by as many days as the departure has moved. */
function deriveBoardingTime(source: CardSource): string {
  const printedStart = getExtractedText(source, 'start');
  const printedBoardingTime = getExtractedText(source, 'boardingTime');
  const start = getStoredText(source, 'start');
  if (!printedStart || !printedBoardingTime || !start) return printedBoardingTime;
  const offsetMs = Date.parse(getDatePart(start)) - Date.parse(getDatePart(printedStart));
  return addWallClockDuration(printedBoardingTime, offsetMs);
}

function deriveDueAt(source: CardSource): string {
  const start = hasField(source.kind, 'start') ? getStoredText(source, 'start') : '';
  const isAllDay = start !== '' && getStoredDraft(source, 'allDay') === true;
  return isAllDay ? `${getDatePart(start)}T${ALL_DAY_REMINDER_TIME}` : start;
}

/** A typed password shows that a network which was read as open is not. */
function deriveSecurity(source: CardSource): string {
  const security = getExtractedText(source, 'security');
  return security === 'nopass' && getStoredText(source, 'password').trim() ? 'WPA' : security;
}

export const VALUE_DERIVATIONS: Partial<Record<FieldId, (source: CardSource) => string>> = {
  boardingTime: deriveBoardingTime,
  destinationCity: (source) => deriveCity(source, 'destination'),
  destinationTimeZone: (source) => deriveTimeZone(source, 'destination'),
  dueAt: deriveDueAt,
  end: deriveEnd,
  location: deriveFlightLocation,
  originCity: (source) => deriveCity(source, 'origin'),
  security: deriveSecurity,
  timeZone: (source) => deriveTimeZone(source, 'origin'),
  title: deriveFlightTitle,
};
