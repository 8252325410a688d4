import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { useAttachReceipt } from '@/components/receipt/useAttachReceipt';
import type { ReportEntry } from '@/domain/report/expenseReport';
import { getMerchantName } from '@/i18n/expenseText';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const COLLAPSED_ENTRY_COUNT = 3;

/** The no-break space keeps the currency beside its amount. */
function formatTotal({ amount, currency }: ReportEntry): string {
  return `${formatAmount(amount, currency)}\u00A0${currency}`;
}

/** Names the expenses without a receipt, and attaches one to each. */
export function MissingReceipts({ entries }: { entries: ReportEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attachReceipt, isAttaching, sheet } = useAttachReceipt();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button that expands the list is as tall as one more row.
  const showsAll = isExpanded || entries.length <= COLLAPSED_ENTRY_COUNT + 1;
  const visibleEntries = showsAll ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;

  function renderAddButton(entry: ReportEntry): ReactNode {
    return (
      <Pill
        size="chip"
        icon="camera"
        label={t('report.missingReceipts.add')}
        aria-label={t('report.missingReceipts.addLabel', { merchant: getMerchantName(entry) })}
        disabled={isAttaching}
        onPress={() => attachReceipt(entry.id)}
      />
    );
  }

  function renderRow(entry: ReportEntry): ReactNode {
    return (
      <View key={entry.id} style={[styles.row, styles.entryRow]}>
        <View style={styles.texts}>
          <AppText variant="chip" numberOfLines={1}>
            {getMerchantName(entry)}
          </AppText>
          <AppText variant="meta" color="warningText">
            {formatDate(entry.date, 'd MMM')} · {formatTotal(entry)}
          </AppText>
        </View>
        {renderAddButton(entry)}
      </View>
    );
  }

  if (entries.length === 0) return sheet;
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon name="warningCircle" color="warningText" />
        <View style={styles.texts}>
          <AppText variant="chip" color="warningText">
            {t('report.missingReceipts.title', { count: entries.length })}
          </AppText>
          {onlyEntry && (
            <AppText variant="meta" color="warningText">
              {getMerchantName(onlyEntry)} · {formatTotal(onlyEntry)}
            </AppText>
          )}
        </View>
        {onlyEntry && renderAddButton(onlyEntry)}
      </View>
      {!onlyEntry && visibleEntries.map(renderRow)}
      {!showsAll && (
        <Pill
          size="chip"
          variant="plain"
          labelColor="warningText"
          label={t('report.missingReceipts.showAll', { count: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  entryRow: { marginLeft: spacing.xxl },
  texts: { flex: 1 },
}));
