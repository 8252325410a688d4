import initSqlJs from 'sql.js';
import type { KeyValueStore, SqlConnection } from '@/services/persistence';

export type InMemorySqlConnection = SqlConnection & { exportFile: () => Uint8Array };

/** Real SQLite, in memory. `file` is the content of a database file to start from. */
export async function createInMemorySqlConnection(
  file?: Uint8Array,
): Promise<InMemorySqlConnection> {
  const database = new (await initSqlJs()).Database(file);
  return {
    executeStatement: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
    exportFile: () => database.export(),
  };
}

export function createInMemoryKeyValueStore(items: Map<string, string>): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
