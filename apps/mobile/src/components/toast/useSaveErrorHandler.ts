import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { reportUnexpectedError } from '@/services/errorPolicy';
import { useServices } from '@/services/ServicesContext';
import { showToast } from './toastStore';

/** Returns the handler for a failed local write: it reports the error and tells the user. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const services = useServices();
  return (error) => {
    reportUnexpectedError(services, error);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    showToast({ type: 'error', message: t('common.saveFailed') });
  };
}
