import { eq } from 'drizzle-orm';

import type { Note } from '../domain/note';
import { normalizeSearchText } from '../domain/searchText';
import type { Database } from './database';
import { notes } from './schema';

export async function findNote(database: Database, id: string): Promise<Note | null> {
  const [note] = await database.runQuery((builder) =>
    builder.select().from(notes).where(eq(notes.id, id)),
  );
  return note ?? null;
}

export async function saveNote(database: Database, note: Note): Promise<void> {
  const row = { ...note, searchText: normalizeSearchText(`${note.title}\n${note.body}`) };
  await database.runTransaction((builder) =>
    builder.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row }),
  );
}
