import type { LocalDate } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { type Expense, isTaxWithinAmount } from '@/domain/expense';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { getDatePart, getMonthKey, getMonthPart } from '@/domain/localTime';
import { formatDate, formatMoney, formatMonth } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { findExpense, hasDuplicateExpense, saveExpense } from '@/storage/expenses';
import type { ActionDefinition } from './actionDefinition';
import { getEntryTitle } from './cardText';

type ExpenseInput = Pick<
  Expense,
  'merchant' | 'date' | 'amount' | 'currency' | 'category' | 'tax' | 'tag'
>;

/** An update copies only what changed on the card, which keeps edits made under Expenses. */
function applyCardChanges(expense: Expense, previous: ExpenseInput, card: ExpenseInput): Expense {
  const previousValues: Record<string, unknown> = previous;
  const changes: Partial<ExpenseInput> = Object.fromEntries(
    Object.entries(card).filter(([key, value]) => (previousValues[key] ?? null) !== value),
  );
  const updatedExpense = { ...expense, ...changes };
  if (!('amount' in changes || 'currency' in changes || 'tax' in changes)) return updatedExpense;

  // An amount and a tax mean nothing apart from their currency, and the amount includes the tax.
  const { amount, currency, tax } = card;
  const isSameCurrency = expense.currency === currency;
  if (isSameCurrency && 'currency' in changes) updatedExpense.amount = amount;
  const isConsistent =
    isSameCurrency && isTaxWithinAmount(updatedExpense.tax ?? '0', updatedExpense.amount);
  return isConsistent ? updatedExpense : { ...updatedExpense, amount, currency, tax };
}

/** What was last logged stands in for the values that the card does not show. */
function getLoggedInput({ completedActions }: Capture): Partial<ExpenseInput> {
  return completedActions.logExpense?.input ?? {};
}

/** A booking is logged on its first day, or on the day of its photo if it had not started by then. */
function getExpenseDate(capture: Capture): LocalDate {
  const { date, start } = getCardFields(capture);
  const { capturedAt } = capture;
  if (start) return getDatePart(start < capturedAt ? start : capturedAt);
  return date ?? getLoggedInput(capture).date ?? getDatePart(capturedAt);
}

/** A tax above `amount` has been misread, and counts as unknown. */
function getExpenseTax(capture: Capture, amount: string): string | null {
  const { tax, currency } = getCardFields(capture);
  const loggedInput = getLoggedInput(capture);
  const loggedTax = loggedInput.currency === currency ? loggedInput.tax : null;
  const knownTax = hasField(capture.kind, 'tax') ? tax : loggedTax;
  return knownTax && isTaxWithinAmount(knownTax, amount) ? knownTax : null;
}

export function getLoggedMessage({ amount, currency, date }: ExpenseInput, now: Date): string {
  const money = formatMoney(amount, currency);
  const monthKey = getMonthPart(date);
  return monthKey === getMonthKey(now)
    ? i18n.t('actions.logExpense.created', { money })
    : i18n.t('actions.logExpense.createdInMonth', { money, month: formatMonth(monthKey) });
}

export const logExpenseAction: ActionDefinition<ExpenseInput> = {
  readInput(capture) {
    const { total, price, currency, category } = getCardFields(capture);
    const amount = total ?? price;
    if (!amount) return { missingFieldId: hasField(capture.kind, 'total') ? 'total' : 'price' };
    if (!currency) return { missingFieldId: 'currency' };
    return {
      input: {
        merchant: getCardTitle(capture),
        date: getExpenseDate(capture),
        amount,
        currency,
        category: category ?? getLoggedInput(capture).category ?? 'other',
        tax: getExpenseTax(capture, amount),
        tag: capture.tag,
      },
    };
  },

  hasEntry: async ({ database }, id) => (await findExpense(database, id)) !== null,

  async writeEntry({ database, services }, { capture, input, previous, duplicateChoice }) {
    const values = { ...input, merchant: getEntryTitle(capture) };
    const expense = previous && (await findExpense(database, previous.targetId));
    if (previous && expense) {
      const updatedExpense = applyCardChanges(expense, previous.input, input);
      const merchant = updatedExpense.merchant || values.merchant;
      await saveExpense(database, { ...updatedExpense, merchant });
      const message = i18n.t('actions.logExpense.updated');
      return { status: 'written', message, targetId: expense.id };
    }

    if (!duplicateChoice && (await hasDuplicateExpense(database, values))) {
      const message = i18n.t('actions.logExpense.duplicate', {
        money: formatMoney(input.amount, input.currency),
        merchant: values.merchant,
        date: formatDate(input.date),
      });
      return { status: 'duplicate', message };
    }

    const id = services.createUuid();
    const createdAt = services.clock.getNow();
    await saveExpense(database, { ...values, id, captureId: capture.id, createdAt, note: '' });
    return { status: 'written', message: getLoggedMessage(input, createdAt), targetId: id };
  },
};
