import { z } from 'zod';

import { zCurrencyCode, zExpenseCategory, zLocalDate } from '@/api/generated/zod.gen';
import { parseAmount } from './money';

const typedAmountSchema = z.string().transform((text, context) => {
  const { value, error } = parseAmount(text);
  if (error === undefined) return value;
  context.addIssue(error);
  return z.NEVER;
});

export const expenseFormSchema = z.object({
  merchant: z.string().trim(),
  date: zLocalDate,
  amount: typedAmountSchema,
  currency: zCurrencyCode,
  category: zExpenseCategory,
  note: z.string().trim(),
});

/** The part of an expense that the user can edit. */
export type ExpenseDetails = z.output<typeof expenseFormSchema>;

export type Expense = ExpenseDetails & { id: string; captureId: string | null; createdAt: Date };
