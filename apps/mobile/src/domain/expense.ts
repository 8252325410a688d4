import { z } from 'zod';

import { zCurrencyCode, zExpenseCategory, zLocalDate } from '@/api/generated/zod.gen';
import { parseAmount } from './money';

export const expenseFormSchema = z
  .object({
    merchant: z.string().trim(),
    date: zLocalDate,
    amount: z.string(),
    currency: zCurrencyCode,
    category: zExpenseCategory,
    note: z.string().trim(),
  })
  .transform((details, context) => {
    const { value, error } = parseAmount(details.amount, details.currency);
    if (error === undefined) return { ...details, amount: value };
    context.addIssue({ code: 'custom', path: ['amount'], message: error });
    return z.NEVER;
  });

/** The part of an expense that the user can edit. */
export type ExpenseDetails = z.output<typeof expenseFormSchema>;

export type Expense = ExpenseDetails & { id: string; captureId: string | null; createdAt: Date };
