/** The order in which a schedule shows its entries, and the edits of an entry's times. */
import type { LocalDate, LocalDateTime } from '@/api/generated';
import type { Capture } from '../capture';
import { getListEntries } from '../fields/drafts';
import { type EditChanges, setDraftText } from '../fields/editing';
import {
  addWallClockDuration,
  DAY_MS,
  getDatePart,
  getNextFullHour,
  getWallClockDurationMs,
  toLocalDateTime,
} from '../localTime';
import {
  findScheduleEvent,
  getEffectiveEnd,
  getEntryPath,
  listScheduleEntries,
} from './scheduleEntries';

/** `date` is null for the entries that have no start yet. */
export type DayGroup = { date: LocalDate | null; entryKeys: string[] };

/** Includes the entry `activeKey`, which is not stored until it has a value. */
export function groupEntriesByDay(capture: Capture, activeKey: string | null): DayGroup[] {
  const groups: DayGroup[] = [];
  const undatedKeys = new Set(getListEntries(capture, 'events').map(({ key }) => key));
  if (activeKey !== null) undatedKeys.add(activeKey);

  for (const { key, start } of listScheduleEntries(capture)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === getDatePart(start)) lastGroup.entryKeys.push(key);
    else groups.push({ date: getDatePart(start), entryKeys: [key] });
    undatedKeys.delete(key);
  }
  return undatedKeys.size > 0 ? [...groups, { date: null, entryKeys: [...undatedKeys] }] : groups;
}

/** An entry shorter than a day keeps its duration. A longer one keeps its last day. */
export function setEntryStart(
  capture: Capture,
  entryKey: string,
  start: LocalDateTime,
): EditChanges {
  const event = findScheduleEvent(capture, entryKey);
  const changes = setDraftText(capture, getEntryPath(entryKey, 'start'), start);
  if (!event?.end) return changes;
  const durationMs = getWallClockDurationMs(event.start, event.end);
  if (durationMs < 0 || durationMs >= DAY_MS) return changes;
  const end = addWallClockDuration(start, durationMs);
  return setDraftText({ ...capture, ...changes }, getEntryPath(entryKey, 'end'), end);
}

/** Gives an entry without a start its first value: the end of the schedule's last entry. */
export function fillEntryStart(capture: Capture, entryKey: string, now: Date): EditChanges {
  if (findScheduleEvent(capture, entryKey)) return {};
  const lastEntry = listScheduleEntries(capture).at(-1);
  const start = lastEntry ? getEffectiveEnd(lastEntry) : toLocalDateTime(getNextFullHour(now));
  return setEntryStart(capture, entryKey, start);
}
