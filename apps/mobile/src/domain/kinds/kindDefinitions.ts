/** Everything that the app decides by a capture's kind. A kind's strings are in i18n/en/kinds.ts. */
import type { CaptureKind } from '@/api/generated';
import { type FieldDescriptor, type FieldId, getFieldDescriptor } from '../fields/descriptors';
import type { ReminderPreset } from '../reminders/presets';
import type { KindFieldId, UnlistedApiFields } from './schemaCheck';

/** The component at the top of the card. */
export type PanelName = 'photo' | 'schedule' | 'amount' | 'day' | 'bill' | 'booking' | 'ticket';

export type ReminderRule = {
  /** The date that the reminder is about. Of `events`, it is the next one's start. */
  fieldId: 'start' | 'dueDate' | 'events';
  /** In order of preference: the default is the first that lies in the future. */
  presets: readonly ReminderPreset[];
};

type KindDefinition<Id extends FieldId = FieldId> = {
  /** In display order. The first field is the card's title. */
  fieldIds: readonly [Id, ...Id[]];
  /** Names the card while its first field is empty. */
  fallbackTitleFieldId?: Id;
  /** Gives the title a Copy button. */
  isTitleCopyable?: true;
  panel: PanelName;
  /** The fields that are shown and edited in the panel instead of in rows. */
  panelFieldIds?: readonly Id[];
  /** The fields whose rows follow the reminder. A title that is listed here is not a heading. */
  secondaryFieldIds?: readonly Id[];
  /** Without it, the card's reminder is undated until the user picks a time. */
  reminder?: ReminderRule;
  /** Whether the list items of the card's body can become reminders. */
  offersTodos?: boolean;
  /** The card takes later pages. The first of them is offered as this. */
  addsPages?: 'back' | 'page';
  /** The typed fields that "Fill in now" picks from the photo. The default is the title. */
  guidedFieldIds?: readonly Id[];
  /** The card is used immediately, so History never lists it under "To do". */
  isNeverToDo?: true;
  /** A card in a foreign language translates itself when it opens. */
  isTranslatedAutomatically?: true;
  /** A sentence can run from the title into the body, so the printed blocks are translated. */
  isTranslatedAsPrinted?: true;
  /** The names of an icon and a tone of the theme, which `getKindAppearance` type-checks. */
  appearance: { icon: string; tone: string };
};

const EVENT_FIELD_IDS = [
  'title',
  'start',
  'end',
  'allDay',
  'location',
  'notes',
  'timeZone',
] as const;
const DOCUMENT_FIELD_IDS = ['title', 'body'] as const;

const EVENT_REMINDER = {
  fieldId: 'start',
  presets: ['hourBefore', 'quarterHourBefore', 'dayBefore', 'atStart'],
} as const;

