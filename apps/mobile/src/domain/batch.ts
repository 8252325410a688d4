import { z } from 'zod';

import { CARD_ACTIONS } from './completedAction';

export const CAPTURE_MODES = ['single', 'batch'] as const;

/** Why the batch's last run did not complete `action` for a capture. */
const batchIssueSchema = z.object({
  action: z.enum(CARD_ACTIONS),
  message: z.string(),
  /** False if the action needs a decision on the card, such as about a duplicate. */
  isRetryable: z.boolean(),
});

/** The open batch. An id in it can lack a capture, which was deleted or never stored. */
export const batchSchema = z.object({
  captureIds: z.array(z.string()),
  untickedIds: z.array(z.string()),
  /** By capture id. */
  issues: z.record(z.string(), batchIssueSchema),
  /** The tag of each capture, also of those that are added later. */
  tag: z.string().nullable(),
  /** While this is null, the camera is in batch mode only if the batch has open items. */
  selectedMode: z.enum(CAPTURE_MODES).nullable(),
});

export type CaptureMode = (typeof CAPTURE_MODES)[number];
export type BatchIssue = z.infer<typeof batchIssueSchema>;
export type Batch = z.infer<typeof batchSchema>;

export const EMPTY_BATCH: Batch = {
  captureIds: [],
  untickedIds: [],
  issues: {},
  tag: null,
  selectedMode: null,
};
