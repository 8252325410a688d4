import { and, eq } from 'drizzle-orm';

import type { Expense } from '../domain/expense';
import { normalizeSearchText } from '../domain/searchText';
import type { Database } from './database';
import { expenses } from './schema';

export async function findExpense(database: Database, id: string): Promise<Expense | null> {
  const [expense] = await database.runQuery((builder) =>
    builder.select().from(expenses).where(eq(expenses.id, id)),
  );
  return expense ?? null;
}

/** Merchants are compared without case and accents. */
export async function hasDuplicateExpense(
  database: Database,
  { merchant, date, amount, currency }: Pick<Expense, 'merchant' | 'date' | 'amount' | 'currency'>,
): Promise<boolean> {
  const candidates = await database.runQuery((builder) =>
    builder
      .select({ merchant: expenses.merchant })
      .from(expenses)
      .where(
        and(eq(expenses.date, date), eq(expenses.amount, amount), eq(expenses.currency, currency)),
      ),
  );
  return candidates.some(
    (candidate) => normalizeSearchText(candidate.merchant) === normalizeSearchText(merchant),
  );
}

export async function saveExpense(database: Database, expense: Expense): Promise<void> {
  await database.runTransaction((builder) =>
    builder
      .insert(expenses)
      .values(expense)
      .onConflictDoUpdate({ target: expenses.id, set: expense }),
  );
}

export async function deleteExpenseRow(database: Database, id: string): Promise<Expense | null> {
  const [expense] = await database.runTransaction((builder) =>
    builder.delete(expenses).where(eq(expenses.id, id)).returning(),
  );
  return expense ?? null;
}
