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
function getChangedValues(previous: ExpenseInput, current: ExpenseInput): Partial<ExpenseInput> {
  const previousValues: Record<string, unknown> = previous;
  return Object.fromEntries(
    Object.entries(current).filter(([key, value]) => (previousValues[key] ?? null) !== value),
  );
}

/** A booking is logged on its first day, or on the day of its photo if it had not started by then. */
function getExpenseDate(capture: Capture): LocalDate {
  const { date, start } = getCardFields(capture);
  return date ?? getDatePart(start && start < capture.capturedAt ? start : capture.capturedAt);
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
    const { total, price, currency, category, tax } = getCardFields(capture);
    const amount = total ?? price;
    if (!amount) return { missingFieldId: hasField(capture.kind, 'total') ? 'total' : 'price' };
    if (!currency) return { missingFieldId: 'currency' };
    return {
      input: {
        merchant: getCardTitle(capture),
        date: getExpenseDate(capture),
        amount,
        currency,
        category: category ?? 'other',
        tax: tax && isTaxWithinAmount(tax, amount) ? tax : null,
        tag: capture.tag,
      },
    };
  },

  hasEntry: async ({ database }, id) => (await findExpense(database, id)) !== null,

  async writeEntry({ database, services }, { capture, input, previous, duplicateChoice }) {
    const values = { ...input, merchant: getEntryTitle(capture) };
    const expense = previous && (await findExpense(database, previous.targetId));
    if (previous && expense) {
      const changes = getChangedValues(previous.input, input);
      if (changes.merchant === '') changes.merchant = values.merchant;
      await saveExpense(database, { ...expense, ...changes });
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
