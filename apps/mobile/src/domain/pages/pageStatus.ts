import { type Capture, hasAcceptedReply } from '../capture';
import type { PendingReason } from '../captureState';

/** In the order in which the card reports them: first those that need the user. */
export const PAGE_STATUSES = [
  'undecided',
  'blocked',
  'flaggedReply',
  'failed',
  'noText',
  'imageMissing',
  'quota',
  'connection',
  'server',
  'reading',
  'wifiCode',
  'hardToRead',
] as const;

export type PageStatus = (typeof PAGE_STATUSES)[number];

const PENDING_STATUSES: Record<PendingReason, PageStatus> = {
  queued: 'reading',
  connection: 'connection',
  unreachable: 'server',
  busy: 'server',
  quota: 'quota',
  cancelled: 'failed',
};

/** Returns what keeps a page of a card from being read in full, or null if nothing does. */
export function getPageStatus(page: Capture): PageStatus | null {
  const { state } = page;
  if ('pendingReason' in state) return PENDING_STATUSES[state.pendingReason];
  if ('failureReason' in state) {
    const reason = state.failureReason;
    return reason === 'noText' || reason === 'imageMissing' ? reason : 'failed';
  }
  if (state.status === 'checking') return 'reading';
  if (state.status === 'undecided') return 'undecided';
  if (state.status === 'blockedSensitive') return 'blocked';
  if ('wasUploaded' in state) return 'flaggedReply';

  if (page.parentId === null) return null;
  if (page.readingProblem) return 'hardToRead';
  return hasAcceptedReply(page) ? null : 'wifiCode';
}
