import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Overlay } from '@/domain/liveTranslate/overlay';
import type { LanguagePair } from '@/services/translator';
import { useRuntime } from '@/state/RuntimeContext';
import {
  createLiveTranslator,
  startTranslationLoop,
} from '@/workflows/liveTranslate/liveTranslator';
import type { Camera } from '../useCamera';

/** Translates the camera's frames while `isEnabled` is true and the camera is ready. */
export function useLiveOverlay(
  { isReady, takePhoto }: Camera,
  { sourceLang, targetLang }: LanguagePair,
  isEnabled: boolean,
): Overlay {
  const runtime = useRuntime();
  const translator = useMemo(
    () => createLiveTranslator(runtime, { sourceLang, targetLang }),
    [runtime, sourceLang, targetLang],
  );

  useEffect(() => {
    if (isEnabled && isReady) return startTranslationLoop(translator, takePhoto);
  }, [isEnabled, isReady, translator, takePhoto]);

  return useStore(translator.overlay);
}
