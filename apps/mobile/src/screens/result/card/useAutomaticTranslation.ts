import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { needsAutomaticTranslation } from '@/domain/translation/cardTranslation';
import { useRuntime } from '@/state/RuntimeContext';
import { useDefaultTargetLang } from '@/state/useDefaultTargetLang';
import { runAction } from '@/workflows/actions/runAction';
import { useCaptureId, useCard } from './CardContext';

/** Runs Translate once, without a toast, for a card that needs it. Returns true while it runs. */
export function useAutomaticTranslation(): boolean {
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const { targetLang, isSettled } = useDefaultTargetLang();
  const isNeeded = useCard((capture) => needsAutomaticTranslation(capture, targetLang)) ?? false;
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: () => runAction(runtime, { captureId, type: 'translate' }),
  });

  useEffect(() => {
    if (isNeeded && isSettled && isIdle) mutate();
  }, [isNeeded, isSettled, isIdle, mutate]);

  return isNeeded && (isIdle || isPending);
}
