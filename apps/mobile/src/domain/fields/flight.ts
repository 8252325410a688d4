/** What follows an edited airport. Without such an edit, each function returns the extracted text. */
import type { Airport } from '@/api/generated';
import { FLIGHT_FORMATS } from '@/api/generated/constants.gen';
import { zAirportCode } from '@/api/generated/zod.gen';
import { hasField } from '../kinds/kindDefinitions';
import type { FieldId } from './descriptors';
import { type CardSource, getExtractedText, getStoredText } from './storedDrafts';

export const TIME_ZONE_FIELD_IDS = {
  origin: 'timeZone',
  destination: 'destinationTimeZone',
} as const;

type AirportFieldId = keyof typeof TIME_ZONE_FIELD_IDS;

export const AIRPORT_FIELD_IDS: AirportFieldId[] = ['origin', 'destination'];
const ROUTE_FIELD_IDS: FieldId[] = ['flightNumber', ...AIRPORT_FIELD_IDS];

export function isAirportField(fieldId: FieldId): fieldId is AirportFieldId {
  return fieldId in TIME_ZONE_FIELD_IDS;
}

function getCode(source: CardSource, fieldId: FieldId): string {
  return getStoredText(source, fieldId).trim().toUpperCase();
}

function isCodeEdited(source: CardSource, fieldId: FieldId): boolean {
  if (!hasField(source.kind, fieldId)) return false;
  return getCode(source, fieldId) !== getCode({ ...source, edits: {} }, fieldId);
}

function isRouteEdited(source: CardSource): boolean {
  return ROUTE_FIELD_IDS.some((fieldId) => isCodeEdited(source, fieldId));
}

function findAirport(source: CardSource, fieldId: AirportFieldId): Airport | undefined {
  return source.edits.airports?.[getCode(source, fieldId)];
}

/** Returns the IATA codes of an edited route that have not been looked up yet. */
export function listUnresolvedAirportCodes(source: CardSource): string[] {
  if (!isRouteEdited(source)) return [];
  const codes = AIRPORT_FIELD_IDS.filter((fieldId) => !findAirport(source, fieldId))
    .map((fieldId) => getCode(source, fieldId))
    .filter((code) => zAirportCode.safeParse(code).success);
  return [...new Set(codes)];
}

function fillFormat(format: string, values: Record<string, string>): string {
  return format.replace(/\{(\w+)\}/g, (_, name: string) => values[name] ?? '');
}

function getCityOrCode(source: CardSource, fieldId: AirportFieldId): string {
  return findAirport(source, fieldId)?.city || getCode(source, fieldId);
}

export function deriveFlightTitle(source: CardSource): string {
  if (!isRouteEdited(source)) return getExtractedText(source, 'title');
  const title = fillFormat(FLIGHT_FORMATS.title, {
    flight: getCode(source, 'flightNumber'),
    origin: getCityOrCode(source, 'origin'),
    destination: getCityOrCode(source, 'destination'),
  });
  return title.replace(/^ +|[ →]+$| (?= )/g, '');
}

export function deriveFlightLocation(source: CardSource): string {
  if (!isCodeEdited(source, 'origin')) return getExtractedText(source, 'location');
  const code = getCode(source, 'origin');
  const airport = findAirport(source, 'origin');
  return airport ? fillFormat(FLIGHT_FORMATS.location, { name: airport.name, code }) : code;
}

/** Is empty for an edited airport that has not been looked up: the old zone would be wrong. */
export function deriveTimeZone(source: CardSource, fieldId: AirportFieldId): string {
  if (!isCodeEdited(source, fieldId)) return getExtractedText(source, TIME_ZONE_FIELD_IDS[fieldId]);
  return findAirport(source, fieldId)?.timeZone ?? '';
}

export function deriveCity(source: CardSource, fieldId: AirportFieldId): string {
  if (!isCodeEdited(source, fieldId)) return getExtractedText(source, `${fieldId}City`);
  return findAirport(source, fieldId)?.city ?? '';
}
