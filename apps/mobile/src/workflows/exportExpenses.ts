import { unparse } from 'papaparse';

import type { Expense } from '@/domain/expense';
import { i18n } from '@/i18n/i18n';
import { listMonthExpenses } from '@/storage/expenses';
import type { WorkflowContext } from './workflowContext';

const COLUMNS = ['date', 'merchant', 'amount', 'currency', 'category', 'note'] as const;
/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses full-width signs and cells of several lines. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

function formatCsv(expenses: Expense[]): string {
  const fields = COLUMNS.map((column) => i18n.t(`expenses.fields.${column}`));
  const data = expenses.map((expense) => {
    const cells = { ...expense, category: i18n.t(`options.${expense.category}`) };
    return COLUMNS.map((column) => cells[column]);
  });
  // Quotes keep a cell whole in a spreadsheet that also splits at semicolons and tabs.
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { quotes, escapeFormulae: FORMULA_PATTERN });
}

export async function exportExpenses(
  { database, services }: WorkflowContext,
  monthKey: string,
): Promise<void> {
  const content = formatCsv(await listMonthExpenses(database, monthKey));
  const name = `inkhop-expenses-${monthKey}.csv`;
  await services.sharing.shareFile({ name, type: 'text/csv', content });
}
