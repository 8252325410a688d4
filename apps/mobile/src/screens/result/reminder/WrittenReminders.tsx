import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ValueRow, type ValueRowProps } from '@/components/ValueRow';
import type { Capture } from '@/domain/capture';
import { listTodos } from '@/domain/checklist/todoList';
import type { CardAction } from '@/domain/completedAction';
import { getWrittenDoseSchedule } from '@/domain/doses/doseDraft';
import { i18n } from '@/i18n/i18n';
import { useCurrentMinute } from '@/state/useClock';
import { iconSizes } from '@/theme/metrics';
import { useActionFlow } from '../actions/useActionFlow';
import { useCard, useCardTone } from '../card/CardContext';
import { formatCourseEnd } from '../doses/courseText';
import { FieldCard } from '../fields/FieldCard';

type ReminderSummaryProps = { type: CardAction } & Pick<ValueRowProps, 'icon' | 'label' | 'value'>;

function ReminderSummary({ type, ...rowProps }: ReminderSummaryProps): ReactNode {
  const { startAction, sheets } = useActionFlow(type);
  return (
    <FieldCard>
      <ValueRow
        {...rowProps}
        iconColor={useCardTone()}
        placeholder={rowProps.label}
        accessory={<Icon name="navArrowRight" size={iconSizes.pill} color="textSecondary" />}
        onPress={startAction}
      />
      {sheets}
    </FieldCard>
  );
}

function formatDoseSummary(capture: Capture, now: Date): string | null {
  const schedule = getWrittenDoseSchedule(capture);
  return schedule && `${schedule.times.join(', ')}\n${formatCourseEnd(schedule, now)}`;
}

function formatTodoSummary(capture: Capture): string | null {
  const writtenKeys = capture.completedActions.createTodoReminders?.items?.map(({ key }) => key);
  if (!writtenKeys) return null;
  const todos = listTodos(capture);
  const count = todos.filter(({ key }) => writtenKeys.includes(key)).length;
  return count > 0 ? i18n.t('checklist.todos.addedCount', { count, total: todos.length }) : null;
}

/** Summarizes the dose or to-do reminders that are set, and opens their sheet again. */
export function WrittenReminders(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const doseSummary = useCard((capture) => formatDoseSummary(capture, now));
  const todoSummary = useCard(formatTodoSummary);
  return (
    <>
      {doseSummary && (
        <ReminderSummary
          type="createDoseReminders"
          icon="repeat"
          label={t('doses.title')}
          value={doseSummary}
        />
      )}
      {todoSummary && (
        <ReminderSummary
          type="createTodoReminders"
          icon="taskList"
          label={t('checklist.todos.title')}
          value={todoSummary}
        />
      )}
    </>
  );
}
