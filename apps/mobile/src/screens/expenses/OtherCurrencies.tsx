import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { CurrencySummary } from '@/domain/expenseSummary';
import { formatAmount, formatMoney } from '@/i18n/formatters';
import { iconSizes, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type OtherCurrenciesProps = { summaries: CurrencySummary[]; onSelect: (currency: string) => void };

/** The totals that are not in the chart, two to a line where they fit. */
export function OtherCurrencies({ summaries, onSelect }: OtherCurrenciesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {summaries.map(({ currency, total }) => (
        <Row
          key={currency}
          aria-label={t('expenses.summary.showInChart', { money: formatMoney(total, currency) })}
          onPress={() => onSelect(currency)}
          style={styles.cell}
        >
          <AppText variant="section">
            {formatAmount(total, currency)}{' '}
            <AppText variant="metaStrong" color="textTertiary">
              {currency}
            </AppText>
          </AppText>
          <Icon name="navArrowRight" size={iconSizes.pill} color="textSecondary" />
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The margin moves the left border of each line's first cell out of the card.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -sizes.hairline },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    minWidth: '50%',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));
