import Big from 'big.js';
import { z } from 'zod';

import { zCurrencyCode, zExpenseCategory, zLocalDate } from '@/api/generated/zod.gen';
import { parseAmount } from './money';
import type { ParseResult } from './parseResult';
import { normalizeTag } from './tag';

const ZERO_PATTERN = /^0+([.,]0*)?$/;

export function isZeroAmount(text: string): boolean {
  return ZERO_PATTERN.test(text.trim());
}

export function isTaxWithinAmount(tax: string, amount: string): boolean {
  return new Big(tax).lte(amount);
}

type MoneyInput = { tax: string; amount: string; currency: string };

/** The value is empty if the tax is unknown. Unlike an amount, a tax can be zero. */
export function parseTax({ tax, amount, currency }: MoneyInput): ParseResult {
  if (tax.trim() === '') return { value: '' };
  if (isZeroAmount(tax)) return { value: '0.00' };
  const result = parseAmount(tax, currency);
  const parsedAmount = parseAmount(amount, currency).value;
  const exceedsAmount =
    result.value && parsedAmount && !isTaxWithinAmount(result.value, parsedAmount);
  return exceedsAmount ? { error: 'taxExceedsAmount' } : result;
}

export const expenseFormSchema = z
  .object({
    merchant: z.string().trim(),
    date: zLocalDate,
    amount: z.string(),
    currency: zCurrencyCode,
    category: zExpenseCategory,
    note: z.string().trim(),
    tax: z.string(),
    tag: z.string().transform(normalizeTag),
  })
  .transform((values, context) => {
    const amount = parseAmount(values.amount, values.currency);
    const tax = parseTax(values);
    if (amount.error) context.addIssue({ code: 'custom', path: ['amount'], message: amount.error });
    if (tax.error) context.addIssue({ code: 'custom', path: ['tax'], message: tax.error });
    if (amount.error) return z.NEVER;
    return { ...values, amount: amount.value, tax: tax.value || null };
  });

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;

/** The part of an expense that the user can edit. `amount` includes `tax`, which is null if unknown. */
export type ExpenseDetails = z.output<typeof expenseFormSchema>;

/** The photo of the capture `captureId` is the expense's receipt. */
export type Expense = ExpenseDetails & { id: string; captureId: string | null; createdAt: Date };
