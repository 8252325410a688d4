import type { ErrorEvent } from '@sentry/react-native';
import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '@/services/persistence';

const STORAGE_KEY = 'crashReporting.unsentReports';
const MAX_REPORT_COUNT = 20;

type UnsentReports = {
  listReports: () => Promise<ErrorEvent[]>;
  addReport: (event: ErrorEvent) => Promise<void>;
  removeReport: (eventId: unknown) => Promise<void>;
  removeAllReports: () => Promise<void>;
};

/** Holds each scrubbed report until it is delivered: a fatal error can outrun its own request. */
export function createUnsentReports(keyValueStore: KeyValueStore): UnsentReports {
  const mutex = new Mutex();

  async function listReports(): Promise<ErrorEvent[]> {
    return JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '[]');
  }

  function updateReports(getReports: (reports: ErrorEvent[]) => ErrorEvent[]): Promise<void> {
    return mutex.runExclusive(async () =>
      keyValueStore.setItem(STORAGE_KEY, JSON.stringify(getReports(await listReports()))),
    );
  }

  return {
    listReports,
    addReport: (event) => updateReports((reports) => [...reports, event].slice(-MAX_REPORT_COUNT)),
    removeReport: (eventId) =>
      updateReports((reports) => reports.filter((report) => report.event_id !== eventId)),
    removeAllReports: () => mutex.runExclusive(() => keyValueStore.removeItem(STORAGE_KEY)),
  };
}
