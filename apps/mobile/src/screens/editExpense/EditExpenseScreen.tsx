import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { useHapticToast } from '@/components/toast/useHapticToast';
import type { Expense, ExpenseDetails, ExpenseFormValues } from '@/domain/expense';
import { getMonthPart, toLocalDate } from '@/domain/localTime';
import { formatAmount } from '@/i18n/formatters';
import { type StackScreenProps, useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useExpense } from '@/state/useExpenses';
import { useSettings } from '@/state/useSettings';
import { saveExpense, updateExpense } from '@/storage/expenses';
import { getLoggedMessage } from '@/workflows/actions/logExpense';
import { listFormDrafts } from '@/workflows/formDrafts';
import { AddReceiptRow } from './AddReceiptRow';
import { DeleteExpenseButton } from './DeleteExpenseButton';
import { ExpenseForm } from './ExpenseForm';
import { SourceCaptureRow } from './SourceCaptureRow';

function NewExpenseForm(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { database, services } = runtime;
  const navigation = useStackNavigation();
  const showHapticToast = useHapticToast();
  const currency = useSettings().homeCurrency;
  // Fixed for the life of the draft: a repeated Save writes one expense, and midnight changes no date.
  const [{ id, date }] = useState(() => {
    const draft = listFormDrafts(runtime).find(({ form }) => form === 'newExpense');
    return {
      id: draft?.entryId ?? services.createUuid(),
      date: draft?.startDate ?? toLocalDate(services.clock.getNow()),
    };
  });

  function showSavedExpense(details: ExpenseDetails): void {
    navigation.popTo('Tabs', {
      screen: 'Expenses',
      params: { monthKey: getMonthPart(details.date) },
    });
    showHapticToast({
      type: 'success',
      message: getLoggedMessage(details, services.clock.getNow()),
    });
  }

  return (
    <ExpenseForm
      title={t('expenses.add')}
      draftTarget={{ form: 'newExpense', entryId: id, startDate: date }}
      values={{
        merchant: '',
        date,
        amount: '',
        currency,
        category: 'other',
        note: '',
        tax: '',
        tag: '',
      }}
      saveValues={(details) =>
        saveExpense(database, {
          ...details,
          id,
          captureId: null,
          createdAt: services.clock.getNow(),
        })
      }
      onSaved={showSavedExpense}
    />
  );
}

function toFormValues(expense: Expense): ExpenseFormValues {
  const { merchant, date, amount, currency, category, note, tax, tag } = expense;
  // With a group separator, deleting the last digit of "8,400" would leave 8.40.
  const toInputText = (value: string): string => formatAmount(value, currency).replaceAll(',', '');
  return {
    merchant,
    date,
    amount: toInputText(amount),
    currency,
    category,
    note,
    tax: tax === null ? '' : toInputText(tax),
    tag: tag ?? '',
  };
}

function StoredExpenseForm({ expenseId }: { expenseId: string }): ReactNode {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const navigation = useStackNavigation();
  const expense = useExpense(expenseId);
  if (!expense) return <MissingEntryScreen isDeleted={expense === null} />;

  return (
    <ExpenseForm
      title={t('expenses.editor.heading')}
      draftTarget={{ form: 'expense', entryId: expenseId }}
      values={toFormValues(expense)}
      saveValues={(details) => updateExpense(database, expenseId, details)}
      onSaved={() => navigation.goBack()}
    >
      {expense.captureId === null ? (
        <AddReceiptRow expenseId={expenseId} />
      ) : (
        <SourceCaptureRow captureId={expense.captureId} />
      )}
      <DeleteExpenseButton expenseId={expenseId} />
    </ExpenseForm>
  );
}

export function EditExpenseScreen({ route }: StackScreenProps<'EditExpense'>): ReactNode {
  const { expenseId } = route.params;
  return expenseId === undefined ? <NewExpenseForm /> : <StoredExpenseForm expenseId={expenseId} />;
}
