import { type ReactNode, useEffect } from 'react';

import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { hideToast } from '@/components/toast/toastStore';
import type { StackScreenProps } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { CardProvider } from './card/CardContext';
import { ResultCard } from './card/ResultCard';
import { PendingResult } from './pending/PendingResult';

export function ResultScreen({ route }: StackScreenProps<'Result'>): ReactNode {
  const { captureId } = route.params;
  const status = useCapture(captureId, (capture) => capture.state.status);

  // The toast of another card's action would seem to be about this card.
  useEffect(hideToast, [captureId]);

  if (!status) return <MissingEntryScreen isDeleted={status === null} />;
  if (status !== 'ready') return <PendingResult captureId={captureId} />;
  return (
    <CardProvider key={captureId} captureId={captureId}>
      <ResultCard />
    </CardProvider>
  );
}
