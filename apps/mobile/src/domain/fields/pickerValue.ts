import type { LocalDateTime } from '@/api/generated';
import type { Capture } from '../capture';
import { getKindDefinition, hasField } from '../kinds/kindDefinitions';
import { getDatePart, getNextFullHour, toLocalDateTime } from '../localTime';
import { getFieldDescriptor } from './descriptors';
import { getDraftText, hasTimeOfDay } from './drafts';
import { type EditChanges, setDraftText } from './editing';
import { getAssumedEnd, isEndAssumed } from './eventTimes';
import type { FieldPath } from './fieldPath';
import type { CardSource } from './storedDrafts';

export function isDateField({ fieldId }: FieldPath): boolean {
  return ['date', 'dateTime'].includes(getFieldDescriptor(fieldId).type);
}

/** Returns null for an empty field, which shows no picker: a picker cannot be empty. */
export function getPickerValue(source: CardSource, path: FieldPath): LocalDateTime | null {
  if (path.fieldId === 'end' && isEndAssumed(source)) return getAssumedEnd(source);
  const draft = getDraftText(source, path);
  if (draft === '') return null;
  return getFieldDescriptor(path.fieldId).type === 'date' ? `${draft}T12:00:00` : draft;
}

export function setPickerValue(
  capture: Capture,
  path: FieldPath,
  value: LocalDateTime,
): EditChanges {
  const hasDateOnly = getFieldDescriptor(path.fieldId).type === 'date';
  return setDraftText(capture, path, hasDateOnly ? getDatePart(value) : value);
}

function getInitialPickerValue(
  source: CardSource,
  { fieldId }: FieldPath,
  now: Date,
): LocalDateTime {
  const start = hasField(source.kind, 'start') && getDraftText(source, { fieldId: 'start' });
  return start || toLocalDateTime(hasTimeOfDay(source, fieldId) ? getNextFullHour(now) : now);
}

/** Stores the value at which the picker of an empty field starts, so that it is what actions use. */
export function fillEmptyDate(capture: Capture, path: FieldPath, now: Date): EditChanges {
  const isInPanel = getKindDefinition(capture.kind).panelFieldIds?.includes(path.fieldId);
  // Unlike a row, a panel shows an assumed end as empty.
  if (isInPanel && path.fieldId === 'end' && isEndAssumed(capture)) {
    return setPickerValue(capture, path, getAssumedEnd(capture));
  }
  if (getPickerValue(capture, path) !== null) return {};
  return setPickerValue(capture, path, getInitialPickerValue(capture, path, now));
}
