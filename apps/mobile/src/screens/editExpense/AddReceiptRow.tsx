import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ReceiptPlaceholder } from '@/components/receipt/ReceiptPlaceholder';
import { useAttachReceipt } from '@/components/receipt/useAttachReceipt';
import { Row } from '@/components/Row';
import { iconSizes, sizes, spacing } from '@/theme/metrics';

export function AddReceiptRow({ expenseId }: { expenseId: string }): ReactNode {
  const { t } = useTranslation();
  const { attachReceipt, isAttaching, sheet } = useAttachReceipt();
  return (
    <Card>
      <Row disabled={isAttaching} onPress={() => attachReceipt(expenseId)} style={styles.row}>
        <ReceiptPlaceholder size={sizes.inlineThumbnail} isBusy={isAttaching} />
        <View style={styles.texts}>
          <AppText variant="caption" color="warningText">
            {t('expenses.receipt.missing')}
          </AppText>
          <AppText variant="bodyStrong">
            {t(`expenses.receipt.${isAttaching ? 'checking' : 'add'}`)}
          </AppText>
        </View>
        <Icon name="plus" size={iconSizes.pill} color="textSecondary" />
      </Row>
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
