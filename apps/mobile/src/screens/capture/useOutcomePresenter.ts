import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensitiveDecision } from '@/components/sheets/SensitivePrompt';
import { showToast } from '@/components/toast/toastStore';
import { useStackNavigation } from '@/navigation/routes';
import type { CaptureOutcome } from '@/workflows/capture/createCapture';

export type Prompt = { captureId: string; onClose: (decision: SensitiveDecision) => void };

type OutcomePresenter = {
  prompt: Prompt | null;
  presentOutcome: (outcome: CaptureOutcome) => Promise<void>;
};

/**
 * Opens the prompt or the screen that follows a check. If the user has left the Capture screen
 * meanwhile, it shows at most a toast, so that nothing replaces a card that is being edited.
 */
export function useOutcomePresenter(): OutcomePresenter {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  async function showPrompt(captureId: string): Promise<SensitiveDecision> {
    const decision = await new Promise<SensitiveDecision>((onClose) =>
      setPrompt({ captureId, onClose }),
    );
    setPrompt(null);
    return decision;
  }

  async function presentOutcome({ captureId, status }: CaptureOutcome): Promise<void> {
    if (!navigation.isFocused()) {
      if (status !== 'accepted')
        showToast({ type: 'error', message: t(`capture.outcomes.${status}`) });
    } else if (status === 'needsQuota') {
      navigation.navigate('Upgrade');
    } else if (status === 'accepted' || (await showPrompt(captureId)) === 'upload') {
      navigation.navigate('Result', { captureId });
    }
  }

  return { prompt, presentOutcome };
}
