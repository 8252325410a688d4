/** Each hook returns undefined until its query has loaded. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Expense } from '@/domain/expense';
import { type CurrencySummary, summarizeExpenses } from '@/domain/expenseSummary';
import {
  type ExpenseListItem,
  findExpense,
  findExpenseMonthRange,
  listExpenseMonthKeys,
  listExpensePage,
  listMonthAmounts,
  type MonthRange,
} from '@/storage/expenses';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { type PagedRows, usePagedRows } from './usePagedRows';
import { useSettings } from './useSettings';

export type MonthSummary = { monthKey: string; currencySummaries: CurrencySummary[] };

/** Returns null if the expense has been deleted. */
export function useExpense(expenseId: string): Expense | null | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('expense', expenseId),
    queryFn: () => findExpense(database, expenseId),
  }).data;
}

export function useMonthExpenses(monthKey: string): PagedRows<ExpenseListItem> {
  const { database } = useRuntime();
  return usePagedRows(['expenses', monthKey], 0, (offset) =>
    listExpensePage(database, monthKey, offset),
  );
}

/** After a change of `monthKey`, returns the previous summary until the new one has loaded. */
export function useMonthSummary(monthKey: string): MonthSummary | undefined {
  const { database } = useRuntime();
  const { homeCurrency } = useSettings();
  return useQuery({
    ...useDatabaseQueryOptions('monthSummary', monthKey, homeCurrency),
    async queryFn() {
      const amounts = await listMonthAmounts(database, monthKey);
      return { monthKey, currencySummaries: summarizeExpenses(amounts, homeCurrency) };
    },
    placeholderData: keepPreviousData,
  }).data;
}

/** Returns null if there are no expenses. */
export function useExpenseMonthRange(): MonthRange | null | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('expenseMonthRange'),
    queryFn: () => findExpenseMonthRange(database),
  }).data;
}

export function useExpenseMonthKeys(): string[] | undefined {
  const { database } = useRuntime();
  return useQuery({
    ...useDatabaseQueryOptions('expenseMonthKeys'),
    queryFn: () => listExpenseMonthKeys(database),
  }).data;
}
