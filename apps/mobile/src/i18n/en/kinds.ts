import type { CaptureKind } from '@/api/generated';
import type { FieldId } from '@/domain/fields/descriptors';

export type KindText = {
  name: string;
  chatSuggestions: string[];
  /** Replaces the labels of the fields that this kind calls something else. */
  fieldLabels?: Partial<Record<FieldId, string>>;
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
    fieldLabels: { merchant: 'Payee', total: 'Amount due', date: 'Bill date' },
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
    fieldLabels: {
      origin: 'Origin',
      destination: 'Destination',
      start: 'Departure',
      timeZone: 'Departure time zone',
      end: 'Arrival',
    },
    chatSuggestions: ["What's my seat?", 'Which gate?', 'When does it leave?'],
  },
  booking: {
    name: 'Booking',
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
