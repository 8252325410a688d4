import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/components/toast/useCopyText';
import { getCardFields } from '@/domain/fields/cardValues';
import { useRuntime } from '@/state/RuntimeContext';
import { findCapture } from '@/storage/captures';
import { useCaptureId } from '../card/CardContext';

export function useCopyPassword(): () => Promise<void> {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const copyText = useCopyText();
  const captureId = useCaptureId();

  return async () => {
    const capture = await findCapture(database, captureId);
    const password = capture && getCardFields(capture).password;
    if (password) await copyText(password, t('result.password.copied'));
  };
}
