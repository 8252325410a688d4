/** Writes one entry for each ticked item of a checklist, and none twice. */
import { hasSameTokens, isSameEventTitle } from '@/domain/calendarEvent';
import {
  type ChecklistItem,
  getItemStatus,
  type ItemInput,
} from '@/domain/checklist/checklistItem';
import type { CompletedAction, WrittenItem } from '@/domain/completedAction';
import { i18n } from '@/i18n/i18n';
import type { EntrySummary } from '@/services/nativeApps';
import type { WorkflowContext } from '../workflowContext';
import type { WriteRequest, WriteResult } from './actionDefinition';

export type ChecklistAction = 'createEvents' | 'createTodoReminders';

type EntryInput = ItemInput & { notes: string };
export type ChecklistInput<Input extends ItemInput> = { items: ChecklistItem<Input>[] };

type ItemWriter<Input> = {
  type: ChecklistAction;
  /** Returns the phone's entries that have the time of `input`. */
  listCandidates: (input: Input) => Promise<EntrySummary[]>;
  /** Updates the entry `existingId`, or creates one if that is null. Returns the entry's id. */
  saveEntry: (input: Input, existingId: string | null) => Promise<string>;
};

const ITEM_EFFECTS = ['created', 'updated', 'found'] as const;
const MAX_LISTED_TITLE_COUNT = 3;

type ItemResult = Pick<WrittenItem, 'id' | 'isForeign'> & { effect: (typeof ITEM_EFFECTS)[number] };

export function isChecklistWritten(
  record: CompletedAction,
  { items }: ChecklistInput<ItemInput>,
): boolean {
  return items.every((item) => getItemStatus(item, record.items) === 'added');
}

/**
 * The user is not asked about each item, so a title that is merely similar counts only if the
 * notes show that its entry came from the same page.
 */
function findDuplicate(candidates: EntrySummary[], input: EntryInput): EntrySummary | undefined {
  return (
    candidates.find(({ title }) => hasSameTokens(title, input.title)) ??
    candidates.find(
      ({ title, notes }) =>
        isSameEventTitle(title, input.title) && notes !== '' && hasSameTokens(notes, input.notes),
    )
  );
}

async function writeItem<Input extends EntryInput>(
  writer: ItemWriter<Input>,
  { key, input }: ChecklistItem<Input>,
  writtenItems: WrittenItem[],
): Promise<ItemResult> {
  const earlierItem = writtenItems.find((item) => item.key === key);
  if (earlierItem && !earlierItem.isForeign) {
    return { effect: 'updated', id: await writer.saveEntry(input, earlierItem.id) };
  }

  // Parallel sessions can share a start and a title, and each needs an entry of its own.
  const claimedIds = writtenItems.filter((item) => item.key !== key).map(({ id }) => id);
  const candidates = await writer.listCandidates(input);
  const unclaimedEntries = candidates.filter(({ id }) => !claimedIds.includes(id));
  const duplicate = findDuplicate(unclaimedEntries, input);
  if (!duplicate) return { effect: 'created', id: await writer.saveEntry(input, null) };
  const isForeign = !hasSameTokens(duplicate.notes, input.notes);
  return { effect: 'found', id: duplicate.id, isForeign };
}

function formatTitles(allTitles: string[]): string {
  const titles = allTitles
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .map((title) => i18n.t('checklist.quotedTitle', { title }))
    .join(', ');
  const count = allTitles.length - MAX_LISTED_TITLE_COUNT;
  return count > 0 ? i18n.t('checklist.moreTitles', { titles, count }) : titles;
}

function formatFailure(
  type: ChecklistAction,
  savedTitles: string[],
  failedTitles: string[],
): string {
  if (savedTitles.length === 0) return i18n.t(`actions.${type}.failed`);
  return i18n.t('checklist.partialFailure', {
    savedTitles: formatTitles(savedTitles),
    failedTitles: formatTitles(failedTitles),
  });
}

/** Stores the progress after each item, and goes on after one that fails. */
export async function writeChecklist<Input extends EntryInput>(
  { reportError }: WorkflowContext,
  { input, previous, saveProgress }: WriteRequest<ChecklistInput<Input>, unknown>,
  writer: ItemWriter<Input>,
): Promise<WriteResult> {
  let items = previous?.items ?? [];
  const pendingItems = input.items.filter((item) => getItemStatus(item, items) !== 'added');
  if (pendingItems.length === 0) return { status: 'cancelled' };

  const effectCounts = { created: 0, updated: 0, found: 0 };
  const savedTitles: string[] = [];
  const failedTitles: string[] = [];
  for (const item of pendingItems) {
    try {
      const { effect, ...entry } = await writeItem(writer, item, items);
      items = [...items.filter(({ key }) => key !== item.key), { ...item, ...entry }];
      effectCounts[effect] += 1;
      savedTitles.push(item.input.title);
    } catch (error) {
      reportError(error);
      failedTitles.push(item.input.title);
    }
    await saveProgress(items);
  }

  if (failedTitles.length > 0) {
    return { status: 'failed', message: formatFailure(writer.type, savedTitles, failedTitles) };
  }
  const message = ITEM_EFFECTS.filter((effect) => effectCounts[effect] > 0)
    .map((effect) => i18n.t(`checklist.${writer.type}.${effect}`, { count: effectCounts[effect] }))
    .join(' ');
  return { status: 'written', message, targetId: items[0]?.id ?? null, items };
}
