/** The pages of a capture: its own row, and the rows whose `parentId` refers to it. */
import { eq } from 'drizzle-orm';

import { type Capture, type CaptureChanges, isTextUnreadable } from '@/domain/capture';
import { isPageMerged, mergeChangedPages, mergePages } from '@/domain/pages/cardPages';
import { parseCaptureRow } from './captureRow';
import { selectCapture, writeChanges, writeTransition } from './captures';
import { type Database, type QueryBuilder, ROW_ID } from './database';
import { captures, notes } from './schema';

async function selectLaterPages(
  database: Database,
  builder: QueryBuilder,
  captureId: string,
): Promise<Capture[]> {
  const rows = await builder
    .select()
    .from(captures)
    .where(eq(captures.parentId, captureId))
    .orderBy(ROW_ID);
  return rows.map((row) => parseCaptureRow(row, database.reportError));
}

/** Returns the pages after the first, in order and in any state; see `canDisplayPhoto`. */
export function listLaterPages(database: Database, captureId: string): Promise<Capture[]> {
  return database.runQuery((builder) => selectLaterPages(database, builder, captureId));
}

/** Returns the changes that a reply makes to `page`, or null to drop the reply. */
type GetReplyChanges = (page: Capture, card: Capture) => CaptureChanges | null;

async function acceptFirstPage(
  builder: QueryBuilder,
  card: Capture,
  laterPages: Capture[],
  changes: CaptureChanges,
): Promise<void> {
  const newCard = { ...card, ...changes, firstPageReading: null };
  const currentPages = laterPages.filter(({ kind }) => kind === newCard.kind);
  const isAccepted = await writeTransition(builder, card, { type: 'acceptReply' }, () => ({
    ...changes,
    ...mergePages(newCard, currentPages),
  }));
  if (!isAccepted) return;
  for (const page of laterPages.filter(isPageMerged)) {
    if (page.kind !== newCard.kind) await writeTransition(builder, page, { type: 'requeue' });
  }
}

/**
 * Stores the reply for any page, merges it into the card and counts the card, atomically.
 * If the card's kind changes, its later pages return to the queue to be read as that kind.
 */
export function acceptReply(
  database: Database,
  pageId: string,
  getChanges: GetReplyChanges,
  monthKey: string,
): Promise<void> {
  return database.runTransaction('captures', async (builder) => {
    const page = await selectCapture(database, builder, pageId);
    const card = page?.parentId ? await selectCapture(database, builder, page.parentId) : page;
    const changes = page && card && getChanges(page, card);
    if (!changes) return;
    const countedMonthKey = card.countedMonthKey ?? monthKey;

    if (page === card) {
      const laterPages = await selectLaterPages(database, builder, card.id);
      return acceptFirstPage(builder, card, laterPages, { ...changes, countedMonthKey });
    }
    const isAccepted = await writeTransition(builder, page, { type: 'acceptReply' }, () => changes);
    if (!isAccepted || card.state.status !== 'ready') return;
    // The edits already hold the entries of a page that is read for a second time.
    const merge = page.fields === null ? mergeChangedPages : mergePages;
    const laterPages = await selectLaterPages(database, builder, card.id);
    await writeChanges(builder, card, { ...merge(card, laterPages), countedMonthKey });
  });
}

/**
 * Deletes a capture with all of its pages, or one later page, and returns the deleted rows.
 * Foreign keys delete the capture's messages and unlink its expenses and notes.
 * If its text is unreadable, its notes take over its `imagePath`, which is their only content.
 */
export function deleteCaptureRows(database: Database, id: string): Promise<Capture[]> {
  return database.runTransaction('all', async (builder) => {
    const capture = await selectCapture(database, builder, id);
    if (!capture) return [];
    if (isTextUnreadable(capture)) {
      const { imagePath } = capture;
      await builder.update(notes).set({ imagePath }).where(eq(notes.captureId, id));
    }
    const laterPages = await selectLaterPages(database, builder, id);
    await builder.delete(captures).where(eq(captures.id, id));

    const card = capture.parentId ? await selectCapture(database, builder, capture.parentId) : null;
    if (card?.state.status === 'ready' && card.firstPageReading) {
      const remainingPages = await selectLaterPages(database, builder, card.id);
      await writeChanges(builder, card, mergeChangedPages(card, remainingPages));
    }
    return [capture, ...laterPages];
  });
}
