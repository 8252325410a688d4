import { type ReactNode, useEffect } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useCapture } from '../../state/useCapture';
import { CardProvider } from './card/CardContext';
import { ResultCard } from './card/ResultCard';
import { PendingResult } from './pending/PendingResult';

export function ResultScreen({ route, navigation }: StackScreenProps<'Result'>): ReactNode {
  const { captureId } = route.params;
  const status = useCapture(captureId, (capture) => capture.status);

  useEffect(() => {
    const isDeleted = status === null;
    if (isDeleted) navigation.goBack();
  }, [status, navigation]);

  if (!status) return <Screen header={<StackHeader />}>{null}</Screen>;
  if (status !== 'ready') return <PendingResult captureId={captureId} />;
  return (
    <CardProvider key={captureId} captureId={captureId}>
      <ResultCard />
    </CardProvider>
  );
}
