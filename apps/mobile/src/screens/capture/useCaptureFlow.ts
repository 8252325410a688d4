import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensitiveDecision } from '@/components/sheets/SensitivePrompt';
import { hideToast, showToast } from '@/components/toast/toastStore';
import type { Translation } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import type { SourcePhoto } from '@/services/imaging';
import { useRuntime } from '@/state/RuntimeContext';
import {
  type CaptureOutcome,
  createCapture,
  importPhotos,
} from '@/workflows/capture/createCapture';

type Prompt = { captureId: string; isBlocked: boolean };

export type CaptureFlow = {
  /** Describes the running step, or is null while none runs. */
  progressMessage: string | null;
  prompt: Prompt | null;
  capturePhoto: (takePhoto: () => Promise<SourcePhoto>, translation?: Translation) => void;
  importFromLibrary: () => void;
  closePrompt: (decision: SensitiveDecision) => void;
};

/** Takes photos through the capture pipeline, and opens the screen or prompt that follows. */
export function useCaptureFlow(): CaptureFlow {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { haptics, imagePicker } = runtime.services;
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  // A second press can arrive before the render that disables the controls.
  const isRunningRef = useRef(false);

  async function runExclusively(task: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    hideToast();
    try {
      await task();
    } catch {
      haptics.playFeedback('warning');
      showToast({ type: 'error', message: failureMessage });
    } finally {
      isRunningRef.current = false;
      setProgressMessage(null);
    }
  }

  function showOutcome({ captureId, status }: CaptureOutcome): void {
    if (status === 'accepted') navigation.navigate('Result', { captureId });
    else if (status === 'needsQuota') navigation.navigate('Upgrade');
    else setPrompt({ captureId, isBlocked: status === 'blocked' });
  }

  async function importSeveralPhotos(photos: SourcePhoto[]): Promise<void> {
    const total = photos.length;
    const { failedCount, needsQuota } = await importPhotos(runtime, photos, (processedCount) =>
      setProgressMessage(t('capture.importing', { position: processedCount + 1, total })),
    );
    if (failedCount < total) navigation.navigate('Tabs', { screen: 'History' });
    if (needsQuota) navigation.navigate('Upgrade');
    showToast(
      failedCount > 0
        ? { type: 'error', message: t('capture.importFailed', { count: failedCount }) }
        : { type: 'success', message: t('capture.imported', { count: total }) },
    );
  }

  async function importPickedPhotos(): Promise<void> {
    const photos = await imagePicker.pickPhotos();
    if (photos.length > 1) return importSeveralPhotos(photos);
    if (!photos[0]) return;
    setProgressMessage(t('capture.checking'));
    showOutcome(await createCapture(runtime, photos[0]));
  }

  return {
    progressMessage,
    prompt,
    capturePhoto(takePhoto, translation) {
      void runExclusively(async () => {
        haptics.playFeedback('light');
        setProgressMessage(t('capture.checking'));
        showOutcome(await createCapture(runtime, await takePhoto(), translation));
      }, t('capture.photoFailed'));
    },
    importFromLibrary() {
      void runExclusively(importPickedPhotos, t('capture.importFailed', { count: 1 }));
    },
    closePrompt(decision) {
      setPrompt(null);
      if (prompt && decision === 'upload') {
        navigation.navigate('Result', { captureId: prompt.captureId });
      }
    },
  };
}
