import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '@/adapters/sqlConnection';

/** Replaces the app's database with the SQLite file `file`. The app shows it after a reload. */
export async function importDatabase(file: File): Promise<void> {
  await backupDatabaseAsync({
    sourceDatabase: await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer())),
    destDatabase: await openDatabaseAsync(DATABASE_NAME),
  });
}
