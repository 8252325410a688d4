import { isUnusedJourneyField } from '../fields/booking';
import type { FieldId } from '../fields/descriptors';
import type { CardSource } from '../fields/storedDrafts';
import { getKindDefinition } from './kindDefinitions';

/** Where a card shows its fields. No field is in two sections. */
type CardLayout = {
  headingFieldId: FieldId | null;
  panelFieldIds: readonly FieldId[];
  primaryFieldIds: FieldId[];
  secondaryFieldIds: FieldId[];
};

export function getCardLayout(source: CardSource): CardLayout {
  const { fieldIds, panelFieldIds = [], secondaryFieldIds = [] } = getKindDefinition(source.kind);
  const [titleFieldId, ...detailFieldIds] = fieldIds;
  const hasRow = (id: FieldId): boolean =>
    !panelFieldIds.includes(id) && !isUnusedJourneyField(source, id);
  return {
    headingFieldId: secondaryFieldIds.includes(titleFieldId) ? null : titleFieldId,
    panelFieldIds,
    primaryFieldIds: detailFieldIds.filter((id) => hasRow(id) && !secondaryFieldIds.includes(id)),
    secondaryFieldIds: secondaryFieldIds.filter(hasRow),
  };
}

export function listShownFieldIds(source: CardSource): FieldId[] {
  const { headingFieldId, panelFieldIds, primaryFieldIds, secondaryFieldIds } =
    getCardLayout(source);
  return [headingFieldId ?? [], panelFieldIds, primaryFieldIds, secondaryFieldIds].flat();
}
