import { and, desc, eq, gt, inArray, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Capture, CaptureChanges } from '@/domain/capture';
import {
  type CaptureEvent,
  getNextState,
  isQueued,
  type PendingReason,
  QUEUED_REASONS,
} from '@/domain/captureState';
import { getCardTitle } from '@/domain/fields/cardValues';
import type { FieldEdits } from '@/domain/fields/descriptors';
import { rebaseInput } from '@/domain/pages/rebaseEdits';
import {
  IS_FIRST_PAGE,
  parseCaptureRow,
  parseStateColumns,
  STATE_COLUMNS,
  toStateColumns,
} from './captureRow';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import { DERIVED_VERSION, getDerivedColumns, STALE_DERIVED_VERSION } from './derivedColumns';
import type { Page } from './paging';
import { captures } from './schema';

const FILE_PAGE_SIZE = 200;
const REBUILD_BATCH_SIZE = 20;

const FILE_COLUMNS = {
  imagePath: captures.imagePath,
  tileSourcePath: captures.tileSourcePath,
  cutoutPath: captures.cutoutPath,
};

export type CaptureFiles = Pick<Capture, keyof typeof FILE_COLUMNS>;
export type QueuedCapture = Pick<Capture, 'id' | 'state'>;

function toRow(capture: Capture): typeof captures.$inferInsert {
  const { state, ...columns } = capture;
  return { ...columns, ...toStateColumns(state), ...getDerivedColumns(capture) };
}

export async function selectCapture(
  database: Database,
  builder: QueryBuilder,
  id: string,
): Promise<Capture | null> {
  const [row] = await builder.select().from(captures).where(eq(captures.id, id));
  return row ? parseCaptureRow(row, database.reportError) : null;
}

/** Returns the ids of the captures that satisfy `condition`, oldest first. */
async function listCaptureIds(database: Database, condition: SQL | undefined): Promise<string[]> {
  const rows = await database.runQuery((builder) =>
    builder
      .select({ id: captures.id })
      .from(captures)
      .where(condition)
      .orderBy(captures.createdAt, ROW_ID),
  );
  return rows.map(({ id }) => id);
}

export function findCapture(database: Database, id: string): Promise<Capture | null> {
  return database.runQuery((builder) => selectCapture(database, builder, id));
}

/** Returns those of `ids` that exist, in the order of their insertion. */
export async function findCaptures(database: Database, ids: string[]): Promise<Capture[]> {
  const rows = await database.runQuery((builder) =>
    builder.select().from(captures).where(inArray(captures.id, ids)).orderBy(ROW_ID),
  );
  return rows.map((row) => parseCaptureRow(row, database.reportError));
}

export async function insertCapture(database: Database, capture: Capture): Promise<void> {
  await database.runTransaction('captures', (builder) =>
    builder.insert(captures).values(toRow(capture)),
  );
}

/** The part of `updateCapture` that runs inside a transaction. */
export async function writeChanges(
  builder: QueryBuilder,
  capture: Capture,
  changes: CaptureChanges,
): Promise<Capture> {
  const updatedCapture = { ...capture, ...changes };
  await builder
    .update(captures)
    .set({ ...changes, ...getDerivedColumns(updatedCapture) })
    .where(eq(captures.id, capture.id));
  return updatedCapture;
}

/** Applies `getChanges` to the stored capture atomically. Returns null if it has been deleted. */
export function updateCapture(
  database: Database,
  id: string,
  getChanges: (capture: Capture) => CaptureChanges,
): Promise<Capture | null> {
  return database.runTransaction('captures', async (builder) => {
    const capture = await selectCapture(database, builder, id);
    return capture && writeChanges(builder, capture, getChanges(capture));
  });
}

/**
 * Stores the edits in which `capture` differs from `previousEdits`, and keeps the entries of a
 * reply that was stored after `capture` was read.
 * The derived columns other than `title` are stale until `rebuildDerivedColumns` runs.
 */
export async function saveCardEdits(
  database: Database,
  capture: Capture,
  previousEdits: FieldEdits,
): Promise<void> {
  const { id } = capture;
  await database.runTransaction('cardEdits', async (builder) => {
    const [row] = await builder
      .select({ kind: captures.kind, fields: captures.fields })
      .from(captures)
      .where(eq(captures.id, id));
    if (!row) return;
    const fields = row.fields as Capture['fields'];
    const { edits, confirmedFields } = rebaseInput(capture, { kind: row.kind, fields });
    const keys = Object.keys({ ...previousEdits, ...edits }) as (keyof FieldEdits)[];
    // In a JSON merge patch, null removes the key.
    const patch = Object.fromEntries(
      keys
        .filter((key) => edits[key] !== previousEdits[key])
        .map((key) => [key, edits[key] ?? null]),
    );
    await builder
      .update(captures)
      .set({
        edits: sql`json_patch(${captures.edits}, ${JSON.stringify(patch)})`,
        confirmedFields,
        title: getCardTitle(capture),
        derivedVersion: STALE_DERIVED_VERSION,
      })
      .where(eq(captures.id, id));
  });
}

