import { useQuery } from '@tanstack/react-query';

import type { Note } from '@/domain/note';
import { findNote } from '@/storage/notes';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';

/** Returns undefined while loading, and null if the note has been deleted. */
export function useNote(noteId: string): Note | null | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('note', noteId),
    queryFn: () => findNote(database, noteId),
  }).data;
}
