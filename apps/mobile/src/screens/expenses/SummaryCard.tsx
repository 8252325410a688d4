import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { getMonthKey } from '@/domain/localTime';
import { formatAmount, formatMoney, formatMonth } from '@/i18n/formatters';
import { useClock } from '@/state/useClock';
import type { MonthSummary } from '@/state/useExpenses';
import { spacing } from '@/theme/metrics';
import { CategoryChart } from './CategoryChart';
import { MonthSwitcher } from './MonthSwitcher';
import { OtherCurrencies } from './OtherCurrencies';

const MAX_FULL_SIZE_TOTAL_LENGTH = '999,999.99'.length;
const ILLUSTRATION_HEIGHT = 120;

type TotalProps = { monthKey: string; total: string; currency: string };

function Total({ monthKey, total, currency }: TotalProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentMonth = useClock(getMonthKey) === monthKey;
  const label = t(`expenses.summary.${isCurrentMonth ? 'thisMonth' : 'monthTotal'}`);
  const totalText = formatAmount(total, currency);
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${formatMoney(total, currency)}`}
      style={styles.total}
    >
      <AppText variant={totalText.length > MAX_FULL_SIZE_TOTAL_LENGTH ? 'title' : 'total'}>
        {totalText}
      </AppText>
      <AppText variant="section" color="textTertiary">
        {currency}
      </AppText>
    </View>
  );
}

function EmptyMonth({ monthKey }: { monthKey: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.emptyMonth}>
      <Illustration name="expensesEmpty" height={ILLUSTRATION_HEIGHT} />
      <AppText variant="bodyStrong" align="center">
        {t('expenses.summary.emptyMonth', { month: formatMonth(monthKey) })}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center">
        {t('expenses.summary.emptyMonthHint')}
      </AppText>
    </View>
  );
}

type SummaryCardProps = { summary: MonthSummary; onSelectMonth: (monthKey: string) => void };

/** Shows each currency's total once: the selected one above its chart, and the others below. */
export function SummaryCard({ summary, onSelectMonth }: SummaryCardProps): ReactNode {
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const { monthKey, currencySummaries } = summary;
  const selectedSummary =
    currencySummaries.find(({ currency }) => currency === selectedCurrency) ?? currencySummaries[0];

  return (
    <Card style={styles.card}>
      <View style={styles.switcher}>
        <MonthSwitcher monthKey={monthKey} onSelect={onSelectMonth} />
      </View>
      {selectedSummary ? (
        <View style={styles.content}>
          <Total
            monthKey={monthKey}
            total={selectedSummary.total}
            currency={selectedSummary.currency}
          />
          <CategoryChart summary={selectedSummary} />
        </View>
      ) : (
        <EmptyMonth monthKey={monthKey} />
      )}
      <OtherCurrencies
        summaries={currencySummaries.filter((other) => other !== selectedSummary)}
        onSelect={setSelectedCurrency}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  switcher: { padding: spacing.sm },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  emptyMonth: { gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.md },
});
