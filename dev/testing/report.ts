import { createExpenseReport, getMonthDateRange } from '@/domain/report/expenseReport';
import { listReportExpenses } from '@/workflows/report/listReportExpenses';

export async function loadJanuaryReport({ runtime }, tag: string | null = null) {
  const filter = { ...getMonthDateRange('2027-01'), tag };
  return createExpenseReport(await listReportExpenses(runtime, filter), filter, 'EUR');
}
