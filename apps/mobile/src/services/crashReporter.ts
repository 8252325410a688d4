export type CrashReporter = {
  startReporting: (installId: string) => Promise<void>;
  /** Also deletes the reports that have not been sent yet. */
  stopReporting: () => Promise<void>;
  /** Reports the type and the stack of `error`, never its message. Does nothing while stopped. */
  reportError: (error: unknown) => void;
};
