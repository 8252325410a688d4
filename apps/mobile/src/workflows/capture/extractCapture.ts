/** One attempt at a queued capture's extraction, and the status that each outcome leads to. */
import { ApiError } from '@/api/apiError';
import { type Capture, MAX_ATTEMPT_COUNT, toFailedState, toPendingState } from '@/domain/capture';
import { findCapture, updateCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { uploadCapture, type UploadRefusal } from './uploadCapture';

const STATE_BY_REFUSAL: Record<UploadRefusal, Partial<Capture>> = {
  needsConsent: toPendingState('consent'),
  needsQuota: toPendingState('quota'),
  imageMissing: toFailedState('imageMissing'),
};

function getStateAfterError({ attemptCount }: Capture, error: ApiError): Partial<Capture> {
  switch (error.kind) {
    case 'network':
    case 'cancelled':
      // The wait for a connection has no limit, so it does not use up an attempt.
      return { ...toPendingState('connection'), attemptCount: attemptCount - 1 };
    case 'busy':
      return attemptCount < MAX_ATTEMPT_COUNT
        ? toPendingState('queued')
        : toFailedState('serverBusy');
    case 'timeout':
      return toFailedState('timeout');
    case 'invalidReply':
    case 'rejected':
      return toFailedState(error.code === 'no_text_found' ? 'noText' : 'unreadable');
  }
}

/** Returns the request's error, if it had one. */
export async function extractCapture(
  context: WorkflowContext,
  captureId: string,
): Promise<ApiError | null> {
  const { database } = context;
  const capture = await findCapture(database, captureId);
  if (!capture) return null;
  if (capture.attemptCount >= MAX_ATTEMPT_COUNT) {
    await updateCapture(database, captureId, () => toFailedState('unreadable'));
    return null;
  }

  await updateCapture(database, captureId, () => ({
    status: 'extracting',
    attemptCount: capture.attemptCount + 1,
  }));
  let wasSuspended = false;
  const unsubscribe = context.services.appLifecycle.subscribe(() => {
    wasSuspended = true;
  });
  try {
    const refusal = await uploadCapture(context, captureId);
    if (refusal) await updateCapture(database, captureId, () => STATE_BY_REFUSAL[refusal]);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The system closes a suspended app's connections, and its overdue timer fires on resume.
    const cause = error.kind === 'timeout' && wasSuspended ? new ApiError('network') : error;
    await updateCapture(database, captureId, (current) => getStateAfterError(current, cause));
    return cause;
  } finally {
    unsubscribe();
  }
}
