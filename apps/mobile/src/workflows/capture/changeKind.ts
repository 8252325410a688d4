import { ApiError } from '@/api/apiError';
import type { CaptureKind } from '@/api/generated';
import { type Capture, type CaptureChanges, EMPTY_EXTRACTION } from '@/domain/capture';
import { getDraftText } from '@/domain/fields/drafts';
import { setFieldDraft } from '@/domain/fields/editing';
import { transitionCapture, updateCapture } from '@/storage/captures';
import { assertOnline } from '../assertOnline';
import type { WorkflowContext } from '../workflowContext';
import { abortUpload, uploadCapture, type UploadRefusal } from './uploadCapture';

/** Turns a failed or waiting capture into an empty card of `kind`, without using the quota. */
export async function enterDetailsByHand(
  context: WorkflowContext,
  captureId: string,
  kind: CaptureKind,
): Promise<void> {
  const capture = await transitionCapture(
    context.database,
    captureId,
    { type: 'enterDetails' },
    ({ textLines }) => ({ ...EMPTY_EXTRACTION, textLines, kind }),
  );
  if (capture) abortUpload(context, captureId);
}

/** Another kind's text can contain the Wi-Fi password, and chat needs its value to remove it. */
function retainPassword(capture: Capture): CaptureChanges {
  const password = getDraftText(capture, { fieldId: 'password' });
  return password === '' ? {} : setFieldDraft(capture, 'password', password);
}

/** Extracts a ready capture again as `kind`. Its fields stay until the new ones replace them. */
export async function changeKind(
  context: WorkflowContext,
  captureId: string,
  kind: CaptureKind,
): Promise<UploadRefusal | null> {
  // A card that is filled in by hand has no extracted fields to replace, so it changes at once
  // and keeps the new kind if its photo is still unreadable.
  const capture = await updateCapture(context.database, captureId, (current) =>
    current.fields === null ? { kind } : retainPassword(current),
  );
  try {
    assertOnline(context.services);
    return await uploadCapture(context, captureId, kind);
  } catch (error) {
    if (error instanceof ApiError && capture?.kind === kind) return null;
    throw error;
  }
}
