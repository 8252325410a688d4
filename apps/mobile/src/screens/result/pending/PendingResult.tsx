import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { enterDetailsByHand } from '@/workflows/capture/changeKind';
import { KindSheet } from '../KindSheet';
import { ExtractingResult } from './ExtractingResult';
import { FailedResult } from './FailedResult';
import { FlaggedResult } from './FlaggedResult';
import {
  CancelledResult,
  WaitingForConnection,
  WaitingForQuota,
  WaitingForServer,
} from './WaitingResult';

type StateViewProps = { capture: Capture; onEnterDetails: () => void };

function StateView({ capture, onEnterDetails }: StateViewProps): ReactNode {
  const { id, state } = capture;
  const isSent = useStore(
    useRuntime().activeUpload,
    (upload) => upload?.captureId === id && upload.isSent,
  );

  if (state.status === 'undecided' || state.status === 'blockedSensitive') {
    return <FlaggedResult capture={capture} />;
  }
  if (state.status === 'failed') {
    return (
      <FailedResult
        capture={capture}
        reason={state.failureReason}
        onEnterDetails={onEnterDetails}
      />
    );
  }

  // An automatic retry keeps the waiting view until its photo is sent, so that it does not flicker.
  const reason = 'pendingReason' in state && !isSent ? state.pendingReason : 'queued';
  switch (reason) {
    case 'queued':
      return <ExtractingResult capture={capture} isSent={isSent} />;
    case 'connection':
      return <WaitingForConnection capture={capture} />;
    case 'unreachable':
    case 'busy':
      return <WaitingForServer capture={capture} reason={reason} onEnterDetails={onEnterDetails} />;
    case 'quota':
      return <WaitingForQuota capture={capture} />;
    case 'cancelled':
      return <CancelledResult capture={capture} onEnterDetails={onEnterDetails} />;
  }
}

/** The Result screen of a capture that has no card yet. */
export function PendingResult({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const capture = useCapture(captureId, (storedCapture) => storedCapture);
  // Held here, so that the sheet stays open while an automatic retry changes the view under it.
  const [isPickingKind, setIsPickingKind] = useState(false);
  if (!capture) return null;

  return (
    <>
      <StateView capture={capture} onEnterDetails={() => setIsPickingKind(true)} />
      {isPickingKind && (
        <KindSheet
          message={t('result.kind.byHand')}
          selectedKind={null}
          onSelect={(kind) =>
            void enterDetailsByHand(runtime, captureId, kind).catch(handleSaveError)
          }
          onClose={() => setIsPickingKind(false)}
        />
      )}
    </>
  );
}
