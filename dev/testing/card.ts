import type { ActionType, CaptureKind } from '@inkhop/mobile/src/api/generated';
import type { FieldId } from '@inkhop/mobile/src/domain/fields/descriptors';
import { setDraftText } from '@inkhop/mobile/src/domain/fields/editing';
import type { Cell } from '@inkhop/mobile/src/domain/fields/fieldPath';
import { updateCapture } from '@inkhop/mobile/src/storage/captures';
import type { DuplicateChoice } from '@inkhop/mobile/src/workflows/actions/actionDefinition';
import { runAction } from '@inkhop/mobile/src/workflows/actions/runAction';

import { startRuntime } from './runtime';

/** Starts a runtime with one ready capture: the canned card of `kind`, with `fields` laid over it. */
export async function startCard(kind: CaptureKind, fields: Record<string, unknown> = {}) {
  const context = await startRuntime();
  const { runtime } = context;
  context.apiStub.setState({ kind, overrides: { fields } });
  const { id: captureId } = await context.processPhoto();

  return {
    ...context,
    captureId,
    readCard: () => context.readCapture(captureId),
    editText: (fieldId: FieldId, text: string, cell?: Cell) =>
      updateCapture(runtime.database, captureId, (capture) =>
        setDraftText(capture, { fieldId, cell }, text),
      ),
    pressAction: (type: ActionType, duplicateChoice?: DuplicateChoice) =>
      runAction(runtime, { captureId, type, duplicateChoice }),
  };
}
