/** What a schedule's entries and a list's to-dos share: each is ticked and written by itself. */
import type { Capture } from '../capture';
import { isSameInput, type WrittenItem } from '../completedAction';
import type { EditChanges } from '../fields/editing';

export type ItemInput = { title: string };

/** `key` identifies the item within its capture, and `input` holds its raw values. */
export type ChecklistItem<Input extends ItemInput = ItemInput> = { key: string; input: Input };

/** `changed`: the item was edited after it was written. */
export type ItemStatus = 'new' | 'added' | 'changed';

export function isItemTicked({ edits }: Capture, key: string, isTickedByDefault = true): boolean {
  return edits.ticks?.[key] ?? isTickedByDefault;
}

export function setItemTicked({ edits }: Capture, key: string, isTicked: boolean): EditChanges {
  return { edits: { ...edits, ticks: { ...edits.ticks, [key]: isTicked } } };
}

export function getItemStatus(item: ChecklistItem, writtenItems: WrittenItem[] = []): ItemStatus {
  const writtenItem = writtenItems.find(({ key }) => key === item.key);
  if (!writtenItem) return 'new';
  return isSameInput(writtenItem.input, item.input) ? 'added' : 'changed';
}

export function countItemsByStatus(
  items: ChecklistItem[],
  writtenItems?: WrittenItem[],
): Record<ItemStatus, number> {
  const counts = { new: 0, added: 0, changed: 0 };
  for (const item of items) counts[getItemStatus(item, writtenItems)] += 1;
  return counts;
}
