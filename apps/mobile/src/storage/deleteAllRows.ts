import type { Database } from './database';
import { captures, chatMessages, expenses, notes } from './schema';

export function deleteAllRows(database: Database): Promise<void> {
  return database.runTransaction('all', async (builder) => {
    for (const table of [chatMessages, expenses, notes, captures]) await builder.delete(table);
  });
}
