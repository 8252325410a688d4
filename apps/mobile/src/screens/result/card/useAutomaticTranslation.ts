import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { needsAutomaticTranslation } from '@/domain/translation/cardTranslation';
import { useRuntime } from '@/state/RuntimeContext';
import { useDefaultTargetLang } from '@/state/useDefaultTargetLang';
import { runAction } from '@/workflows/actions/runAction';
import { useCaptureId, useCard } from './CardContext';

/** Runs Translate without a toast, once for each set of pages. Returns true while it runs. */
export function useAutomaticTranslation(): boolean {
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const { targetLang, isSettled } = useDefaultTargetLang();
  const isNeeded = useCard((capture) => needsAutomaticTranslation(capture, targetLang)) ?? false;
  const text = useCard(({ recognizedText }) => recognizedText);
  const { mutate, variables, isPending } = useMutation({
    mutationFn: (_text: string | null) => runAction(runtime, { captureId, type: 'translate' }),
  });
  const isDue = isNeeded && variables !== text;

  useEffect(() => {
    if (isDue && isSettled && !isPending) mutate(text);
  }, [isDue, isSettled, isPending, mutate, text]);

  return isDue || (isNeeded && isPending);
}
