import type { BookingType, CaptureKind } from '@/api/generated';
import type { FieldId } from '@/domain/fields/descriptors';

/** `name` is the noun for sentences such as "Edit …", where `label` is not one. */
type FieldTexts = Partial<Record<FieldId, { label: string; name?: string }>>;

export type KindText = {
  name: string;
  chatSuggestions: string[];
  /** Replaces the labels of the fields that this kind calls something else. */
  fields?: FieldTexts;
  fieldsByBookingType?: Record<BookingType, FieldTexts>;
  /** Shown on every card of the kind. */
  caution?: { title: string; message: string };
  /** Replaces `result.assumedEnd`. */
  assumedEnd?: string;
};

const EVENT_SUGGESTIONS = ['When does it start?', 'Where is it?'];
const TEXT_SUGGESTIONS = ['What does it say?', 'Which dates are mentioned?'];

export const kinds: Record<CaptureKind, KindText> = {
  businessCard: {
    name: 'Business card',
    chatSuggestions: ["What's the phone number?", 'Where do they work?'],
  },
  receipt: {
    name: 'Receipt',
    chatSuggestions: ["What's a 15% tip?", 'Split it between 3', 'What did I buy?'],
  },
  bill: {
    name: 'Bill',
    fields: {
      merchant: { label: 'Payee' },
      total: { label: 'Amount due' },
      date: { label: 'Bill date' },
    },
    chatSuggestions: ['When is it due?', 'How much do I owe?', 'What reference should I use?'],
  },
  poster: {
    name: 'Poster',
    chatSuggestions: EVENT_SUGGESTIONS,
    assumedEnd: 'Not on the poster. Assumed 1 hour.',
  },
  schedule: { name: 'Schedule', chatSuggestions: ["What's on the schedule?", 'Where is it?'] },
  chatScreenshot: { name: 'Chat screenshot', chatSuggestions: EVENT_SUGGESTIONS },
  boardingPass: {
    name: 'Boarding pass',
    fields: {
      start: { label: 'Departure' },
      timeZone: { label: 'Departure time zone' },
      end: { label: 'Arrival' },
      location: { label: 'Leaves from', name: 'Airport' },
    },
    chatSuggestions: ["What's my seat?", 'Which gate?', 'When does it leave?'],
  },
  booking: {
    name: 'Booking',
    fields: { bookingReference: { label: 'Reference' } },
    fieldsByBookingType: {
      stay: {
        start: { label: 'Check-in' },
        end: { label: 'Check-out' },
        location: { label: 'Address' },
        seatOrRoom: { label: 'Room' },
      },
      journey: {
        start: { label: 'Departure' },
        end: { label: 'Arrival' },
        location: { label: 'Leaves from', name: 'Departure station' },
      },
      event: { location: { label: 'Venue' } },
    },
    chatSuggestions: ["What's my booking reference?", ...EVENT_SUGGESTIONS],
  },
  menu: {
    name: 'Menu',
    chatSuggestions: [
      'Which dishes are vegetarian?',
      "What's cheapest?",
      'Anything without dairy?',
    ],
  },
  sign: { name: 'Sign', chatSuggestions: TEXT_SUGGESTIONS },
  medicine: {
    name: 'Medicine',
    chatSuggestions: ['How do I take it?', 'When does it expire?'],
    caution: { title: 'Check against the label.', message: 'A photo can be misread.' },
  },
  document: { name: 'Document', chatSuggestions: TEXT_SUGGESTIONS },
  whiteboard: { name: 'Whiteboard', chatSuggestions: TEXT_SUGGESTIONS },
  wifi: {
    name: 'Wi-Fi',
    chatSuggestions: ["What's the network name?", 'What security does it use?'],
  },
  other: { name: 'Price or label', chatSuggestions: ['How much is it?', 'What does it say?'] },
};
