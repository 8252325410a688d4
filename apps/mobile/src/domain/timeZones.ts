import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import type { ParseResult } from './parseResult';

export type TimeZoneEntry = {
  /** The IANA name. */
  name: string;
  country: string;
  /** Of the standard time, and of the daylight-saving time if there is one. */
  abbreviations: string[];
  /** Further cities and names by which people know the zone. */
  aliases: string[];
};

const FIXED_OFFSET_PATTERN = /^(?:UTC|Etc\/(?:UTC|GMT(?:[+-]\d{1,2})?))$/;

const NAMES_BY_LOWER_CASE = new Map(
  rawTimeZones.flatMap(({ group }) => group.map((name) => [name.toLowerCase(), name])),
);

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(name: string): string {
  // The sign in the IANA name of a fixed offset is the opposite of the usual one.
  const readableName = name.replace('Etc/GMT-', 'UTC+').replace('Etc/GMT+', 'UTC−');
  return readableName.replace(/^.*\//, '').replaceAll('_', ' ');
}

export function getTimeZoneEntry(name: string): TimeZoneEntry {
  const zone =
    rawTimeZones.find((candidate) => candidate.name === name) ??
    rawTimeZones.find(({ group }) => group.includes(name));
  if (!zone) return { name, country: '', abbreviations: [], aliases: [] };
  return {
    name,
    country: zone.countryName,
    abbreviations: [zone.abbreviation, zone.dstAbbreviation ?? []].flat(),
    aliases: [zone.alternativeName, ...zone.mainCities, ...zone.group.map(getTimeZoneCity)],
  };
}

export function listTimeZoneNames(): string[] {
  return [...rawTimeZones.map(({ name }) => name), 'UTC'];
}

/** Accepts IANA names only, because an abbreviation such as "BST" stands for several zones. */
export function parseTimeZone(text: string): ParseResult {
  const typedName = text.trim().replace(/\s+/g, '_');
  if (typedName === '' || FIXED_OFFSET_PATTERN.test(typedName)) return { value: typedName };
  const value = NAMES_BY_LOWER_CASE.get(typedName.toLowerCase());
  return value ? { value } : { error: 'invalidTimeZone' };
}
