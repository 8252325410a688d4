import { type ReactNode, useState } from 'react';

import type { CaptureKind } from '@/api/generated';
import { hasAcceptedReply } from '@/domain/capture';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { setDraftText } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getKindDefinition, getTitleFieldId } from '@/domain/kinds/kindDefinitions';
import { useServices } from '@/services/ServicesContext';
import { useCard, useCardEditor } from '../card/CardContext';
import { LinePicker } from './LinePicker';
import { usePickablePhotos } from './usePickablePhotos';

function listGuidedPaths(kind: CaptureKind, createKey: () => string): FieldPath[] {
  const { guidedFieldIds = [getTitleFieldId(kind)] } = getKindDefinition(kind);
  return guidedFieldIds.map((fieldId) =>
    'columns' in getFieldDescriptor(fieldId)
      ? { fieldId, cell: { entryKey: createKey(), column: 'value' } }
      : { fieldId },
  );
}

/** Asks for the main values of an empty card one after another, until its photo has been read. */
export function GuidedPicker({ kind }: { kind: CaptureKind }): ReactNode {
  const { createUuid } = useServices();
  const { saveChanges } = useCardEditor();
  const photos = usePickablePhotos();
  const isRead = useCard(hasAcceptedReply);
  const [[path, ...nextPaths], setPaths] = useState(() => listGuidedPaths(kind, createUuid));
  if (!path || isRead) return null;

  return (
    <LinePicker
      path={path}
      photos={photos}
      onPick={(text) => {
        saveChanges((capture) => setDraftText(capture, path, text));
        setPaths(nextPaths);
      }}
      onSkip={() => setPaths(nextPaths)}
      onClose={() => setPaths([])}
    />
  );
}
