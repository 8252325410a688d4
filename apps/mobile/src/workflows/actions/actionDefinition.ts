import type { Capture, CompletedAction } from '@/domain/capture';
import type { FieldId } from '@/domain/fields/descriptors';
import type { Settings } from '@/domain/settings';
import type { PermissionName } from '@/services/system';
import type { WorkflowContext } from '../workflowContext';

/** The user's answer when the entry that an action would write already exists. */
export type DuplicateChoice = 'merge' | 'addNew';

type WriteRequest<Input> = {
  capture: Capture;
  input: Input;
  /** The earlier run of this action, if its entry still exists. */
  previous: (CompletedAction<Input> & { targetId: string }) | null;
  duplicateChoice: DuplicateChoice | undefined;
};

/** Each `message` is shown to the user. */
export type WriteResult<Input = unknown> =
  | ({ status: 'written'; message: string } & Omit<CompletedAction<Input>, 'input'>)
  // The share sheet does not report whether anything was saved, so the action stays not done.
  | { status: 'shared'; message: string }
  | { status: 'duplicate'; message: string }
  | { status: 'failed'; message: string }
  | { status: 'needsSystemSettings' }
  | { status: 'cancelled' };

// Method syntax lets a definition for any `Input` be stored as an ActionDefinition<unknown>.
export type ActionDefinition<Input = unknown> = {
  /** An invalid value in one of these fields stops the action. */
  validatedFieldIds: readonly FieldId[];
  /** Reads what the action writes from the card. `Input` must be JSON. */
  readInput(capture: Capture, settings: Settings): { input: Input } | { missingFieldId: FieldId };
  getPermission?(
    context: WorkflowContext,
    input: Input,
    targetId: string | null,
  ): PermissionName | null;
  hasEntry?(context: WorkflowContext, targetId: string): Promise<boolean>;
  writeEntry(context: WorkflowContext, request: WriteRequest<Input>): Promise<WriteResult<Input>>;
};
