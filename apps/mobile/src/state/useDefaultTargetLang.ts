import { useEffect } from 'react';

import { GLOSSARY_LANGUAGES } from '@/api/generated/constants.gen';
import { FALLBACK_TARGET_LANG } from '@/domain/settings';
import { useRuntime } from './RuntimeContext';
import { useLanguages } from './useLanguages';
import { useSettings } from './useSettings';

/**
 * Returns the target language in Settings, and resets it if the server lacks that language.
 * Release 1.0.0 stored the phone's language unchecked.
 */
export function useDefaultTargetLang(): { targetLang: string; isSettled: boolean } {
  const { settings, reportError } = useRuntime();
  const { targetLang } = useSettings();
  const { data: languageCodes, isLoading } = useLanguages(!GLOSSARY_LANGUAGES.includes(targetLang));
  const needsReset =
    targetLang !== FALLBACK_TARGET_LANG && languageCodes?.includes(targetLang) === false;

  useEffect(() => {
    if (needsReset) settings.saveState({ targetLang: FALLBACK_TARGET_LANG }).catch(reportError);
  }, [needsReset, settings, reportError]);

  return { targetLang, isSettled: !isLoading && !needsReset };
}
