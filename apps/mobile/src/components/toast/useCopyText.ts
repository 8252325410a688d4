import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/state/RuntimeContext';
import { showToast } from './toastStore';

/** Returns a function that copies `text`, and shows `message` or the failure in a toast. */
export function useCopyText(): (text: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { services, reportError } = useRuntime();

  return async (text, message) => {
    try {
      await services.clipboard.copyText(text);
      showToast({ type: 'success', message });
    } catch (error) {
      reportError(error);
      showToast({ type: 'error', message: t('result.rowActions.copy.failed') });
    }
  };
}
