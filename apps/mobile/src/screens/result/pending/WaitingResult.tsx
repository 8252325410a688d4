import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Capture } from '@/domain/capture';
import { useOpenUpgrade } from '@/screens/upgrade/useOpenUpgrade';
import { usePlanStatus } from '@/state/usePlanStatus';
import { PendingLayout } from './PendingLayout';
import { FallbackPills, ResumeButton } from './RecoveryControls';

export function WaitingForQuota({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const openUpgrade = useOpenUpgrade();
  const { hasQuota } = usePlanStatus();

  const footer = hasQuota ? (
    <ResumeButton captureId={capture.id} label={t('pending.readNow')} />
  ) : (
    <Button label={t('plan.upgrade')} onPress={openUpgrade} />
  );
  return (
    <PendingLayout
      capture={capture}
      title={t('pending.quota.title')}
      message={t(`pending.quota.${hasQuota ? 'availableMessage' : 'message'}`)}
      footer={footer}
    />
  );
}

type CancelledResultProps = { capture: Capture; onEnterDetails: () => void };

export function CancelledResult({ capture, onEnterDetails }: CancelledResultProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ResumeButton captureId={capture.id} label={t('pending.readNow')} />
      <FallbackPills onEnterDetails={onEnterDetails} />
    </>
  );
  return (
    <PendingLayout
      capture={capture}
      title={t('pending.cancelled.title')}
      message={t('pending.cancelled.message')}
      footer={footer}
    >
      <Notice icon="infoCircle" title={t('result.notices.noQuotaUsed')} />
    </PendingLayout>
  );
}
