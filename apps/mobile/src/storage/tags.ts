import { isNotNull, max } from 'drizzle-orm';

import type { Database } from './database';
import { captures, expenses } from './schema';

type TagUse = { tag: string | null; usedAt: Date | null };

function listTagUses(
  database: Database,
  table: typeof captures | typeof expenses,
): Promise<TagUse[]> {
  return database.runQuery((builder) =>
    builder
      .select({ tag: table.tag, usedAt: max(table.createdAt) })
      .from(table)
      .where(isNotNull(table.tag))
      .groupBy(table.tag),
  );
}

/** Returns each tag of a capture or an expense once, that of the newest row first. */
export async function listRecentTags(database: Database): Promise<string[]> {
  const uses = [
    ...(await listTagUses(database, captures)),
    ...(await listTagUses(database, expenses)),
  ].sort((first, second) => Number(second.usedAt) - Number(first.usedAt));
  return [...new Set(uses.flatMap(({ tag }) => tag ?? []))];
}
