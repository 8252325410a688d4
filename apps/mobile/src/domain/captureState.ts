/** The state machine of a capture. `getNextState` holds every transition. */
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

export const MAX_ATTEMPT_COUNT = 5;
const FLAGGED_RETENTION_HOURS = 24;

/** The result of the card and ID check. The user's consent turns `unsure` into `consented`. */
const sensitivitySchema = z.enum(['unchecked', 'clear', 'unsure', 'consented', 'certain']);
const uploadableSensitivitySchema = sensitivitySchema.extract(['clear', 'consented']);

/** `connection`: the phone is offline. `unreachable`: it is online, but the server is not. */
export const QUEUED_REASONS = ['queued', 'connection', 'unreachable', 'busy'] as const;
/** The queue skips `quota` and `cancelled`, which wait for the user. */
const pendingReasonSchema = z.enum([...QUEUED_REASONS, 'quota', 'cancelled']);

const failureReasonSchema = z.enum([
  'unreadable',
  'noText',
  'timeout',
  'serverBusy',
  'imageMissing',
  'corrupt',
]);

/** Attempts at the current step, including those that a killed app interrupted. */
const attemptCountSchema = z.int();

const flaggedShape = {
  /** Whether the check flagged the server's reply, as opposed to the photo before its upload. */
  wasUploaded: z.boolean(),
  /** When the capture is deleted. */
  expiresAt: z.date(),
};

const statusSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('checking'),
    sensitivity: sensitivitySchema.extract(['unchecked', 'consented']),
    attemptCount: attemptCountSchema,
  }),
  z.object({ status: z.literal('undecided'), sensitivity: z.literal('unsure'), ...flaggedShape }),
  z.object({
    status: z.literal('blockedSensitive'),
    sensitivity: sensitivitySchema.extract(['unsure', 'certain']),
    ...flaggedShape,
  }),
  z.object({
    status: z.literal('pending'),
    sensitivity: uploadableSensitivitySchema,
    pendingReason: pendingReasonSchema,
    attemptCount: attemptCountSchema,
  }),
  z.object({
    status: z.literal('extracting'),
    sensitivity: uploadableSensitivitySchema,
    /** What the capture waited for before this attempt. */
    pendingReason: pendingReasonSchema,
    attemptCount: attemptCountSchema,
  }),
  z.object({
    status: z.literal('failed'),
    sensitivity: sensitivitySchema,
    failureReason: failureReasonSchema,
  }),
  z.object({ status: z.literal('ready'), sensitivity: sensitivitySchema }),
]);

/** A card that the user filled in while its photo waited: still queued, failed or flagged. */
const unreadCardShape = { status: z.literal('ready'), sensitivity: uploadableSensitivitySchema };

export const captureStateSchema = z.union([
  z.object({
    ...unreadCardShape,
    pendingReason: pendingReasonSchema,
    attemptCount: attemptCountSchema,
  }),
  z.object({ ...unreadCardShape, failureReason: failureReasonSchema }),
  z.object({
    ...unreadCardShape,
    sensitivity: sensitivitySchema.extract(['unsure', 'certain']),
    wasUploaded: z.literal(true),
  }),
  statusSchema,
]);

export type CaptureState = z.infer<typeof captureStateSchema>;
export type PendingReason = z.infer<typeof pendingReasonSchema>;
export type FailureReason = z.infer<typeof failureReasonSchema>;
export type FlaggedState = Extract<CaptureState, { status: 'undecided' | 'blockedSensitive' }>;

export type CaptureEvent =
  | { type: 'startCheck' }
  | { type: 'passCheck'; hasQuota: boolean }
  | { type: 'readWifiCode' }
  | { type: 'flag'; sensitivity: 'unsure' | 'certain'; now: Date }
  | { type: 'giveConsent' }
  | { type: 'refuseConsent' }
  | { type: 'startUpload' }
  | { type: 'acceptReply' }
  | { type: 'wait'; reason: PendingReason }
  | { type: 'fail'; reason: FailureReason }
  | { type: 'resume' }
  | { type: 'requeue' }
  | { type: 'enterDetails' };

export const INITIAL_STATE: CaptureState = {
  status: 'checking',
  sensitivity: 'unchecked',
  attemptCount: 0,
};

const FIRST_ATTEMPT = { pendingReason: 'queued', attemptCount: 0 } as const;
const CONSENTED_CHECK_STATE: CaptureState = { ...INITIAL_STATE, sensitivity: 'consented' };

export function isFlagged(state: CaptureState): state is FlaggedState {
  return state.status === 'undecided' || state.status === 'blockedSensitive';
}

/** Whether the queue advances the capture without the user. */
export function isQueued(state: CaptureState): boolean {
  if (state.status === 'checking' || state.status === 'extracting') return true;
  return (
    'pendingReason' in state && QUEUED_REASONS.some((reason) => reason === state.pendingReason)
  );
}

