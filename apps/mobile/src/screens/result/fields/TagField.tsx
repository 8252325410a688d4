import type { ReactNode } from 'react';

import { TagRow } from '@/components/TagRow';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useRuntime } from '@/state/RuntimeContext';
import { tagCaptures } from '@/workflows/capture/tagCaptures';
import { useCardActions } from '../actions/useCardActions';
import { useCaptureId, useCard, useCardTone } from '../card/CardContext';
import { FieldCard } from './FieldCard';

/** "Met at" on a card that adds a contact, and the tag on one that logs an expense. */
export function TagField(): ReactNode {
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const tag = useCard((capture) => capture.tag);
  const tone = useCardTone();
  const handleSaveError = useSaveErrorHandler();
  const action = useCardActions().find((type) => type === 'addContact' || type === 'logExpense');
  if (!action) return null;

  return (
    <FieldCard>
      <TagRow
        purpose={action === 'addContact' ? 'contact' : 'expense'}
        value={tag}
        iconColor={tone}
        onChange={(newTag) => void tagCaptures(runtime, [captureId], newTag).catch(handleSaveError)}
      />
    </FieldCard>
  );
}
