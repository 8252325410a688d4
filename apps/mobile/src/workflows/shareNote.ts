import { toPlainText } from '@/domain/markdown';
import { findNote } from '@/storage/notes';
import type { WorkflowContext } from './workflowContext';

export async function shareNote(
  { database, services }: WorkflowContext,
  id: string,
): Promise<void> {
  const note = await findNote(database, id);
  if (!note) return;
  const text = `${note.title}\n\n${toPlainText(note.body)}`.trim();
  await services.sharing.shareText({ title: note.title, text });
}
