import { useTranslation } from 'react-i18next';

import { isFlagged } from '@/domain/captureState';
import { useIsOnline } from '@/state/useIsOnline';
import type { CameraBarHint } from './CameraBar';
import type { CaptureModeState } from './useCaptureMode';

const WARNING_ICON = { icon: 'warningCircle', iconColor: 'cameraWarning' } as const;

export function useCaptureHint(
  progressMessage: string | null,
  { mode, openItems, hasQuota }: CaptureModeState,
): CameraBarHint {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBatch = mode === 'batch';
  const lastState = isBatch ? openItems.at(-1)?.capture.state : undefined;

  if (progressMessage) return { message: progressMessage, isBusy: true };
  if (isBatch && !hasQuota) return { message: t('batch.hints.noQuota'), ...WARNING_ICON };
  if (lastState && isFlagged(lastState)) {
    return { message: t('batch.hints.flagged'), ...WARNING_ICON, icon: 'shieldAlert' };
  }
  if (lastState?.status === 'failed') return { message: t('batch.hints.failed'), ...WARNING_ICON };
  if (!isOnline) return { message: t('capture.offlineHint'), icon: 'wifiOff' };
  if (lastState) {
    return { message: t('batch.hints.stored'), icon: 'checkCircle', iconColor: 'cameraSuccess' };
  }
  return { message: t(isBatch ? 'batch.hints.empty' : 'capture.hint') };
}
