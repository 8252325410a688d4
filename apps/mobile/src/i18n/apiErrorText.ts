import { ApiError } from '@/api/apiError';
import { i18n } from './i18n';

/** Returns the message for a cause that any request can have, or `defaultMessage`. */
export function getErrorMessage(error: unknown, defaultMessage: string): string {
  if (!(error instanceof ApiError)) return defaultMessage;
  if (error.code === 'phone_offline') return i18n.t('common.apiErrors.offline');
  if (error.code === 'unsupported_language') return i18n.t('actions.translate.unsupportedLanguage');
  return i18n.t(`common.apiErrors.${error.kind}`, defaultMessage);
}
