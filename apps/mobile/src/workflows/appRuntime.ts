import type { CaptureQueue } from './capture/captureQueue';
import type { WorkflowContext } from './workflowContext';

export type AppRuntime = WorkflowContext & { queue: CaptureQueue };
