import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useBatchItems } from '@/state/useBatch';
import { spacing } from '@/theme/metrics';
import { BATCH_GROUPS, type BatchGroup, type BatchItem } from '@/workflows/batch/batchItems';
import { closeFinishedBatch, toggleBatchItem } from '@/workflows/batch/openBatch';
import { BatchFooter } from './BatchFooter';
import { BatchRow, type ReviewRow } from './BatchRow';
import { getReviewTitle } from './batchText';
import { QuotaNotice } from './QuotaNotice';
import { TagBanner } from './TagBanner';

function listRows(items: BatchItem[]): ReviewRow[] {
  const readyActions = items.filter(({ group }) => group === 'ready').map(({ action }) => action);
  const namesAction = new Set(readyActions).size > 1;
  return BATCH_GROUPS.flatMap((group) =>
    items
      .filter((item) => item.group === group)
      .map((item, index, groupItems) => ({
        ...item,
        position: items.indexOf(item) + 1,
        isFirstInGroup: index === 0,
        isLastInGroup: index === groupItems.length - 1,
        namesAction,
      })),
  );
}

function BatchList({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();

  function formatHeading(groupKey: string): string {
    const count = items.filter(({ group }) => group === groupKey).length;
    return t(`batch.groups.${groupKey as BatchGroup}`, { count });
  }

  return (
    <GroupedList
      rows={listRows(items)}
      getGroupKey={({ group }) => group}
      formatHeading={formatHeading}
      renderRow={(row) => (
        <BatchRow
          row={row}
          onOpen={() => navigation.navigate('Result', { captureId: row.id })}
          onToggle={() => void toggleBatchItem(runtime, row.id).catch(handleSaveError)}
        />
      )}
      header={
        <View style={styles.banners}>
          <TagBanner items={items} />
          <QuotaNotice items={items} />
        </View>
      }
      scrollResetKey={items.some(({ group }) => group === 'done' || group === 'failed')}
    />
  );
}

export function BatchReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const items = useBatchItems();

  // A finished batch would otherwise reopen when one of its cards is edited in History.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        closeFinishedBatch(runtime).catch(runtime.reportError);
      }),
    [navigation, runtime],
  );

  function openCamera(): void {
    runtime.batch.saveState({ selectedMode: 'batch' }).catch(runtime.reportError);
    navigation.popTo('Tabs', { screen: 'Capture' });
  }

  const header = (
    <StackHeader
      center={
        <AppText role="heading" variant="section" align="center">
          {getReviewTitle(items ?? [])}
        </AppText>
      }
      right={<IconButton icon="camera" label={t('batch.addPhotos')} onPress={openCamera} />}
    />
  );

  return (
    <Screen header={header} footer={items?.length ? <BatchFooter items={items} /> : undefined}>
      {!items && <ListSkeleton />}
      {items?.length === 0 && (
        <EmptyState
          illustration="historyEmpty"
          tone="pink"
          title={t('batch.empty.title')}
          message={t('batch.empty.message')}
        >
          <Button icon="camera" label={t('history.openCamera')} onPress={openCamera} />
        </EmptyState>
      )}
      {items && items.length > 0 && <BatchList items={items} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
