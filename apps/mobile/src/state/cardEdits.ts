/** Saves a card's edits without making a keystroke wait for the database. */
import type { QueryClient } from '@tanstack/react-query';

import type { Capture } from '@/domain/capture';
import type { EditChanges } from '@/domain/fields/editing';
import { rebaseInput } from '@/domain/pages/rebaseEdits';
import { rebuildDerivedColumns, saveCardEdits } from '@/storage/captures';
import type { Database } from '@/storage/database';
import { getDatabaseQueryKey } from './databaseQueries';

const TYPING_PAUSE_MS = 600;

type GetChanges = (capture: Capture) => EditChanges;

export type EditWriter = {
  /** Returns the capture with every edit made so far. */
  getEditedCapture: () => Capture | null;
  /** Stores a change and shows it on the whole card. */
  saveChanges: (getChanges: GetChanges) => void;
  /** Stores a change that its input already shows. The rest of the card follows after a pause. */
  saveKeystroke: (getChanges: GetChanges) => void;
  /** Shows the keystrokes so far on the whole card. */
  publishChanges: () => void;
};

type EditWriterOptions = {
  database: Database;
  queryClient: QueryClient;
  captureId: string;
  onError: (error: unknown) => void;
};

/**
 * An edit goes into the database's queue at once, as one short transaction, and nothing waits for it.
 * An action reads through the same queue, so it sees the last keystroke.
 */
export function createEditWriter({
  database,
  queryClient,
  captureId,
  onError,
}: EditWriterOptions): EditWriter {
  const queryKey = getDatabaseQueryKey('capture', captureId);
  let unpublishedCapture: Capture | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function getEditedCapture(): Capture | null {
    const cachedCapture = queryClient.getQueryData<Capture | null>(queryKey);
    if (!cachedCapture || !unpublishedCapture) return cachedCapture ?? null;
    return { ...cachedCapture, ...rebaseInput(unpublishedCapture, cachedCapture) };
  }

  function publishChanges(): void {
    if (!unpublishedCapture) return;
    // A read that is under way may predate the changes. `rebuildDerivedColumns` starts another.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, getEditedCapture() ?? undefined);
    unpublishedCapture = null;
  }

  function handleWriteError(error: unknown): void {
    // The card must not go on showing a value that an action would not find.
    unpublishedCapture = null;
    void queryClient.invalidateQueries({ queryKey });
    onError(error);
  }

  function saveKeystroke(getChanges: GetChanges): void {
    const capture = getEditedCapture();
    if (!capture) return;
    unpublishedCapture = { ...capture, ...getChanges(capture) };
    saveCardEdits(database, unpublishedCapture, capture.edits).catch(handleWriteError);

    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => {
      publishChanges();
      rebuildDerivedColumns(database, captureId).catch(handleWriteError);
    }, TYPING_PAUSE_MS);
  }

  function saveChanges(getChanges: GetChanges): void {
    saveKeystroke(getChanges);
    publishChanges();
  }

  return { getEditedCapture, saveChanges, saveKeystroke, publishChanges };
}
