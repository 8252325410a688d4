import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  customType,
  index,
  integer,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Capture } from '@/domain/capture';
import type { CaptureState, PendingReason } from '@/domain/captureState';
import type { ChatMessage } from '@/domain/chatMessage';
import type { Expense } from '@/domain/expense';
import { parseJson } from './parseJson';

/** Unlike Drizzle's JSON mode, a malformed cell does not fail the query. See captureRow.ts. */
const json = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: parseJson,
});

// SQLite reads a row from its start, so the columns that lists use precede the large JSON ones.
export const captures = sqliteTable(
  'captures',
  {
    id: text().primaryKey(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    capturedAt: text().notNull(),
    imagePath: text().notNull(),
    imageWidth: integer().notNull(),
    imageHeight: integer().notNull(),
    tileSourcePath: text(),
    cutoutPath: text(),
    // The properties of `Capture.state`, with `wasUploaded` and `expiresAt` below.
    status: text().$type<CaptureState['status']>().notNull(),
    pendingReason: text().$type<PendingReason>(),
    failureReason: text(),
    sensitivity: text().notNull(),
    attemptCount: integer().notNull(),
    countedMonthKey: text(),
    kind: text().$type<Capture['kind']>().notNull(),
    sourceLang: text(),
    // `title` and `searchText` are derived, like the columns from `isToDo` on.
    title: text().notNull(),
    searchText: text().notNull(),
    completedActions: json().notNull(),
    suggestedActions: json().notNull(),
    fields: json(),
    edits: json().notNull(),
    uncertainFields: json().notNull(),
    confirmedFields: json().notNull(),
    fieldRegions: json().notNull(),
    translation: json(),
    recognizedText: text().notNull(),
    textLines: json().notNull(),
    wasUploaded: integer({ mode: 'boolean' }),
    expiresAt: integer({ mode: 'timestamp_ms' }),
    alternatives: json()
      .notNull()
      .default(sql`'{}'`),
    alternativeKinds: json()
      .notNull()
      .default(sql`'[]'`),
    readingProblem: text().$type<Capture['readingProblem']>(),
    parentId: text().references((): AnySQLiteColumn => captures.id, { onDelete: 'cascade' }),
    firstPageReading: json(),
    tag: text(),
    // derivedColumns.ts computes these from the other columns on every write.
    isToDo: integer({ mode: 'boolean' }).notNull().default(false),
    lastToDoDate: text(),
    keyValues: json(),
    agenda: json(),
    lastAgendaDate: text(),
    derivedVersion: integer().notNull().default(0),
  },
  (table) => [
    // With `searchText` in the index, a search reads only the rows that match.
    index('captures_created_at_search_text').on(table.createdAt, table.searchText),
    index('captures_kind_created_at').on(table.kind, table.createdAt),
    index('captures_status').on(table.status),
    index('captures_pending_reason').on(table.pendingReason),
    index('captures_to_do').on(table.isToDo, table.createdAt, table.lastToDoDate),
    index('captures_last_agenda_date').on(table.lastAgendaDate),
    index('captures_derived_version').on(table.derivedVersion),
    index('captures_counted_month_key').on(table.countedMonthKey),
    // Partial, so that SQLite does not choose it for a list's `parentId IS NULL`.
    index('captures_parent_id')
      .on(table.parentId)
      .where(sql`"parentId" is not null`),
    index('captures_tag').on(table.tag, table.createdAt),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    captureId: text().references(() => captures.id, { onDelete: 'set null' }),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    merchant: text().notNull(),
    date: text().notNull(),
    amount: text().notNull(),
    currency: text().notNull(),
    category: text().$type<Expense['category']>().notNull(),
    note: text().notNull(),
    tax: text(),
    tag: text(),
  },
  (table) => [
    index('expenses_date').on(table.date),
    index('expenses_capture_id').on(table.captureId),
    index('expenses_tag').on(table.tag, table.createdAt),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    captureId: text().references(() => captures.id, { onDelete: 'set null' }),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    title: text().notNull(),
    // Derived from `title` and `body` on every write.
    searchText: text().notNull(),
    body: text().notNull(),
    imagePath: text(),
  },
  (table) => [
    index('notes_created_at').on(table.createdAt),
    index('notes_capture_id_created_at').on(table.captureId, table.createdAt),
  ],
);

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    captureId: text()
      .notNull()
      .references(() => captures.id, { onDelete: 'cascade' }),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    role: text().$type<ChatMessage['role']>().notNull(),
    isSpoken: integer({ mode: 'boolean' }).notNull(),
    text: text().notNull(),
    questionId: text(),
    details: json(),
    entryId: text(),
  },
  (table) => [index('chat_messages_capture_id').on(table.captureId)],
);