export async function rebuildDerivedColumns(database: Database, id: string): Promise<void> {
  await updateCapture(database, id, () => ({}));
}

/**
 * Rebuilds the rows that an earlier release stored, or that were being edited when the app was
 * killed, newest first. After each batch, other queries take precedence.
 */
export async function rebuildStaleDerivedColumns(database: Database): Promise<void> {
  const staleRows = await database.runQuery((builder) =>
    builder
      .select({ id: captures.id })
      .from(captures)
      .where(lt(captures.derivedVersion, DERIVED_VERSION))
      .orderBy(desc(captures.derivedVersion), desc(ROW_ID)),
  );
  while (staleRows.length > 0) {
    const ids = staleRows.splice(0, REBUILD_BATCH_SIZE).map(({ id }) => id);
    // A refresh after every batch would cancel each screen's query before it had finished.
    const scope = staleRows.length > 0 ? 'none' : 'captures';
    await database.runTransaction(scope, async (builder) => {
      for (const row of await builder.select().from(captures).where(inArray(captures.id, ids))) {
        const columns = getDerivedColumns(parseCaptureRow(row, database.reportError));
        await builder.update(captures).set(columns).where(eq(captures.id, row.id));
      }
    });
    if (staleRows.length > 0) await database.waitUntilIdle();
  }
}

/** The part of `transitionCapture` that runs inside a transaction. */
export async function writeTransition(
  builder: QueryBuilder,
  capture: Capture,
  event: CaptureEvent,
  getChanges?: (capture: Capture) => CaptureChanges,
): Promise<Capture | null> {
  const state = getNextState(capture.state, event);
  if (!state) return null;
  const updatedCapture = { ...capture, ...getChanges?.(capture), state };
  // Writing the whole row also replaces any corrupt cell.
  await builder.update(captures).set(toRow(updatedCapture)).where(eq(captures.id, capture.id));
  return updatedCapture;
}

/**
 * Applies `event` and `getChanges` to the stored capture atomically. Changes nothing and returns
 * null if the event does not apply in the capture's state, or if the capture has been deleted.
 */
export function transitionCapture(
  database: Database,
  id: string,
  event: CaptureEvent,
  getChanges?: (capture: Capture) => CaptureChanges,
): Promise<Capture | null> {
  return database.runTransaction('captures', async (builder) => {
    const capture = await selectCapture(database, builder, id);
    return capture && writeTransition(builder, capture, event, getChanges);
  });
}

export function listPendingCaptureIds(
  database: Database,
  reason: PendingReason,
): Promise<string[]> {
  return listCaptureIds(database, eq(captures.pendingReason, reason));
}

/** A card's later pages are read with it, and are not counted. */
export async function countCapturesWaitingForQuota(database: Database): Promise<number> {
  const condition = and(eq(captures.pendingReason, 'quota'), IS_FIRST_PAGE);
  return (await listCaptureIds(database, condition)).length;
}

/** Oldest first. Includes the captures whose check or extraction was interrupted. */
export async function listQueuedCaptures(database: Database): Promise<QueuedCapture[]> {
  const rows = await database.runQuery((builder) =>
    builder
      .select({ id: captures.id, state: STATE_COLUMNS })
      .from(captures)
      .where(
        or(eq(captures.status, 'checking'), inArray(captures.pendingReason, [...QUEUED_REASONS])),
      )
      .orderBy(captures.createdAt, ROW_ID),
  );
  return rows
    .map(({ id, state }) => ({ id, state: parseStateColumns(state) }))
    .filter(({ state }) => isQueued(state));
}

export function listCountedCaptureIds(database: Database, monthKey: string): Promise<string[]> {
  return listCaptureIds(database, eq(captures.countedMonthKey, monthKey));
}

export function listExpiredCaptureIds(database: Database, now: Date): Promise<string[]> {
  return listCaptureIds(
    database,
    and(inArray(captures.status, ['undecided', 'blockedSensitive']), lte(captures.expiresAt, now)),
  );
}

/** Returns the files of the captures that were inserted after the row `afterRowId`. */
export async function listCaptureFilePage(
  database: Database,
  afterRowId: number,
): Promise<Page<CaptureFiles, number>> {
  const rows = await database.runQuery((builder) =>
    builder
      .select({ rowId: ROW_ID, ...FILE_COLUMNS })
      .from(captures)
      .where(gt(ROW_ID, afterRowId))
      .orderBy(ROW_ID)
      .limit(FILE_PAGE_SIZE),
  );
  return { rows, nextCursor: rows[FILE_PAGE_SIZE - 1]?.rowId ?? null };
}
