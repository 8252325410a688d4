import { eq, isNotNull } from 'drizzle-orm';

import type { Note } from '@/domain/note';
import { buildSearchText } from '@/domain/searchText';
import type { Database } from './database';
import { notes } from './schema';

export async function findNote(database: Database, id: string): Promise<Note | null> {
  const [note] = await database.runQuery((builder) =>
    builder.select().from(notes).where(eq(notes.id, id)),
  );
  return note ?? null;
}

export async function saveNote(database: Database, note: Note): Promise<void> {
  const row = { ...note, searchText: buildSearchText([note.title, note.body]) };
  await database.runTransaction('notes', (builder) =>
    builder.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row }),
  );
}

/** Leaves `captureId` as it is stored, since the capture may have been deleted meanwhile. */
export async function updateNote(
  database: Database,
  id: string,
  changes: Pick<Note, 'title' | 'body' | 'updatedAt'>,
): Promise<void> {
  const row = { ...changes, searchText: buildSearchText([changes.title, changes.body]) };
  await database.runTransaction('notes', (builder) =>
    builder.update(notes).set(row).where(eq(notes.id, id)),
  );
}

export async function deleteNoteRow(database: Database, id: string): Promise<Note | null> {
  const [note] = await database.runTransaction('notes', (builder) =>
    builder.delete(notes).where(eq(notes.id, id)).returning(),
  );
  return note ?? null;
}

export async function listNoteImagePaths(database: Database): Promise<string[]> {
  const rows = await database.runQuery((builder) =>
    builder.select({ imagePath: notes.imagePath }).from(notes).where(isNotNull(notes.imagePath)),
  );
  return rows.flatMap(({ imagePath }) => imagePath ?? []);
}
