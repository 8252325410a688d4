import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from '@/services/persistence';

export const DATABASE_NAME = 'inkhop.db';
const MAX_CACHED_STATEMENT_COUNT = 50;

/** Reuses prepared statements, which saves two native calls and a compilation for each execution. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Least recently used first. A statement is absent while it runs.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function takeStatement(sql: string): Promise<SQLiteStatement> {
    const cachedStatement = statementsBySql.get(sql);
    statementsBySql.delete(sql);
    if (cachedStatement) return cachedStatement;

    const [oldestSql] = statementsBySql.keys();
    if (oldestSql !== undefined && statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) {
      await (await takeStatement(oldestSql)).finalizeAsync();
    }
    return database.prepareAsync(sql);
  }

  return {
    async executeStatement(sql, parameters) {
      const statement = await takeStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        const rows = await result.getAllAsync();
        statementsBySql.set(sql, statement);
        return rows;
      } catch (error) {
        await statement.finalizeAsync();
        throw error;
      }
    },
  };
}
