import type { CaptureKind } from '@/api/generated';
import type { Capture } from './capture';
import type { CaptureState, PendingReason } from './captureState';
import type { CardAction } from './completedAction';
import type { KeyValue } from './keyValues';
import type { Note } from './note';

export type HistoryFilter = { scope: 'all' | 'toDo' | 'notes' | CaptureKind; query: string };

export const EMPTY_HISTORY_FILTER: HistoryFilter = { scope: 'all', query: '' };

export type CaptureEntry = {
  type: 'capture';
  title: string;
  keyValues: KeyValue[];
  isToDo: boolean;
} & Pick<
  Capture,
  'id' | 'createdAt' | 'kind' | 'state' | 'imagePath' | 'cutoutPath' | 'completedActions'
>;

export type NoteEntry = Pick<Note, 'id' | 'createdAt' | 'title'> & {
  type: 'note';
  /** The start of the note's Markdown body. */
  excerpt: string;
};

export type HistoryEntry = CaptureEntry | NoteEntry;

/** Why a capture has no card. */
export type PipelineState =
  PendingReason | Exclude<CaptureState['status'], 'pending' | 'ready'> | 'blockedAfterUpload';

/** The actions that are particular to a kind precede those that any capture offers. */
const ACTIONS_BY_PRIORITY: CardAction[] = [
  'logExpense',
  'addContact',
  'createEvent',
  'createEvents',
  'joinWifi',
  'createDoseReminders',
  'createTodoReminders',
  'createReminder',
  'saveNote',
  'translate',
];

export function isUnfiltered({ scope, query }: HistoryFilter): boolean {
  return scope === 'all' && query.trim() === '';
}

/** Returns null for a capture that is ready. */
export function getPipelineState(state: CaptureState): PipelineState | null {
  if (state.status === 'ready') return null;
  if (state.status === 'blockedSensitive' && state.wasUploaded) return 'blockedAfterUpload';
  return state.status === 'pending' ? state.pendingReason : state.status;
}

export function findMainCompletedAction({ completedActions }: CaptureEntry): CardAction | null {
  return ACTIONS_BY_PRIORITY.find((type) => type in completedActions) ?? null;
}
