import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/toast/toastStore';
import type { Translation } from '@/domain/capture';
import type { SourcePhoto } from '@/services/imaging';
import { useRuntime } from '@/state/RuntimeContext';
import { createCapture, importPhotos } from '@/workflows/capture/createCapture';
import { type Prompt, useOutcomePresenter } from './useOutcomePresenter';

export type CaptureFlow = {
  /** Describes the running step, or is null while none runs. */
  progressMessage: string | null;
  prompt: Prompt | null;
  capturePhoto: (takePhoto: () => Promise<SourcePhoto>, translation?: Translation) => void;
  importFromLibrary: () => void;
};

/** Takes photos through the capture pipeline, one shot or one import at a time. */
export function useCaptureFlow(): CaptureFlow {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { haptics, imagePicker } = runtime.services;
  const { prompt, presentOutcome, presentImport } = useOutcomePresenter();
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  // A second press can arrive before the render that disables the controls.
  const isRunningRef = useRef(false);

  async function runExclusively(task: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    hideToast();
    try {
      await task();
    } catch (error) {
      runtime.reportError(error);
      haptics.playFeedback('warning');
      showToast({ type: 'error', message: failureMessage });
    } finally {
      isRunningRef.current = false;
      setProgressMessage(null);
    }
  }

  async function importSeveralPhotos(photos: SourcePhoto[]): Promise<void> {
    const outcomes = await importPhotos(runtime, photos, ({ step, index, total }) =>
      setProgressMessage(t(`capture.importSteps.${step}`, { position: index + 1, total })),
    );
    await presentImport(outcomes, photos.length - outcomes.length);
  }

  async function importPickedPhotos(): Promise<void> {
    const photos = await imagePicker.pickPhotos();
    if (photos.length > 1) return importSeveralPhotos(photos);
    if (!photos[0]) return;
    setProgressMessage(t('capture.checking'));
    await presentOutcome(await createCapture(runtime, photos[0]));
  }

  return {
    progressMessage: prompt ? null : progressMessage,
    prompt,
    capturePhoto(takePhoto, translation) {
      void runExclusively(async () => {
        haptics.playFeedback('light');
        setProgressMessage(t('capture.checking'));
        await presentOutcome(await createCapture(runtime, await takePhoto(), translation));
      }, t('capture.photoFailed'));
    },
    importFromLibrary() {
      void runExclusively(importPickedPhotos, t('capture.importSummary.failed', { count: 1 }));
    },
  };
}
