import type { Capture } from '@/domain/capture';
import { isFlagged } from '@/domain/captureState';
import type { CardAction } from '@/domain/completedAction';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { batch } from '@/i18n/en/batch';
import { formatFieldValue } from '@/i18n/fieldText';
import { formatDate, formatMoney } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { getEntryTitle } from '@/workflows/actions/cardText';
import { type BatchItem, isOpenItem, type RunnableItem } from '@/workflows/batch/batchItems';
import type { BatchResult } from '@/workflows/batch/runBatch';

const MAX_NAMED_ITEM_COUNT = 2;
const MAX_NAMED_ACTION_COUNT = 2;

/** A batch never runs the other actions, which always ask first. */
function isBatchAction(action: CardAction): action is keyof typeof batch.actions {
  return action in batch.actions;
}

/** Returns the value that all of `values` have, or null. */
export function findCommonValue<Value>(values: Value[]): Value | null {
  const [first = null] = values;
  return values.every((value) => value === first) ? first : null;
}

export function getReviewTitle(items: BatchItem[]): string {
  const openItems = items.filter(isOpenItem);
  if (items.length > 0 && openItems.length === 0) return i18n.t('batch.titles.done');
  const count = openItems.length;
  const kind = findCommonValue(openItems.map(({ capture }) => capture.kind));
  const title = i18n.t('batch.titles.mixed', { count });
  return i18n.t(`batch.titles.${kind ?? 'mixed'}`, { count, defaultValue: title });
}

/** `position` is the photo's number in the batch, from 1. */
export function getItemTitle(capture: Capture, position: number): string {
  if (capture.state.status === 'ready') return getEntryTitle(capture);
  return isFlagged(capture.state)
    ? i18n.t('history.blockedCapture')
    : i18n.t('batch.photoTitle', { position });
}

/** Returns the values by which the user can tell that the card was read correctly. */
export function listDetailTexts(capture: Capture): string[] {
  const { company, emails, total, currency, date, dueDate } = getCardFields(capture);
  const day = dueDate ?? date;
  const values = [
    company === getCardTitle(capture) ? emails?.[0] : (company ?? emails?.[0]),
    hasField(capture.kind, 'start') && formatFieldValue(capture, { fieldId: 'start' }),
    total && currency && formatMoney(total, currency),
    day && formatDate(day, 'd MMM yyyy'),
  ];
  return values.flatMap((value) => value || []);
}

/** Whether the item's action has run before, so that it would update its entry. */
function isUpdate({ capture, action }: RunnableItem): boolean {
  return action in capture.completedActions;
}

export function getRunLabel(items: RunnableItem[]): string {
  const count = items.length;
  if (items.every(isUpdate)) return i18n.t('batch.runUpdates', { count });
  const action = findCommonValue(items.map((item) => item.action));
  return action && isBatchAction(action) && !items.some(isUpdate)
    ? i18n.t(`batch.actions.${action}.run`, { count })
    : i18n.t('batch.runMixed', { count });
}

export function formatSavedItems({ savedItems }: BatchResult): string {
  const actions = savedItems.map(({ action }) => action).filter(isBatchAction);
  const distinctActions = [...new Set(actions)];
  if (distinctActions.length > MAX_NAMED_ACTION_COUNT) {
    return i18n.t('batch.savedMixed', { count: actions.length });
  }
  return distinctActions
    .map((action) => {
      const count = actions.filter((other) => other === action).length;
      return i18n.t(`batch.actions.${action}.saved`, { count });
    })
    .join(' ');
}

export function formatUnsavedItems(items: BatchItem[]): string {
  const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map(({ capture }) => getEntryTitle(capture));
  const count = items.length - names.length;
  const titles = names.join(', ');
  return i18n.t(count > 0 ? 'batch.unsavedMore' : 'batch.unsaved', { titles, count });
}
