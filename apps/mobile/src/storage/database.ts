import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/persistence';
import type { Unsubscribe } from '@/services/system';
import migrationBundle from './migrations/migrations';

export type QueryBuilder = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete'
>;

/** What to refresh after a transaction: one table, a card's edits and title, all or nothing. */
export type WriteScope =
  'captures' | 'expenses' | 'notes' | 'chatMessages' | 'cardEdits' | 'all' | 'none';

/** Reads and writes run one at a time in call order, so a read sees every earlier write. */
export type Database = {
  runQuery: <Result>(query: (builder: QueryBuilder) => PromiseLike<Result>) => Promise<Result>;
  runTransaction: <Result>(
    scope: WriteScope,
    write: (builder: QueryBuilder) => PromiseLike<Result>,
  ) => Promise<Result>;
  /** Resolves after a pause in the reads and writes. Long background work waits for one at each step. */
  waitUntilIdle: () => Promise<void>;
  subscribeToWrites: (listener: (scope: WriteScope) => void) => Unsubscribe;
  /** Receives the errors that a read recovers from, such as a corrupt cell. */
  reportError: (error: unknown) => void;
};

/** Longer than the gap between two queries of one user action. */
const IDLE_DURATION_MS = 20;

/** Orders rows that have the same timestamp by their insertion. */
export const ROW_ID = sql<number>`rowid`;

/** The database was written by a later release, whose data this one could misread or delete. */
export class NewerDatabaseError extends Error {
  constructor(version: number, maxVersion: number) {
    super(`the database has user_version ${version}; this release reads up to ${maxVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** `PRAGMA user_version` holds the number of migrations that have been applied. */
async function applyMigrations(orm: SqliteRemoteDatabase): Promise<void> {
  const [versionRow] = await orm.values<[number]>(sql`PRAGMA user_version`);
  const appliedCount = versionRow?.[0] ?? 0;
  const migrations: string[] = Object.values(migrationBundle.migrations);
  if (appliedCount > migrations.length)
    throw new NewerDatabaseError(appliedCount, migrations.length);

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await orm.transaction(async (transaction) => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}

export async function openDatabase(
  connection: SqlConnection,
  reportError: Database['reportError'],
): Promise<Database> {
  const orm = drizzle(async (statement, parameters) => ({
    rows: await connection.executeStatement(statement, parameters),
  }));
  // Foreign keys are enabled afterwards: a migration that rebuilds a table must not cascade.
  await applyMigrations(orm);
  await orm.run(sql`PRAGMA foreign_keys = ON`);
  // Overwrites deleted text instead of leaving it in the file's free pages.
  await orm.run(sql`PRAGMA secure_delete = ON`);

  const mutex = new Mutex();
  const writeListeners = new Set<(scope: WriteScope) => void>();
  let taskCount = 0;

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    taskCount += 1;
    return mutex.runExclusive(task);
  }

  async function waitUntilIdle(): Promise<void> {
    await mutex.waitForUnlock();
    const previousTaskCount = taskCount;
    await new Promise((resolve) => setTimeout(resolve, IDLE_DURATION_MS));
    if (taskCount !== previousTaskCount) return waitUntilIdle();
  }

  return {
    runQuery: (query) => runTask(async () => query(orm)),
    async runTransaction(scope, write) {
      const result = await runTask(() =>
        orm.transaction(async (transaction) => write(transaction)),
      );
      writeListeners.forEach((listener) => listener(scope));
      return result;
    },
    waitUntilIdle,
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
    reportError,
  };
}