export function isUploadable(
  sensitivity: CaptureState['sensitivity'],
): sensitivity is z.infer<typeof uploadableSensitivitySchema> {
  return sensitivity === 'clear' || sensitivity === 'consented';
}

/** A photo that may show a payment card or an ID is not displayed unless the user asks. */
export function canDisplayPhoto({ status, sensitivity }: CaptureState): boolean {
  return isUploadable(sensitivity) || (status === 'ready' && sensitivity !== 'certain');
}

/** Returns null if `event` does not apply in `state`, as with a reply that arrives after Cancel. */
export function getNextState(state: CaptureState, event: CaptureEvent): CaptureState | null {
  const { status, sensitivity } = state;
  const isAwaitingReply = 'pendingReason' in state;
  const passedSensitivity = sensitivity === 'consented' ? 'consented' : 'clear';

  switch (event.type) {
    case 'startCheck':
      return status === 'checking' ? { ...state, attemptCount: state.attemptCount + 1 } : null;

    case 'passCheck': {
      if (status !== 'checking') return null;
      const pendingReason = event.hasQuota ? 'queued' : 'quota';
      return { status: 'pending', sensitivity: passedSensitivity, pendingReason, attemptCount: 0 };
    }

    case 'readWifiCode':
      return status === 'checking' ? { status: 'ready', sensitivity: passedSensitivity } : null;

    case 'flag': {
      // A card stays a card, because it can hold the user's input.
      if (status === 'ready') {
        const cardState = { status, sensitivity: event.sensitivity };
        return isAwaitingReply ? { ...cardState, wasUploaded: true } : cardState;
      }
      if (status !== 'checking' && status !== 'extracting') return null;
      const wasUploaded = status === 'extracting';
      const expiresAt = addHours(event.now, FLAGGED_RETENTION_HOURS);
      return event.sensitivity === 'certain'
        ? { status: 'blockedSensitive', sensitivity: 'certain', wasUploaded, expiresAt }
        : { status: 'undecided', sensitivity: 'unsure', wasUploaded, expiresAt };
    }

    case 'giveConsent':
      // The text of an undecided photo is not stored, so the check has to read it again.
      if (status === 'undecided') return CONSENTED_CHECK_STATE;
      return status === 'ready' && (sensitivity === 'unsure' || sensitivity === 'clear')
        ? { status, sensitivity: 'consented' }
        : null;

    case 'refuseConsent':
      return status === 'undecided' ? { ...state, status: 'blockedSensitive' } : null;

    case 'startUpload':
      if (!isAwaitingReply || !isQueued(state)) return null;
      return state.status === 'ready'
        ? { ...state, attemptCount: state.attemptCount + 1 }
        : { ...state, status: 'extracting', attemptCount: state.attemptCount + 1 };

    case 'acceptReply':
      return status === 'extracting' || status === 'ready'
        ? { status: 'ready', sensitivity }
        : null;

    case 'wait': {
      if (!isAwaitingReply || !isQueued(state)) return null;
      // Only the wait for a busy server has a limit, so only it uses up the interrupted attempt.
      if (state.status === 'ready') {
        const attemptCount = event.reason === 'busy' ? state.attemptCount : 0;
        return { ...state, pendingReason: event.reason, attemptCount };
      }
      const isAttemptUnused = status === 'extracting' && event.reason !== 'busy';
      const attemptCount = isAttemptUnused ? state.attemptCount - 1 : state.attemptCount;
      return { ...state, status: 'pending', pendingReason: event.reason, attemptCount };
    }

    case 'fail':
      if (!isQueued(state)) return null;
      return status === 'ready' && isUploadable(sensitivity)
        ? { status, sensitivity, failureReason: event.reason }
        : { status: 'failed', sensitivity, failureReason: event.reason };

    case 'resume':
      if (status === 'ready' && (isAwaitingReply || 'failureReason' in state)) {
        return { status, sensitivity: state.sensitivity, ...FIRST_ATTEMPT };
      }
      if (status !== 'pending' && status !== 'failed') return null;
      // The lines and the Wi-Fi code of a corrupt capture have to be read again.
      if (status === 'failed' && state.failureReason === 'corrupt') {
        return sensitivity === 'consented' ? CONSENTED_CHECK_STATE : INITIAL_STATE;
      }
      if (!isUploadable(sensitivity)) return INITIAL_STATE;
      return { status: 'pending', sensitivity, ...FIRST_ATTEMPT };

    case 'requeue':
      return status === 'ready' && isUploadable(sensitivity)
        ? { status: 'pending', sensitivity, ...FIRST_ATTEMPT }
        : null;

    case 'enterDetails':
      if (status === 'ready') return null;
      if (isAwaitingReply && isQueued(state)) return { ...state, status: 'ready' };
      return isAwaitingReply || status === 'failed' ? { status: 'ready', sensitivity } : null;
  }
}
