import { getBookingType } from '@/domain/fields/booking';
import { getDisplayValue, getPhoneDetails, parseValue } from '@/domain/fields/cardValues';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { getDraftText, hasTimeOfDay, isSwitchOn } from '@/domain/fields/drafts';
import { type FieldPath, getTextFormat, isMainColumn } from '@/domain/fields/fieldPath';
import type { CardSource } from '@/domain/fields/storedDrafts';
import { getTimeZoneCity, getTimeZoneEntry } from '@/domain/timeZones';
import { formatAmount, formatDate, formatDateTime } from './formatters';
import { i18n } from './i18n';
import { getKindText } from './kindText';
import { formatPhone } from './phoneText';

export function getOptionLabel(option: string): string {
  return i18n.t(`options.${option}`, option);
}

export function getFieldLabel({ fieldId, cell }: FieldPath): string {
  return cell && cell.column !== 'value'
    ? i18n.t(`result.columns.${cell.column}`)
    : i18n.t(`fields.${fieldId}.label`);
}

/** `name` is the noun for sentences, and `placeholder` replaces an empty value. */
type FieldText = { label: string; name: string; placeholder: string };

/** Returns what the card calls the value at `path`: a stay's `start` is its "Check-in". */
export function getFieldText(source: CardSource, path: FieldPath): FieldText {
  const { fieldId } = path;
  const { fields, fieldsByBookingType } = getKindText(source.kind);
  const bookingType = getBookingType(source);
  const override =
    (bookingType && fieldsByBookingType?.[bookingType][fieldId]) ?? fields?.[fieldId];
  if (override) {
    const { label, name = label } = override;
    return { label, name, placeholder: i18n.t('result.addField', { field: name.toLowerCase() }) };
  }
  const label = getFieldLabel(path);
  return {
    label,
    name: path.cell ? label : i18n.t(`fields.${fieldId}.name`, label),
    placeholder: i18n.t(`fields.${fieldId}.add`),
  };
}

function formatTimeZone(name: string): string {
  return [getTimeZoneCity(name), getTimeZoneEntry(name).country].filter(Boolean).join(', ');
}

/** Leaves out the phone's label, which a row shows beside the field's own. */
function formatPhoneEntry(source: CardSource, path: FieldPath): string {
  const details = path.cell && getPhoneDetails(source, path.cell.entryKey);
  return details ? formatPhone({ ...details, label: null }) : getDisplayValue(source, path);
}

/** Returns the value at `path` as it is shown, or "" if it is empty or a switch that is off. */
export function formatFieldValue(source: CardSource, path: FieldPath): string {
  const { type } = getFieldDescriptor(path.fieldId);
  if (type === 'switch') return isSwitchOn(source, path.fieldId) ? i18n.t('result.yes') : '';

  const value = getDisplayValue(source, path);
  if (value === '') return '';
  if (type === 'choice') return getOptionLabel(value);
  if (type === 'timeZone') return formatTimeZone(value);
  if (type === 'phoneList' && isMainColumn(path)) return formatPhoneEntry(source, path);
  if (type === 'date' || type === 'dateTime') {
    return hasTimeOfDay(source, path.fieldId) ? formatDateTime(value) : formatDate(value);
  }
  const isAmount = getTextFormat(path) === 'amount' && !parseValue(source, path).error;
  return isAmount ? formatAmount(value, getDraftText(source, { fieldId: 'currency' })) : value;
}
