import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';

import type { Capture, PendingReason } from '@/domain/capture';
import { getCardTitle } from '@/domain/fields/cardValues';
import { buildCaptureSearchText } from '@/domain/searchText';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import type { Page } from './paging';
import { captures } from './schema';

const FILE_PAGE_SIZE = 200;

export type CaptureFiles = Pick<Capture, 'imagePath' | 'tileSourcePath' | 'cutoutPath'>;

function getDerivedColumns(capture: Capture): { title: string; searchText: string } {
  return { title: getCardTitle(capture), searchText: buildCaptureSearchText(capture) };
}

async function selectCapture(builder: QueryBuilder, id: string): Promise<Capture | null> {
  const [capture] = await builder.select().from(captures).where(eq(captures.id, id));
  return capture ?? null;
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

function isPendingFor(reasons: PendingReason[]): SQL | undefined {
  return and(eq(captures.status, 'pending'), inArray(captures.pendingReason, reasons));
}

export function findCapture(database: Database, id: string): Promise<Capture | null> {
  return database.runQuery((builder) => selectCapture(builder, id));
}

export async function insertCapture(database: Database, capture: Capture): Promise<void> {
  await database.runTransaction((builder) =>
    builder.insert(captures).values({ ...capture, ...getDerivedColumns(capture) }),
  );
}

/** Applies `getChanges` to the stored capture atomically. Returns null if it has been deleted. */
export function updateCapture(
  database: Database,
  id: string,
  getChanges: (capture: Capture) => Partial<Capture>,
): Promise<Capture | null> {
  return database.runTransaction(async (builder) => {
    const capture = await selectCapture(builder, id);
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

/** Foreign keys delete the capture's messages and unlink its expenses and notes. */
export async function deleteCaptureRow(database: Database, id: string): Promise<Capture | null> {
  const [capture] = await database.runTransaction((builder) =>
    builder.delete(captures).where(eq(captures.id, id)).returning(),
  );
  return capture ?? null;
}

export function listPendingCaptureIds(
  database: Database,
  reason: PendingReason,
): Promise<string[]> {
  return listCaptureIds(database, isPendingFor([reason]));
}

export function listUncheckedCaptureIds(database: Database): Promise<string[]> {
  return listCaptureIds(
    database,
    and(eq(captures.status, 'pending'), eq(captures.sensitivity, 'unchecked')),
  );
}

/** Includes the captures whose extraction was interrupted. */
export function listUploadableCaptureIds(database: Database): Promise<string[]> {
  return listCaptureIds(
    database,
    or(isPendingFor(['queued', 'connection']), eq(captures.status, 'extracting')),
  );
}

export function listCountedCaptureIds(database: Database, monthKey: string): Promise<string[]> {
  return listCaptureIds(database, eq(captures.countedMonthKey, monthKey));
}

export function listBlockedCaptureIds(database: Database, maxCreatedAt: Date): Promise<string[]> {
  return listCaptureIds(
    database,
    and(eq(captures.status, 'blockedSensitive'), lte(captures.createdAt, maxCreatedAt)),
  );
}

export async function replacePendingReason(
  database: Database,
  oldReason: PendingReason,
  newReason: PendingReason,
): Promise<void> {
  await database.runTransaction((builder) =>
    builder
      .update(captures)
      .set({ pendingReason: newReason })
      .where(isPendingFor([oldReason])),
  );
}

/** Returns the files of the captures that were inserted after the row `afterRowId`. */
export async function listCaptureFilePage(
  database: Database,
  afterRowId: number,
): Promise<Page<CaptureFiles, number>> {
  const { imagePath, tileSourcePath, cutoutPath } = captures;
  const rows = await database.runQuery((builder) =>
    builder
      .select({ rowId: ROW_ID, imagePath, tileSourcePath, cutoutPath })
      .from(captures)
      .where(gt(ROW_ID, afterRowId))
      .orderBy(ROW_ID)
      .limit(FILE_PAGE_SIZE),
  );
  return { rows, nextCursor: rows[FILE_PAGE_SIZE - 1]?.rowId ?? null };
}
