import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { ProgressRing, Spinner } from '@/components/ProgressRing';
import { Skeleton } from '@/components/Skeleton';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { useRuntime } from '@/state/RuntimeContext';
import { iconSizes, sizes, spacing } from '@/theme/metrics';
import { cancelExtraction } from '@/workflows/capture/userDecisions';
import { PendingLayout } from './PendingLayout';

type StageProps = { label: string; isStarted: boolean; isDone: boolean };

function Stage({ label, isStarted, isDone }: StageProps): ReactNode {
  const isRunning = isStarted && !isDone;
  return (
    <View style={styles.stage}>
      {isDone && <CheckMark />}
      {isRunning && <Spinner size={iconSizes.tab} />}
      {!isStarted && <ProgressRing size={iconSizes.tab} fraction={0} color="textTertiary" />}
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
      <Skeleton width={iconSizes.row} height={iconSizes.row} />
      <View style={styles.skeletonTexts}>
        <Skeleton width={valueWidth / 3} height={spacing.sm} />
        <Skeleton width={valueWidth} height={spacing.md} />
      </View>
    </View>
  );
}

type ExtractingResultProps = { capture: Capture; isSent: boolean };

export function ExtractingResult({ capture, isSent }: ExtractingResultProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const { status } = capture.state;
  const isChecked = status !== 'checking';
  const unsentStage = status === 'pending' ? 'queued' : 'sending';

  // The check cannot be cancelled, because a payment card has to be blocked in any case.
  const cancelButton = (
    <Button
      label={t('common.cancel')}
      variant="outline"
      size="medium"
      disabled={!isChecked}
      onPress={() => void cancelExtraction(runtime, capture.id).catch(handleSaveError)}
    />
  );
  return (
    <PendingLayout
      capture={capture}
      isScanning
      title={t('pending.progress.title')}
      footer={cancelButton}
    >
      <View style={styles.stages}>
        <Stage
          label={t(`pending.progress.${isChecked ? 'checked' : 'checking'}`)}
          isStarted
          isDone={isChecked}
        />
        <Stage
          label={t(`pending.progress.${isSent ? 'sent' : unsentStage}`)}
          isStarted={isChecked}
          isDone={isSent}
        />
        <Stage label={t('pending.progress.extracting')} isStarted={isSent} isDone={false} />
      </View>
      <Card>
        <SkeletonRow valueWidth={176} />
        <Divider />
        <SkeletonRow valueWidth={124} />
      </Card>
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
