import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type SensitiveDecision, SensitivePrompt } from '@/components/sheets/SensitivePrompt';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { ExtractingResult } from './ExtractingResult';
import { FailedResult } from './FailedResult';
import { PendingLayout } from './PendingLayout';
import { WaitingForConnection, WaitingForQuota } from './WaitingResult';

/** The Result screen of a capture that has no card yet. */
export function PendingResult({ captureId }: { captureId: string }): ReactNode {
  const navigation = useStackNavigation();
  const capture = useCapture(captureId, (storedCapture) => storedCapture);
  const isSent = useStore(
    useRuntime().activeUpload,
    (upload) => upload?.captureId === captureId && upload.isSent,
  );
  if (!capture) return null;

  function handleDecision(decision: SensitiveDecision): void {
    if (decision === 'retake') navigation.popTo('Tabs', { screen: 'Capture' });
  }

  const isBlocked = capture.status === 'blockedSensitive';
  if (isBlocked || capture.pendingReason === 'consent') {
    return (
      <PendingLayout capture={capture}>
        <SensitivePrompt captureId={captureId} isBlocked={isBlocked} onDecided={handleDecision} />
      </PendingLayout>
    );
  }
  if (capture.status === 'failed') return <FailedResult capture={capture} />;
  if (capture.pendingReason === 'connection' && !isSent) {
    return <WaitingForConnection capture={capture} />;
  }
  if (capture.pendingReason === 'quota') return <WaitingForQuota capture={capture} />;
  return <ExtractingResult capture={capture} isSent={isSent} />;
}
