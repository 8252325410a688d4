import type { CaptureKind } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import type { CardAction } from '@/domain/completedAction';
import type { FieldId } from '@/domain/fields/descriptors';
import { type EditChanges, setDraftText } from '@/domain/fields/editing';
import type { Cell } from '@/domain/fields/fieldPath';
import type { AppServices } from '@/services/appServices';
import { updateCapture } from '@/storage/captures';
import type { DuplicateChoice } from '@/workflows/actions/actionDefinition';
import { getActionState, runAction } from '@/workflows/actions/runAction';

import { createFakeServices } from '../fakes/createFakeServices';
import { launchRuntime } from './runtime';

/**
 * Starts a runtime with one ready capture: the canned card of `kind`, with `fields` laid over it.
 * `adapters` replace the fakes of the same names.
 */
export async function startCard(
  kind: CaptureKind,
  fields: Record<string, unknown> = {},
  adapters: Partial<AppServices> = {},
) {
  const fakes = await createFakeServices();
  const context = await launchRuntime({ ...fakes, services: { ...fakes.services, ...adapters } });
  const { runtime } = context;
  context.apiStub.setState({ kind, overrides: { fields } });
  const { id: captureId } = await context.processPhoto();

  return {
    ...context,
    captureId,
    readCard: () => context.readCapture(captureId),
    readActionState: async (type: CardAction) =>
      getActionState(await context.readCapture(captureId), type, runtime.settings.getState()),
    editText: (fieldId: FieldId, text: string, cell?: Cell) =>
      updateCapture(runtime.database, captureId, (capture) =>
        setDraftText(capture, { fieldId, cell }, text),
      ),
    saveChanges: (getChanges: (capture: Capture) => EditChanges) =>
      updateCapture(runtime.database, captureId, getChanges),
    pressAction: (type: CardAction, duplicateChoice?: DuplicateChoice) =>
      runAction(runtime, { captureId, type, duplicateChoice }),
  };
}
