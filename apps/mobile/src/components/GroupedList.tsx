import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';
import { GroupHeading } from './GroupHeading';

type GroupedListProps<Row> = {
  rows: Row[];
  /** Adjacent rows with the same key share a heading. */
  getGroupKey: (row: Row) => string;
  formatHeading: (groupKey: string) => string;
  renderRow: (row: Row) => ReactElement;
  onEndReached: () => void;
  header?: ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey: unknown;
};

/** Returns `rows` with the key of each group before the group's first row. */
function insertGroupKeys<Row>(rows: Row[], getGroupKey: (row: Row) => string): (Row | string)[] {
  const items: (Row | string)[] = [];
  let previousKey: string | undefined;
  for (const row of rows) {
    const groupKey = getGroupKey(row);
    if (groupKey !== previousKey) items.push(groupKey);
    items.push(row);
    previousKey = groupKey;
  }
  return items;
}

/** The paged list of a tab. It recycles its rows, so a row must not keep state of its own. */
export function GroupedList<Row extends { id: string }>({
  rows,
  getGroupKey,
  formatHeading,
  renderRow,
  onEndReached,
  header,
  scrollResetKey,
}: GroupedListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row | string>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function renderItem({ item }: { item: Row | string }): ReactElement {
    if (typeof item !== 'string') return renderRow(item);
    return <GroupHeading style={styles.heading}>{formatHeading(item)}</GroupHeading>;
  }

  return (
    <FlashList
      ref={listRef}
      data={insertGroupKeys(rows, getGroupKey)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? 'heading' : 'row')}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // By default a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
