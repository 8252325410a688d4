import type { CrashReporter } from '@/services/crashReporter';

/** Sends nothing. Writing each error to the console makes it fail a test. */
export const consoleCrashReporter: CrashReporter = {
  startReporting: async () => undefined,
  stopReporting: async () => undefined,
  reportError: (error) => console.error(error),
};
