import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { useServices } from '@/services/ServicesContext';
import { type BatchItem, isOpenItem, isTickedItem } from '@/workflows/batch/batchItems';
import type { BatchResult } from '@/workflows/batch/runBatch';
import { formatSavedItems, formatUnsavedItems } from './batchText';

type ResultNoteProps = { result: BatchResult; items: BatchItem[] };

/** Counts what the last run saved, and names its items that are still unsaved. */
export function ResultNote({ result, items }: ResultNoteProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const unsavedItems = items.filter(
    (item) => isOpenItem(item) && result.unsavedItems.some(({ id }) => id === item.id),
  );
  const hasUnsavedItems = unsavedItems.length > 0;

  return (
    <>
      <View>
        {result.savedItems.length > 0 && (
          <AppText variant="metaStrong" color="successText" align="center">
            {formatSavedItems(result)}
          </AppText>
        )}
        {hasUnsavedItems && (
          <AppText variant="metaStrong" color="errorText" align="center" numberOfLines={2}>
            {formatUnsavedItems(unsavedItems)}
          </AppText>
        )}
      </View>
      {hasUnsavedItems && result.isPermissionDenied && (
        <Pill
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => void permissions.openSettings()}
          style={styles.pill}
        />
      )}
    </>
  );
}

/** Says what the button leaves out. */
export function RemainderNote({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const readingCount = items.filter(({ group }) => group === 'reading').length;
  const count = items.filter((item) => isOpenItem(item) && !isTickedItem(item)).length;
  if (count === 0) return null;
  return (
    <AppText variant="metaStrong" color="textTertiary" align="center">
      {readingCount > 0
        ? t('batch.stillReading', { count: readingCount })
        : t('batch.remaining', { count })}
    </AppText>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
