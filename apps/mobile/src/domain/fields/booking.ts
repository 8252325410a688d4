/** What depends on whether a booking is a stay, a journey or an event. */
import type { BookingType, ExpenseCategory } from '@/api/generated';
import { zBookingType } from '@/api/generated/zod.gen';
import { hasField } from '../kinds/kindDefinitions';
import type { FieldId } from './descriptors';
import { type CardSource, getExtractedText, getStoredDraft, getStoredText } from './storedDrafts';

const JOURNEY_FIELD_IDS: FieldId[] = ['destinationName', 'destinationTimeZone'];

const CATEGORY_BY_BOOKING_TYPE: Record<BookingType, ExpenseCategory> = {
  stay: 'lodging',
  journey: 'travel',
  event: 'other',
};

/** Returns null for a card that is not a booking. */
export function getBookingType(source: CardSource): BookingType | null {
  if (!hasField(source.kind, 'bookingType')) return null;
  return zBookingType.safeParse(getStoredText(source, 'bookingType')).data ?? 'event';
}

/** Whether a stay or an event has no value for `fieldId`, which only a journey needs. */
export function isUnusedJourneyField(source: CardSource, fieldId: FieldId): boolean {
  if (!JOURNEY_FIELD_IDS.includes(fieldId)) return false;
  const type = getBookingType(source);
  return (type === 'stay' || type === 'event') && getStoredDraft(source, fieldId) === undefined;
}

/** Follows an edited booking type. */
export function deriveCategory(source: CardSource): string {
  const type = getBookingType(source);
  return type && type !== getExtractedText(source, 'bookingType')
    ? CATEGORY_BY_BOOKING_TYPE[type]
    : getExtractedText(source, 'category');
}
