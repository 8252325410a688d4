import type { ActionType } from '@/api/generated';
import { updateCapture } from '@/storage/captures';
import type { Database } from '@/storage/database';
import { deleteExpenseRow } from '@/storage/expenses';
import { deleteNoteRow } from '@/storage/notes';
import { reconcileAllFiles } from './capture/captureFiles';
import { deleteFormDraft } from './formDrafts';
import type { WorkflowContext } from './workflowContext';

/** Makes the capture that produced `deletedEntry` offer the action again instead of "done". */
async function resetCompletedAction(
  database: Database,
  type: ActionType,
  deletedEntry: { id: string; captureId: string | null } | null,
): Promise<void> {
  if (!deletedEntry?.captureId) return;
  await updateCapture(database, deletedEntry.captureId, ({ completedActions }) => {
    const { [type]: action, ...otherActions } = completedActions;
    return action?.targetId === deletedEntry.id ? { completedActions: otherActions } : {};
  });
}

export async function deleteExpense(context: WorkflowContext, id: string): Promise<void> {
  const { database } = context;
  await deleteFormDraft(context, id);
  await resetCompletedAction(database, 'logExpense', await deleteExpenseRow(database, id));
}

export async function deleteNote(context: WorkflowContext, id: string): Promise<void> {
  const { database } = context;
  await deleteFormDraft(context, id);
  const note = await deleteNoteRow(database, id);
  await resetCompletedAction(database, 'saveNote', note);
  // Another note of the same capture may still refer to the image.
  if (note?.imagePath) await reconcileAllFiles(context);
}
