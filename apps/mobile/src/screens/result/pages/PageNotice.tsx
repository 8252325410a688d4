import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { getPageStatus, PAGE_STATUSES, type PageStatus } from '@/domain/pages/pageStatus';
import { useOpenUpgrade } from '@/screens/upgrade/useOpenUpgrade';
import { useRuntime } from '@/state/RuntimeContext';
import { usePlanStatus } from '@/state/usePlanStatus';
import type { IconName } from '@/theme/icons';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { resumeCapture } from '@/workflows/capture/userDecisions';
import { useCaptureId, useCard } from '../card/CardContext';

export const STATUS_APPEARANCES: Record<PageStatus, { icon: IconName; isWarning?: true }> = {
  undecided: { icon: 'shieldAlert', isWarning: true },
  blocked: { icon: 'shieldAlert', isWarning: true },
  flaggedReply: { icon: 'shieldAlert', isWarning: true },
  failed: { icon: 'warningCircle', isWarning: true },
  noText: { icon: 'warningCircle', isWarning: true },
  imageMissing: { icon: 'warningCircle', isWarning: true },
  hardToRead: { icon: 'warningCircle', isWarning: true },
  quota: { icon: 'hourglass' },
  connection: { icon: 'wifiOff' },
  server: { icon: 'clock' },
  reading: { icon: 'hourglass' },
  wifiCode: { icon: 'wifi' },
};

type NoticeButtonProps = { pageId: string; status: PageStatus; onReview: (pageId: string) => void };

function NoticeButton({ pageId, status, onReview }: NoticeButtonProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const openUpgrade = useOpenUpgrade();
  const { hasQuota } = usePlanStatus();
  const isLaterPage = pageId !== useCaptureId();
  const resumePage = (): void => void resumeCapture(runtime, pageId).catch(handleSaveError);
  const removePage = (): void => void deleteCapture(runtime, pageId).catch(handleSaveError);

  switch (status) {
    case 'undecided':
      return <Pill size="chip" label={t('pages.review')} onPress={() => onReview(pageId)} />;
    case 'failed':
    case 'server':
      return <Pill size="chip" label={t('common.retry')} onPress={resumePage} />;
    case 'quota':
      return hasQuota ? (
        <Pill size="chip" label={t('pending.readNow')} onPress={resumePage} />
      ) : (
        <Pill size="chip" label={t('plan.upgrade')} onPress={openUpgrade} />
      );
    case 'blocked':
    case 'noText':
    case 'imageMissing':
      return isLaterPage && <Pill size="chip" label={t('pages.remove')} onPress={removePage} />;
    default:
      return null;
  }
}

type PageNoticeProps = { laterPages: Capture[]; onReview: (pageId: string) => void };

/** Reports the most urgent of the card's photos that have not been read in full. */
export function PageNotice({ laterPages, onReview }: PageNoticeProps): ReactNode {
  const { t } = useTranslation();
  const captureId = useCaptureId();
  const statuses = [useCard(getPageStatus), ...laterPages.map(getPageStatus)];
  const status = PAGE_STATUSES.find((candidate) => statuses.includes(candidate));
  if (!status) return null;

  const index = statuses.indexOf(status);
  const pageId = laterPages[index - 1]?.id ?? captureId;
  const page = laterPages.length > 0 ? t('pages.name', { number: index + 1 }) : t('result.photo');
  return (
    <View aria-live="polite">
      <Notice
        {...STATUS_APPEARANCES[status]}
        title={t(`pages.notices.${status}.title`, { page })}
        message={t(`pages.notices.${status}.message`)}
        action={<NoticeButton pageId={pageId} status={status} onReview={onReview} />}
      />
    </View>
  );
}
