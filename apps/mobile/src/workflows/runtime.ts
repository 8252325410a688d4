import type { AppServices } from '@/services/appServices';
import { rebuildStaleDerivedColumns } from '@/storage/captures';
import type { AppRuntime } from './appRuntime';
import { reconcileAllFiles } from './capture/captureFiles';
import { createCaptureQueue } from './capture/captureQueue';
import { deleteExpiredCaptures } from './capture/deleteCapture';
import { recoverInterruptedPage } from './capture/interruptedPage';
import { refreshEntitlement, watchPlanExpiry } from './plan';
import { syncQuota } from './quota';
import { openWorkflowContext } from './workflowContext';

const EXPIRY_SWEEP_INTERVAL_MS = 60_000;

export async function openRuntime(services: AppServices): Promise<AppRuntime> {
  const context = await openWorkflowContext(services);
  await syncQuota(context);
  const recoveredCardId = await recoverInterruptedPage(context).catch((error: unknown) => {
    context.reportError(error);
    return null;
  });
  return { ...context, queue: createCaptureQueue(context), recoveredCardId };
}

/** Starts the work that runs without the user. Returns a function that stops it. */
export function startBackgroundWork(runtime: AppRuntime): () => void {
  const { appLifecycle, connectivity, fileStore } = runtime.services;

  function sweepExpiredCaptures(): void {
    deleteExpiredCaptures(runtime).catch(runtime.reportError);
  }

  function resumeWork(): void {
    if (!appLifecycle.isForeground()) return;
    sweepExpiredCaptures();
    runtime.queue.skipBackoffs();
    // While the store is unreachable, the last known entitlement holds until it expires.
    refreshEntitlement(runtime).catch(runtime.reportError);
  }

  // First, so that the queue waits for an image that a killed app left in the wrong directory.
  reconcileAllFiles(runtime).catch(runtime.reportError);
  fileStore.deleteAllTemporaryFiles().catch(runtime.reportError);
  rebuildStaleDerivedColumns(runtime.database).catch(runtime.reportError);
  resumeWork();

  const subscriptions = [
    appLifecycle.subscribe(resumeWork),
    connectivity.subscribe(resumeWork),
    watchPlanExpiry(runtime),
  ];
  const sweepTimer = setInterval(sweepExpiredCaptures, EXPIRY_SWEEP_INTERVAL_MS);
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(sweepTimer);
    runtime.queue.stopTimers();
  };
}
