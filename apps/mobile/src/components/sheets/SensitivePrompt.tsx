import { type ReactNode, useEffect } from 'react';

import { isFlagged } from '@/domain/captureState';
import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { allowUpload, refuseUpload } from '@/workflows/capture/userDecisions';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { BlockedSheet, ConsentSheet } from './SensitiveSheets';

/** `dismiss` is a tap outside the sheet or the back button, and changes nothing. */
export type SensitiveDecision = 'retake' | 'discard' | 'upload' | 'refuse' | 'dismiss';

type SensitivePromptProps = {
  captureId: string;
  onClose: (decision: SensitiveDecision) => void;
};

/** Asks about a capture that the card and ID check flagged, and carries out the answer. */
export function SensitivePrompt({ captureId, onClose }: SensitivePromptProps): ReactNode {
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const capture = useCapture(captureId, ({ state, imagePath }) => ({ state, imagePath }));

  useEffect(() => runtime.services.haptics.playFeedback('warning'), [runtime]);

  // The capture can expire while its prompt is open.
  useEffect(() => {
    if (capture === null) onClose('discard');
  }, [capture, onClose]);

  function discardCapture(): void {
    onClose('discard');
    deleteCapture(runtime, captureId).catch(handleSaveError);
  }

  function confirmUpload(): void {
    // The next screen would ask again if it opened before the consent is stored.
    allowUpload(runtime, captureId).then(() => onClose('upload'), handleSaveError);
  }

  function cancelUpload(): void {
    onClose('refuse');
    refuseUpload(runtime, captureId).catch(handleSaveError);
  }

  if (!capture || !isFlagged(capture.state)) return null;
  const { status, wasUploaded } = capture.state;
  const sheetProps = { wasUploaded, onDismiss: () => onClose('dismiss') };
  return status === 'blockedSensitive' ? (
    <BlockedSheet {...sheetProps} onRetake={() => onClose('retake')} onDiscard={discardCapture} />
  ) : (
    <ConsentSheet
      {...sheetProps}
      imagePath={capture.imagePath}
      onUpload={confirmUpload}
      onCancel={cancelUpload}
    />
  );
}
