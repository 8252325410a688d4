import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Pill } from '@/components/Pill';
import { useAttachReceipt } from '@/components/receipt/useAttachReceipt';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { getMonthKey, getMonthPart } from '@/domain/localTime';
import { formatMonth } from '@/i18n/formatters';
import { type TabRoutes, useStackNavigation } from '@/navigation/routes';
import { useClock } from '@/state/useClock';
import { useExpenseMonthRange, useMonthExpenses, useMonthSummary } from '@/state/useExpenses';
import { spacing } from '@/theme/metrics';
import { ExpenseRow } from './ExpenseRow';
import { ReportButton } from './ReportButton';
import { SummaryCard } from './SummaryCard';

const SUMMARY_SKELETON_HEIGHT = 220;

function EmptyExpenses({ onAddExpense }: { onAddExpense: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration="expensesEmpty"
      tone="green"
      title={t('expenses.empty.title')}
      message={t('expenses.empty.message')}
    >
      <Button
        icon="camera"
        label={t('expenses.empty.openCamera')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
        style={styles.cameraButton}
      />
      <Pill icon="plus" variant="plain" label={t('expenses.add')} onPress={onAddExpense} />
    </EmptyState>
  );
}

/** The route parameter is the only record of the selected month, so any screen can set it. */
export function ExpensesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Expenses'>): ReactNode {
  const { t } = useTranslation();
  const stackNavigation = useStackNavigation();
  const currentMonthKey = useClock(getMonthKey);
  const selectedMonthKey = route.params?.monthKey ?? currentMonthKey;
  const monthRange = useExpenseMonthRange();
  const summary = useMonthSummary(selectedMonthKey);
  const { rows: expenses, loadNextPage } = useMonthExpenses(selectedMonthKey);
  const { attachReceipt, busyExpenseId, sheet: receiptSheet } = useAttachReceipt();
  const title = t('common.tabs.Expenses');
  const addExpense = (): void => stackNavigation.navigate('EditExpense', {});

  function formatHeading(monthKey: string): string {
    return monthKey === currentMonthKey ? t('expenses.latest') : formatMonth(monthKey);
  }

  if (!monthRange || !summary || !expenses) {
    return (
      <Screen header={<TabHeader title={title} />}>
        {monthRange === null ? (
          <EmptyExpenses onAddExpense={addExpense} />
        ) : (
          <ListSkeleton headerHeight={SUMMARY_SKELETON_HEIGHT} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <TabHeader title={title}>
          <View style={styles.headerButtons}>
            <IconButton icon="plus" label={t('expenses.add')} onPress={addExpense} />
            <ReportButton monthKey={summary.monthKey} />
          </View>
        </TabHeader>
      }
    >
      <GroupedList
        rows={expenses}
        getGroupKey={({ date }) => getMonthPart(date)}
        formatHeading={formatHeading}
        renderRow={(expense) => (
          <ExpenseRow
            expense={expense}
            busyExpenseId={busyExpenseId}
            onAddReceipt={attachReceipt}
          />
        )}
        onEndReached={loadNextPage}
        header={
          <SummaryCard
            summary={summary}
            onSelectMonth={(monthKey) => navigation.setParams({ monthKey })}
          />
        }
        scrollResetKey={route.params}
      />
      {receiptSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cameraButton: { paddingHorizontal: spacing.xxl },
});
