import { type ReactNode, useEffect, useState } from 'react';

import type { CaptureKind } from '@/api/generated';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { hideToast } from '@/components/toast/toastStore';
import type { StackScreenProps } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { CardProvider } from './card/CardContext';
import { ResultCard } from './card/ResultCard';
import { GuidedPicker } from './linePicker/GuidedPicker';
import { PendingResult } from './pending/PendingResult';

function ResultContent({ hasCard }: { hasCard: boolean }): ReactNode {
  const [filledInKind, setFilledInKind] = useState<CaptureKind | null>(null);
  if (!hasCard) return <PendingResult onFillIn={setFilledInKind} />;
  return (
    <>
      <ResultCard />
      {filledInKind && <GuidedPicker kind={filledInKind} />}
    </>
  );
}

export function ResultScreen({ route }: StackScreenProps<'Result'>): ReactNode {
  const { captureId } = route.params;
  const status = useCapture(captureId, (capture) => capture.state.status);

  // The toast of another card's action would seem to be about this card.
  useEffect(hideToast, [captureId]);

  if (!status) return <MissingEntryScreen isDeleted={status === null} />;
  return (
    <CardProvider key={captureId} captureId={captureId}>
      <ResultContent hasCard={status === 'ready'} />
    </CardProvider>
  );
}
