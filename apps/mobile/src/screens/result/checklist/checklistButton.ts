import type { Capture } from '@/domain/capture';
import { type ChecklistItem, countItemsByStatus } from '@/domain/checklist/checklistItem';
import { i18n } from '@/i18n/i18n';
import type { ChecklistAction } from '@/workflows/actions/writeChecklist';

function getLabel(capture: Capture, type: ChecklistAction, tickedItems: ChecklistItem[]): string {
  const counts = countItemsByStatus(tickedItems, capture.completedActions[type]?.items);
  if (counts.new > 0 && counts.changed > 0) return i18n.t('checklist.addAndUpdate', counts);
  if (counts.changed > 0) return i18n.t(`checklist.${type}.update`, { count: counts.changed });
  if (counts.new === 0 && counts.added > 0) return i18n.t(`actions.${type}.done`);
  return i18n.t(`checklist.${type}.add`, { count: counts.new });
}

/** The label counts the ticked items that a press would write. */
export function getChecklistButton(
  capture: Capture,
  type: ChecklistAction,
  tickedItems: ChecklistItem[],
): { label: string; disabled: boolean } {
  return { label: getLabel(capture, type, tickedItems), disabled: tickedItems.length === 0 };
}
