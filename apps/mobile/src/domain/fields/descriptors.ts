/** The one description of each field, from which cards, validation and notes are built. */
import type { Airport, ScheduleEvent } from '@/api/generated';
import { zBookingType, zExpenseCategory, zWifiSecurity } from '@/api/generated/zod.gen';
import type { DoseSchedule } from '../doses/doseSchedule';
import type { ReminderLead } from '../reminders/presets';

export type TextFormat =
  | 'name'
  | 'sentence'
  | 'paragraph'
  | 'markdown'
  | 'code'
  | 'reference'
  | 'amount'
  | 'phone'
  | 'extension'
  | 'email'
  | 'url'
  | 'ssid'
  | 'password';

export type ColumnName =
  | 'value'
  | 'name'
  | 'description'
  | 'amount'
  | 'price'
  | 'extension'
  | 'label'
  | keyof ScheduleEvent;
export type Column = { name: ColumnName; format: TextFormat };

export type RowAction = 'call' | 'email' | 'website' | 'directions' | 'copy';

type FieldDefinition = {
  /** The key in the API's `fields` object, where it differs from the field id. */
  apiName?: string;
  /** What the button in the field's row does with its value. */
  rowAction?: RowAction;
} & (
  | { type: 'text'; format: TextFormat }
  | { type: 'date' | 'dateTime' | 'switch' | 'currency' | 'timeZone' }
  | { type: 'choice'; options: readonly string[] }
  // A `list` has the single column `value`; the API sends its entries as strings.
  // A `phoneList` is a list whose entries also have an extension and a label, from `phoneDetails`.
  | { type: 'list' | 'phoneList' | 'table'; columns: readonly [Column, ...Column[]] }
  // A column without a format is picked instead of typed.
  | { type: 'eventList'; columns: readonly { name: ColumnName; format: TextFormat | null }[] }
);

const FIELD_DEFINITIONS = {
  account: { type: 'text', rowAction: 'copy', format: 'reference' },
  address: { type: 'text', rowAction: 'directions', format: 'name' },
  allDay: { type: 'switch' },
  boardingTime: { type: 'dateTime' },
  body: { type: 'text', format: 'markdown' },
  bookingReference: { type: 'text', rowAction: 'copy', format: 'code' },
  bookingType: { type: 'choice', options: zBookingType.options },
  category: { type: 'choice', options: zExpenseCategory.options },
  company: { type: 'text', format: 'name' },
  currency: { type: 'currency' },
  date: { type: 'date' },
  destination: { type: 'text', format: 'code' },
  destinationCity: { type: 'text', format: 'name' },
  destinationName: { type: 'text', format: 'name', apiName: 'destination' },
  destinationTimeZone: { type: 'timeZone' },
  dishes: {
    type: 'table',
    apiName: 'items',
    columns: [
      { name: 'name', format: 'sentence' },
      { name: 'description', format: 'sentence' },
      { name: 'price', format: 'amount' },
    ],
  },
  dueAt: { type: 'dateTime' },
  dueDate: { type: 'date' },
  emails: { type: 'list', rowAction: 'email', columns: [{ name: 'value', format: 'email' }] },
  end: { type: 'dateTime' },
  events: {
    type: 'eventList',
    columns: [
      { name: 'title', format: 'sentence' },
      { name: 'start', format: null },
      { name: 'end', format: null },
      { name: 'allDay', format: null },
      { name: 'location', format: 'name' },
    ],
  },
  expiryDate: { type: 'date' },
  flightNumber: { type: 'text', format: 'code' },
  gate: { type: 'text', format: 'code' },
  instructions: { type: 'text', format: 'paragraph' },
  isEnterprise: { type: 'switch' },
  isHidden: { type: 'switch' },
  isWpa3: { type: 'switch' },
  items: {
    type: 'table',
    columns: [
      { name: 'name', format: 'sentence' },
      { name: 'amount', format: 'amount' },
    ],
  },
  jobTitle: { type: 'text', format: 'name', apiName: 'title' },
  location: { type: 'text', rowAction: 'directions', format: 'name' },
  merchant: { type: 'text', format: 'name' },
  name: { type: 'text', format: 'name' },
  notes: { type: 'text', format: 'paragraph' },
  origin: { type: 'text', format: 'code' },
  originCity: { type: 'text', format: 'name' },
  passenger: { type: 'text', format: 'name' },
  password: { type: 'text', rowAction: 'copy', format: 'password' },
  paymentReference: { type: 'text', rowAction: 'copy', format: 'reference' },
  phones: {
    type: 'phoneList',
    rowAction: 'call',
    columns: [
      { name: 'value', format: 'phone' },
      { name: 'extension', format: 'extension' },
    ],
  },
  price: { type: 'text', format: 'amount' },
  seat: { type: 'text', format: 'code' },
  seatOrRoom: { type: 'text', format: 'sentence', apiName: 'seat' },
  security: { type: 'choice', options: zWifiSecurity.options },
  ssid: { type: 'text', format: 'ssid' },
  start: { type: 'dateTime' },
  strength: { type: 'text', format: 'sentence' },
  tax: { type: 'text', format: 'amount' },
  timeZone: { type: 'timeZone' },
  title: { type: 'text', format: 'sentence' },
  total: { type: 'text', format: 'amount' },
  warnings: { type: 'list', columns: [{ name: 'value', format: 'sentence' }] },
  website: { type: 'text', rowAction: 'website', format: 'url' },
} as const satisfies Record<string, FieldDefinition>;

export type FieldDefinitions = typeof FIELD_DEFINITIONS;
export type FieldId = keyof FieldDefinitions;
export type FieldDescriptor = FieldDefinition & { id: FieldId; apiName: string };

/** An extracted entry's `key` is its index in the reply, so it keeps its region when others go. */
export type ListEntry = { key: string; values: Partial<Record<ColumnName, string>> };

/** A field's value as the user sees and types it, before normalization. */
export type FieldDraft = string | boolean | ListEntry[];
export type FieldEdits = Partial<Record<FieldId, FieldDraft>> & {
  /** The airports that have been looked up for an edited route, by IATA code. */
  airports?: Record<string, Airport>;
  /** The checklist items that the user has ticked or unticked, by their keys. */
  ticks?: Record<string, boolean>;
  /** How long before the card's date the reminder rings. An edit of `dueAt` overrides it. */
  reminderLead?: ReminderLead;
  /** The schedule that the user last confirmed. */
  doseSchedule?: DoseSchedule;
};

export function getFieldDescriptor(id: FieldId): FieldDescriptor {
  const definition: FieldDefinition = FIELD_DEFINITIONS[id];
  return { ...definition, id, apiName: definition.apiName ?? id };
}
