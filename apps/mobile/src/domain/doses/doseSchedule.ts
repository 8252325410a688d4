/** A course of doses at the same times every day, in the phone's time zone. */
import { z } from 'zod';

import type { LocalDateTime } from '@/api/generated';
import {
  addWallClockDays,
  DAY_MS,
  getDatePart,
  getWallClockDurationMs,
  toLocalDateTime,
} from '../localTime';

export const doseScheduleSchema = z.object({
  /** HH:mm, in ascending order. */
  times: z.array(z.string()),
  /** The doses before `timeIndex` begin on the day after `date`. */
  firstDose: z.object({ date: z.string(), timeIndex: z.number() }),
  /** How often each of `times` occurs, or null for a course without an end. */
  dayCount: z.number().nullable().default(null),
  /** The directions that were shown when the user confirmed the schedule. */
  directions: z.string(),
});

export type DoseSchedule = z.infer<typeof doseScheduleSchema>;
export type DosePosition = DoseSchedule['firstDose'];

/** The doses that are left at one time of day. */
export type DoseSeries = { nextDoseAt: LocalDateTime; doseCount: number | null };

const UPCOMING_DAY_OFFSETS = [0, 1, 2, 3];

function listFirstDoses({ times, firstDose }: DoseSchedule): LocalDateTime[] {
  return times.map((time, index) =>
    addWallClockDays(`${firstDose.date}T${time}:00`, index < firstDose.timeIndex ? 1 : 0),
  );
}

/** Returns the series that have a dose after `now`, the next one first. */
export function listRemainingSeries(schedule: DoseSchedule, now: Date): DoseSeries[] {
  return listFirstDoses(schedule)
    .map((firstDoseAt) => {
      const elapsedMs = getWallClockDurationMs(firstDoseAt, toLocalDateTime(now));
      const pastCount = Math.max(0, Math.floor(elapsedMs / DAY_MS) + 1);
      return {
        nextDoseAt: addWallClockDays(firstDoseAt, pastCount),
        doseCount: schedule.dayCount === null ? null : schedule.dayCount - pastCount,
      };
    })
    .filter(({ doseCount }) => doseCount === null || doseCount > 0)
    .sort((first, second) => first.nextDoseAt.localeCompare(second.nextDoseAt));
}

export function getFirstDoseTime(schedule: DoseSchedule): LocalDateTime | null {
  return listFirstDoses(schedule).sort()[0] ?? null;
}

export function getLastDoseTime(schedule: DoseSchedule): LocalDateTime | null {
  const latestFirstDose = listFirstDoses(schedule).sort().at(-1);
  if (!latestFirstDose || schedule.dayCount === null) return null;
  return addWallClockDays(latestFirstDose, schedule.dayCount - 1);
}

/** Returns the doses of the next days with which a course at the ascending `times` can begin. */
export function listPossibleFirstDoses(
  times: string[],
  now: Date,
): { position: DosePosition; dueAt: LocalDateTime }[] {
  const currentTime = toLocalDateTime(now);
  return UPCOMING_DAY_OFFSETS.flatMap((dayOffset) => {
    const date = getDatePart(addWallClockDays(currentTime, dayOffset));
    return times.map((time, timeIndex) => ({
      position: { date, timeIndex },
      dueAt: `${date}T${time}:00`,
    }));
  }).filter(({ dueAt }) => dueAt > currentTime);
}
