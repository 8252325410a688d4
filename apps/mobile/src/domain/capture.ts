import type {
  ActionType,
  BoundingBox,
  CaptureKind,
  Extraction,
  LocalDateTime,
  SuggestedAction,
  TextLine,
  TranslatedBlock,
} from '@/api/generated';
import type { FieldEdits } from './fields/descriptors';

type CaptureStatus = 'pending' | 'blockedSensitive' | 'extracting' | 'ready' | 'failed';

/**
 * What a `pending` capture waits for, or what an `extracting` one waited for.
 * The queue skips `consent` and `quota`.
 */
export type PendingReason = 'unchecked' | 'consent' | 'queued' | 'connection' | 'quota';

/** The result of the on-device check. The user's consent turns `unsure` into `clear`. */
export type Sensitivity = 'unchecked' | 'clear' | 'unsure' | 'certain';

export type FailureReason = 'unreadable' | 'noText' | 'timeout' | 'serverBusy' | 'imageMissing';

export type Translation = { blocks: TranslatedBlock[]; targetLang: string; isApproximate: boolean };

export type CompletedAction<Input = unknown> = {
  /** The id of the entry that the action wrote, or null if it left none to open. */
  targetId: string | null;
  /** What the card showed when the action ran. A difference means the entry is outdated. */
  input: Input;
  /** The part of `input` that was new to the entry, if the action merged into an existing one. */
  addedInput?: Input;
};

export type Capture = {
  id: string;
  createdAt: Date;
  /** When the photo was taken. The server resolves "tomorrow" against this. */
  capturedAt: LocalDateTime;

  imagePath: string;
  imageWidth: number;
  imageHeight: number;
  /** A full-size copy of a very tall screenshot, kept until its text has been recognized. */
  tileSourcePath: string | null;
  cutoutPath: string | null;

  status: CaptureStatus;
  pendingReason: PendingReason | null;
  failureReason: FailureReason | null;
  sensitivity: Sensitivity;
  /** Attempts at the current pipeline step, including those that a killed app interrupted. */
  attemptCount: number;
  /** The month (YYYY-MM) whose quota this capture used, or null if it used none. */
  countedMonthKey: string | null;
  textLines: TextLine[];

  kind: CaptureKind;
  /** The extracted values; null until extraction, and for a card that is filled in by hand. */
  fields: Extraction['fields'] | null;
  uncertainFields: string[];
  fieldRegions: Record<string, BoundingBox>;
  recognizedText: string;
  sourceLang: string | null;
  suggestedActions: SuggestedAction[];

  /** The user's input, stored apart from `fields` so that no extraction overwrites it. */
  edits: FieldEdits;
  /** The keys of the values that the user has edited or confirmed, as in `uncertainFields`. */
  confirmedFields: string[];
  completedActions: Partial<Record<ActionType, CompletedAction>>;
  translation: Translation | null;
};

export const MAX_ATTEMPT_COUNT = 5;

type CaptureState = Pick<Capture, 'status' | 'pendingReason' | 'failureReason'>;

export const READY_STATE: CaptureState = {
  status: 'ready',
  pendingReason: null,
  failureReason: null,
};

export function toPendingState(pendingReason: PendingReason): CaptureState {
  return { status: 'pending', pendingReason, failureReason: null };
}

export function toFailedState(failureReason: FailureReason): CaptureState {
  return { status: 'failed', pendingReason: null, failureReason };
}

/** Returns what a capture with this `sensitivity` waits for when it enters the queue. */
export function getNextPendingReason(sensitivity: Sensitivity): PendingReason {
  if (sensitivity === 'unchecked') return 'unchecked';
  return sensitivity === 'clear' ? 'queued' : 'consent';
}

/** A photo that may show a payment card or an ID is never displayed. */
export function canDisplayPhoto(capture: Pick<Capture, 'status' | 'sensitivity'>): boolean {
  return capture.sensitivity === 'clear' || capture.status === 'ready';
}
