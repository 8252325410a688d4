import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Capture } from '@/domain/capture';
import { countItemsByStatus } from '@/domain/checklist/checklistItem';
import { i18n } from '@/i18n/i18n';
import { formatDayRange } from '@/i18n/scheduleText';
import { spacing } from '@/theme/metrics';
import { listEventItems, listTickedEventItems } from '@/workflows/actions/createEvents';
import { useCard, useCardTone } from '../card/CardContext';
import { SubjectPanel } from './SubjectPanel';

type ScheduleSummary = { dayRange: string; dateCount: string; progress: string };

function getScheduleSummary(capture: Capture): ScheduleSummary | null {
  const items = listEventItems(capture);
  const [firstItem] = items;
  const lastItem = items.at(-1);
  if (!firstItem || !lastItem) return null;

  const { added, changed } = countItemsByStatus(
    items,
    capture.completedActions.createEvents?.items,
  );
  const countName = capture.edits.events ? 'dateCount' : 'foundCount';
  return {
    dayRange: formatDayRange(firstItem.input.start, lastItem.input.start),
    dateCount: i18n.t(`checklist.schedule.${countName}`, { count: items.length }),
    progress:
      added + changed > 0
        ? i18n.t('checklist.schedule.addedCount', { count: added + changed })
        : i18n.t('checklist.schedule.tickedCount', { count: listTickedEventItems(capture).length }),
  };
}

export function SchedulePanel(): ReactNode {
  const tone = useCardTone();
  const summary = useCard(getScheduleSummary);
  if (!summary) return <SubjectPanel />;
  return (
    <SubjectPanel isCompact>
      <View style={styles.texts}>
        <AppText variant="overline" color={tone}>
          {summary.dayRange}
        </AppText>
        <AppText variant="title">{summary.dateCount}</AppText>
        <AppText variant="bodyStrong" color={tone}>
          {summary.progress}
        </AppText>
      </View>
    </SubjectPanel>
  );
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'center', gap: spacing.xxs, maxWidth: '68%' },
});
