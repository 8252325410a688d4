import type { CaptureQueue } from './capture/captureQueue';
import type { WorkflowContext } from './workflowContext';

export type AppRuntime = WorkflowContext & {
  queue: CaptureQueue;
  /** The card whose page was recovered at launch. The app opens on it. */
  recoveredCardId: string | null;
};
