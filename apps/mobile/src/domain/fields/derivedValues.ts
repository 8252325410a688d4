/** The values that follow other fields until the user edits them. */
import {
  addWallClockDays,
  addWallClockDuration,
  countDaysBetween,
  DAY_MS,
  getWallClockDurationMs,
} from '../localTime';
import { deriveCategory } from './booking';
import type { FieldId } from './descriptors';
import { deriveCity, deriveFlightLocation, deriveFlightTitle, deriveTimeZone } from './flight';
import { type CardSource, getExtractedText, getStoredText } from './storedDrafts';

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
  return addWallClockDays(printedBoardingTime, countDaysBetween(printedStart, start));
}

/** A typed password shows that a network which was read as open is not. */
function deriveSecurity(source: CardSource): string {
  const security = getExtractedText(source, 'security');
  return security === 'nopass' && getStoredText(source, 'password').trim() ? 'WPA' : security;
}

export const VALUE_DERIVATIONS: Partial<Record<FieldId, (source: CardSource) => string>> = {
  boardingTime: deriveBoardingTime,
  category: deriveCategory,
  destinationCity: (source) => deriveCity(source, 'destination'),
  destinationTimeZone: (source) => deriveTimeZone(source, 'destination'),
  end: deriveEnd,
  location: deriveFlightLocation,
  originCity: (source) => deriveCity(source, 'origin'),
  security: deriveSecurity,
  timeZone: (source) => deriveTimeZone(source, 'origin'),
  title: deriveFlightTitle,
};
