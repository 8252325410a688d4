import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { spacing } from '@/theme/metrics';
import { enterDetailsByHand } from '@/workflows/capture/changeKind';
import { resumeCapture } from '@/workflows/capture/resumeCapture';
import { KindSheet } from '../KindSheet';
import { PendingLayout } from './PendingLayout';

export function FailedResult({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const [isPickingKind, setIsPickingKind] = useState(false);

  const footer = (
    <>
      {capture.failureReason !== 'imageMissing' && (
        <Button
          icon="refreshDouble"
          label={t('common.retry')}
          onPress={() => void resumeCapture(runtime, capture.id).catch(handleSaveError)}
        />
      )}
      <View style={styles.pills}>
        <Pill
          icon="camera"
          label={t('common.retake')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Capture' })}
          style={styles.pill}
        />
        <Pill
          icon="editPencil"
          label={t('result.failure.enterDetails')}
          onPress={() => setIsPickingKind(true)}
          style={styles.pill}
        />
      </View>
    </>
  );
  return (
    <PendingLayout
      capture={capture}
      title={t('result.failure.title')}
      message={t(`result.failure.${capture.failureReason ?? 'unreadable'}`)}
      footer={footer}
    >
      <Notice icon="infoCircle" title={t('result.notices.noQuotaUsed')} />
      {isPickingKind && (
        <KindSheet
          message={t('result.kind.byHand')}
          selectedKind={null}
          onSelect={(kind) =>
            void enterDetailsByHand(runtime, capture.id, kind).catch(handleSaveError)
          }
          onClose={() => setIsPickingKind(false)}
        />
      )}
    </PendingLayout>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', gap: spacing.sm },
  pill: { flex: 1 },
});
