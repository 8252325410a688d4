/** When a card's reminder rings. Each time is in the card's zone, or else the phone's. */
import type { LocalDateTime } from '@/api/generated';
import { toInstant, toZonedDateTime } from '../calendarEvent';
import type { Capture } from '../capture';
import { listScheduleEntries } from '../checklist/scheduleEntries';
import { getDraftText, isSwitchOn } from '../fields/drafts';
import { type EditChanges, setFieldDraft } from '../fields/editing';
import { getFieldTimeZone } from '../fields/eventTimes';
import type { CardSource } from '../fields/storedDrafts';
import { getKindDefinition, type ReminderRule } from '../kinds/kindDefinitions';
import { getDelayInstant, getLeadInstant, isLead, type ReminderPreset } from './presets';

export type ReminderOption = { preset: ReminderPreset; dueAt: LocalDateTime };

/** The date on the card that a lead counts back from. */
type Anchor = { start: LocalDateTime; allDay: boolean };

const ALL_DAY_PRESETS = ['onTheDay', 'dayBefore', 'weekBefore'] as const;
const UNDATED_PRESETS = ['tonight', 'tomorrow', 'nextWeek'] as const;
const MAX_OPTION_COUNT = 3;

export function getReminderTimeZone(source: CardSource): string | null {
  return getFieldTimeZone(source, 'dueAt');
}

export function isPastTime(source: CardSource, dateTime: LocalDateTime, now: Date): boolean {
  return toInstant(dateTime, getReminderTimeZone(source)) <= now;
}

function findAnchor(source: CardSource, { fieldId }: ReminderRule, now: Date): Anchor | undefined {
  if (fieldId === 'events') {
    return listScheduleEntries(source).find(({ start }) => !isPastTime(source, start, now));
  }
  const value = getDraftText(source, { fieldId });
  if (!value) return undefined;
  return fieldId === 'start'
    ? { start: value, allDay: isSwitchOn(source, 'allDay') }
    : { start: `${value}T00:00:00`, allDay: false };
}

/** Returns the future times of the kind's rule, the preferred one first. */
function listRuleOptions(source: CardSource, now: Date): ReminderOption[] {
  const rule = getKindDefinition(source.kind).reminder;
  const anchor = rule && findAnchor(source, rule, now);
  if (!anchor) return [];

  const timeZone = getReminderTimeZone(source);
  return (anchor.allDay ? ALL_DAY_PRESETS : rule.presets)
    .map((preset) => {
      const instant = isLead(preset)
        ? getLeadInstant(preset, anchor.start, timeZone)
        : getDelayInstant(preset, now);
      return { preset, dueAt: toZonedDateTime(instant, timeZone) };
    })
    .filter(({ dueAt }) => !isPastTime(source, dueAt, now))
    .filter(({ dueAt }, index, all) => all.findIndex((other) => other.dueAt === dueAt) === index);
}

/** Whether the time is computed from the card's date, as opposed to picked, cleared or absent. */
export function isTimeFromCard({ kind, edits }: CardSource): boolean {
  return edits.dueAt === undefined && getKindDefinition(kind).reminder !== undefined;
}

export function getPickedTime(source: CardSource): LocalDateTime | null {
  return getDraftText(source, { fieldId: 'dueAt' }) || null;
}

/** Returns null for an undated reminder. Only a picked time can be in the past. */
export function getReminderTime(source: CardSource, now: Date): LocalDateTime | null {
  if (!isTimeFromCard(source)) return getPickedTime(source);
  const options = listRuleOptions(source, now);
  const pickedOption = options.find(({ preset }) => preset === source.edits.reminderLead);
  return (pickedOption ?? options[0])?.dueAt ?? null;
}

/** Returns the times that the chips offer, the earliest first. */
export function listReminderOptions(source: CardSource, now: Date): ReminderOption[] {
  const options = listRuleOptions(source, now).slice(0, MAX_OPTION_COUNT);
  if (options.length > 0) {
    return options.sort((first, second) => first.dueAt.localeCompare(second.dueAt));
  }
  return UNDATED_PRESETS.map((preset) => ({
    preset,
    dueAt: toZonedDateTime(getDelayInstant(preset, now), getReminderTimeZone(source)),
  })).filter(({ dueAt }) => !isPastTime(source, dueAt, now));
}

/** A lead is stored by its name, so that it follows a later correction of the card's date. */
export function pickReminderOption(
  capture: Capture,
  { preset, dueAt }: ReminderOption,
): EditChanges {
  if (!isLead(preset)) return setFieldDraft(capture, 'dueAt', dueAt);
  const edits = { ...capture.edits, reminderLead: preset };
  delete edits.dueAt;
  return { edits };
}
