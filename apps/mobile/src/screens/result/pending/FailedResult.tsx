import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Capture } from '@/domain/capture';
import type { FailureReason } from '@/domain/captureState';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { PendingLayout } from './PendingLayout';
import { FallbackPills, ResumeButton } from './RecoveryControls';

type FailedResultProps = { capture: Capture; reason: FailureReason; onEnterDetails: () => void };

export function FailedResult({ capture, reason, onEnterDetails }: FailedResultProps): ReactNode {
  const { t } = useTranslation();
  const isImageMissing = useIsFileMissing(capture.imagePath) || reason === 'imageMissing';

  const footer = (
    <>
      {!isImageMissing && (
        <ResumeButton captureId={capture.id} icon="refreshDouble" label={t('common.retry')} />
      )}
      <FallbackPills onEnterDetails={onEnterDetails} />
    </>
  );
  return (
    <PendingLayout
      capture={capture}
      title={t(`pending.failure.${reason === 'corrupt' ? 'corruptTitle' : 'title'}`)}
      message={t(`pending.failure.${isImageMissing ? 'imageMissing' : reason}`)}
      footer={footer}
    >
      {capture.countedMonthKey === null && (
        <Notice icon="infoCircle" title={t('result.notices.noQuotaUsed')} />
      )}
    </PendingLayout>
  );
}
