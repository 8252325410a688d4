type KeyedTimers = {
  startTimer: (key: string, delayMs: number) => void;
  isRunning: (key: string) => boolean;
  stopTimer: (key: string) => void;
  stopAllTimers: () => void;
};

/** Keeps at most one timer for each key, and calls `onElapsed` whenever one elapses. */
export function createKeyedTimers(onElapsed: () => void): KeyedTimers {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function stopTimer(key: string): void {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  return {
    startTimer(key, delayMs) {
      stopTimer(key);
      const timer = setTimeout(() => {
        timers.delete(key);
        onElapsed();
      }, delayMs);
      timers.set(key, timer);
    },
    isRunning: (key) => timers.has(key),
    stopTimer,
    stopAllTimers: () => [...timers.keys()].forEach(stopTimer),
  };
}
