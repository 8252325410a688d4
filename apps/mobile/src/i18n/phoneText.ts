import type { PhoneDetails } from '@/api/generated';
import { i18n } from './i18n';

/** Formats a phone as "415 555 0142 ext. 12 · Mobile". */
export function formatPhone({ number, extension, label }: PhoneDetails): string {
  const numberText = extension
    ? i18n.t('actions.phoneWithExtension', { number, extension })
    : number;
  return label ? `${numberText} · ${i18n.t(`options.${label}`)}` : numberText;
}
