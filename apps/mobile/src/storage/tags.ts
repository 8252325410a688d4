import { desc, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from './database';
import { captures, expenses } from './schema';

/** Returns each tag of a capture or an expense once, that of the newest row first. */
export async function listRecentTags(database: Database): Promise<string[]> {
  const rows = await database.runQuery((builder) => {
    const selectTags = (table: typeof captures | typeof expenses) =>
      builder
        .select({ tag: sql<string>`${table.tag}`, usedAt: max(table.createdAt).as('usedAt') })
        .from(table)
        .where(isNotNull(table.tag))
        .groupBy(table.tag);
    return selectTags(captures)
      .unionAll(selectTags(expenses))
      .orderBy(desc(sql`usedAt`));
  });
  return [...new Set(rows.map(({ tag }) => tag))];
}
