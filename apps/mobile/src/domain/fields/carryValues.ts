import type { CaptureKind } from '@/api/generated';
import type { Capture, CaptureChanges } from '../capture';
import { getKindDescriptors } from '../kinds/kindDefinitions';
import type { FieldDescriptor, FieldDraft, FieldEdits } from './descriptors';
import { getDraftText, getListEntries, isSwitchOn } from './drafts';

function getShownDraft(capture: Capture, descriptor: FieldDescriptor): FieldDraft {
  if ('columns' in descriptor) return getListEntries(capture, descriptor.id);
  if (descriptor.type === 'switch') return isSwitchOn(capture, descriptor.id);
  return getDraftText(capture, { fieldId: descriptor.id });
}

/**
 * Changes the kind without a new extraction. The extracted fields become edits, because a name in
 * `fields` means different things in different kinds, while a field id does not.
 */
export function carryValuesToKind(capture: Capture, kind: CaptureKind): CaptureChanges {
  const edits: FieldEdits = { ...capture.edits };
  for (const descriptor of getKindDescriptors(capture.kind)) {
    const draft = getShownDraft(capture, descriptor);
    if (draft !== '') edits[descriptor.id] = draft;
  }
  return {
    kind,
    edits,
    fields: null,
    alternatives: {},
    alternativeKinds: [],
    suggestedActions: [],
  };
}
