/** Saves a card's edits without making a keystroke wait for the database. */
import type { QueryClient } from '@tanstack/react-query';

import type { Capture } from '@/domain/capture';
import type { EditChanges } from '@/domain/fields/editing';
import { rebuildSearchText, saveCardEdits } from '@/storage/captures';
import type { Database } from '@/storage/database';
import { getDatabaseQueryKey } from './databaseQueries';

const SEARCH_TEXT_DELAY_MS = 600;

export type EditWriter = {
  /** Returns the capture that the card shows, with every edit made so far. */
  getShownCapture: () => Capture | null;
  saveChanges: (getChanges: (capture: Capture) => EditChanges) => void;
};

type EditWriterOptions = {
  database: Database;
  queryClient: QueryClient;
  captureId: string;
  onError: (error: unknown) => void;
};

/**
 * An edit goes into the query cache at once, and into the database's queue as one short statement.
 * An action reads through the same queue, so it sees the last keystroke.
 */
export function createEditWriter({
  database,
  queryClient,
  captureId,
  onError,
}: EditWriterOptions): EditWriter {
  const queryKey = getDatabaseQueryKey('capture', captureId);
  const getShownCapture = (): Capture | null => queryClient.getQueryData(queryKey) ?? null;
  let searchTextTimer: ReturnType<typeof setTimeout> | undefined;

  function handleWriteError(error: unknown): void {
    // The card must not go on showing a value that an action would not find.
    void queryClient.invalidateQueries({ queryKey });
    onError(error);
  }

  function saveChanges(getChanges: (capture: Capture) => EditChanges): void {
    const capture = getShownCapture();
    if (!capture) return;
    const editedCapture = { ...capture, ...getChanges(capture) };

    // A read that is under way predates this edit. Rebuilding the search text starts another.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, editedCapture);
    saveCardEdits(database, editedCapture, capture.edits).catch(handleWriteError);

    clearTimeout(searchTextTimer);
    searchTextTimer = setTimeout(() => {
      rebuildSearchText(database, captureId).catch(handleWriteError);
    }, SEARCH_TEXT_DELAY_MS);
  }

  return { getShownCapture, saveChanges };
}
