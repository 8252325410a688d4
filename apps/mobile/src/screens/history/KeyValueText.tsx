import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { KeyValue } from '@/domain/keyValues';
import { formatAmount } from '@/i18n/formatters';
import { formatKeyValue } from '@/i18n/historyText';
import { spacing } from '@/theme/metrics';

const WARNING_ICON_SIZE = 14;

type KeyValueTextProps = { value: KeyValue; today: LocalDate };

function ValueText({ value, today }: KeyValueTextProps): ReactNode {
  if (value.type === 'amount') {
    return (
      <AppText variant="bodyStrong" isTabular numberOfLines={1}>
        {formatAmount(value.amount, value.currency)}
        {value.currency && (
          <AppText variant="caption" color="textTertiary">{` ${value.currency}`}</AppText>
        )}
      </AppText>
    );
  }
  const isCompany = value.type === 'company';
  return (
    <AppText
      variant={isCompany ? 'small' : 'chip'}
      color={isCompany ? 'textSecondary' : 'textPrimary'}
      numberOfLines={1}
    >
      {formatKeyValue(value, today)}
    </AppText>
  );
}

/** Marks a value that the card flags. */
export function KeyValueText({ value, today }: KeyValueTextProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.value}>
      {value.isUncertain && (
        <View role="img" aria-label={t('result.check')}>
          <Icon name="warningCircle" size={WARNING_ICON_SIZE} color="warningText" />
        </View>
      )}
      <ValueText value={value} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
