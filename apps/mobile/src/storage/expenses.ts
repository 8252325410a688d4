import { and, between, desc, eq, max, min, type SQL, sql } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import type { Expense } from '@/domain/expense';
import type { CategorizedAmount } from '@/domain/expenseSummary';
import { getMonthPart } from '@/domain/localTime';
import { normalizeSearchText } from '@/domain/searchText';
import { parseStateColumns, STATE_COLUMNS } from './captureRow';
import { type Database, ROW_ID } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { captures, expenses } from './schema';

export type ExpenseListItem = Omit<Expense, 'captureId' | 'createdAt' | 'note' | 'tax'> & {
  receipt: Pick<Capture, 'kind' | 'state' | 'imagePath' | 'cutoutPath'> | null;
};
export type MonthRange = { firstMonthKey: string; lastMonthKey: string };

function isInMonth(monthKey: string): SQL {
  return between(expenses.date, `${monthKey}-01`, `${monthKey}-31`);
}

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
  await database.runTransaction('expenses', (builder) =>
    builder
      .insert(expenses)
      .values(expense)
      .onConflictDoUpdate({ target: expenses.id, set: expense }),
  );
}

/** Leaves the other columns as they are stored: the capture may have been deleted meanwhile. */
export async function updateExpense(
  database: Database,
  id: string,
  changes: Partial<Omit<Expense, 'id'>>,
): Promise<void> {
  await database.runTransaction('expenses', (builder) =>
    builder.update(expenses).set(changes).where(eq(expenses.id, id)),
  );
}

export async function deleteExpenseRow(database: Database, id: string): Promise<Expense | null> {
  const [expense] = await database.runTransaction('expenses', (builder) =>
    builder.delete(expenses).where(eq(expenses.id, id)).returning(),
  );
  return expense ?? null;
}

/** Returns the month's expenses from `offset` on, newest first. */
export async function listExpensePage(
  database: Database,
  monthKey: string,
  offset: number,
): Promise<Page<ExpenseListItem, number>> {
  const { id, merchant, date, amount, currency, category, tag } = expenses;
  const { kind, imagePath, cutoutPath } = captures;
  const capture = { kind, imagePath, cutoutPath, ...STATE_COLUMNS };
  const joinedRows = await database.runQuery((builder) =>
    builder
      .select({ id, merchant, date, amount, currency, category, tag, capture })
      .from(expenses)
      .leftJoin(captures, eq(captures.id, expenses.captureId))
      .where(isInMonth(monthKey))
      .orderBy(desc(date), desc(sql`${expenses}.${ROW_ID}`))
      .limit(PAGE_SIZE)
      .offset(offset),
  );
  const rows = joinedRows.map(({ capture: columns, ...expense }) => ({
    ...expense,
    receipt: columns && { ...columns, state: parseStateColumns(columns) },
  }));
  return createPage(rows, offset + rows.length);
}

/** The caller sums these, because SQLite would sum them in floating point. */
export function listMonthAmounts(
  database: Database,
  monthKey: string,
): Promise<CategorizedAmount[]> {
  const { amount, currency, category } = expenses;
  return database.runQuery((builder) =>
    builder.select({ amount, currency, category }).from(expenses).where(isInMonth(monthKey)),
  );
}

/** Returns null if there are no expenses. */
export function findExpenseMonthRange(database: Database): Promise<MonthRange | null> {
  return database.runQuery(async (builder) => {
    // SQLite answers a single min or max from the index, but scans for both in one statement.
    const [first] = await builder.select({ date: min(expenses.date) }).from(expenses);
    const [last] = await builder.select({ date: max(expenses.date) }).from(expenses);
    if (!first?.date || !last?.date) return null;
    return { firstMonthKey: getMonthPart(first.date), lastMonthKey: getMonthPart(last.date) };
  });
}

export async function listExpenseMonthKeys(database: Database): Promise<string[]> {
  const monthKey = sql<string>`substr(${expenses.date}, 1, ${'YYYY-MM'.length})`;
  const rows = await database.runQuery((builder) =>
    builder.selectDistinct({ monthKey }).from(expenses),
  );
  return rows.map((row) => row.monthKey);
}
