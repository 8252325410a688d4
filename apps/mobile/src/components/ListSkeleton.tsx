import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '42%'] as const;

type ListSkeletonProps = {
  /** The height of the search field or the summary above the rows. */
  headerHeight?: number;
};

/** Stands in for a tab's list until its first page has loaded. */
export function ListSkeleton({ headerHeight = sizes.touchTarget }: ListSkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('history.loading')} style={styles.list}>
      <Skeleton width="100%" height={headerHeight} borderRadius={radii.card} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton
            width={sizes.historyThumbnail}
            height={sizes.historyThumbnail}
            borderRadius={radii.thumbnail}
          />
          <View style={styles.texts}>
            <Skeleton width={titleWidth} height={spacing.lg} />
            <Skeleton width="34%" height={spacing.md} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
