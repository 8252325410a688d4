import type { AppLifecycle } from '@/services/system';

const TICK_INTERVAL_MS = 1000;
const MIN_FREEZE_DURATION_MS = 5000;

/** Calls `onFreeze` after the JavaScript thread was blocked. Returns a function that stops it. */
export function startFreezeMonitor(appLifecycle: AppLifecycle, onFreeze: () => void): () => void {
  let lastTickTime = performance.now();
  let wasForeground = appLifecycle.isForeground();

  // Timers do not run in the background, so only an interval spent in the foreground counts.
  const unsubscribe = appLifecycle.subscribe(() => {
    wasForeground = false;
  });
  const timer = setInterval(() => {
    const now = performance.now();
    if (wasForeground && now - lastTickTime >= MIN_FREEZE_DURATION_MS) onFreeze();
    lastTickTime = now;
    wasForeground = appLifecycle.isForeground();
  }, TICK_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
