import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoicePill } from '@/components/ChoicePill';
import { getMonthKey } from '@/domain/localTime';
import { formatAmount, formatMoney, formatMonth } from '@/i18n/formatters';
import { useClock } from '@/state/useClock';
import type { MonthSummary } from '@/state/useExpenses';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/theme/metrics';
import { CategoryChart } from './CategoryChart';
import { MonthSwitcher } from './MonthSwitcher';

const MAX_FULL_SIZE_TOTAL_LENGTH = '999,999.99'.length;

type TotalProps = { monthKey: string; total: string; currency: string };

function Total({ monthKey, total, currency }: TotalProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentMonth = useClock(getMonthKey) === monthKey;
  const label = t(`expenses.summary.${isCurrentMonth ? 'thisMonth' : 'monthTotal'}`);
  const totalText = formatAmount(total, currency);
  return (
    <View accessible role="summary" aria-label={`${label}: ${formatMoney(total, currency)}`}>
      <AppText variant="overline" color="textTertiary">
        {label}
      </AppText>
      <View style={styles.total}>
        <AppText variant={totalText.length > MAX_FULL_SIZE_TOTAL_LENGTH ? 'title' : 'total'}>
          {totalText}
        </AppText>
        <AppText variant="section" color="textTertiary">
          {currency}
        </AppText>
      </View>
    </View>
  );
}

type SummaryCardProps = { summary: MonthSummary; onSelectMonth: (monthKey: string) => void };

export function SummaryCard({ summary, onSelectMonth }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { homeCurrency } = useSettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const { monthKey, currencySummaries } = summary;
  const selectedSummary =
    currencySummaries.find(({ currency }) => currency === selectedCurrency) ?? currencySummaries[0];

  return (
    <Card style={styles.card}>
      <MonthSwitcher monthKey={monthKey} onSelect={onSelectMonth} />
      <View style={styles.content}>
        <Total
          monthKey={monthKey}
          total={selectedSummary?.total ?? '0'}
          currency={selectedSummary?.currency ?? homeCurrency}
        />
        {currencySummaries.length > 1 && (
          <View
            role="radiogroup"
            aria-label={t('expenses.fields.currency')}
            style={styles.currencies}
          >
            {currencySummaries.map(({ currency, total }) => (
              <ChoicePill
                key={currency}
                label={formatMoney(total, currency)}
                variant="muted"
                size="chip"
                isSelected={currency === selectedSummary?.currency}
                onPress={() => setSelectedCurrency(currency)}
              />
            ))}
          </View>
        )}
        {selectedSummary ? (
          <CategoryChart summary={selectedSummary} />
        ) : (
          <AppText variant="small" color="textSecondary">
            {t('expenses.summary.emptyMonth', { month: formatMonth(monthKey) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs, padding: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 14, paddingBottom: 6 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  currencies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});
