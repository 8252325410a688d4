/** The pages of a capture: its own row, and the rows whose `parentId` refers to it. */
import { eq } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import { parseCaptureRow } from './captureRow';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import { captures } from './schema';

async function selectLaterPages(
  database: Database,
  builder: QueryBuilder,
  captureId: string,
): Promise<Capture[]> {
  const rows = await builder
    .select()
    .from(captures)
    .where(eq(captures.parentId, captureId))
    .orderBy(ROW_ID);
  return rows.map((row) => parseCaptureRow(row, database.reportError));
}

/** Returns the pages after the first, in order and in any state; see `canDisplayPhoto`. */
export function listLaterPages(database: Database, captureId: string): Promise<Capture[]> {
  return database.runQuery((builder) => selectLaterPages(database, builder, captureId));
}
