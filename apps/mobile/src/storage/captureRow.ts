/** Validates a row of `captures`, so that a corrupt cell affects only its own capture. */
import { isNull } from 'drizzle-orm';
import { z } from 'zod';

import {
  zAirport,
  zCaptureKind,
  zSuggestedAction,
  zTranslatedBlock,
} from '@/api/generated/zod.gen';
import type { Capture } from '@/domain/capture';
import { type CaptureState, captureStateSchema } from '@/domain/captureState';
import { completedActionsSchema } from '@/domain/completedAction';
import { doseScheduleSchema } from '@/domain/doses/doseSchedule';
import { captures } from './schema';

export const STATE_COLUMNS = {
  status: captures.status,
  pendingReason: captures.pendingReason,
  failureReason: captures.failureReason,
  sensitivity: captures.sensitivity,
  attemptCount: captures.attemptCount,
  wasUploaded: captures.wasUploaded,
  expiresAt: captures.expiresAt,
};

/** A later page is a row of `captures` too, so every list of captures needs this condition. */
export const IS_FIRST_PAGE = isNull(captures.parentId);

type CaptureRow = typeof captures.$inferSelect;
type StateColumns = Pick<CaptureRow, keyof typeof STATE_COLUMNS>;

const CORRUPT_STATE = {
  status: 'failed',
  sensitivity: 'unchecked',
  failureReason: 'corrupt',
} satisfies CaptureState;

// These schemas check structure only. The API's schemas would reject an earlier release's row
// whenever a kind gains a field or a limit changes.
const stringsSchema = z.array(z.string());
const scalarSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const entrySchema = z.union([z.string(), z.record(z.string(), scalarSchema)]);
const fieldsSchema = z
  .record(z.string(), z.union([scalarSchema, z.array(entrySchema)]))
  .nullable() as z.ZodType<Capture['fields']>;

const listEntrySchema = z.object({ key: z.string(), values: z.record(z.string(), z.string()) });
const editsSchema = z
  .object({
    airports: z.record(z.string(), zAirport).optional(),
    ticks: z.record(z.string(), z.boolean()).optional(),
    doseSchedule: doseScheduleSchema.optional(),
  })
  .catchall(z.union([z.string(), z.boolean(), z.array(listEntrySchema)]));

const textLinesSchema = z.array(
  z.object({ text: z.string(), boundingBox: boxSchema, confidence: z.number().nullish() }),
);
const translationSchema = z
  .object({
    blocks: z.array(zTranslatedBlock.extend({ isDeclined: z.boolean().optional() })),
    targetLang: z.string(),
    isApproximate: z.boolean(),
  })
  .nullable();
const alternativesSchema = z.record(z.string(), stringsSchema);
const alternativeKindsSchema = z.array(zCaptureKind);
const fieldRegionsSchema = z.record(
  z.string(),
  boxSchema.extend({ pageId: z.string().optional() }),
);
const suggestedActionsSchema = z.array(zSuggestedAction);
const pageReadingSchema = z
  .object({
    fields: fieldsSchema,
    uncertainFields: stringsSchema,
    alternatives: alternativesSchema,
    fieldRegions: fieldRegionsSchema,
    recognizedText: z.string(),
  })
  .nullable();

export function toStateColumns(state: CaptureState): StateColumns {
  return {
    pendingReason: null,
    failureReason: null,
    attemptCount: 0,
    wasUploaded: null,
    expiresAt: null,
    ...state,
  };
}

export function parseStateColumns(columns: StateColumns): CaptureState {
  return captureStateSchema.safeParse(columns).data ?? CORRUPT_STATE;
}

/**
 * An invalid JSON cell is reported and reads as empty. A card with such a cell reads as failed,
 * because it would show wrong values. The row stays until the user retries or deletes the capture.
 */
export function parseCaptureRow(row: CaptureRow, reportError: (error: unknown) => void): Capture {
  let hasInvalidCell = false;

  function parseCell<Value>(cell: unknown, schema: z.ZodType<Value>, emptyValue: Value): Value {
    const result = schema.safeParse(cell);
    if (result.success) return result.data;
    // The stack identifies the column. The validation error could quote the cell's content.
    reportError(new Error('a cell of the captures table does not match its schema'));
    hasInvalidCell = true;
    return emptyValue;
  }

  const capture: Capture = {
    ...row,
    state: parseCell(row, captureStateSchema, CORRUPT_STATE),
    textLines: parseCell(row.textLines, textLinesSchema, []),
    fields: parseCell(row.fields, fieldsSchema, null),
    uncertainFields: parseCell(row.uncertainFields, stringsSchema, []),
    alternatives: parseCell(row.alternatives, alternativesSchema, {}),
    alternativeKinds: parseCell(row.alternativeKinds, alternativeKindsSchema, []),
    fieldRegions: parseCell(row.fieldRegions, fieldRegionsSchema, {}),
    suggestedActions: parseCell(row.suggestedActions, suggestedActionsSchema, []),
    firstPageReading: parseCell(row.firstPageReading, pageReadingSchema, null),
    edits: parseCell(row.edits, editsSchema, {}),
    confirmedFields: parseCell(row.confirmedFields, stringsSchema, []),
    completedActions: parseCell(row.completedActions, completedActionsSchema, {}),
    translation: parseCell(row.translation, translationSchema, null),
  };
  if (!hasInvalidCell || capture.state.status !== 'ready') return capture;
  return { ...capture, state: { ...CORRUPT_STATE, sensitivity: capture.state.sensitivity } };
}
