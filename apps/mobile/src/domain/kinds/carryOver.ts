/** What a card keeps when its fields are replaced by those of another kind. */
import type { CaptureKind } from '@/api/generated';
import { type Capture, type CaptureChanges, wasReadFromCode } from '../capture';
import type { FieldEdits, FieldId } from '../fields/descriptors';
import { getDraftText, listFieldPaths } from '../fields/drafts';
import { type FieldPath, getValueKey } from '../fields/fieldPath';
import { getStoredDraft } from '../fields/storedDrafts';
import { getKindDefinition, getKindDescriptors, hasField } from './kindDefinitions';

/** The fields of a group hold the same fact, under the names that different kinds give it. */
const EQUIVALENT_FIELD_GROUPS: FieldId[][] = [
  ['title', 'name', 'merchant'],
  ['total', 'price'],
  ['seat', 'seatOrRoom'],
];

/** A code's values are exact, and the server cannot read them again: it reads only print. */
function listConfirmedPaths(capture: Capture): FieldPath[] {
  return listFieldPaths(capture).filter(
    (path) => wasReadFromCode(capture) || capture.confirmedFields.includes(getValueKey(path)),
  );
}

/** Copies the shown values of `fieldIds` into the edits, which no reply replaces. */
function pinValues(capture: Capture, fieldIds: readonly FieldId[]): FieldEdits {
  const edits = { ...capture.edits };
  for (const fieldId of fieldIds) {
    const storedDraft = getStoredDraft(capture, fieldId);
    const draft =
      typeof storedDraft === 'string' ? getDraftText(capture, { fieldId }) : storedDraft;
    if (draft !== undefined) edits[fieldId] = draft;
  }
  return edits;
}

/** Returns the edits and confirmations with which `capture` continues as `newKind`. */
export function carryOverValues(
  capture: Capture,
  newKind: CaptureKind,
): Pick<Capture, 'edits' | 'confirmedFields'> {
  const confirmedPaths = listConfirmedPaths(capture);
  // Another kind's text can contain the Wi-Fi password, and chat needs its value to remove it.
  const edits = pinValues(capture, ['password', ...confirmedPaths.map(({ fieldId }) => fieldId)]);
  const confirmedKeys = new Set([...capture.confirmedFields, ...confirmedPaths.map(getValueKey)]);

  for (const group of EQUIVALENT_FIELD_GROUPS) {
    const newFieldId = group.find((fieldId) => hasField(newKind, fieldId));
    if (!newFieldId) continue;
    // If the old kind has no field of the group, an edit may be left from an earlier kind.
    const oldFieldId =
      group.find((fieldId) => hasField(capture.kind, fieldId)) ??
      [newFieldId, ...group].find((fieldId) => edits[fieldId]);
    if (!oldFieldId || !edits[oldFieldId]) continue;
    edits[newFieldId] = edits[oldFieldId];
    if (confirmedKeys.has(oldFieldId)) confirmedKeys.add(newFieldId);
  }

  // The reply fills the fields that have no edit, and the user has not seen those values.
  const unseenApiNames = getKindDescriptors(newKind)
    .filter(({ id }) => edits[id] === undefined)
    .map(({ apiName }) => apiName);
  const confirmedFields = [...confirmedKeys].filter(
    (valueKey) =>
      !unseenApiNames.some((name) => valueKey === name || valueKey.startsWith(`${name}.`)),
  );
  return { edits, confirmedFields };
}

/**
 * Changes the kind without a new extraction. All values become edits, because a name in `fields`
 * means different things in different kinds, while a field id does not.
 */
export function changeKindLocally(capture: Capture, kind: CaptureKind): CaptureChanges {
  const { firstPageReading } = capture;
  const edits = pinValues(capture, getKindDefinition(capture.kind).fieldIds);
  return {
    ...carryOverValues({ ...capture, edits }, kind),
    kind,
    fields: null,
    alternatives: {},
    alternativeKinds: [],
    suggestedActions: [],
    firstPageReading: firstPageReading && { ...firstPageReading, fields: null, alternatives: {} },
  };
}
