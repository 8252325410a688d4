import type { AppServices } from '@/services/appServices';
import { type CaptureQueue, createCaptureQueue } from './capture/captureQueue';
import { deleteExpiredBlockedCaptures, deleteOrphanFiles } from './capture/deleteCapture';
import { refreshEntitlement } from './plan';
import { syncQuota } from './quota';
import { openWorkflowContext, type WorkflowContext } from './workflowContext';

const BLOCKED_SWEEP_INTERVAL_MS = 60_000;

export type AppRuntime = WorkflowContext & { queue: CaptureQueue };

export async function openRuntime(services: AppServices): Promise<AppRuntime> {
  const context = await openWorkflowContext(services);
  await syncQuota(context);
  return { ...context, queue: createCaptureQueue(context) };
}

/** Starts the work that runs without the user. Returns a function that stops it. */
export function startBackgroundWork(runtime: AppRuntime): () => void {
  const { appLifecycle, connectivity, crashReporter, fileStore } = runtime.services;

  function sweepBlockedCaptures(): void {
    deleteExpiredBlockedCaptures(runtime).catch(crashReporter.reportError);
  }

  function resumeWork(): void {
    if (!appLifecycle.isForeground()) return;
    sweepBlockedCaptures();
    void runtime.queue.processCaptures();
    // While the store is unreachable, the last known entitlement holds until it expires.
    refreshEntitlement(runtime).catch(() => undefined);
  }

  resumeWork();
  deleteOrphanFiles(runtime).catch(crashReporter.reportError);
  fileStore.deleteAllTemporaryFiles().catch(crashReporter.reportError);

  const subscriptions = [appLifecycle.subscribe(resumeWork), connectivity.subscribe(resumeWork)];
  const sweepTimer = setInterval(sweepBlockedCaptures, BLOCKED_SWEEP_INTERVAL_MS);
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(sweepTimer);
    runtime.queue.cancelRetry();
  };
}
