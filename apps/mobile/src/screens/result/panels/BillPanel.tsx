import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { getDraftText } from '@/domain/fields/drafts';
import { countDaysBetween, toLocalDate } from '@/domain/localTime';
import { formatDate } from '@/i18n/formatters';
import { useClock } from '@/state/useClock';
import { spacing } from '@/theme/metrics';
import { useCard, useCardTone } from '../card/CardContext';
import { CopyButton } from '../fields/CopyButton';
import { useFieldName } from '../fields/useFieldDisplay';
import { PanelBadge } from './PanelBadge';
import { PanelField } from './PanelField';
import { PanelColumn, SubjectPanel } from './SubjectPanel';
import { getValueVariant } from './valueVariant';

function DueBadge({ dueDate }: { dueDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const remainingDayCount = countDaysBetween(useClock(toLocalDate), dueDate);
  const isOverdue = remainingDayCount < 0;
  const label = t(`result.panel.${isOverdue ? 'overdue' : 'due'}`, {
    count: Math.abs(remainingDayCount),
  });
  return (
    <PanelBadge
      icon={isOverdue ? 'warningCircle' : 'clock'}
      label={label}
      isUrgent={remainingDayCount <= 0}
    />
  );
}

export function BillPanel(): ReactNode {
  const tone = useCardTone();
  const totalName = useFieldName({ fieldId: 'total' });
  const dueDate = useCard((capture) => getDraftText(capture, { fieldId: 'dueDate' }));
  return (
    <SubjectPanel>
      <PanelColumn>
        <PanelField
          fieldId="total"
          overline={totalName}
          renderValue={(total) => <AppText variant={getValueVariant(total)}>{total}</AppText>}
        />
        <View style={styles.row}>
          <PanelField
            fieldId="currency"
            renderValue={(currency) => (
              <AppText variant="bodyStrong" color={tone}>
                {currency}
              </AppText>
            )}
          />
          <CopyButton path={{ fieldId: 'total' }} />
        </View>
        <View style={styles.badge}>{dueDate ? <DueBadge dueDate={dueDate} /> : null}</View>
        <View style={styles.row}>
          <PanelField
            fieldId="dueDate"
            renderValue={(date) => (
              <AppText variant="chip" color={tone}>
                {formatDate(date)}
              </AppText>
            )}
          />
          <CopyButton path={{ fieldId: 'dueDate' }} />
        </View>
      </PanelColumn>
    </SubjectPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badge: { alignItems: 'flex-start', marginTop: spacing.sm },
});
