import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensitiveDecision } from '@/components/sheets/SensitivePrompt';
import { showToast } from '@/components/toast/toastStore';
import { isFlagged } from '@/domain/captureState';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { findCapture } from '@/storage/captures';
import { type CaptureOutcome, countOverQuotaCaptures } from '@/workflows/capture/createCapture';

export type Prompt = {
  captureId: string;
  photoLabel?: string;
  onClose: (decision: SensitiveDecision) => void;
};

type OutcomePresenter = {
  prompt: Prompt | null;
  presentOutcome: (outcome: CaptureOutcome) => Promise<void>;
  presentImport: (outcomes: CaptureOutcome[], failedCount: number) => Promise<void>;
};

function needsPrompt({ status }: CaptureOutcome): boolean {
  return status === 'blocked' || status === 'needsConsent';
}

/**
 * Opens the prompt or the screen that follows a check. If the user has left the Capture screen
 * meanwhile, it shows at most a toast, so that nothing replaces a card that is being edited.
 */
export function useOutcomePresenter(): OutcomePresenter {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  async function showPrompt(captureId: string, photoLabel?: string): Promise<SensitiveDecision> {
    // During an import, the user may already have answered in History.
    const capture = await findCapture(runtime.database, captureId);
    if (capture && !isFlagged(capture.state)) return 'upload';

    const decision = await new Promise<SensitiveDecision>((onClose) =>
      setPrompt({ captureId, photoLabel, onClose }),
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

  /** Shows the prompts one after another, and returns the ids of the captures that go on. */
  async function collectAcceptedIds(outcomes: CaptureOutcome[]): Promise<string[]> {
    const acceptedIds: string[] = [];
    for (const [index, outcome] of outcomes.entries()) {
      const photoLabel = t('capture.photoPosition', {
        position: index + 1,
        total: outcomes.length,
      });
      const isAccepted =
        !needsPrompt(outcome) ||
        (navigation.isFocused() && (await showPrompt(outcome.captureId, photoLabel)) === 'upload');
      if (isAccepted) acceptedIds.push(outcome.captureId);
    }
    return acceptedIds;
  }

  async function presentImport(outcomes: CaptureOutcome[], failedCount: number): Promise<void> {
    const acceptedIds = await collectAcceptedIds(outcomes);
    const overQuotaCount = await countOverQuotaCaptures(runtime, acceptedIds);
    if (navigation.isFocused() && acceptedIds.length > 0) {
      navigation.navigate('Tabs', { screen: 'History' });
      if (overQuotaCount > 0) navigation.navigate('Upgrade');
      // Upgrade names the waiting photos itself, and a toast would cover a plan.
      if (overQuotaCount > 0 && failedCount === 0) return;
    }

    const counts = [
      ['accepted', acceptedIds.length],
      ['overQuota', overQuotaCount],
      ['flagged', outcomes.length - acceptedIds.length],
      ['failed', failedCount],
    ] as const;
    const message = counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`capture.importSummary.${key}`, { count }))
      .join(' ');
    const isComplete = acceptedIds.length === outcomes.length && overQuotaCount + failedCount === 0;
    showToast({ type: isComplete ? 'success' : 'error', message });
  }

  return { prompt, presentOutcome, presentImport };
}
