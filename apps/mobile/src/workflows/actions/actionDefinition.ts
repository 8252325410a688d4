import type { Capture } from '@/domain/capture';
import type { ActionInput, CompletedAction, WrittenItem } from '@/domain/completedAction';
import type { ContactChange, ContactField } from '@/domain/contactMerge';
import type { FieldId } from '@/domain/fields/descriptors';
import type { Settings } from '@/domain/settings';
import type { PermissionName } from '@/services/system';
import type { WorkflowContext } from '../workflowContext';

/** The user's answer when the entry that an action would write already exists. */
export type DuplicateChoice =
  { type: 'addNew' } | { type: 'merge'; contactId: string; skippedFields: ContactField[] };

/** What merging the card into an existing contact would do. */
export type MergePreview = {
  contactId: string;
  changes: ContactChange[];
  hasDifferentName: boolean;
};

export type WriteRequest<Input, Output> = {
  capture: Capture;
  input: Input;
  /** The earlier run of this action, if its entry still exists. */
  previous: (CompletedAction<Input, Output> & { targetId: string }) | null;
  duplicateChoice: DuplicateChoice | undefined;
  /** Stores the entries written so far, so that a failure or a restart does not repeat them. */
  saveProgress: (items: WrittenItem[]) => Promise<void>;
};

/** Each `message` is shown to the user. */
export type WriteResult<Output = unknown> = (
  | ({ status: 'written'; message: string } & Omit<
      CompletedAction<never, Output>,
      'version' | 'input'
    >)
  // The share sheet does not report whether anything was saved, so the action is not done.
  | { status: 'shared'; message: string }
  // `targetId` is the existing entry, if the user can open it.
  | { status: 'duplicate'; message: string; targetId?: string }
  | { status: 'needsMergeReview'; message: string; preview: MergePreview }
  | { status: 'needsSystemSettings'; message: string }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' }
) & {
  /** The result of the action's earlier run no longer holds. */
  revokesCompletion?: true;
};

// Method syntax lets a definition for any `Input` be stored as an ActionDefinition<ActionInput>.
export type ActionDefinition<Input extends ActionInput = ActionInput, Output = unknown> = {
  /** Reads every raw value of the card that the entry depends on. */
  readInput(capture: Capture, settings: Settings): { input: Input } | { missingFieldId: FieldId };
  /** Whether `record` covers `input`. By default their inputs must be equal. */
  isWritten?(record: CompletedAction, input: Input): boolean;
  getPermission?(
    context: WorkflowContext,
    capture: Capture,
    targetId: string | null,
  ): PermissionName | null;
  hasEntry?(context: WorkflowContext, targetId: string): Promise<boolean>;
  writeEntry(
    context: WorkflowContext,
    request: WriteRequest<Input, Output>,
  ): Promise<WriteResult<Output>>;
};
