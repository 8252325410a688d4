import { z } from 'zod';

import { GLOSSARY_LANGUAGES } from '@/api/generated/constants.gen';
import { zCurrencyCode } from '@/api/generated/zod.gen';

export const FALLBACK_TARGET_LANG = 'en';

export const settingsSchema = z.object({
  installId: z.uuid(),
  targetLang: z.string().min(2),
  homeCurrency: zCurrencyCode,
  crashReports: z.boolean(),
  /** Whether the answer to a spoken question is read aloud. */
  speakAnswers: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type DeviceLocale = {
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
};

export function createDefaultSettings(installId: string, locale: DeviceLocale): Settings {
  return {
    installId,
    targetLang:
      GLOSSARY_LANGUAGES.find((code) => code === locale.languageCode) ?? FALLBACK_TARGET_LANG,
    homeCurrency: locale.currencyCode ?? 'USD',
    crashReports: true,
    speakAnswers: true,
  };
}
