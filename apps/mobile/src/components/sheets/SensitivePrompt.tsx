import { type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/state/RuntimeContext';
import { blockCapture } from '@/workflows/capture/blockCapture';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { allowUpload } from '@/workflows/capture/resumeCapture';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { BlockedSheet, ConsentSheet } from './SensitiveSheets';

export type SensitiveDecision = 'retake' | 'discard' | 'upload';

type SensitivePromptProps = {
  captureId: string;
  isBlocked: boolean;
  onDecided: (decision: SensitiveDecision) => void;
};

/** Asks about a capture that the on-device check stopped, and carries out the answer. */
export function SensitivePrompt({
  captureId,
  isBlocked,
  onDecided,
}: SensitivePromptProps): ReactNode {
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();

  useEffect(() => runtime.services.haptics.playFeedback('warning'), [runtime]);

  function discardCapture(): void {
    onDecided('discard');
    deleteCapture(runtime, captureId).catch(handleSaveError);
  }

  function confirmUpload(): void {
    allowUpload(runtime, captureId).catch(handleSaveError);
    onDecided('upload');
  }

  function cancelUpload(): void {
    onDecided('retake');
    blockCapture(runtime, captureId, 'unsure').catch(handleSaveError);
  }

  return isBlocked ? (
    <BlockedSheet onRetake={() => onDecided('retake')} onDiscard={discardCapture} />
  ) : (
    <ConsentSheet onUpload={confirmUpload} onCancel={cancelUpload} />
  );
}
