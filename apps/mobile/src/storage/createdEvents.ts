import { eq, type SQL, sql } from 'drizzle-orm';

import type { LocalDateTime } from '@/api/generated';
import type { Database } from './database';
import { captures } from './schema';

export type CreatedEvent = { id: string; title: string };

function selectRecordText(path: string): SQL<string> {
  const column = captures.completedActions;
  // json_extract throws on a corrupt cell, which would fail the query for every row.
  const json = sql`iif(json_valid(${column}), ${column}, '{}')`;
  return sql<string>`coalesce(json_extract(${json}, ${`$.createEvent.${path}`}), '')`;
}

/** Returns the calendar events that cards have created with `start`, in any time zone. */
export function listCreatedEvents(
  database: Database,
  start: LocalDateTime,
): Promise<CreatedEvent[]> {
  return database.runQuery((builder) =>
    builder
      .select({ id: selectRecordText('targetId'), title: selectRecordText('input.title') })
      .from(captures)
      .where(eq(selectRecordText('input.start'), start)),
  );
}
