/** Reads a daily schedule from a medicine's directions, and declines all that it cannot explain. */
import { normalizeSearchText } from '../searchText';
import * as vocabulary from './vocabulary';

/** `times` are HH:mm, in ascending order. `dayCount` is null if the directions give no duration. */
export type DoseSuggestion = { times: string[]; dayCount: number | null };

type DayPart = keyof typeof vocabulary.DAY_PARTS;

export const MAX_DAY_COUNT = 365;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

const DAY_PART_TIMES: Record<DayPart, string> = {
  morning: '08:00',
  midday: '13:00',
  evening: '19:00',
  night: '22:00',
};
const DAY_PART_NAMES = Object.keys(DAY_PART_TIMES) as DayPart[];
const MEAL_TIMES = [DAY_PART_TIMES.morning, DAY_PART_TIMES.midday, DAY_PART_TIMES.evening];

/** By the number of doses a day, within waking hours. */
const WAKING_TIMES: Partial<Record<number, string[]>> = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['07:00', '15:00', '23:00'],
  4: ['07:00', '12:00', '17:00', '22:00'],
  5: ['07:00', '11:00', '15:00', '19:00', '23:00'],
};
/** By the number of doses a day, at equal intervals. */
const INTERVAL_TIMES: Partial<Record<number, string[]>> = {
  ...WAKING_TIMES,
  4: ['00:00', '06:00', '12:00', '18:00'],
  6: ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'],
};

/** The amounts for the morning, midday, evening and optionally the night, as in "1-0-1". */
const AMOUNT_NOTATION = /(?<![\d⁄/,.-])[0-3](?: ?- ?[0-3]){2,3}(?![\d⁄/-])/g;

const REPLACEMENTS = [
  ...Object.entries(vocabulary.NUMBER_WORDS),
  ...Object.entries(vocabulary.SHORT_FORMS),
].map(([replacement, words]) => ({ pattern: vocabulary.matchWords(words), replacement }));

const UNSCHEDULABLE_PATTERNS = [
  vocabulary.AS_NEEDED,
  vocabulary.MAXIMUM,
  vocabulary.CONDITION,
  vocabulary.VARYING_DOSE,
  vocabulary.NUMBER_RANGE,
  vocabulary.CLOCK_TIME,
];
const SCHEDULE_PATTERNS = [
  vocabulary.DAILY_COUNT,
  vocabulary.HOUR_INTERVAL,
  vocabulary.DAY_DURATION,
  vocabulary.WEEK_DURATION,
  vocabulary.DAILY,
];

function hasMatch(text: string, pattern: RegExp): boolean {
  return text.search(pattern) >= 0;
}

function listNumbers(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)].map((match) => Number(match.slice(1).find(Boolean)));
}

function spellOutAmounts(notation: string): string {
  const amounts = notation.split('-').map(Number);
  const dayParts = DAY_PART_NAMES.filter((_name, index) => amounts[index]);
  return `${dayParts.length} times daily ${dayParts.join(', ')}`;
}

function normalizeDirections(directions: string): string {
  const foldedText = normalizeSearchText(directions).replace(/\s+/g, ' ');
  return (
    REPLACEMENTS.reduce(
      (text, { pattern, replacement }) => text.replace(pattern, replacement),
      foldedText,
    )
      // Pharmacies repeat a number in brackets: "three (3) times".
      .replace(/\b(\d+) ?\(\1\)/g, '$1')
      .replace(AMOUNT_NOTATION, spellOutAmounts)
      .replace(vocabulary.MEAL_OFFSET, '')
  );
}

/** Returns the parts of the day that `text` names, or null if they are not a plain list of doses. */
function readDayParts(text: string): DayPart[] | null {
  const findIndex = (name: DayPart): number => text.search(vocabulary.DAY_PARTS[name]);
  const dayParts = DAY_PART_NAMES.filter((name) => findIndex(name) >= 0);
  if (dayParts.length === 0) return [];
  const firstIndex = Math.min(...dayParts.map(findIndex));
  const lastIndex = Math.max(...dayParts.map(findIndex));
  const isUnclear =
    // "After exercise and at bedtime" has a dose at no fixed time.
    hasMatch(text.slice(0, firstIndex), vocabulary.CONJUNCTION) ||
    hasMatch(text.slice(lastIndex).replace(/\..*/, ''), vocabulary.CONJUNCTION) ||
    hasMatch(text.slice(firstIndex, lastIndex), vocabulary.ALTERNATIVE);
  return isUnclear ? null : dayParts;
}

