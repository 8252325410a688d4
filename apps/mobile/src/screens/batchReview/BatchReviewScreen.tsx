import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import { HeaderTitle, StackHeader } from '@/components/ScreenHeader';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useBatchItems } from '@/state/useBatch';
import { closeFinishedBatch } from '@/workflows/batch/openBatch';
import { BatchFooter } from './BatchFooter';
import { BatchList } from './BatchList';
import { getReviewTitle } from './batchText';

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
      center={<HeaderTitle>{getReviewTitle(items ?? [])}</HeaderTitle>}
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
          <Button
            icon="camera"
            label={t('history.openCamera')}
            onPress={openCamera}
            style={styles.button}
          />
        </EmptyState>
      )}
      {items && items.length > 0 && <BatchList items={items} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } });
