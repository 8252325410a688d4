import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { Divider } from '@/components/Card';
import { memoByValue } from '@/components/memoByValue';
import { ReceiptPlaceholder } from '@/components/receipt/ReceiptPlaceholder';
import { Row } from '@/components/Row';
import { ScalePressable } from '@/components/ScalePressable';
import { Tag, TAG_HEIGHT } from '@/components/Tag';
import { useHasLargeText } from '@/components/useHasLargeText';
import { getMerchantName } from '@/i18n/expenseText';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { useStackNavigation } from '@/navigation/routes';
import type { ExpenseListItem } from '@/storage/expenses';
import { categoryAppearance } from '@/theme/categoryAppearance';
import { spacing } from '@/theme/metrics';

const THUMBNAIL_SIZE = 52;

function ExpenseTexts({ expense }: { expense: ExpenseListItem }): ReactNode {
  const { t } = useTranslation();
  const { date, amount, currency, category, tag, receipt } = expense;
  const hasLargeText = useHasLargeText();
  const layout = hasLargeText ? stackedLayout : twoLineLayout;
  const maxLineCount = hasLargeText ? 2 : 1;
  return (
    <View style={styles.texts}>
      <View style={layout.line}>
        <AppText variant="bodyStrong" numberOfLines={maxLineCount} style={layout.merchant}>
          {getMerchantName(expense)}
        </AppText>
        <AppText variant="bodyStrong" isTabular style={layout.amount}>
          {formatAmount(amount, currency)}{' '}
          <AppText variant="caption" color="textTertiary">
            {currency}
          </AppText>
        </AppText>
      </View>
      <View style={layout.line}>
        <AppText
          variant="meta"
          color="textTertiary"
          numberOfLines={maxLineCount}
          style={layout.details}
        >
          {formatDate(date, 'EEE d MMM')} ·{' '}
          {receipt ? (
            t(`options.${category}`)
          ) : (
            <AppText variant="metaStrong" color="warningText">
              {t('expenses.receipt.missing')}
            </AppText>
          )}
        </AppText>
        <View style={layout.tag}>
          {tag !== null && <Tag variant="neutral" icon="label" label={tag} maxLineCount={1} />}
        </View>
      </View>
    </View>
  );
}

type ExpenseRowProps = {
  expense: ExpenseListItem;
  /** The expense to which a receipt is being attached. */
  busyExpenseId: string | null;
  onAddReceipt: (expenseId: string) => void;
};

export const ExpenseRow = memoByValue(function ExpenseRow({
  expense,
  busyExpenseId,
  onAddReceipt,
}: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, category, receipt } = expense;
  const { tone } = categoryAppearance[category];
  return (
    <View>
      <Row onPress={() => navigation.navigate('EditExpense', { expenseId: id })} style={styles.row}>
        <View style={styles.thumbnail}>
          {receipt && <CaptureThumbnail capture={receipt} tone={tone} size={THUMBNAIL_SIZE} />}
        </View>
        <ExpenseTexts expense={expense} />
      </Row>
      {/* Lies over the row, because a screen reader cannot reach a button inside another. */}
      {!receipt && (
        <ScalePressable
          aria-label={t('expenses.receipt.add')}
          disabled={busyExpenseId !== null}
          onPress={() => onAddReceipt(id)}
          style={styles.addReceipt}
        >
          <ReceiptPlaceholder size={THUMBNAIL_SIZE} isBusy={busyExpenseId === id} />
        </ScalePressable>
      )}
      <View style={styles.divider}>
        <Divider inset={THUMBNAIL_SIZE + spacing.md} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  addReceipt: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.gutter,
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  divider: { paddingHorizontal: spacing.gutter },
});

const twoLineLayout = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: TAG_HEIGHT },
  merchant: { flex: 1 },
  amount: { maxWidth: '65%', textAlign: 'right' },
  details: { flexShrink: 1 },
  tag: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});

const stackedLayout = StyleSheet.create({
  line: {},
  merchant: {},
  amount: {},
  details: {},
  tag: { flexDirection: 'row' },
});
