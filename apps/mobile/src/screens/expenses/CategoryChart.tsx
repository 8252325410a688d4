import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useLayoutSize } from '@/components/useLayoutSize';
import type { CategoryTotal, CurrencySummary } from '@/domain/expenseSummary';
import type { Size } from '@/domain/imageGeometry';
import { formatAmount, formatMoney } from '@/i18n/formatters';
import { categoryAppearance } from '@/theme/categoryAppearance';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const BAR_HEIGHT = 12;

/** Divides `size` into one row for each total. The first total is the largest. */
function Bars({ totals, size }: { totals: CategoryTotal[]; size: Size }): ReactNode {
  const colors = useColors();
  const rowHeight = size.height / totals.length;
  const maxTotal = totals[0]?.total ?? 1;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {totals.map(({ category, total }, index) => (
        <Rect
          key={category}
          y={index * rowHeight + (rowHeight - BAR_HEIGHT) / 2}
          width={Math.max(BAR_HEIGHT, new Big(total).div(maxTotal).toNumber() * size.width)}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors[categoryAppearance[category].chartColor]}
        />
      ))}
    </Svg>
  );
}

/** Laid out in columns, so that the bars share one scale whatever the width of the texts. */
export function CategoryChart({ summary }: { summary: CurrencySummary }): ReactNode {
  const { t } = useTranslation();
  const [barsSize, handleBarsLayout] = useLayoutSize();
  const { categoryTotals, currency } = summary;
  const description = categoryTotals
    .map(({ category, total }) => `${t(`options.${category}`)} ${formatMoney(total, currency)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View>
        {categoryTotals.map(({ category }) => (
          <AppText key={category} variant="chip" color="textSecondary" style={styles.cell}>
            {t(`options.${category}`)}
          </AppText>
        ))}
      </View>
      <View onLayout={handleBarsLayout} style={styles.bars}>
        {barsSize && <Bars totals={categoryTotals} size={barsSize} />}
      </View>
      <View>
        {categoryTotals.map(({ category, total }) => (
          <AppText key={category} variant="chip" align="right" isTabular style={styles.cell}>
            {formatAmount(total, currency)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.lg },
  cell: { paddingVertical: spacing.xs / 2 },
  bars: { flex: 1 },
});
