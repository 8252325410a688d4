import type { FormDraft } from '@/domain/formDraft';
import type { WorkflowContext } from './workflowContext';

export function listFormDrafts({ formDrafts }: WorkflowContext): FormDraft[] {
  return formDrafts.getState().drafts;
}

function listOtherDrafts(context: WorkflowContext, entryId: string): FormDraft[] {
  return listFormDrafts(context).filter((draft) => draft.entryId !== entryId);
}

export function deleteFormDraft(context: WorkflowContext, entryId: string): Promise<void> {
  return context.formDrafts.saveState({ drafts: listOtherDrafts(context, entryId) });
}

/** Replaces the entry's draft, or deletes it if `draft` has no changes. */
export function saveFormDraft(context: WorkflowContext, draft: FormDraft): Promise<void> {
  if (Object.keys(draft.changes).length === 0) return deleteFormDraft(context, draft.entryId);
  return context.formDrafts.saveState({
    drafts: [...listOtherDrafts(context, draft.entryId), draft],
  });
}
