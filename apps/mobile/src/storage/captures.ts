import { and, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { type Capture, type CaptureChanges, isTextUnreadable } from '@/domain/capture';
import {
  type CaptureEvent,
  getNextState,
  isQueued,
  type PendingReason,
} from '@/domain/captureState';
import { getCardTitle } from '@/domain/fields/cardValues';
import type { FieldEdits } from '@/domain/fields/descriptors';
import { buildCaptureSearchText } from '@/domain/searchText';
import { parseCaptureRow, parseStateColumns, STATE_COLUMNS, toStateColumns } from './captureRow';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import type { Page } from './paging';
import { captures, notes } from './schema';

const FILE_PAGE_SIZE = 200;
/** `buildCaptureSearchText` never returns this value. */
const STALE_SEARCH_TEXT = '';

const FILE_COLUMNS = {
  imagePath: captures.imagePath,
  tileSourcePath: captures.tileSourcePath,
  cutoutPath: captures.cutoutPath,
};

export type CaptureFiles = Pick<Capture, keyof typeof FILE_COLUMNS>;
export type QueuedCapture = Pick<Capture, 'id' | 'state'>;

function getDerivedColumns(capture: Capture): { title: string; searchText: string } {
  return { title: getCardTitle(capture), searchText: buildCaptureSearchText(capture) };
}

function toRow(capture: Capture): typeof captures.$inferInsert {
  const { state, ...columns } = capture;
  return { ...columns, ...toStateColumns(state), ...getDerivedColumns(capture) };
}

async function selectCapture(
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

export async function insertCapture(database: Database, capture: Capture): Promise<void> {
  await database.runTransaction('captures', (builder) =>
    builder.insert(captures).values(toRow(capture)),
  );
}

/** Applies `getChanges` to the stored capture atomically. Returns null if it has been deleted. */
export function updateCapture(
  database: Database,
  id: string,
  getChanges: (capture: Capture) => CaptureChanges,
): Promise<Capture | null> {
  return database.runTransaction('captures', async (builder) => {
    const capture = await selectCapture(database, builder, id);
    if (!capture) return null;
    const changes = getChanges(capture);
    const updatedCapture = { ...capture, ...changes };
    await builder
      .update(captures)
      .set({ ...changes, ...getDerivedColumns(updatedCapture) })
      .where(eq(captures.id, id));
    return updatedCapture;
  });
}

/**
 * Stores the edits in which `capture` differs from `previousEdits`, without reading the row.
 * The search text is marked as stale until `rebuildSearchText` runs.
 */
export async function saveCardEdits(
  database: Database,
  capture: Capture,
  previousEdits: FieldEdits,
): Promise<void> {
  const { id, edits, confirmedFields } = capture;
  const keys = Object.keys({ ...previousEdits, ...edits }) as (keyof FieldEdits)[];
  // In a JSON merge patch, null removes the key.
  const patch = Object.fromEntries(
    keys.filter((key) => edits[key] !== previousEdits[key]).map((key) => [key, edits[key] ?? null]),
  );
  await database.runTransaction('cardEdits', (builder) =>
    builder
      .update(captures)
      .set({
        edits: sql`json_patch(${captures.edits}, ${JSON.stringify(patch)})`,
        confirmedFields,
        title: getCardTitle(capture),
        searchText: STALE_SEARCH_TEXT,
      })
      .where(eq(captures.id, id)),
  );
}

export async function rebuildSearchText(database: Database, id: string): Promise<void> {
  await updateCapture(database, id, () => ({}));
}

/** Repairs the rows that were being edited when the app was killed. */
export async function rebuildStaleSearchTexts(database: Database): Promise<void> {
  for (const id of await listCaptureIds(database, eq(captures.searchText, STALE_SEARCH_TEXT))) {
    await rebuildSearchText(database, id);
  }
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
    const state = capture && getNextState(capture.state, event);
    if (!state) return null;
    const updatedCapture = { ...capture, ...getChanges?.(capture), state };
    // Writing the whole row also replaces any corrupt cell.
    await builder.update(captures).set(toRow(updatedCapture)).where(eq(captures.id, id));
    return updatedCapture;
  });
}

/**
 * Foreign keys delete the capture's messages and unlink its expenses and notes.
 * If its text is unreadable, its notes take over its `imagePath`, which is their only content.
 */
export function deleteCaptureRow(database: Database, id: string): Promise<CaptureFiles | null> {
  return database.runTransaction('all', async (builder) => {
    const capture = await selectCapture(database, builder, id);
    if (capture && isTextUnreadable(capture)) {
      const { imagePath } = capture;
      await builder.update(notes).set({ imagePath }).where(eq(notes.captureId, id));
    }
    await builder.delete(captures).where(eq(captures.id, id));
    return capture;
  });
}

export function listPendingCaptureIds(
  database: Database,
  reason: PendingReason,
): Promise<string[]> {
  return listCaptureIds(
    database,
    and(eq(captures.status, 'pending'), eq(captures.pendingReason, reason)),
  );
}

/** Oldest first. Includes the captures whose check or extraction was interrupted. */
export async function listQueuedCaptures(database: Database): Promise<QueuedCapture[]> {
  const rows = await database.runQuery((builder) =>
    builder
      .select({ id: captures.id, state: STATE_COLUMNS })
      .from(captures)
      .where(inArray(captures.status, ['checking', 'pending', 'extracting']))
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
