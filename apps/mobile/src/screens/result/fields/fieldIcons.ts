import { getBookingType } from '@/domain/fields/booking';
import type { ColumnName, FieldId } from '@/domain/fields/descriptors';
import type { IconName } from '@/theme/icons';
import { useCard } from '../card/CardContext';

export const FIELD_ICONS: Record<FieldId, IconName> = {
  account: 'bank',
  address: 'mapPin',
  allDay: 'hourglass',
  boardingTime: 'clock',
  body: 'alignLeft',
  bookingReference: 'hashtag',
  bookingType: 'suitcase',
  category: 'label',
  company: 'building',
  currency: 'coins',
  date: 'calendar',
  destination: 'mapPin',
  destinationCity: 'mapPin',
  destinationName: 'mapPin',
  destinationTimeZone: 'globe',
  dishes: 'cutlery',
  dueAt: 'bell',
  dueDate: 'calendar',
  emails: 'mail',
  end: 'clock',
  events: 'text',
  expiryDate: 'calendar',
  flightNumber: 'airplane',
  gate: 'logIn',
  instructions: 'alignLeft',
  isEnterprise: 'userSquare',
  isHidden: 'eyeClosed',
  isWpa3: 'shieldCheck',
  items: 'list',
  jobTitle: 'suitcase',
  location: 'mapPin',
  merchant: 'shop',
  name: 'text',
  notes: 'alignLeft',
  origin: 'mapPin',
  originCity: 'mapPin',
  passenger: 'user',
  password: 'key',
  paymentReference: 'hashtag',
  phones: 'phone',
  price: 'coins',
  seat: 'sofa',
  seatOrRoom: 'sofa',
  security: 'lock',
  ssid: 'wifi',
  start: 'calendar',
  strength: 'pharmacyCrossCircle',
  tax: 'percentage',
  timeZone: 'globe',
  title: 'text',
  total: 'coins',
  warnings: 'warningCircle',
  website: 'link',
};

/** The columns whose editors do not show the icon of their field. */
export const COLUMN_ICONS: Partial<Record<ColumnName, IconName>> = {
  extension: 'hashtag',
  location: 'mapPin',
};

export function useFieldIcon(fieldId: FieldId): IconName {
  const isStay = useCard(getBookingType) === 'stay';
  return isStay && fieldId === 'seatOrRoom' ? 'key' : FIELD_ICONS[fieldId];
}
