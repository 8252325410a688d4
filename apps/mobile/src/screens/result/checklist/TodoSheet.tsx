import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Pill } from '@/components/Pill';
import type { Capture } from '@/domain/capture';
import { getItemStatus } from '@/domain/checklist/checklistItem';
import { listTodos } from '@/domain/checklist/todoList';
import { getPickedTime } from '@/domain/reminders/reminderTime';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesContext';
import { listTickedTodoItems, toTodoItem } from '@/workflows/actions/createTodoReminders';
import { type ReviewProps, ReviewSheet } from '../actions/ReviewSheet';
import { useCard, useCardEditor } from '../card/CardContext';
import { FieldCard } from '../fields/FieldCard';
import { ReminderTimeRow } from '../reminder/ReminderTimeRow';
import { ChecklistGroup, ChecklistRow, type ItemDisplay } from './Checklist';
import { getChecklistButton } from './checklistButton';

type TodoGroup = { heading: string; items: ItemDisplay[] };

function groupTodosByHeading(capture: Capture): TodoGroup[] {
  const writtenItems = capture.completedActions.createTodoReminders?.items;
  const groups: TodoGroup[] = [];
  for (const todo of listTodos(capture)) {
    const { key, title, detail, heading, isTicked } = todo;
    const status = getItemStatus(toTodoItem(capture, todo), writtenItems);
    const item = { itemKey: key, title, detail, isTicked, status };
    const lastGroup = groups.at(-1);
    if (lastGroup?.heading === heading) lastGroup.items.push(item);
    else groups.push({ heading, items: [item] });
  }
  return groups;
}

function getButtonContent(capture: Capture, canStoreUndated: boolean): ButtonProps {
  const items = listTickedTodoItems(capture);
  const isShared = !canStoreUndated && getPickedTime(capture) === null && items.length > 0;
  return isShared
    ? { icon: 'shareIos', label: i18n.t('checklist.todos.share', { count: items.length }) }
    : { icon: 'bell', ...getChecklistButton(capture, 'createTodoReminders', items) };
}

export function TodoSheet({ onConfirm, onClose }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const { canStoreUndated } = useServices().reminders;
  const { setActivePath } = useCardEditor();
  const groups = useCard(groupTodosByHeading) ?? [];
  const dueAt = useCard(getPickedTime);
  const button = useCard((capture) => getButtonContent(capture, canStoreUndated));
  if (!button) return null;

  function editList(): void {
    onClose();
    setActivePath({ fieldId: 'body' });
  }

  return (
    <ReviewSheet
      title={t('checklist.todos.title')}
      button={button}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {groups.map(({ heading, items }, index) => (
        <ChecklistGroup key={index} heading={heading}>
          {items.map((item) => (
            <ChecklistRow key={item.itemKey} item={item} />
          ))}
        </ChecklistGroup>
      ))}
      <Pill
        icon="editPencil"
        variant="muted"
        label={t('checklist.todos.edit')}
        onPress={editList}
      />
      <FieldCard>
        <ReminderTimeRow dueAt={dueAt} onOpenEditor={onClose} />
      </FieldCard>
      <AppText variant="meta" color="textSecondary" align="center">
        {t(dueAt ? 'checklist.todos.datedHint' : 'checklist.todos.undatedHint')}
      </AppText>
    </ReviewSheet>
  );
}
