import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  createExpenseReport,
  type ExpenseReport,
  type ReportFilter,
} from '@/domain/report/expenseReport';
import { listReportExpenses } from '@/workflows/report/listReportExpenses';
import { useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { useSettings } from './useSettings';

type ReportQuery = {
  /** Undefined until the first report has loaded. */
  report: ExpenseReport | undefined;
  /** The tags of all expenses in the filter's range. */
  tags: string[];
  /** Whether `report` is still that of the previous filter. */
  isStale: boolean;
};

export function useExpenseReport(filter: ReportFilter): ReportQuery {
  const runtime = useRuntime();
  const { homeCurrency } = useSettings();
  const { data, isPlaceholderData } = useQuery({
    ...useDatabaseQueryOptions('expenseReport', filter, homeCurrency),
    async queryFn() {
      const expenses = await listReportExpenses(runtime, filter);
      const tags = new Set(expenses.flatMap(({ tag }) => tag ?? []));
      return { report: createExpenseReport(expenses, filter, homeCurrency), tags: [...tags] };
    },
    placeholderData: keepPreviousData,
  });
  return { report: data?.report, tags: data?.tags ?? [], isStale: isPlaceholderData };
}
