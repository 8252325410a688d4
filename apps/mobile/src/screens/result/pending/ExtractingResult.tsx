import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { ProgressRing, Spinner } from '@/components/ProgressRing';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import { Skeleton } from '@/components/Skeleton';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { useRuntime } from '@/state/RuntimeContext';
import { sizes, spacing } from '@/theme/metrics';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { PendingLayout } from './PendingLayout';

type StageProps = { label: string; isStarted: boolean; isDone: boolean };

function Stage({ label, isStarted, isDone }: StageProps): ReactNode {
  const isRunning = isStarted && !isDone;
  return (
    <View style={styles.stage}>
      {isDone && <CheckMark />}
      {isRunning && <Spinner size={24} />}
      {!isStarted && <ProgressRing size={24} fraction={0} color="textTertiary" />}
      <AppText
        variant={isRunning ? 'bodyStrong' : 'body'}
        color={isRunning ? 'textPrimary' : 'textSecondary'}
      >
        {label}
      </AppText>
    </View>
  );
}

function SkeletonRow({ valueWidth }: { valueWidth: number }): ReactNode {
  return (
    <View style={styles.skeletonRow}>
      <Skeleton width={20} height={20} />
      <View style={styles.skeletonTexts}>
        <Skeleton width={valueWidth / 3} height={8} />
        <Skeleton width={valueWidth} height={12} />
      </View>
    </View>
  );
}

type ExtractingResultProps = { capture: Capture; isSent: boolean };

export function ExtractingResult({ capture, isSent }: ExtractingResultProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isChecked = capture.sensitivity === 'clear';
  const unsentStage = capture.pendingReason === 'queued' ? 'queued' : 'sending';

  function cancelExtraction(): void {
    // After a wait, this button appears by itself where another one was, so a tap may be unintended.
    if (capture.pendingReason === 'connection') setIsConfirmingCancel(true);
    else deleteCapture(runtime, capture.id).catch(handleSaveError);
  }

  const cancelButton = (
    <Button label={t('common.cancel')} variant="outline" size="medium" onPress={cancelExtraction} />
  );
  return (
    <PendingLayout
      capture={capture}
      isScanning
      title={t('result.progress.title')}
      footer={cancelButton}
    >
      <View style={styles.stages}>
        <Stage
          label={t(`result.progress.${isChecked ? 'checked' : 'checking'}`)}
          isStarted
          isDone={isChecked}
        />
        <Stage
          label={t(`result.progress.${isSent ? 'sent' : unsentStage}`)}
          isStarted={isChecked}
          isDone={isSent}
        />
        <Stage label={t('result.progress.extracting')} isStarted={isSent} isDone={false} />
      </View>
      <Card>
        <SkeletonRow valueWidth={176} />
        <Divider />
        <SkeletonRow valueWidth={124} />
      </Card>
      {isConfirmingCancel && (
        <DeleteSheet type="capture" id={capture.id} onClose={() => setIsConfirmingCancel(false)} />
      )}
    </PendingLayout>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.md, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  skeletonTexts: { gap: spacing.sm },
});
