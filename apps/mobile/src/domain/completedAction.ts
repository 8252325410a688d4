/** The record that a capture keeps of each action that has run. */
import { z } from 'zod';

import { zActionType } from '@/api/generated/zod.gen';

export const COMPLETED_ACTION_VERSION = 2;

/** The server's actions, and those that the app adds because they write several entries. */
export const CARD_ACTIONS = [
  ...zActionType.options,
  'createEvents',
  'createDoseReminders',
  'createTodoReminders',
] as const;

export type CardAction = (typeof CARD_ACTIONS)[number];

const effectSchema = z.enum([
  'contactUpdated',
  'contactUnchanged',
  'wifiJoined',
  'partlyTranslated',
]);

/** A JSON object of raw values: no label, formatted date or other text in the app's language. */
export type ActionInput = Record<string, unknown>;

const inputSchema = z.record(z.string(), z.unknown());

const writtenItemSchema = z.object({
  /** Identifies the item on the card, as `id` does its entry on the phone. */
  key: z.string(),
  id: z.string(),
  input: inputSchema,
  /** The entry existed before and is not Inkhop's, so it is never changed. */
  isForeign: z.boolean().optional(),
});

export type WrittenItem = z.infer<typeof writtenItemSchema>;

export type CompletedAction<Input = ActionInput, Output = unknown> = {
  /** Absent from a record of release 1.0.0, whose format is version 1. */
  version?: number;
  /** The id of the entry that the action wrote, or null if it left none to open. */
  targetId: string | null;
  /** What the card held when the action ran. A difference means that the entry is outdated. */
  input: Input;
  /** What the action needs to know about this write in order to update the entry. */
  output?: Output;
  /** The entries of an action that writes several. `targetId` is the first of them. */
  items?: WrittenItem[];
  /** What happened, for an action that can succeed in several ways. */
  effect?: z.infer<typeof effectSchema>;
};

export type CompletedActions = Partial<Record<CardAction, CompletedAction>>;

export const completedActionsSchema: z.ZodType<CompletedActions> = z.record(
  z.string(),
  z.looseObject({
    version: z.number().optional(),
    targetId: z.string().nullable(),
    input: inputSchema,
    items: z.array(writtenItemSchema).optional(),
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
