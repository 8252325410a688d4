import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Unsubscribe } from '@/services/system';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `select(now)`, and re-renders when the passing of time changes that value. */
export function useClock<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.getNow()));
}

export function useCurrentMinute(): Date {
  return new Date(useClock((now) => startOfMinute(now).getTime()));
}
