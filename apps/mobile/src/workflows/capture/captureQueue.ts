import { Mutex } from 'async-mutex';

import type { PendingReason } from '@/domain/captureState';
import { listQueuedCaptures, type QueuedCapture, transitionCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { checkCapture } from './checkCapture';
import { extractCapture } from './extractCapture';
import { createKeyedTimers } from './keyedTimers';
import { abortUpload } from './uploadCapture';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;
/** The longest time for which one capture's Retry-After delays the other captures. */
const MAX_QUEUE_PAUSE_MS = 30_000;
/** The key of a timer that applies to the whole queue. The other keys are capture ids. */
const QUEUE_KEY = 'queue';

/** Checks, then extracts, the queued captures one at a time. */
export type CaptureQueue = {
  /** For captures that the user has just added. Interrupts a retry that is still uploading. */
  processNewCaptures: () => void;
  /** Treats the capture as new, without waiting for its backoff or for a Retry-After. */
  skipDelay: (captureId: string) => void;
  /** Processes the captures without waiting for their backoffs. A Retry-After still holds. */
  skipBackoffs: () => void;
  stopTimers: () => void;
};

export function createCaptureQueue(context: WorkflowContext): CaptureQueue {
  const { database, services } = context;
  const mutex = new Mutex();
  const backoffTimers = createKeyedTimers(() => void processCaptures());
  const retryAfterTimers = createKeyedTimers(() => void processCaptures());
  const failureCounts = new Map<string, number>();

  /** Returns the backoff that follows the failure. */
  function recordFailure(key: string): number {
    const failureCount = failureCounts.get(key) ?? 0;
    failureCounts.set(key, failureCount + 1);
    return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  }

  /** For a storage error, such as a full disk. The capture keeps its stored state. */
  function retryAfterException(key: string, error: unknown): void {
    context.reportError(error);
    backoffTimers.startTimer(key, recordFailure(key));
  }

  /** Returns why no capture can be uploaded now, or null if one can. */
  function findPauseReason(): PendingReason | null {
    if (!services.connectivity.isOnline()) return 'connection';
    return retryAfterTimers.isRunning(QUEUE_KEY) ? 'busy' : null;
  }

  /** Stores what each capture waits for, which its row and its screen show. */
  async function updatePendingReasons(captures: QueuedCapture[]): Promise<void> {
    for (const { id, state } of captures) {
      if (state.status === 'checking') continue;
      const storedReason =
        state.status !== 'extracting' && 'pendingReason' in state ? state.pendingReason : null;
      const reason = findPauseReason() ?? (storedReason === 'connection' ? 'queued' : null);
      if (reason && reason !== storedReason) {
        await transitionCapture(database, id, { type: 'wait', reason });
      }
    }
  }

  /** Checks precede uploads. The next upload is the oldest of those with the fewest failures. */
  function selectNextCapture(captures: QueuedCapture[]): QueuedCapture | undefined {
    const dueCaptures = captures.filter(
      ({ id }) => !backoffTimers.isRunning(id) && !retryAfterTimers.isRunning(id),
    );
    const uncheckedCapture = dueCaptures.find(({ state }) => state.status === 'checking');
    if (uncheckedCapture || findPauseReason()) return uncheckedCapture;
    const countFailures = ({ id }: QueuedCapture): number => failureCounts.get(id) ?? 0;
    const minFailureCount = Math.min(...dueCaptures.map(countFailures));
    return dueCaptures.find((capture) => countFailures(capture) === minFailureCount);
  }

  async function processCapture({ id, state }: QueuedCapture): Promise<void> {
    if (state.status === 'checking') return checkCapture(context, id);

    const error = await extractCapture(context, id);
    if (error?.kind === 'network') {
      backoffTimers.startTimer(id, recordFailure(id));
    } else if (error?.kind === 'busy') {
      const backoffMs = recordFailure(id);
      const delayMs = error.retryAfterMs ?? backoffMs;
      retryAfterTimers.startTimer(id, delayMs);
      retryAfterTimers.startTimer(QUEUE_KEY, Math.min(delayMs, MAX_QUEUE_PAUSE_MS));
    } else if (error?.kind !== 'cancelled') {
      failureCounts.delete(id);
    }
  }

  async function findNextCapture(): Promise<QueuedCapture | undefined> {
    const captures = await listQueuedCaptures(database);
    await updatePendingReasons(captures);
    return selectNextCapture(captures);
  }

  async function drainQueue(): Promise<void> {
    let capture = await findNextCapture();
    while (capture) {
      const { id } = capture;
      await processCapture(capture).catch((error) => retryAfterException(id, error));
      capture = await findNextCapture();
    }
  }

  function processCaptures(): Promise<void> {
    return mutex.runExclusive(drainQueue).catch((error) => retryAfterException(QUEUE_KEY, error));
  }

  function processNewCaptures(): void {
    const upload = context.activeUpload.getState();
    if (upload && !upload.isSent && failureCounts.has(upload.captureId))
      abortUpload(context, upload.captureId);
    void processCaptures();
  }

  return {
    processNewCaptures,
    skipDelay(captureId) {
      failureCounts.delete(captureId);
      backoffTimers.stopTimer(captureId);
      retryAfterTimers.stopTimer(captureId);
      retryAfterTimers.stopTimer(QUEUE_KEY);
      processNewCaptures();
    },
    skipBackoffs() {
      backoffTimers.stopAllTimers();
      void processCaptures();
    },
    stopTimers() {
      backoffTimers.stopAllTimers();
      retryAfterTimers.stopAllTimers();
    },
  };
}
