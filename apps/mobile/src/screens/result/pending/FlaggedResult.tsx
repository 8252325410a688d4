import type { ReactNode } from 'react';

import { type SensitiveDecision, SensitivePrompt } from '@/components/sheets/SensitivePrompt';
import type { Capture } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import { PendingLayout } from './PendingLayout';

export function FlaggedResult({ capture }: { capture: Capture }): ReactNode {
  const navigation = useStackNavigation();

  function handleClose(decision: SensitiveDecision): void {
    if (decision === 'retake') navigation.popTo('Tabs', { screen: 'Capture' });
    if (decision === 'refuse' || decision === 'dismiss') navigation.goBack();
  }

  return (
    <PendingLayout capture={capture}>
      <SensitivePrompt captureId={capture.id} onClose={handleClose} />
    </PendingLayout>
  );
}
