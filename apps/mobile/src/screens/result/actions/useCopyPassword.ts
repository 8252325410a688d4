import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast/toastStore';
import { getCardFields } from '@/domain/fields/cardValues';
import { useRuntime } from '@/state/RuntimeContext';
import { findCapture } from '@/storage/captures';
import { useCaptureId } from '../card/CardContext';

export function useCopyPassword(): () => Promise<void> {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const captureId = useCaptureId();

  return async () => {
    const capture = await findCapture(database, captureId);
    const password = capture && getCardFields(capture).password;
    if (!password) return;
    await services.clipboard.copyText(password);
    showToast({ type: 'success', message: t('result.password.copied') });
  };
}
