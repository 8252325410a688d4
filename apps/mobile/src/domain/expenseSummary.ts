import Big from 'big.js';

import type { CurrencyCode, ExpenseCategory } from '@/api/generated';
import type { Expense } from './expense';
import { sumAmounts } from './money';

export type CategorizedAmount = Pick<Expense, 'amount' | 'currency' | 'category'>;
export type CategoryTotal = { category: ExpenseCategory; total: string };

export type CurrencySummary = {
  currency: CurrencyCode;
  total: string;
  /** The categories that have expenses, the largest total first. */
  categoryTotals: CategoryTotal[];
};

function sumExpenses(expenses: CategorizedAmount[]): string {
  return sumAmounts(expenses.map(({ amount }) => amount));
}

function listCategoryTotals(expenses: CategorizedAmount[]): CategoryTotal[] {
  return [...new Set(expenses.map(({ category }) => category))]
    .map((category) => ({
      category,
      total: sumExpenses(expenses.filter((expense) => expense.category === category)),
    }))
    .sort((first, second) => new Big(second.total).cmp(first.total));
}

/** Sums each currency without conversion: `homeCurrency` first, then the others by code. */
export function summarizeExpenses(
  expenses: CategorizedAmount[],
  homeCurrency: CurrencyCode,
): CurrencySummary[] {
  const currencies = new Set([homeCurrency, ...expenses.map(({ currency }) => currency).sort()]);
  return [...currencies].flatMap((currency) => {
    const currencyExpenses = expenses.filter((expense) => expense.currency === currency);
    if (currencyExpenses.length === 0) return [];
    return {
      currency,
      total: sumExpenses(currencyExpenses),
      categoryTotals: listCategoryTotals(currencyExpenses),
    };
  });
}
