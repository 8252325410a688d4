import { Mutex } from 'async-mutex';

import {
  listUncheckedCaptureIds,
  listUploadableCaptureIds,
  replacePendingReason,
} from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { checkCapture } from './checkCapture';
import { extractCapture } from './extractCapture';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;

export type CaptureQueue = {
  /** Checks, then extracts, the waiting captures one at a time, oldest first. Never rejects. */
  processCaptures: () => Promise<void>;
  cancelRetry: () => void;
};

export function createCaptureQueue(context: WorkflowContext): CaptureQueue {
  const { database, services } = context;
  const mutex = new Mutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;
  let isAwaitingRetryAfter = false;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    isAwaitingRetryAfter = false;
  }

  function scheduleRetry(retryAfterMs?: number): void {
    cancelRetry();
    isAwaitingRetryAfter = retryAfterMs !== undefined;
    retryTimer = setTimeout(() => {
      isAwaitingRetryAfter = false;
      void processCaptures();
    }, retryAfterMs ?? backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  async function extractCaptures(): Promise<void> {
    for (const captureId of await listUploadableCaptureIds(database)) {
      if (!services.connectivity.isOnline()) {
        return replacePendingReason(database, 'queued', 'connection');
      }
      if (isAwaitingRetryAfter) return;

      const error = await extractCapture(context, captureId);
      if (error?.kind === 'network') {
        scheduleRetry();
        return replacePendingReason(database, 'queued', 'connection');
      }
      await replacePendingReason(database, 'connection', 'queued');
      if (error?.kind === 'busy') return scheduleRetry(error.retryAfterMs ?? backoffMs);
      backoffMs = INITIAL_BACKOFF_MS;
    }
  }

  function processCaptures(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        for (const captureId of await listUncheckedCaptureIds(database)) {
          await checkCapture(context, captureId);
        }
        await extractCaptures();
      } catch (error) {
        // A storage error, such as a full disk. The captures keep their stored status.
        services.crashReporter.reportError(error);
        scheduleRetry();
      }
    });
  }

  return { processCaptures, cancelRetry };
}
