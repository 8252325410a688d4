/** The unsaved input of a form, which is stored so that it outlives the app's process. */
import { z } from 'zod';

const formDraftSchema = z.object({
  form: z.enum(['note', 'expense', 'newExpense']),
  /** The id of the note or expense, or the id that a new expense will get. */
  entryId: z.string(),
  /** The day on which a new expense was started, which is its date until the user picks one. */
  startDate: z.string().optional(),
  /** Only the fields that differ from the saved values. */
  changes: z.record(z.string(), z.string()),
});

export const formDraftsSchema = z.object({ drafts: formDraftSchema.array() });

export type FormDraft = z.infer<typeof formDraftSchema>;
/** The most recently changed draft is last. */
export type FormDrafts = z.infer<typeof formDraftsSchema>;
