/** One attempt at a queued capture's extraction, and the event that each outcome leads to. */
import { ApiError } from '@/api/apiError';
import { type CaptureEvent, MAX_ATTEMPT_COUNT } from '@/domain/captureState';
import { transitionCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { uploadCapture } from './uploadCapture';

type FailedAttempt = { attemptCount: number; isOnline: boolean; wasSuspended: boolean };

function getEventAfterError(
  error: ApiError,
  { attemptCount, isOnline, wasSuspended }: FailedAttempt,
): CaptureEvent {
  switch (error.kind) {
    case 'cancelled':
      // Applies only if the queue aborted the request. The user's decisions set the state first.
      return { type: 'wait', reason: 'queued' };
    case 'network':
      if (!isOnline) return { type: 'wait', reason: 'connection' };
      return { type: 'wait', reason: wasSuspended ? 'queued' : 'unreachable' };
    case 'busy':
      return attemptCount < MAX_ATTEMPT_COUNT
        ? { type: 'wait', reason: 'busy' }
        : { type: 'fail', reason: 'serverBusy' };
    case 'timeout':
      return { type: 'fail', reason: 'timeout' };
    case 'invalidReply':
    case 'rejected':
      return { type: 'fail', reason: error.code === 'no_text_found' ? 'noText' : 'unreadable' };
  }
}

/** Returns the request's error, if it had one. */
export async function extractCapture(
  context: WorkflowContext,
  captureId: string,
): Promise<ApiError | null> {
  const { database, services } = context;

  async function applyEvent(event: CaptureEvent): Promise<void> {
    await transitionCapture(database, captureId, event);
  }

  const capture = await transitionCapture(database, captureId, { type: 'startUpload' });
  if (!capture || !('attemptCount' in capture.state)) return null;
  const { attemptCount } = capture.state;
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    await applyEvent({ type: 'fail', reason: 'unreadable' });
    return null;
  }

  let wasSuspended = false;
  const unsubscribe = services.appLifecycle.subscribe(() => {
    wasSuspended = true;
  });
  try {
    const refusal = await uploadCapture(context, captureId);
    if (refusal === 'needsQuota') await applyEvent({ type: 'wait', reason: 'quota' });
    if (refusal === 'imageMissing') await applyEvent({ type: 'fail', reason: 'imageMissing' });
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The system closes a suspended app's connections, and its overdue timer fires on resume.
    const cause = error.kind === 'timeout' && wasSuspended ? new ApiError('network') : error;
    const isOnline = services.connectivity.isOnline();
    await applyEvent(getEventAfterError(cause, { attemptCount, isOnline, wasSuspended }));
    return cause;
  } finally {
    unsubscribe();
  }
}
