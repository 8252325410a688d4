/** A dose schedule before the user has confirmed it. */
import type { Capture } from '../capture';
import { getCardFields, getDisplayValue } from '../fields/cardValues';
import { type EditChanges, isValueUncertain } from '../fields/editing';
import { toLocalDate } from '../localTime';
import { type DoseSuggestion, parseDirections } from './directions';
import {
  type DosePosition,
  type DoseSchedule,
  doseScheduleSchema,
  listPossibleFirstDoses,
  listRemainingSeries,
} from './doseSchedule';

/** `times` are in any order. A `firstDose` of null means the next of them. */
export type DoseDraft = DoseSuggestion & { firstDose: DosePosition | null; directions: string };

export function areDirectionsFlagged(capture: Capture): boolean {
  if (capture.confirmedFields.includes('instructions')) return false;
  return capture.readingProblem !== null || isValueUncertain(capture, { fieldId: 'instructions' });
}

export function suggestDoses(capture: Capture): DoseSuggestion | null {
  const { instructions, warnings } = getCardFields(capture);
  if (!instructions || areDirectionsFlagged(capture)) return null;
  return parseDirections(instructions, warnings);
}

/** Returns the schedule for which the phone has reminders. */
export function getWrittenDoseSchedule({
  completedActions,
}: Pick<Capture, 'completedActions'>): DoseSchedule | null {
  const schedule = completedActions.createDoseReminders?.input.schedule;
  return schedule ? (doseScheduleSchema.safeParse(schedule).data ?? null) : null;
}

/** Continues from the last confirmed schedule, unless corrected directions suggest another. */
export function createDoseDraft(capture: Capture, now: Date): DoseDraft {
  const directions = getDisplayValue(capture, { fieldId: 'instructions' });
  const confirmedSchedule = capture.edits.doseSchedule;
  const suggestion = confirmedSchedule?.directions === directions ? null : suggestDoses(capture);
  const { times = [], dayCount = null } = suggestion ?? confirmedSchedule ?? {};

  // A course that is under way keeps its first dose, so that a change does not prolong it.
  const writtenSchedule = getWrittenDoseSchedule(capture) ?? confirmedSchedule;
  const isUnderWay =
    capture.completedActions.createDoseReminders &&
    writtenSchedule &&
    listRemainingSeries(writtenSchedule, now).length > 0;
  return { times, dayCount, directions, firstDose: isUnderWay ? writtenSchedule.firstDose : null };
}

export function toDoseSchedule(draft: DoseDraft, now: Date): DoseSchedule {
  const times = [...draft.times].sort();
  const [nextDose] = listPossibleFirstDoses(times, now);
  const defaultDose = nextDose?.position ?? { date: toLocalDate(now), timeIndex: 0 };
  return { ...draft, times, firstDose: draft.firstDose ?? defaultDose };
}

export function hasRepeatedTime(times: string[]): boolean {
  return new Set(times).size < times.length;
}

export function confirmDoseSchedule({ edits }: Capture, doseSchedule: DoseSchedule): EditChanges {
  return { edits: { ...edits, doseSchedule } };
}
