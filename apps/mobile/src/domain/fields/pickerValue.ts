import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import type { LocalDateTime } from '@/api/generated';
import { DEFAULT_EVENT_DURATION_MS } from '../calendarEvent';
import type { Capture, CaptureChanges } from '../capture';
import { addWallClockDuration, toLocalDateTime } from '../localTime';
import { getFieldDescriptor } from './descriptors';
import { type CardSource, getDraftText, hasTimeOfDay } from './drafts';
import { setDraftText } from './editing';
import type { FieldPath } from './fieldPath';

/** Returns the end that a card without one shows. The card must have a start. */
export function getAssumedEnd(source: CardSource): LocalDateTime {
  return addWallClockDuration(
    getDraftText(source, { fieldId: 'start' }),
    DEFAULT_EVENT_DURATION_MS,
  );
}

/** A date picker cannot be empty, so for an empty field it proposes a value. */
export function getPickerValue(source: CardSource, path: FieldPath, now: Date): LocalDateTime {
  const draft = getDraftText(source, path);
  if (draft) return getFieldDescriptor(path.fieldId).type === 'date' ? `${draft}T12:00:00` : draft;
  if (path.fieldId === 'end' && getDraftText(source, { fieldId: 'start' })) {
    return getAssumedEnd(source);
  }
  return toLocalDateTime(hasTimeOfDay(source, path.fieldId) ? addHours(startOfHour(now), 1) : now);
}

/** Stores the proposed start or reminder time, unless the user has picked or cleared one. */
export function acceptProposedTime(capture: Capture, path: FieldPath, now: Date): CaptureChanges {
  const isUntouched = !(path.fieldId in capture.edits) && getDraftText(capture, path) === '';
  if (!isUntouched || (path.fieldId !== 'start' && path.fieldId !== 'dueAt')) return {};
  return setDraftText(capture, path, getPickerValue(capture, path, now));
}