/** For directions that state no count, such as "at night" or "one tablet daily". */
function inferDailyCount(text: string, remainder: string, dayParts: DayPart[]): number | null {
  if (hasMatch(text, vocabulary.WITH_MEALS)) return null;
  // "In the evening, before bed" may be one dose or two.
  if (dayParts.includes('evening') && dayParts.includes('night')) return null;
  if (dayParts.length > 0) return dayParts.length;
  // "Two tablets daily" may be one dose or two.
  const isSingleUnit = listNumbers(remainder, /(\d+)/g).every((amount) => amount === 1);
  return isSingleUnit && hasMatch(text, vocabulary.DAILY_WITHOUT_COUNT) ? 1 : null;
}

/** `remainder` is `text` without its frequency and duration. */
function readTimes(text: string, remainder: string): string[] | null {
  const intervals = listNumbers(text, vocabulary.HOUR_INTERVAL);
  const [statedCount, conflictingCount] = new Set([
    ...listNumbers(text, vocabulary.DAILY_COUNT),
    ...intervals.map((hourCount) => HOURS_PER_DAY / hourCount),
  ]);
  const dayParts = readDayParts(text);
  if (!dayParts || conflictingCount !== undefined) return null;

  const count = statedCount ?? inferDailyCount(text, remainder, dayParts);
  if (count === null) return null;
  if (dayParts.length > 0) {
    return dayParts.length === count ? dayParts.map((name) => DAY_PART_TIMES[name]) : null;
  }
  if (intervals.length > 0) return INTERVAL_TIMES[count] ?? null;
  if (count === MEAL_TIMES.length && hasMatch(text, vocabulary.WITH_MEALS)) return MEAL_TIMES;
  return WAKING_TIMES[count] ?? null;
}

/** Whether a sentence forbids a frequency or a time of day, as in "Do not take at night". */
function negatesSchedule(text: string): boolean {
  const patterns = [...SCHEDULE_PATTERNS, ...Object.values(vocabulary.DAY_PARTS)];
  return text.split('. ').some((sentence) => {
    const index = sentence.search(vocabulary.NEGATION);
    return index >= 0 && patterns.some((pattern) => hasMatch(sentence.slice(index), pattern));
  });
}

function restrictsSchedule(warning: string): boolean {
  const text = normalizeDirections(warning);
  // With a limit such as "at most 8 tablets a day", an interval is a minimum and not a schedule.
  const isDoseLimit = /\d/.test(text) && hasMatch(text, vocabulary.MAXIMUM);
  return isDoseLimit || hasMatch(text, vocabulary.AS_NEEDED) || hasMatch(text, vocabulary.WEEKLY);
}

/** Returns null unless `directions` give the same fixed doses for every day. */
export function parseDirections(
  directions: string,
  warnings: string[] = [],
): DoseSuggestion | null {
  const text = normalizeDirections(directions);
  if (UNSCHEDULABLE_PATTERNS.some((pattern) => hasMatch(text, pattern))) return null;
  if (negatesSchedule(text) || warnings.some(restrictsSchedule)) return null;

  const remainder = SCHEDULE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ' '), text);
  if (hasMatch(remainder, vocabulary.TIME_WORD)) return null;

  const [dayCount = null, ...otherDayCounts] = [
    ...listNumbers(text, vocabulary.DAY_DURATION),
    ...listNumbers(text, vocabulary.WEEK_DURATION).map((weekCount) => weekCount * DAYS_PER_WEEK),
  ];
  if (otherDayCounts.length > 0) return null;
  if (dayCount !== null && (dayCount < 1 || dayCount > MAX_DAY_COUNT)) return null;

  const times = readTimes(text, remainder);
  return times && { times, dayCount };
}

/** False for a cream, drops or an inhaler, and if the directions do not say. */
export function isSwallowed(directions: string): boolean {
  return hasMatch(normalizeSearchText(directions), vocabulary.SWALLOWING);
}
