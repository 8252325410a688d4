import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast/toastStore';
import type { CardAction } from '@/domain/completedAction';
import { getMonthPart } from '@/domain/localTime';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { findExpense } from '@/storage/expenses';

/** Returns a function that opens the entry that an action wrote. */
export function useOpenEntry(): (type: CardAction, targetId: string) => Promise<void> {
  const { t } = useTranslation();
  const { services, database, reportError } = useRuntime();
  const navigation = useStackNavigation();

  async function openExpenseMonth(expenseId: string): Promise<void> {
    const expense = await findExpense(database, expenseId);
    const params = expense ? { monthKey: getMonthPart(expense.date) } : undefined;
    navigation.popTo('Tabs', { screen: 'Expenses', params });
  }

  const openers: Partial<Record<CardAction, (targetId: string) => Promise<void>>> = {
    addContact: services.contacts.openContact,
    createEvent: services.calendar.openEvent,
    createEvents: services.calendar.openEvent,
    createReminder: services.reminders.openReminder,
    createDoseReminders: services.reminders.openReminder,
    createTodoReminders: services.reminders.openReminder,
    logExpense: openExpenseMonth,
    saveNote: async (noteId) => navigation.navigate('Note', { noteId }),
  };

  return async (type, targetId) => {
    await openers[type]?.(targetId).catch((error: unknown) => {
      reportError(error);
      showToast({ type: 'error', message: t('actions.openFailed') });
    });
  };
}
