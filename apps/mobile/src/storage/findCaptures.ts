import { inArray } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import { parseCaptureRow } from './captureRow';
import { type Database, ROW_ID } from './database';
import { captures } from './schema';

/** Returns those of `ids` that exist, in the order of their insertion. */
export async function findCaptures(database: Database, ids: string[]): Promise<Capture[]> {
  const rows = await database.runQuery((builder) =>
    builder.select().from(captures).where(inArray(captures.id, ids)).orderBy(ROW_ID),
  );
  return rows.map((row) => parseCaptureRow(row, database.reportError));
}
