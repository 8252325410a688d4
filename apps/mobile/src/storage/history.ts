import { and, type Column, count, desc, eq, gte, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { CaptureKind, LocalDate } from '@/api/generated';
import { zCaptureKind } from '@/api/generated/zod.gen';
import { agendaSchema } from '@/domain/agenda';
import { completedActionsSchema } from '@/domain/completedAction';
import {
  type CaptureEntry,
  type HistoryEntry,
  type HistoryFilter,
  isUnfiltered,
  type NoteEntry,
} from '@/domain/history';
import { keyValuesSchema } from '@/domain/keyValues';
import { listSearchTerms, listTermSpellings } from '@/domain/searchText';
import { type CaptureAgenda, getMinAgendaDate } from '@/domain/upcomingItems';
import { IS_FIRST_PAGE, parseStateColumns, STATE_COLUMNS } from './captureRow';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { captures, notes } from './schema';

const NOTE_EXCERPT_LENGTH = 200;
/** Counting stops above this number, so that its cost does not grow with the table. */
export const MAX_TO_DO_COUNT = 99;

/** The number of rows of each table that the earlier pages hold. */
type HistoryCursor = { captureOffset: number; noteOffset: number };

export const FIRST_HISTORY_CURSOR: HistoryCursor = { captureOffset: 0, noteOffset: 0 };

export type HistoryOverview = {
  hasCaptures: boolean;
  hasNotes: boolean;
  /** The kinds that have a card, the most recently captured first. */
  kinds: CaptureKind[];
  /** At most `MAX_TO_DO_COUNT` + 1. */
  toDoCount: number;
  /** Of the captures that may have an upcoming item. */
  agendas: CaptureAgenda[];
};

/** Requires every word of `query`. Unlike LIKE, `instr` has no wildcard characters. */
function matchesQuery(searchText: Column, query: string): SQL | undefined {
  const terms = listSearchTerms(query);
  // Beside a word, a short number must match a whole number: "2 Feb" does not find "14 Feb 2027".
  const shortNumbers = /\p{L}/u.test(query) ? terms.filter((term) => /^\d\d?$/.test(term)) : [];
  return and(
    ...terms.map((term) =>
      or(...listTermSpellings(term).map((spelling) => sql`instr(${searchText}, ${spelling}) > 0`)),
    ),
    ...shortNumbers.map((term) => sql`' ' || ${searchText} || ' ' glob ${`*[^0-9]${term}[^0-9]*`}`),
  );
}

/** A capture's `kind` is a default value until the capture is ready. */
function hasKind(kind: CaptureKind | SQL): SQL | undefined {
  return and(eq(captures.kind, kind), eq(captures.status, 'ready'), IS_FIRST_PAGE);
}

function isToDoOn(today: LocalDate): SQL {
  const { isToDo, lastToDoDate } = captures;
  return sql`(${eq(isToDo, true)} and ${or(isNull(lastToDoDate), gte(lastToDoDate, today))})`;
}

function isInScope(
  scope: Exclude<HistoryFilter['scope'], 'notes'>,
  today: LocalDate,
): SQL | undefined {
  if (scope === 'all') return IS_FIRST_PAGE;
  return scope === 'toDo' ? isToDoOn(today) : hasKind(scope);
}

async function selectCaptureEntries(
  builder: QueryBuilder,
  { scope, query }: HistoryFilter,
  today: LocalDate,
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
      keyValues: captures.keyValues,
      isToDo: isToDoOn(today).mapWith(Boolean),
    })
    .from(captures)
    // The match comes first, because the scope's columns are at the end of a long row.
    .where(and(matchesQuery(captures.searchText, query), isInScope(scope, today)))
    .orderBy(desc(captures.createdAt), desc(ROW_ID))
    .limit(PAGE_SIZE)
    .offset(offset);
  return rows.map((row) => ({
    ...row,
    type: 'capture',
    state: parseStateColumns(row.state),
    completedActions: completedActionsSchema.safeParse(row.completedActions).data ?? {},
    keyValues: keyValuesSchema.safeParse(row.keyValues).data ?? [],
  }));
}

async function selectNoteEntries(
  builder: QueryBuilder,
  filter: HistoryFilter,
  offset: number,
): Promise<NoteEntry[]> {
  if (filter.scope !== 'notes' && filter.scope !== 'all') return [];
  // In the unfiltered list, a note that still has its capture is represented by that capture.
  const condition = isUnfiltered(filter)
    ? isNull(notes.captureId)
    : matchesQuery(notes.searchText, filter.query);
  const rows = await builder
    .select({
      id: notes.id,
      createdAt: notes.createdAt,
      title: notes.title,
      excerpt: sql<string>`substr(${notes.body}, 1, ${NOTE_EXCERPT_LENGTH})`,
    })
    .from(notes)
    .where(condition)
    .orderBy(desc(notes.createdAt), desc(ROW_ID))
    .limit(PAGE_SIZE)
    .offset(offset);
  return rows.map((row) => ({ ...row, type: 'note' }));
}

/** Returns the next captures and notes that satisfy `filter`, merged newest first. */
export function listHistoryPage(
  database: Database,
  filter: HistoryFilter,
  today: LocalDate,
  { captureOffset, noteOffset }: HistoryCursor,
): Promise<Page<HistoryEntry, HistoryCursor>> {
  return database.runQuery(async (builder) => {
    const noteEntries = await selectNoteEntries(builder, filter, noteOffset);
    const captureEntries = await selectCaptureEntries(builder, filter, today, captureOffset);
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

async function selectToDoCount(builder: QueryBuilder, today: LocalDate): Promise<number> {
  const toDoRows = builder
    .select({ isToDo: captures.isToDo })
    .from(captures)
    .where(isToDoOn(today))
    .limit(MAX_TO_DO_COUNT + 1);
  const [row] = await builder.select({ count: count() }).from(toDoRows.as('to_do_rows'));
  return row?.count ?? 0;
}

async function selectAgendas(builder: QueryBuilder, today: LocalDate): Promise<CaptureAgenda[]> {
  const rows = await builder
    .select({ captureId: captures.id, kind: captures.kind, agenda: captures.agenda })
    .from(captures)
    .where(gte(captures.lastAgendaDate, getMinAgendaDate(today)))
    .orderBy(captures.lastAgendaDate, ROW_ID);
  return rows.map(({ agenda, ...row }) => ({
    ...row,
    items: agendaSchema.safeParse(agenda).data ?? [],
  }));
}

export function readHistoryOverview(
  database: Database,
  today: LocalDate,
): Promise<HistoryOverview> {
  return database.runQuery(async (builder) => {
    const captureRows = await builder.select({ id: captures.id }).from(captures).limit(1);
    const noteRows = await builder.select({ id: notes.id }).from(notes).limit(1);
    return {
      hasCaptures: captureRows.length > 0,
      hasNotes: noteRows.length > 0,
      kinds: await selectCapturedKinds(builder),
      toDoCount: await selectToDoCount(builder, today),
      agendas: await selectAgendas(builder, today),
    };
  });
}
