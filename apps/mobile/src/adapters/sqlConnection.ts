import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/persistence';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('inkhop.db');
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
