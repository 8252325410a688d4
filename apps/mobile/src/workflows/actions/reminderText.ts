import type { ReminderTime } from '@/domain/calendarEvent';
import type { Capture } from '@/domain/capture';
import { isSwallowed } from '@/domain/doses/directions';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { formatAmount, formatPrice } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { formatDuePhrase } from '@/i18n/reminderText';
import { getEntryTitle } from './cardText';

/** Returns a title that says what to do, such as "Pay Thornbury Water £184.60". */
export function getReminderTitle(capture: Capture): string {
  const title = getCardTitle(capture);
  if (!title) return getEntryTitle(capture);

  const { total, currency, strength, instructions, bookingType } = getCardFields(capture);
  const amount = total && (currency ? formatPrice(total, currency) : formatAmount(total));
  const values = { title, amount: amount ?? '', strength: strength ?? '' };
  if (bookingType === 'stay') return i18n.t('reminders.stayTitle', values);
  if (instructions && isSwallowed(instructions)) {
    return i18n.t('reminders.swallowedMedicineTitle', values).trim();
  }
  return i18n.t(`reminders.titles.${capture.kind}`, '{{title}}', values).trim();
}

export function appendRingTime(
  message: string,
  { dueAt, timeZone }: ReminderTime,
  now: Date,
): string {
  if (dueAt === null) return `${message} ${i18n.t('reminders.neverRings')}`;
  return `${message} ${i18n.t('reminders.rings', { time: formatDuePhrase(dueAt, timeZone, now) })}`;
}