const DEFINITIONS = {
  businessCard: {
    fieldIds: ['name', 'company', 'jobTitle', 'phones', 'emails', 'website', 'address'],
    fallbackTitleFieldId: 'company',
    addsPages: 'back',
    guidedFieldIds: ['name', 'company', 'phones', 'emails'],
    panel: 'photo',
    appearance: { icon: 'userSquare', tone: 'violet' },
  },
  receipt: {
    fieldIds: ['merchant', 'total', 'currency', 'date', 'tax', 'category', 'items'],
    addsPages: 'page',
    guidedFieldIds: ['merchant', 'total'],
    panel: 'amount',
    appearance: { icon: 'journalPage', tone: 'green' },
  },
  bill: {
    fieldIds: [
      'merchant',
      'total',
      'currency',
      'dueDate',
      'paymentReference',
      'account',
      'date',
      'tax',
      'category',
    ],
    isTitleCopyable: true,
    addsPages: 'page',
    guidedFieldIds: ['merchant', 'total'],
    panel: 'bill',
    panelFieldIds: ['total', 'currency', 'dueDate'],
    secondaryFieldIds: ['date', 'tax', 'category'],
    reminder: {
      fieldId: 'dueDate',
      presets: ['threeDaysBefore', 'tonight', 'onTheDay', 'nextHour'],
    },
    appearance: { icon: 'page', tone: 'green' },
  },
  poster: {
    fieldIds: EVENT_FIELD_IDS,
    guidedFieldIds: ['title', 'location'],
    panel: 'day',
    reminder: EVENT_REMINDER,
    appearance: { icon: 'calendar', tone: 'pink' },
  },
  schedule: {
    fieldIds: ['title', 'events', 'timeZone'],
    panel: 'schedule',
    reminder: { ...EVENT_REMINDER, fieldId: 'events' },
    appearance: { icon: 'taskList', tone: 'pink' },
  },
  chatScreenshot: {
    fieldIds: EVENT_FIELD_IDS,
    panel: 'day',
    reminder: EVENT_REMINDER,
    appearance: { icon: 'chatLines', tone: 'pink' },
  },
  boardingPass: {
    fieldIds: [
      'title',
      'flightNumber',
      'origin',
      'originCity',
      'destination',
      'destinationCity',
      'boardingTime',
      'start',
      'timeZone',
      'end',
      'destinationTimeZone',
      'seat',
      'gate',
      'passenger',
      'bookingReference',
      'allDay',
      'location',
      'notes',
    ],
    guidedFieldIds: ['flightNumber'],
    panel: 'ticket',
    panelFieldIds: [
      'flightNumber',
      'origin',
      'originCity',
      'destination',
      'destinationCity',
      'start',
      'end',
      'boardingTime',
      'gate',
      'seat',
    ],
    secondaryFieldIds: ['title', 'timeZone', 'destinationTimeZone', 'allDay', 'notes'],
    reminder: {
      fieldId: 'start',
      presets: ['threeHoursBefore', 'hourBefore', 'dayBefore', 'atStart'],
    },
    appearance: { icon: 'airplane', tone: 'teal' },
  },
  booking: {
    fieldIds: [
      'title',
      'start',
      'end',
      'bookingReference',
      'location',
      'destinationName',
      'seatOrRoom',
      'total',
      'currency',
      'notes',
      'bookingType',
      'category',
      'allDay',
      'timeZone',
      'destinationTimeZone',
    ],
    addsPages: 'page',
    guidedFieldIds: ['title', 'bookingReference'],
    panel: 'booking',
    panelFieldIds: ['start', 'end'],
    secondaryFieldIds: [
      'notes',
      'bookingType',
      'category',
      'allDay',
      'timeZone',
      'destinationTimeZone',
    ],
    reminder: EVENT_REMINDER,
    appearance: { icon: 'suitcase', tone: 'amber' },
  },
  menu: {
    fieldIds: ['title', 'dishes', 'currency'],
    addsPages: 'page',
    panel: 'photo',
    isNeverToDo: true,
    isTranslatedAutomatically: true,
    appearance: { icon: 'cutlery', tone: 'blue' },
  },
  sign: {
    fieldIds: DOCUMENT_FIELD_IDS,
    panel: 'photo',
    isNeverToDo: true,
    isTranslatedAutomatically: true,
    isTranslatedAsPrinted: true,
    appearance: { icon: 'infoCircle', tone: 'blue' },
  },
  medicine: {
    fieldIds: ['name', 'strength', 'instructions', 'warnings', 'expiryDate'],
    panel: 'photo',
    appearance: { icon: 'pharmacyCrossCircle', tone: 'terracotta' },
  },
  document: {
    fieldIds: DOCUMENT_FIELD_IDS,
    addsPages: 'page',
    panel: 'photo',
    offersTodos: true,
    appearance: { icon: 'page', tone: 'amber' },
  },
  whiteboard: {
    fieldIds: DOCUMENT_FIELD_IDS,
    panel: 'photo',
    offersTodos: true,
    appearance: { icon: 'presentation', tone: 'amber' },
  },
  wifi: {
    fieldIds: ['ssid', 'password', 'security', 'isHidden', 'isWpa3', 'isEnterprise'],
    guidedFieldIds: ['ssid', 'password'],
    panel: 'photo',
    isNeverToDo: true,
    appearance: { icon: 'wifi', tone: 'blue' },
  },
  other: {
    fieldIds: ['title', 'price', 'currency', 'body'],
    panel: 'amount',
    isNeverToDo: true,
    appearance: { icon: 'label', tone: 'neutral' },
  },
} as const satisfies { [Kind in CaptureKind]: KindDefinition<KindFieldId<Kind>> };

export const KIND_DEFINITIONS = DEFINITIONS satisfies {
  [Kind in CaptureKind]: UnlistedApiFields<Kind, (typeof DEFINITIONS)[Kind]['fieldIds'][number]>;
};

export function getKindDefinition(kind: CaptureKind): KindDefinition {
  return KIND_DEFINITIONS[kind];
}

/** Returns the fields that the API has for `kind`. `dueAt` exists only on the phone. */
export function getKindDescriptors(kind: CaptureKind): FieldDescriptor[] {
  return getKindDefinition(kind).fieldIds.map(getFieldDescriptor);
}

export function getTitleFieldId(kind: CaptureKind): FieldId {
  return getKindDefinition(kind).fieldIds[0];
}

export function hasField(kind: CaptureKind, fieldId: FieldId): boolean {
  return getKindDefinition(kind).fieldIds.includes(fieldId);
}
