import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { ScalePressable } from '@/components/ScalePressable';
import { TintView } from '@/components/TintView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import type { ExpenseReport } from '@/domain/report/expenseReport';
import { formatAmount, formatDateRange } from '@/i18n/formatters';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { PageStack } from './PageStack';

const MAX_FULL_SIZE_TOTAL_LENGTH = '9,999.99'.length;
const MAX_FULL_SIZE_TOTAL_COUNT = 3;
const EMPTY_ILLUSTRATION_HEIGHT = 104;
const TALL_PANEL_HEIGHT = 272;

function Totals({ report }: { report: ExpenseReport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = report.currencyTotals.map(({ currency, total }) => {
    return { currency, text: formatAmount(total, currency) };
  });
  const isCompact =
    totals.length > MAX_FULL_SIZE_TOTAL_COUNT ||
    totals.some(({ text }) => text.length > MAX_FULL_SIZE_TOTAL_LENGTH);
  return (
    <View accessible role="summary" style={styles.totals}>
      <AppText variant="overline" color="green">
        {t('report.expenseCount', { count: report.entries.length })}
      </AppText>
      <View>
        {totals.map(({ currency, text }) => (
          <View key={currency} style={styles.total}>
            <AppText variant={isCompact ? 'section' : 'screenTitle'}>{text}</AppText>
            <AppText variant={isCompact ? 'metaStrong' : 'bodyStrong'} color="green">
              {currency}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="metaStrong" color="green">
        {formatDateRange(report)}
        {totals.length > 1 && `\n${t('report.notConverted')}`}
      </AppText>
    </View>
  );
}

function PageBadge({ label }: { label: string }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon name="eye" size={iconSizes.small} color="onPrimary" />
      <AppText variant="tag" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

type ReportSummaryProps = { report: ExpenseReport; pageCount: number; onPreview: () => void };

export function ReportSummary({ report, pageCount, onPreview }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  const pages = t('report.pageCount', { count: pageCount });
  return (
    <TintView
      tone="green"
      style={[
        styles.panel,
        hasLargeText ? styles.stackedSummary : styles.summary,
        !isShortScreen && styles.tallPanel,
      ]}
    >
      <View style={hasLargeText ? styles.totalsBlock : styles.totalsColumn}>
        <Totals report={report} />
      </View>
      <ScalePressable aria-label={t('report.preview', { pages })} onPress={onPreview}>
        <PageStack rowCount={report.entries.length} pageCount={pageCount} />
        <PageBadge label={pages} />
      </ScalePressable>
    </TintView>
  );
}

export function EmptyReport({ report }: { report: ExpenseReport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tag } = report;
  const period = formatDateRange(report);
  return (
    <View style={[styles.panel, styles.empty]}>
      <Illustration name="expensesEmpty" height={EMPTY_ILLUSTRATION_HEIGHT} />
      <AppText role="heading" variant="section">
        {t('report.empty.title')}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center">
        {tag === null
          ? t('report.empty.message', { period })
          : t('report.empty.messageWithTag', { period, tag })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', marginTop: spacing.xs, borderRadius: radii.panel },
  summary: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.xl },
  stackedSummary: { gap: spacing.md, padding: spacing.xl },
  tallPanel: { minHeight: TALL_PANEL_HEIGHT },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    backgroundColor: colors.surfaceMuted,
  },
  totalsColumn: { flex: 1 },
  totalsBlock: { alignSelf: 'stretch' },
  totals: { gap: spacing.xs },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  badge: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
}));
