import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CaptureKind } from '@/api/generated';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import { isQueued } from '@/domain/captureState';
import { useRuntime } from '@/state/RuntimeContext';
import { enterDetailsByHand } from '@/workflows/capture/changeKind';
import { useCard } from '../card/CardContext';
import { KindSheet } from '../KindSheet';
import { ExtractingResult } from './ExtractingResult';
import { FailedResult } from './FailedResult';
import { FlaggedResult } from './FlaggedResult';
import { SavedResult } from './SavedResult';
import { CancelledResult, WaitingForQuota } from './WaitingResult';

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
    case 'unreachable':
    case 'busy':
      return <SavedResult capture={capture} reason={reason} onFillIn={onEnterDetails} />;
    case 'quota':
      return <WaitingForQuota capture={capture} />;
    case 'cancelled':
      return <CancelledResult capture={capture} onEnterDetails={onEnterDetails} />;
  }
}

type PendingResultProps = {
  /** Called when the user starts a card of `kind` for a photo that still waits to be read. */
  onFillIn: (kind: CaptureKind) => void;
};

/** The Result screen of a capture that has no card yet. */
export function PendingResult({ onFillIn }: PendingResultProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const capture = useCard((storedCapture) => storedCapture);
  // Held here, so that the sheet stays open while an automatic retry changes the view under it.
  const [isPickingKind, setIsPickingKind] = useState(false);
  if (!capture) return null;

  const { id: captureId } = capture;
  const isGuided = isQueued(capture.state) && capture.textLines.length > 0;

  function startCard(kind: CaptureKind): void {
    enterDetailsByHand(runtime, captureId, kind).then(
      (hasStarted) => hasStarted && isGuided && onFillIn(kind),
      handleSaveError,
    );
  }

  const messageKey = isGuided ? 'pending.saved.pickMessage' : 'pending.saved.typeMessage';
  return (
    <>
      <StateView capture={capture} onEnterDetails={() => setIsPickingKind(true)} />
      {isPickingKind && (
        <KindSheet
          message={t(isQueued(capture.state) ? messageKey : 'result.kind.byHand')}
          selectedKind={null}
          onSelect={startCard}
          onClose={() => setIsPickingKind(false)}
        />
      )}
    </>
  );
}
