/** Selects the agenda items of the next days, and converts their times to the phone's zone. */
import type { CaptureKind, LocalDate, LocalDateTime } from '@/api/generated';
import type { AgendaEvent, AgendaItem } from './agenda';
import { getEventInstants } from './calendarEvent';
import { listRemainingSeries } from './doses/doseSchedule';
import type { AmountValue } from './keyValues';
import {
  addWallClockDays,
  countDaysBetween,
  DAY_MS,
  getDatePart,
  toLocalDate,
  toLocalDateTime,
} from './localTime';

const UPCOMING_DAY_COUNT = 14;
/** An event stays listed for up to a day, and its zone can be 26 hours behind the phone's. */
const LOOKBACK_DAY_COUNT = 3;

export type CaptureAgenda = { captureId: string; kind: CaptureKind; items: AgendaItem[] };

type Occurrence = {
  /** In the phone's time zone, like `startsAt`. */
  date: LocalDate;
  /** Null for a bill and an all-day event. */
  startsAt: LocalDateTime | null;
  isInProgress?: boolean;
  /** The card's start, if the phone's clock shows another time then. */
  zonedStart?: { start: LocalDateTime; timeZone: string };
  amountDue?: AmountValue | null;
};

export type UpcomingItem = Occurrence &
  Pick<AgendaItem, 'type' | 'title' | 'isUncertain'> &
  Pick<CaptureAgenda, 'captureId' | 'kind'> & { key: string };

/** No item of a card is upcoming if its `getLastAgendaDate` precedes the returned date. */
export function getMinAgendaDate(today: LocalDate): LocalDate {
  return getDatePart(addWallClockDays(`${today}T00:00:00`, -LOOKBACK_DAY_COUNT));
}

/** A stay or an exhibition counts as over one day after its start. */
function findEventOccurrence(event: AgendaEvent, now: Date): Occurrence | null {
  const { start, allDay, timeZone } = event;
  if (allDay) return { date: getDatePart(start), startsAt: null };

  const { startDate, endDate } = getEventInstants(event);
  if (now.getTime() >= Math.min(endDate.getTime(), startDate.getTime() + DAY_MS)) return null;
  const startsAt = toLocalDateTime(startDate);
  const isInProgress = startDate <= now;
  return {
    date: toLocalDate(isInProgress ? now : startDate),
    startsAt,
    isInProgress,
    zonedStart: timeZone && startsAt !== start ? { start, timeZone } : undefined,
  };
}

function findOccurrence(item: AgendaItem, now: Date): Occurrence | null {
  switch (item.type) {
    case 'event':
      return findEventOccurrence(item, now);
    case 'bill':
      return { date: item.dueDate, startsAt: null, amountDue: item.amountDue };
    case 'doses': {
      const [nextSeries] = listRemainingSeries(item.schedule, now);
      if (!nextSeries) return null;
      return { date: getDatePart(nextSeries.nextDoseAt), startsAt: nextSeries.nextDoseAt };
    }
  }
}

function isUpcoming({ date }: Occurrence, now: Date): boolean {
  const dayCount = countDaysBetween(toLocalDate(now), date);
  return dayCount >= 0 && dayCount <= UPCOMING_DAY_COUNT;
}

/** Returns the items in order of time. Two photos of one subject give one item. */
export function listUpcomingItems(agendas: CaptureAgenda[], now: Date): UpcomingItem[] {
  const itemsByKey = new Map<string, UpcomingItem>();
  for (const { captureId, kind, items } of agendas) {
    for (const item of items) {
      const occurrence = findOccurrence(item, now);
      if (!occurrence || !isUpcoming(occurrence, now)) continue;
      const { type, title, isUncertain } = item;
      const { date, startsAt, amountDue } = occurrence;
      const key = [startsAt ?? date, kind, title || captureId, amountDue?.amount].join(' ');
      itemsByKey.set(key, { ...occurrence, key, captureId, kind, type, title, isUncertain });
    }
  }
  return [...itemsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
}
