import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { usePlanStatus } from '@/state/usePlanStatus';
import { resumeCapture } from '@/workflows/capture/resumeCapture';
import { PendingLayout } from './PendingLayout';

export function WaitingForConnection({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <PendingLayout
      capture={capture}
      title={t('result.waiting.connectionTitle')}
      message={t('result.waiting.connectionMessage')}
      footer={
        <Button
          icon="camera"
          label={t('result.waiting.keepCapturing')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Capture' })}
        />
      }
    />
  );
}

export function WaitingForQuota({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const { isUnlimited, remainingCount } = usePlanStatus();
  const hasQuota = isUnlimited || remainingCount > 0;

  const footer = hasQuota ? (
    <Button
      label={t('result.waiting.readNow')}
      onPress={() => void resumeCapture(runtime, capture.id).catch(handleSaveError)}
    />
  ) : (
    <Button label={t('result.waiting.upgrade')} onPress={() => navigation.navigate('Upgrade')} />
  );
  return (
    <PendingLayout
      capture={capture}
      title={t('result.waiting.quotaTitle')}
      message={t(`result.waiting.${hasQuota ? 'quotaAvailableMessage' : 'quotaMessage'}`)}
      footer={footer}
    />
  );
}
