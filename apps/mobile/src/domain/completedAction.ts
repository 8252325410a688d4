/** The record that a capture keeps of each action that has run. */
import { z } from 'zod';

import type { ActionType } from '@/api/generated';

export const COMPLETED_ACTION_VERSION = 2;

const effectSchema = z.enum(['contactUpdated', 'contactUnchanged', 'wifiJoined']);

/** A JSON object of raw values: no label, formatted date or other text in the app's language. */
export type ActionInput = Record<string, unknown>;

export type CompletedAction<Input = ActionInput, Output = unknown> = {
  /** Absent from a record of release 1.0.0, whose format is version 1. */
  version?: number;
  /** The id of the entry that the action wrote, or null if it left none to open. */
  targetId: string | null;
  /** What the card held when the action ran. A difference means that the entry is outdated. */
  input: Input;
  /** What the action needs to know about this write in order to update the entry. */
  output?: Output;
  /** What happened, for an action that can succeed in several ways. */
  effect?: z.infer<typeof effectSchema>;
};

export type CompletedActions = Partial<Record<ActionType, CompletedAction>>;

export const completedActionsSchema: z.ZodType<CompletedActions> = z.record(
  z.string(),
  z.looseObject({
    version: z.number().optional(),
    targetId: z.string().nullable(),
    input: z.record(z.string(), z.unknown()),
    effect: effectSchema.optional(),
  }),
);

function isEmpty(value: unknown): boolean {
  return !value || (typeof value === 'object' && Object.values(value).every(isEmpty));
}

function toCanonicalJson(input: ActionInput): string {
  return JSON.stringify(input, (_key, value: unknown) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    const entries = Object.entries(value).filter(([, property]) => !isEmpty(property));
    return Object.fromEntries(entries.sort(([first], [second]) => (first < second ? -1 : 1)));
  });
}

/** Ignores key order and empty values, so that a field added by a later release outdates nothing. */
export function isSameInput(first: ActionInput, second: ActionInput): boolean {
  return toCanonicalJson(first) === toCanonicalJson(second);
}
