import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { GroupHeading } from '@/components/GroupHeading';
import { spacing } from '@/theme/metrics';
import { BATCH_GROUPS, type BatchGroup, type BatchItem } from '@/workflows/batch/batchItems';
import { BatchRow } from './BatchRow';
import { QuotaNotice } from './QuotaNotice';
import { TagBanner } from './TagBanner';

export function BatchList({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<SectionList<BatchItem, { key: BatchGroup }>>(null);

  const listGroupItems = (key: BatchGroup): BatchItem[] =>
    items.filter(({ group }) => group === key);
  const sections = BATCH_GROUPS.map((key) => ({ key, data: listGroupItems(key) })).filter(
    ({ data }) => data.length > 0,
  );
  const hasMixedActions = new Set(listGroupItems('ready').map(({ action }) => action)).size > 1;
  const hasRun = sections.some(({ key }) => key === 'done' || key === 'failed');

  // The cards that a run did not save move to the top.
  useEffect(() => {
    if (hasRun) listRef.current?.getScrollResponder()?.scrollTo({ y: 0 });
  }, [hasRun]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      stickySectionHeadersEnabled={false}
      // The tag's sheet is a descendant, whose first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.banners}>
          <TagBanner items={items} />
          <QuotaNotice items={items} />
        </View>
      }
      renderSectionHeader={({ section: { key, data } }) => (
        <GroupHeading style={styles.heading}>
          {t(`batch.groups.${key}`, { count: data.length })}
        </GroupHeading>
      )}
      renderItem={({ item, index, section }) => (
        <BatchRow
          item={item}
          position={items.indexOf(item) + 1}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          namesAction={hasMixedActions && item.group === 'ready'}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  banners: { gap: spacing.sm },
  heading: { paddingLeft: spacing.xs, paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
