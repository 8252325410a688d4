import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { ACTION_ICONS } from '@/theme/actionIcons';
import { spacing } from '@/theme/metrics';
import {
  type BatchItem,
  isOpenItem,
  isTickedItem,
  type RunnableItem,
} from '@/workflows/batch/batchItems';
import { closeBatch } from '@/workflows/batch/openBatch';
import { type BatchResult, runBatch } from '@/workflows/batch/runBatch';
import { findCommonValue, formatSavedItems, formatUnsavedItems, getRunLabel } from './batchText';
import { RemainderNote, ResultNote } from './FooterNote';

function CloseButton({ openCount }: { openCount: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();

  function closeReview(): void {
    navigation.goBack();
    closeBatch(runtime).catch(handleSaveError);
  }

  return openCount === 0 ? (
    <Button label={t('common.done')} onPress={closeReview} />
  ) : (
    <Button
      variant="outline"
      label={t('batch.leave', { count: openCount })}
      onPress={closeReview}
    />
  );
}

export function BatchFooter({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [result, setResult] = useState<BatchResult | null>(null);

  function showResult(newResult: BatchResult | null): void {
    if (!newResult) return;
    const { unsavedItems } = newResult;
    const isComplete = unsavedItems.length === 0;
    setResult(newResult);
    runtime.services.haptics.playFeedback(isComplete ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(
      isComplete ? formatSavedItems(newResult) : formatUnsavedItems(unsavedItems),
    );
  }

  const run = useMutation({
    mutationFn: (runItems: RunnableItem[]) =>
      runBatch(
        runtime,
        runItems.map(({ id }) => id),
      ),
    onSuccess: showResult,
    onError: useSaveErrorHandler(),
  });
  // The label keeps its count while the rows move to Done one by one.
  const tickedItems = run.isPending ? run.variables : items.filter(isTickedItem);
  const readingCount = items.filter(({ group }) => group === 'reading').length;
  const canRun = tickedItems.length > 0;
  const action = findCommonValue(tickedItems.map((item) => item.action));

  return (
    // The key renews the guard when another button takes the position of the one just pressed.
    <DoubleTapGuard key={canRun ? 'run' : 'close'} style={styles.footer}>
      {result && !run.isPending && <ResultNote result={result} items={items} />}
      {canRun && !result && !run.isPending && <RemainderNote items={items} />}
      {canRun && (
        <Button
          icon={action ? ACTION_ICONS[action] : 'check'}
          label={getRunLabel(tickedItems)}
          isBusy={run.isPending}
          onPress={() => run.mutate(tickedItems)}
        />
      )}
      {!canRun && readingCount > 0 && (
        <Button isBusy variant="muted" label={t('batch.reading', { count: readingCount })} />
      )}
      {!canRun && readingCount === 0 && <CloseButton openCount={items.filter(isOpenItem).length} />}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
