import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { useStackNavigation } from '@/navigation/routes';
import type { ExpenseListItem } from '@/storage/expenses';
import { categoryAppearance } from '@/theme/categoryAppearance';
import { spacing } from '@/theme/metrics';

const TILE_SIZE = 40;

export function ExpenseRow({ expense }: { expense: ExpenseListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, merchant, date, amount, currency, category } = expense;
  const { icon, tone } = categoryAppearance[category];
  return (
    <>
      <Row onPress={() => navigation.navigate('EditExpense', { expenseId: id })} style={styles.row}>
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {merchant || t('expenses.unnamed')}
          </AppText>
          <AppText variant="meta" color="textTertiary" numberOfLines={1}>
            {formatDate(date, 'EEE d MMM')} · {t(`options.${category}`)}
          </AppText>
        </View>
        <AppText variant="bodyStrong" align="right" isTabular style={styles.amount}>
          {formatAmount(amount, currency)}{' '}
          <AppText variant="caption" color="textTertiary">
            {currency}
          </AppText>
        </AppText>
      </Row>
      <View style={styles.divider}>
        <Divider inset={TILE_SIZE + spacing.md} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 63, paddingHorizontal: spacing.gutter },
  texts: { flex: 1 },
  amount: { maxWidth: '50%' },
  divider: { paddingHorizontal: spacing.gutter },
});
