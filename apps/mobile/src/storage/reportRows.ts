import { between, inArray, or } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import type { Expense } from '@/domain/expense';
import type { DateRange } from '@/domain/report/expenseReport';
import { parseCaptureRow } from './captureRow';
import { type Database, ROW_ID } from './database';
import { captures, expenses } from './schema';

/** Returns the range's expenses, oldest first, and every page of their captures, in order. */
export function readReportRows(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<{ expenses: Expense[]; pages: Capture[] }> {
  const isInRange = between(expenses.date, startDate, endDate);
  return database.runQuery(async (builder) => {
    const captureIds = builder.select({ id: expenses.captureId }).from(expenses).where(isInRange);
    const pageRows = await builder
      .select()
      .from(captures)
      .where(or(inArray(captures.id, captureIds), inArray(captures.parentId, captureIds)))
      .orderBy(ROW_ID);
    return {
      expenses: await builder
        .select()
        .from(expenses)
        .where(isInRange)
        .orderBy(expenses.date, ROW_ID),
      pages: pageRows.map((row) => parseCaptureRow(row, database.reportError)),
    };
  });
}
