import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast } from '@/components/toast/toastStore';
import { useHapticToast } from '@/components/toast/useHapticToast';
import type { CaptureMode } from '@/domain/batch';
import type { Translation } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import type { SourcePhoto } from '@/services/imaging';
import { useRuntime } from '@/state/RuntimeContext';
import { addPhotosToBatch, addPhotoToBatch } from '@/workflows/batch/openBatch';
import { createCapture } from '@/workflows/capture/createCapture';
import { hasQuotaForNewPhoto } from '@/workflows/quota';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { type Prompt, useOutcomePresenter } from './useOutcomePresenter';

export type CaptureFlow = {
  /** Describes the running step, or is null while none runs. */
  progressMessage: string | null;
  prompt: Prompt | null;
  capturePhoto: (takePhoto: () => Promise<SourcePhoto>, translation?: Translation) => void;
  /** Keeps the camera open. If the quota is used up, it takes no photo and opens Upgrade. */
  captureBatchPhoto: (takePhoto: () => Promise<SourcePhoto>) => void;
  importFromLibrary: (mode: CaptureMode) => void;
};

/** Takes photos through the capture pipeline, one shot or one import at a time. */
export function useCaptureFlow(): CaptureFlow {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const openUpgrade = useOpenUpgrade();
  const showHapticToast = useHapticToast();
  const { haptics, imagePicker } = runtime.services;
  const { prompt, presentOutcome } = useOutcomePresenter();
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  // A second press can arrive before the render that disables the controls.
  const isRunningRef = useRef(false);

  function showFailure(message: string): void {
    showHapticToast({ type: 'error', message });
  }

  async function runExclusively(task: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    hideToast();
    try {
      await task();
    } catch (error) {
      runtime.reportError(error);
      showFailure(failureMessage);
    } finally {
      isRunningRef.current = false;
      setProgressMessage(null);
    }
  }

  async function importIntoBatch(photos: SourcePhoto[]): Promise<void> {
    const total = photos.length;
    const { failedCount } = await addPhotosToBatch(runtime, photos, (index) =>
      setProgressMessage(t('capture.importing', { position: index + 1, total })),
    );
    if (total > 1 && failedCount < total && navigation.isFocused()) {
      navigation.navigate('BatchReview');
    }
    if (failedCount > 0) showFailure(t('capture.importFailed', { count: failedCount }));
  }

  async function importPickedPhotos(mode: CaptureMode): Promise<void> {
    const photos = await imagePicker.pickPhotos();
    if (!photos[0]) return;
    if (photos.length > 1 || mode === 'batch') return importIntoBatch(photos);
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
    captureBatchPhoto(takePhoto) {
      void runExclusively(async () => {
        if (!(await hasQuotaForNewPhoto(runtime))) return openUpgrade();
        haptics.playFeedback('light');
        setProgressMessage(t('batch.hints.saving'));
        await addPhotoToBatch(runtime, await takePhoto());
      }, t('capture.photoFailed'));
    },
    importFromLibrary(mode) {
      void runExclusively(() => importPickedPhotos(mode), t('capture.importFailed', { count: 1 }));
    },
  };
}
