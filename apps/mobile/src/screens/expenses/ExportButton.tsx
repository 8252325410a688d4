import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { showToast } from '@/components/toast/toastStore';
import { useRuntime } from '@/state/RuntimeContext';
import type { MonthSummary } from '@/state/useExpenses';
import { exportExpenses } from '@/workflows/exportExpenses';

export function ExportButton({ summary }: { summary: MonthSummary }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { mutate: exportMonth, isPending } = useMutation({
    mutationFn: (monthKey: string) => exportExpenses(runtime, monthKey),
    onError: () => showToast({ type: 'error', message: t('expenses.export.failed') }),
  });
  return (
    <Pill
      icon="shareIos"
      label={t('expenses.export.action')}
      disabled={summary.currencySummaries.length === 0}
      isBusy={isPending}
      onPress={() => exportMonth(summary.monthKey)}
    />
  );
}
