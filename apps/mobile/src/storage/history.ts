import { and, type Column, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { CaptureKind } from '@/api/generated';
import { zCaptureKind } from '@/api/generated/zod.gen';
import { completedActionsSchema } from '@/domain/completedAction';
import type { CaptureEntry, HistoryEntry, HistoryFilter, NoteEntry } from '@/domain/history';
import { normalizeSearchText } from '@/domain/searchText';
import { IS_FIRST_PAGE, parseStateColumns, STATE_COLUMNS } from './captureRow';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { captures, notes } from './schema';

const NOTE_EXCERPT_LENGTH = 200;

/** The number of rows of each table that the earlier pages hold. */
type HistoryCursor = { captureOffset: number; noteOffset: number };

export const FIRST_HISTORY_CURSOR: HistoryCursor = { captureOffset: 0, noteOffset: 0 };

export type HistoryOverview = {
  hasCaptures: boolean;
  hasNotes: boolean;
  /** The kinds that have a card, the most recently captured first. */
  kinds: CaptureKind[];
};

/** Requires every word of `query`. Unlike LIKE, `instr` has no wildcard characters. */
function matchesQuery(searchText: Column, query: string): SQL | undefined {
  const terms = normalizeSearchText(query).match(/\S+/g) ?? [];
  return and(...terms.map((term) => sql`instr(${searchText}, ${term}) > 0`));
}

/** A capture's `kind` is a default value until the capture is ready. */
function hasKind(kind: CaptureKind | SQL): SQL | undefined {
  return and(eq(captures.kind, kind), eq(captures.status, 'ready'), IS_FIRST_PAGE);
}

async function selectCaptureEntries(
  builder: QueryBuilder,
  { scope, query }: HistoryFilter,
  offset: number,
): Promise<CaptureEntry[]> {
  if (scope === 'notes') return [];
  const rows = await builder
    .select({
      id: captures.id,
      createdAt: captures.createdAt,
      title: captures.title,
      kind: captures.kind,
      state: STATE_COLUMNS,
      imagePath: captures.imagePath,
      cutoutPath: captures.cutoutPath,
      completedActions: captures.completedActions,
    })
    .from(captures)
    .where(
      and(
        scope === 'all' ? IS_FIRST_PAGE : hasKind(scope),
        matchesQuery(captures.searchText, query),
      ),
    )
    .orderBy(desc(captures.createdAt), desc(ROW_ID))
    .limit(PAGE_SIZE)
    .offset(offset);
  return rows.map((row) => ({
    ...row,
    type: 'capture',
    state: parseStateColumns(row.state),
    completedActions: completedActionsSchema.safeParse(row.completedActions).data ?? {},
  }));
}

async function selectNoteEntries(
  builder: QueryBuilder,
  { scope, query }: HistoryFilter,
  offset: number,
): Promise<NoteEntry[]> {
  const includesNotes = scope === 'notes' || (scope === 'all' && query.trim() !== '');
  if (!includesNotes) return [];
  const rows = await builder
    .select({
      id: notes.id,
      createdAt: notes.createdAt,
      title: notes.title,
      excerpt: sql<string>`substr(${notes.body}, 1, ${NOTE_EXCERPT_LENGTH})`,
    })
    .from(notes)
    .where(matchesQuery(notes.searchText, query))
    .orderBy(desc(notes.createdAt), desc(ROW_ID))
    .limit(PAGE_SIZE)
    .offset(offset);
  return rows.map((row) => ({ ...row, type: 'note' }));
}

/** Returns the next captures and notes that satisfy `filter`, merged newest first. */
export function listHistoryPage(
  database: Database,
  filter: HistoryFilter,
  { captureOffset, noteOffset }: HistoryCursor,
): Promise<Page<HistoryEntry, HistoryCursor>> {
  return database.runQuery(async (builder) => {
    const noteEntries = await selectNoteEntries(builder, filter, noteOffset);
    const captureEntries = await selectCaptureEntries(builder, filter, captureOffset);
    const entries = [...noteEntries, ...captureEntries]
      .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
      .slice(0, PAGE_SIZE);
    const noteCount = entries.filter(({ type }) => type === 'note').length;
    return createPage(entries, {
      captureOffset: captureOffset + entries.length - noteCount,
      noteOffset: noteOffset + noteCount,
    });
  });
}

/** Does one index lookup for each kind, where GROUP BY would read every capture. */
async function selectCapturedKinds(builder: QueryBuilder): Promise<CaptureKind[]> {
  const kind = sql<CaptureKind>`json_each.value`;
  const latestCreatedAt = builder
    .select({ createdAt: captures.createdAt })
    .from(captures)
    .where(hasKind(kind))
    .orderBy(desc(captures.createdAt))
    .limit(1);
  const rows = await builder
    .select({ kind })
    .from(sql`json_each(${JSON.stringify(zCaptureKind.options)})`)
    .where(sql`${latestCreatedAt} is not null`)
    .orderBy(desc(latestCreatedAt));
  return rows.map((row) => row.kind);
}

export function readHistoryOverview(database: Database): Promise<HistoryOverview> {
  return database.runQuery(async (builder) => {
    const captureRows = await builder.select({ id: captures.id }).from(captures).limit(1);
    const noteRows = await builder.select({ id: notes.id }).from(notes).limit(1);
    return {
      hasCaptures: captureRows.length > 0,
      hasNotes: noteRows.length > 0,
      kinds: await selectCapturedKinds(builder),
    };
  });
}
