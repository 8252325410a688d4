import type { CaptureKind } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import type { FieldId } from '@/domain/fields/descriptors';
import { setDraftText } from '@/domain/fields/editing';

import type { ApiStubState } from '../api-stub/apiStub';
import { getCannedExtraction } from '../api-stub/cannedExtractions';

/** Returns the canned card of `kind` with `overrides` laid over it, for tests of the field rules. */
export function createCard(kind: CaptureKind, overrides: ApiStubState['overrides'] = {}) {
  const extraction = getCannedExtraction(kind);
  const fields = { ...extraction.fields, ...overrides.fields };
  const userInput: Partial<Capture> = { edits: {}, confirmedFields: [] };
  return { ...extraction, ...overrides, fields, ...userInput } as Capture;
}

/** Returns `card` after the user has typed or picked `text` in `fieldId`. */
export function editCard(card: Capture, fieldId: FieldId, text: string) {
  return { ...card, ...setDraftText(card, { fieldId }, text) };
}
